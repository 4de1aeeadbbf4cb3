import assert from "node:assert/strict";
import { test } from "node:test";
import sharp from "sharp";
import largeLibrary from "../../dev/samples/largeLibrary.js";
import handsOn from "./support/handsOn.js";
import openApp from "./support/openApp.js";

const WIDE = { width: 1280, height: 800 };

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

  await handsOn(screen).tap("Skip");
  await app.signIn();
  await page.getByText(app.server.inbox.messages[0].code).waitFor();
  await handsOn(screen).tap("Continue");
  await handsOn(screen.getByRole("alertdialog")).tap("Allow full access");
  await photo(1).waitFor();
  assert.equal(await photo(0).evaluate(() => window.innerWidth), 390);

  await app.tap("Take a screenshot");
  const buffer = await sharp({ create: { width: 90, height: 60, channels: 3, background: "teal" } })
    .png()
    .toBuffer();
  await page
    .getByLabel("Add photos")
    .setInputFiles({ name: "teal.png", mimeType: "image/png", buffer });
  await photo(3).waitFor();
  await app.tap("+1 year");
  await page.waitForFunction(() =>
    document.querySelector("input[name=date]").value.startsWith("2027")
  );
  await page.getByRole("radio", { name: "Offline" }).click();
  await app.tap("Leave");
  await handsOn(screen.getByRole("dialog", { name: "Home screen" })).tap("Back to Sandiq");
  await app.assertAccessible();

  await app.phone((phone) => phone.saved());
  await page.reload({ waitUntil: "commit" });
  await photo(3).waitFor();
  await page.getByRole("radio", { name: "Offline", checked: true }).waitFor();
  assert.equal(await app.phone((phone) => new Date(phone.clock.now()).getFullYear()), 2027);

  page.once("dialog", (question) => question.accept());
  await app.tap("Reset the phone");
  await handsOn(screen).button("Skip").waitFor();
  assert.equal(await app.phone((phone) => phone.photos.all().length), 2);
});

test("a phone-sized window is driven from another tab, and has real pictures", async (t) => {
  const app = await openApp(t, { signedIn: false });
  const controls = await app.context.newPage();
  await controls.goto(`${app.url}/dev/controls`);
  await handsOn(controls).tap("Leave");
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
