import assert from "node:assert/strict";
import { test } from "node:test";
import { becomes, cellsInView } from "./support/grid.js";
import openApp from "./support/openApp.js";

/** One a day, back from 14 June 2026, at noon in Tashkent. */
const daily = (length) =>
  Array.from({ length }, (_, back) => ({ createdAt: Date.UTC(2026, 5, 14 - back, 7) }));

const button = (page, name) => page.getByRole("button", { name, exact: true });
const dated = (page, day) => page.getByTestId("grid").getByLabel(`Photo, ${day}, 12:00`);
const selected = (page, count) => page.getByText(`${count} selected`, { exact: true });
const heading = (page, month) => button(page, `${month}. Go to another month`);
const gridTop = async (page) => (await page.getByTestId("grid").boundingBox()).y;

test("the Library", async (t) => {
  const app = await openApp(t, { photos: daily(400) });
  const { page } = app;
  const june = (day) => dated(page, `${day} June 2026`);
  const stopSelecting = () => button(page, "Stop selecting").click();

  await t.test("a long press selects, dragging extends, and dragging back lets go", async () => {
    const finger = await app.press(june(13));
    await selected(page, 1).waitFor();
    await finger.moveTo(june(6));
    await selected(page, 8).waitFor();
    await finger.moveTo(june(9));
    await finger.release();
    await selected(page, 5).waitFor();
    assert.ok(await app.phone(({ haptics }) => haptics.played.includes("select")));

    await june(12).click();
    await selected(page, 4).waitFor();
    await app.drag(june(11), { x: 130 });
    await selected(page, 2).waitFor();
    assert.ok((await june(13).isChecked()) && (await june(9).isChecked()));
    assert.deepEqual(await app.accessibilityFaults(), []);
    await stopSelecting();
  });

  await t.test("a month, or everything, is selected without a gesture", async () => {
    await button(page, "Select").click();
    await page.getByRole("checkbox", { name: "All of June 2026, 14 photos" }).click();
    await selected(page, 14).waitFor();
    await button(page, "Select all").click();
    await selected(page, 400).waitFor();

    await app.phone(({ photos }) => {
      const [oldest] = photos.all().sort((a, b) => a.createdAt - b.createdAt);
      photos.remove(oldest.assetId);
    });
    await selected(page, 399).waitFor();
    await stopSelecting();
  });

  await t.test("dragging to the edge scrolls on and goes on selecting", async () => {
    const finger = await app.press(june(14));
    await selected(page, 1).waitFor();
    await finger.moveTo({ x: 330, y: 800 });
    await page.getByText(/^([3-9]\d|\d{3}) selected$/).waitFor();
    await finger.release();
    await stopSelecting();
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
    await heading(page, "May 2025").click();
    await page.getByRole("radio", { name: "2026" }).click();
    assert.ok(await button(page, "July 2026, 0 photos").isDisabled());
    await button(page, "February 2026, 28 photos").click();
    await becomes(async () => (await cellsInView(page))[0]?.name, "Photo, 28 February 2026, 12:00");
    await page.getByRole("radio").first().waitFor({ state: "detached" });

    await page.mouse.wheel(0, 320);
    await becomes(async () => (await cellsInView(page))[0]?.name, "Photo, 22 February 2026, 12:00");
    assert.equal((await heading(page, "February 2026").boundingBox()).y, await gridTop(page));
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
    await button(page, "Next photo").focus();
    for (let step = 0; step < 15; step++) await page.keyboard.press("Enter");
    await page.getByRole("heading", { name: "28 January 2026" }).waitFor();
    await button(page, "Back").click();
    const isInView = async () =>
      (await cellsInView(page)).some(({ name }) => name.includes("28 January 2026"));
    await becomes(isInView, true);
  });
});

test("F1: the newest of 60,000 photos show and open while the rest are scanned", async (t) => {
  const app = await openApp(t, { photos: 60_000, callDelay: 50 });
  const { page } = app;
  await page.getByText(/^Finding photos: [\d,]+ of 60,000$/).waitFor();
  await app.phone(({ faults }) => void faults.hold("photos.list"));
  const cells = await cellsInView(page);
  assert.ok(cells.length >= 12 && (await page.getByTestId("photo").count()) < 60);

  await page.getByLabel(cells[0].name).first().click();
  await page.getByText(/^1 of [\d,]+$/).waitFor();
  await button(page, "Back").click();
  for (const name of ["Vault", "Library"]) {
    await page.getByRole("tab", { name }).click();
    await page.getByRole("tab", { name, selected: true }).waitFor();
  }
  await page.getByRole("progressbar", { name: "Looking for your photos…" }).waitFor();
  assert.deepEqual(await cellsInView(page), cells);
});

test("F6: a failed listing can be retried, and limited access can be widened", async (t) => {
  const { page } = await openApp(t, {
    photos: daily(5),
    beforeLaunch({ photos, faults }) {
      const assetIds = photos.all().map(({ assetId }) => assetId);
      photos.setAccess("limited", assetIds.slice(0, 3));
      photos.setAnnouncing(false);
      faults.failNext("photos.list");
    }
  });
  await page.getByText("Your photos could not be listed").waitFor();
  await button(page, "Try again").click();
  await becomes(() => page.getByTestId("photo").count(), 3);

  await page.getByRole("button", { name: /more/i }).click();
  await becomes(() => page.getByTestId("photo").count(), 5);
});
