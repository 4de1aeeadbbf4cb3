import assert from "node:assert/strict";
import { test } from "node:test";
import sharp from "sharp";
import largeLibrary from "../../dev/samples/largeLibrary.js";
import openApp from "./support/openApp.js";

const WIDE = { width: 1280, height: 800 };

const button = (scope, name) => scope.getByRole("button", { name, exact: true });

function monthSizes(photos) {
  const sizes = new Map();
  for (const { createdAt } of photos) {
    const month = new Date(createdAt).toISOString().slice(0, 7);
    sizes.set(month, (sizes.get(month) ?? 0) + 1);
  }
  return [...sizes.values()];
}

test("a generated library has its size, a fifth screenshots and one crowded month", () => {
  for (const count of [0, 1, 7, 999]) assert.equal(largeLibrary({ count }).length, count);
  const photos = largeLibrary({ count: 10_000, seed: 3 });
  const texts = photos.filter((photo) => photo.isScreenshot).map((photo) => photo.text);
  assert.equal(new Set(texts).size, 2000);
  assert.equal(Math.max(...monthSizes(photos)), 1500);
  assert.deepEqual(largeLibrary({ count: 50, seed: 3 }), largeLibrary({ count: 50, seed: 3 }));
  assert.notDeepEqual(largeLibrary({ count: 50, seed: 3 }), largeLibrary({ count: 50, seed: 4 }));
  assert.deepEqual(monthSizes(largeLibrary({ count: 700, monthSize: 300 })), [300, 300, 100]);
});

test("in a wide window the controls drive the phone, which outlasts a reload", async (t) => {
  const app = await openApp(t, {
    viewport: WIDE,
    photos: [{}, {}],
    signedIn: false,
    access: "undetermined",
    drawsSystem: true
  });
  const { page } = app;
  const screen = page.frameLocator("#phone iframe");
  const photo = (place) => screen.getByTestId("photo").nth(place);

  await button(screen, "Skip").click();
  await app.signIn();
  await page.getByText(app.server.inbox.messages[0].code).waitFor();
  await button(screen, "Continue").click();
  await button(screen.getByRole("alertdialog"), "Allow full access").click();
  await photo(1).waitFor();
  assert.equal(await photo(0).evaluate(() => window.innerWidth), 390);

  await button(page, "Take a screenshot").click();
  const buffer = await sharp({ create: { width: 90, height: 60, channels: 3, background: "teal" } })
    .png()
    .toBuffer();
  await page
    .getByLabel("Add photos")
    .setInputFiles({ name: "teal.png", mimeType: "image/png", buffer });
  await photo(3).waitFor();
  await button(page, "+1 year").click();
  await page.waitForFunction(() =>
    document.querySelector("input[name=date]").value.startsWith("2027")
  );
  await page.getByRole("radio", { name: "Offline" }).click();
  await button(page, "Leave").click();
  await button(screen.getByRole("dialog", { name: "Home screen" }), "Back to Sandiq").click();
  assert.deepEqual(await app.accessibilityFaults(), []);

  await app.phone((phone) => phone.saved());
  await page.reload({ waitUntil: "commit" });
  await photo(3).waitFor();
  await page.getByRole("radio", { name: "Offline", checked: true }).waitFor();
  assert.equal(await app.phone((phone) => new Date(phone.clock.now()).getFullYear()), 2027);

  page.once("dialog", (question) => question.accept());
  await button(page, "Reset the phone").click();
  await button(screen, "Skip").waitFor();
  assert.equal(await app.phone((phone) => phone.photos.all().length), 2);
});

test("a phone-sized window is driven from another tab, and has real pictures", async (t) => {
  const app = await openApp(t, { signedIn: false });
  const controls = await app.context.newPage();
  await controls.goto(`${app.url}/dev/controls`);
  await button(controls, "Leave").click();
  await app.page.getByRole("dialog", { name: "Home screen" }).waitFor();

  const { size, length, thumbnail } = await app.phone(async (phone) => {
    const { photos } = phone.launch();
    const [{ assetId }] = phone.photos.all();
    const { length } = await photos.readBytes(assetId);
    return {
      length,
      size: await photos.size(assetId),
      thumbnail: await photos.thumbnail(assetId, 200)
    };
  });
  const { format, width, height } = await sharp(thumbnail).metadata();
  assert.deepEqual([size, format, width, height], [length, "jpeg", 200, 150]);

  await app.page.evaluate(() => console.warn("A complaint fails its flow"));
  await assert.rejects(app.close(), /^[^\n]*\nconsole.warning: A complaint fails its flow[^\n]*$/);
});
