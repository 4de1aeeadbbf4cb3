import assert from "node:assert/strict";
import { readdirSync } from "node:fs";
import { test } from "node:test";
import { needsSharedData, sharedData } from "../support/sharedData.js";
import becomes from "./support/becomes.js";
import { cellsInView } from "./support/grid.js";
import openApp from "./support/openApp.js";

const pictureOf = (page) => page.getByTestId("pager").getByRole("img", { name: /^Photo/ });

test("the Viewer", async (t) => {
  const photos = [4, 3, 2, 1, 0, -1].map((day) => ({
    name: `IMG_${day + 1}.jpg`,
    size: 2_400_000,
    createdAt: Date.UTC(2026, 2, day, 19, 30)
  }));
  const app = await openApp(t, { photos, touch: true });
  const { page, button, heading, tap, sees } = app;
  const pager = page.getByTestId("pager");
  const box = async () => {
    const { x, width } = await pictureOf(page).locator("..").boundingBox();
    return { x: Math.round(x) + 0, width: Math.round(width) };
  };
  const atRest = () => becomes(box, { x: 0, width: 390 });
  const removeOutside = (name) =>
    app.phone(
      ({ photos }, gone) => photos.remove(photos.all().find(({ name }) => name === gone).assetId),
      name
    );

  await t.test(
    "F4: 00:30 on 1 March in Tashkent is in March, here and in the Library",
    async () => {
      await page.getByRole("checkbox", { name: "All of March 2026, 5 photos" }).waitFor();
      await button("Photo, 1 March 2026, 00:30").tap();
      await heading("1 March 2026").waitFor();
      await sees("00:30 · 2.4 MB");
      await app.assertAccessible();
    }
  );

  await t.test("swipes turn the pages as far as the end, with only neighbours loaded", async () => {
    for (let swipe = 0; swipe < 2; swipe++) await app.drag(pager, { x: -185 });
    await heading("28 February 2026").waitFor();
    await atRest();
    for (let swipe = 0; swipe < 3; swipe++) await app.drag(pager, { x: 185 });
    await heading("3 March 2026").waitFor();
    await atRest();
    assert.equal(await pager.locator("img").count(), 3);
  });

  await t.test("a pinch zooms, a drag then moves the picture, and a button undoes it", async () => {
    await app.pinch(pager, 4);
    const zoomed = await box();
    assert.ok(zoomed.width > 600);
    await app.drag(pager, { x: 80 });
    await becomes(async () => (await box()).x > zoomed.x + 30, true);
    await tap("Zoom out");
    await atRest();
    await heading("3 March 2026").waitFor();
  });

  await t.test("a double tap zooms in and out, and a single one hides the bars", async () => {
    await pager.dblclick();
    await becomes(async () => (await box()).width > 950, true);
    await pager.dblclick();
    await atRest();
    await pager.tap();
    await button("Back").waitFor({ state: "hidden" });
    await pager.tap();
    await button("Back").waitFor();
  });

  await t.test("it survives a reload, and moves on when its photo goes", async () => {
    await app.phone(({ saved }) => saved());
    await page.reload();
    await heading("3 March 2026").waitFor();
    await button("Details").tap();
    await sees("IMG_3.jpg");
    await removeOutside("IMG_3.jpg");
    await sees("IMG_2.jpg");
    await button("Hide details").tap();
  });

  await t.test(
    "a swipe down closes it, and a link to a photo that is gone shows none",
    async () => {
      await sees("3 of 5");
      const link = page.url();
      await app.drag(pager, { y: 300 });
      await becomes(async () => (await cellsInView(page)).length, 5);
      await removeOutside("IMG_2.jpg");
      await becomes(async () => (await cellsInView(page)).length, 4);

      await app.phone(({ saved }) => saved());
      await page.goto(link);
      await heading("Photo no longer available.").waitFor();
      assert.equal(await pager.count(), 0);
    }
  );
});

test("F4: 23:30 on 31 December in Los Angeles; bad files show placeholders", async (t) => {
  const createdAt = Date.UTC(2026, 0, 1, 7, 30);
  const { page, button, heading } = await openApp(t, {
    timeZone: "America/Los_Angeles",
    photos: [
      { createdAt, name: "corrupt.jpg", bytes: [0xff, 0xd8, 0xff, 0xe0, 1, 2, 3] },
      { createdAt, name: "empty.jpg", bytes: [] },
      { createdAt: createdAt - 60_000 }
    ]
  });
  await page.getByRole("checkbox", { name: "All of December 2025, 3 photos" }).waitFor();
  await becomes(() => page.getByTestId("placeholder").count(), 2);

  await button("Photo, 31 December 2025, 23:30").first().click();
  await heading("31 December 2025").waitFor();
  await page.getByText("This photo cannot be shown.").first().waitFor();
});

test("each format shows upright, or as a placeholder", needsSharedData, async (t) => {
  const names = readdirSync(sharedData("formats"));
  const photos = names.map((name, at) => ({
    name,
    file: sharedData("formats", name),
    createdAt: Date.UTC(2026, 4, 28 - at, 7)
  }));
  const { page, button, heading, tap } = await openApp(t, { photos });
  const decoded = (pictures) => pictures.filter((picture) => picture.naturalWidth > 0).length;
  // Chromium cannot decode HEIC.
  await becomes(() => page.getByTestId("placeholder").count(), 1);
  await becomes(
    () => page.locator("[data-testid=grid] img").evaluateAll(decoded),
    names.length - 1
  );

  // The orientation files hold one landscape, each stored turned or mirrored in its own way.
  function outline(picture) {
    const canvas = new OffscreenCanvas(6, 4).getContext("2d");
    canvas.imageSmoothingQuality = "high";
    canvas.drawImage(picture, 0, 0, 6, 4);
    return [...canvas.getImageData(0, 0, 6, 4).data];
  }
  let first;
  await tap("Photo, 28 May 2026, 12:00");
  for (const [at, name] of names.entries()) {
    if (at) await button("Next photo").press("Enter");
    await heading(`${28 - at} May 2026`).waitFor();
    const picture = pictureOf(page).locator("img");
    await becomes(() => picture.evaluateAll(decoded), name.endsWith(".heic") ? 0 : 1);
    if (!name.startsWith("orientation")) continue;
    assert.ok(await picture.evaluate((shown) => shown.naturalWidth > shown.naturalHeight), name);
    const shades = await picture.evaluate(outline);
    first ??= shades;
    assert.ok(
      shades.every((shade, pixel) => Math.abs(shade - first[pixel]) < 40),
      name
    );
  }
});
