import assert from "node:assert/strict";
import { test } from "node:test";
import becomes from "./support/becomes.js";
import { cellsInView } from "./support/grid.js";
import openApp from "./support/openApp.js";

/** One a day, back from 14 June 2026, at noon in Tashkent. */
const daily = (length) =>
  Array.from({ length }, (_, back) => ({ createdAt: Date.UTC(2026, 5, 14 - back, 7) }));

const dated = (page, day) => page.getByTestId("grid").getByLabel(`Photo, ${day}, 12:00`);
const gridTop = async (page) => (await page.getByTestId("grid").boundingBox()).y;

test("the Library", async (t) => {
  const app = await openApp(t, { photos: daily(400) });
  const { page, button, heading, tap, sees, seesExactly } = app;
  const june = (day) => dated(page, `${day} June 2026`);
  const month = (name) => button(`${name}. Go to another month`);

  await t.test("a long press selects, dragging extends, and dragging back lets go", async () => {
    const finger = await app.press(june(13));
    await seesExactly("1 selected");
    await finger.moveTo(june(6));
    await seesExactly("8 selected");
    await finger.moveTo(june(9));
    await finger.release();
    await seesExactly("5 selected");
    assert.ok(await app.phone(({ haptics }) => haptics.played.includes("select")));

    await june(12).click();
    await seesExactly("4 selected");
    await app.drag(june(11), { x: 130 });
    await seesExactly("2 selected");
    assert.ok((await june(13).isChecked()) && (await june(9).isChecked()));
    await app.assertAccessible();
    await tap("Stop selecting");
  });

  await t.test("a month, or everything, is selected without a gesture", async () => {
    await tap("Select");
    await page.getByRole("checkbox", { name: "All of June 2026, 14 photos" }).click();
    await seesExactly("14 selected");
    await tap("Select all");
    await seesExactly("400 selected");

    await app.phone(({ photos }) => {
      const [oldest] = photos.all().sort((a, b) => a.createdAt - b.createdAt);
      photos.remove(oldest.assetId);
    });
    await seesExactly("399 selected");
    await tap("Stop selecting");
  });

  await t.test("dragging to the edge scrolls on and goes on selecting", async () => {
    const finger = await app.press(june(14));
    await seesExactly("1 selected");
    await finger.moveTo({ x: 330, y: 800 });
    await sees(/^([3-9]\d|\d{3}) selected$/);
    await finger.release();
    await tap("Stop selecting");
  });

  await t.test("the handle names the month and crosses the whole library", async () => {
    await page.mouse.move(200, 400);
    await becomes(async () => {
      await page.mouse.wheel(0, -1);
      return (await page.getByTestId("scroll-handle").boundingBox()).x < 350;
    }, true);
    const { x, y } = await page.getByTestId("scroll-handle").boundingBox();
    const finger = await app.press({ x: x + 25, y: y + 25 });
    await finger.moveTo({ x: 370, y: 840 }, { steps: 4 });
    await page.getByTestId("scroll-month").getByText("May 2025").waitFor();
    await finger.release();
    assert.equal((await cellsInView(page)).at(-1).name, "Photo, 12 May 2025, 12:00");
  });

  await t.test("the picker jumps to a month, whose heading then sticks", async () => {
    await month("May 2025").click();
    await page.getByRole("radio", { name: "2026" }).click();
    assert.ok(await button("July, 0 photos").isDisabled());
    await tap("February, 28 photos");
    await becomes(async () => (await cellsInView(page))[0]?.name, "Photo, 28 February 2026, 12:00");
    await page.getByRole("radio").first().waitFor({ state: "detached" });

    await page.mouse.wheel(0, 320);
    await becomes(async () => (await cellsInView(page))[0]?.name, "Photo, 22 February 2026, 12:00");
    assert.equal((await month("February 2026").boundingBox()).y, await gridTop(page));
  });

  await t.test("F2: a new screenshot and a return to the app leave the grid still", async () => {
    const before = await cellsInView(page);
    const length = () => page.getByTestId("grid").evaluate((grid) => grid.scrollHeight);
    const lengthBefore = await length();
    await app.phone(({ photos, setAppState, clock }) => {
      setAppState("background");
      clock.set("2026-07-01T09:00:00Z");
      photos.add({ uri: photos.all()[0].uri, isScreenshot: true, createdAt: clock.now() });
      setAppState("active");
    });
    await becomes(async () => (await length()) > lengthBefore, true);
    assert.deepEqual(await cellsInView(page), before);
  });

  await t.test("coming back from the Viewer lands on the photo last seen", async () => {
    await dated(page, "12 February 2026").click();
    await button("Next photo").focus();
    for (let step = 0; step < 15; step++) await page.keyboard.press("Enter");
    await heading("28 January 2026").waitFor();
    await tap("Back");
    const isInView = async () =>
      (await cellsInView(page)).some(({ name }) => name.includes("28 January 2026"));
    await becomes(isInView, true);
  });
});

test("F1: the newest of 60,000 photos show and open while the rest are scanned", async (t) => {
  const app = await openApp(t, { photos: 60_000, callDelay: 50 });
  const { page, tap, sees, openTab } = app;
  await sees(/^Finding photos: [\d,]+ of 60,000$/);
  await app.phone(({ faults }) => void faults.hold("photos.list"));
  const cells = await cellsInView(page);
  assert.ok(cells.length >= 12 && (await page.getByTestId("photo").count()) < 60);

  await page.getByLabel(cells[0].name).first().click();
  await sees(/^1 of [\d,]+$/);
  await tap("Back");
  for (const name of ["Vault", "Library"]) {
    await openTab(name);
    await page.getByRole("tab", { name, selected: true }).waitFor();
  }
  await page.getByRole("progressbar", { name: "Looking for your photos…" }).waitFor();
  assert.deepEqual(await cellsInView(page), cells);
});

test("F6: a failed listing can be retried, and limited access can be widened", async (t) => {
  const { page, tap, sees } = await openApp(t, {
    photos: daily(5),
    beforeLaunch({ photos, faults }) {
      const assetIds = photos.all().map(({ assetId }) => assetId);
      photos.setAccess("limited", assetIds.slice(0, 3));
      photos.setAnnouncing(false);
      faults.failNext("photos.list");
    }
  });
  await sees("Your photos could not be listed");
  await tap("Try again");
  await becomes(() => page.getByTestId("photo").count(), 3);

  await tap(/Pick more$/);
  await becomes(() => page.getByTestId("photo").count(), 5);
});
