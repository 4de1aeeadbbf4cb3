import assert from "node:assert/strict";
import { test } from "node:test";
import sharp from "sharp";
import becomes from "./support/becomes.js";
import openApp from "./support/openApp.js";

const onDay = (day, photo) => ({
  name: `${day}.jpg`,
  createdAt: Date.UTC(2026, 4, day, 7),
  ...photo
});
const days = (count) => Array.from({ length: count }, (_, index) => index + 1);
const photoOf = (day) => `Photo, ${day} May 2026, 12:00`;

function partsOf({ page, find }) {
  const daysIn = (testId) => () =>
    page
      .getByTestId(testId)
      .getByRole("button", { name: /^(?!Move).*12:00$/ })
      .evaluateAll((all) => all.map(({ ariaLabel }) => Number(ariaLabel.match(/\d+/))));

  async function tick(...chosen) {
    for (const day of chosen) await find("checkbox", photoOf(day)).click();
  }
  return { tick, onPage: daysIn("page"), inRows: daysIn("arranged") };
}

test("an album, from its making to its deletion", async (t) => {
  const app = await openApp(t, {
    photos: days(12).map((day) => onDay(day)),
    online: false,
    prepare: ({ vault }) => vault.lock.setPin("2580")
  });
  const { page, find, button, tap, sees } = app;
  const { tick, onPage, inRows } = partsOf(app);
  const field = page.getByRole("textbox");
  const sharedDays = () =>
    app.phone(({ share }) => share.sheets.map((items) => items.map(({ name }) => parseInt(name))));

  await t.test("a bad name or a failed save is refused in place, and nothing is lost", async () => {
    await tap("Select");
    await tick(2, 1);
    await tap("Add to album", "Create");
    await sees("Give the album a name.");
    await field.fill("oʻ".repeat(61));
    await tap("Create");
    await sees("A name can have up to 60 characters.");
    await page.getByRole("dialog").getByText("Cancel").click();
    await tap("Keep writing");
    await sees("61/60");

    await field.fill(" Xiva ");
    await app.phone(({ faults }) => faults.failNext("storage.setMany"));
    await field.press("Enter");
    await sees("The change could not be saved.");
    await tap("Create");
    await sees("2 photos added to “Xiva”");
  });

  await t.test("photos added twice are kept once, and the book turns to the new ones", async () => {
    await tap("Albums", "Xiva 2 photos", "Add photos");
    await find("checkbox", "All of May 2026, 12 photos").click();
    await tap("Add");
    await sees("10 photos added to “Xiva”");
    await becomes(onPage, [2, 3]);
  });

  await t.test("F23: one tap on Share opens one sheet with all 12 photos", async () => {
    await tap("Share");
    await becomes(sharedDays, [days(12)]);
    await becomes(() => button("Share").isEnabled(), true);
    assert.equal(await page.getByRole("status").filter({ hasNotText: "Preparing" }).count(), 0);
  });

  await t.test("pages turn by button and by drag, and a note takes a caption", async () => {
    await tap("Next page");
    await becomes(onPage, [4, 5, 6]);
    await app.drag(button(photoOf(5)), { x: 130 });
    await becomes(onPage, [2, 3]);
    // For a moment after a drag, the book takes a tap for that drag's end.
    await page.waitForTimeout(400);
    await tap("2 May 2026. Write a caption");
    await field.fill("Kalta minor");
    await tap("Save", "3 May 2026. Write a caption");
    await find("dialog", "3 May 2026").waitFor();
    assert.equal(await field.inputValue(), "");
    await tap("Cancel");
    await field.waitFor({ state: "detached" });
    await button("Kalta minor 2 May 2026").waitFor();
    await app.assertAccessible();
  });

  await t.test("photos are reordered by drag, by arrow and by menu", async () => {
    const firstRows = async () => (await inRows()).slice(0, 4);
    await tap("Arrange");
    await app.longPress(button(photoOf(1)), {
      until: page.getByTestId("lifted"),
      dragTo: button(photoOf(3))
    });
    await becomes(firstRows, [2, 3, 1, 4]);
    await tap(`Move up: ${photoOf(4)}`, photoOf(5), "Move to the start");
    await becomes(firstRows, [5, 2, 3, 4]);
    await page.getByText("Move to the end").waitFor({ state: "detached" });
    await app.assertAccessible();
    await tap("Back");
  });

  await t.test("its name, cloth, cover and order outlast a restart", async () => {
    await tap("Album options", "Rename");
    await field.fill("Xorazm");
    await tap("Save", "Album options", "Change cover");
    await find("radio", "Indigo").click();
    await tap(photoOf(2));
    await button(`${photoOf(2)}. On the cover`).waitFor();

    await app.restart({ path: "/albums" });
    await button("Xorazm 12 photos").getByLabel(photoOf(2)).waitFor();
    await tap("Xorazm 12 photos", "Album options", "Change cover");
    assert.ok(await find("radio", "Indigo").isChecked());
    await tap("Done");
    await becomes(onPage, [5]);
  });

  await t.test("acceptance check 9: a photo moved to the vault leaves its album", async () => {
    await tap("Next page", photoOf(2), "Move to vault", "Move", "OK", "Back");
    await becomes(onPage, [3, 4]);
    assert.equal(await page.getByLabel(photoOf(2)).count(), 0);
    assert.equal(await page.getByText("Kalta minor").count(), 0);
    await tap("Share");
    await becomes(async () => (await sharedDays()).at(-1), [5, 3, 4, 1, ...days(12).slice(5)]);
  });

  await t.test("removing a photo can be undone, and deleting the album deletes none", async () => {
    await tap("Grid", "Select");
    await tick(3);
    await tap("Remove from album");
    await button("Book").waitFor();
    assert.equal(await button(photoOf(3)).count(), 0);
    await tap("Undo", "Book");
    await becomes(onPage, [3, 4]);
    await tap(photoOf(4), "More actions", "Remove from album");
    await sees("3 of 10");
    await tap("Back");

    await tap("Album options", "Delete album", "Delete");
    await sees("No albums yet");
    await tap("Back", "Select");
    await find("checkbox", "All of May 2026, 11 photos").waitFor();
  });
});

test("a new album on a small phone, with reduced motion", async (t) => {
  const picture = (width, height, orientation = 1) =>
    sharp({ create: { width, height, channels: 3, background: "teal" } })
      .withMetadata({ orientation })
      .jpeg()
      .toBuffer();
  const photos = [
    onDay(1, { bytes: await picture(400, 300, 6), width: 400, height: 300 }),
    onDay(2, { bytes: await picture(800, 200), unmeasured: true }),
    onDay(3, { bytes: await picture(200, 500), width: 200, height: 500 })
  ];
  const viewport = { width: 320, height: 568 };
  const app = await openApp(t, {
    photos,
    viewport,
    profile: "android",
    touch: true,
    allowProblems: [/Reduced motion setting is enabled/]
  });
  const { page, tap, sees } = app;
  await page.emulateMedia({ reducedMotion: "reduce" });
  await app.restart({ path: "/albums/7" });
  const { tick, onPage } = partsOf(app);
  const shapes = () =>
    page
      .getByTestId("page")
      .locator("img")
      .evaluateAll((all) => all.map((each) => Math.round((8 * each.width) / each.height) / 8));

  await t.test("a link to no album leads to the shelf, where one is made", async () => {
    await sees("There is no such album");
    await tap("See all albums", "New album");
    await page.getByRole("textbox").fill("Shakllar");
    await tap("Create");
    await tick(1, 2, 3);
    await tap("Add");
    await becomes(onPage, [1]);
  });

  await t.test("prints have their true shapes, whatever the phone lists", async () => {
    await becomes(shapes, [0.75]);
    await tap("Next page");
    await becomes(shapes, [4, 0.375]);
  });

  await t.test("a drag folds nothing, and one that the system cancels turns no page", async () => {
    const back = page.getByTestId("page-back").last();
    const atRest = await back.boundingBox();
    const held = await app.press({ x: 60, y: 250 });
    await held.moveBy({ x: 200 });
    assert.deepEqual(await back.boundingBox(), atRest);
    await held.cancel();
    assert.deepEqual(await onPage(), [2, 3]);
    await app.drag({ x: 60, y: 250 }, { x: 200 });
    await becomes(onPage, [1]);
  });
});
