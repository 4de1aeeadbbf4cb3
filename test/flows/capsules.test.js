import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY } from "../../constants/time.js";
import { becomes } from "./support/grid.js";
import openApp from "./support/openApp.js";

const NOTE = "Remember the apricots 🍑";
const WEEK = 7 * DAY;

const photosOf = (count) =>
  Array.from({ length: count }, (_, age) => ({
    createdAt: Date.parse("2026-05-20") - age * 60_000
  }));

async function openCapsules(t, options) {
  const app = await openApp(t, { photos: photosOf(3), ...options });
  const { page } = app;
  const shown = (locator) => locator.filter({ visible: true });
  const role = (kind) => (name) => shown(page.getByRole(kind, { name, exact: true }));
  return {
    ...app,
    button: role("button"),
    heading: role("heading"),
    radio: role("radio"),
    tab: role("tab"),
    text: (words) => shown(page.getByText(words)),
    cells: shown(page.getByTestId("photo")),
    prints: shown(page.getByTestId("print")),
    pending: () => app.phone((phone) => phone.notifications.pending()),
    moveDate: (by) => app.phone((phone, span) => phone.clock.set(phone.clock.now() + span), by)
  };
}

/** Playwright counts what is fully transparent as visible. */
const isOpaque = (locator) =>
  locator.evaluate((element) => {
    for (let part = element; part; part = part.parentElement) {
      if (getComputedStyle(part).opacity !== "1") return false;
    }
    return true;
  });

test("acceptance check 8: a capsule sealed for a week opens with its photos and note in 7 days", async (t) => {
  const app = await openCapsules(t, { path: "/capsules" });
  const { page, button, heading, radio, tab, text, cells, prints } = app;
  const assertAccessible = async () => assert.deepEqual(await app.accessibilityFaults(), []);

  await button("New capsule").click();
  await cells.nth(0).click();
  await cells.nth(2).click();
  await button("Next").click();
  await page.getByRole("textbox").fill(NOTE);
  await text("23/500").waitFor();
  await button("Next").click();
  await radio("1 month 15 July 2026").waitFor();
  await radio("1 year 15 June 2027").waitFor();
  await radio("1 week 22 June 2026").click();
  await assertAccessible();
  assert.deepEqual(await app.phone((phone) => phone.prompts.shown), []);
  await button("Seal the capsule").click();
  await button("Done").click();

  await heading("Sealed").waitFor();
  assert.equal((await app.pending()).length, 1);
  await button("Opens on 22 June 2026").click();
  await heading("Not yet. No peeking!").waitFor();
  assert.equal(await prints.or(text(NOTE)).count(), 0);
  await button("Back").click();

  await app.moveDate(WEEK);
  await tab("Capsules, 1 ready to open").waitFor();
  await assertAccessible();
  await button("Sealed on 15 June 2026 Open").click();
  await becomes(() => isOpaque(text(NOTE)), true);
  const pictures = prints.locator("img");
  const areDrawn = () => pictures.evaluateAll((all) => all.map((one) => one.naturalWidth > 0));
  await becomes(areDrawn, [true, true]);
  await assertAccessible();

  await button("Back").click();
  await tab("Capsules").waitFor();
  await heading("Opened").waitFor();
  await app.moveDate(-WEEK);
  await button("Sealed on 15 June 2026, 2 photos").click();
  await text(NOTE).waitFor();
  await prints.first().click();
  await text("1 of 2").waitFor();
});

test("from a selection: bad input and a failed save lose nothing, and Back asks first", async (t) => {
  const app = await openCapsules(t, {
    photos: photosOf(51),
    beforeLaunch: (phone) => phone.prompts.answer("notifications", false)
  });
  const { page, button, radio, tab, text, cells } = app;
  const field = page.getByRole("textbox");

  await button("Select").click();
  await button("Select all").click();
  await button("Make capsule").click();
  await text("A capsule holds up to 50 photos.").waitFor();
  await cells.first().click();
  await button("Make capsule").click();

  const tooLong = "oʻ🌸".repeat(250) + "!";
  await field.fill(tooLong);
  await text("501/500").waitFor();
  await text("A note holds up to 500 characters.").waitFor();
  assert.ok(await button("Next").isDisabled());

  await button("Back").click();
  await cells.first().click();
  await text("You can choose up to 50 photos.").waitFor();
  await button("Back").click();
  await button("Keep editing").click();
  await button("Next").click();
  assert.equal(await field.inputValue(), tooLong);
  await field.fill(tooLong.slice(0, -1));
  await button("Next").click();

  await radio("1 year 15 June 2027").click();
  await app.phone((phone) => phone.faults.setFreeBytes(0));
  await button("Seal the capsule").click();
  await text("The phone is out of space.").waitFor();
  await app.phone((phone) => phone.faults.clear());
  await button("Seal the capsule").click();
  await text("Notifications are off.").waitFor();
  await button("Done").click();

  await tab("Capsules").click();
  await button("New capsule").click();
  await cells.first().click();
  await button("Back").click();
  await button("Discard").click();
  await button("Opens on 15 June 2027").waitFor();
});

test("links and notifications open a capsule only when it is due", async (t) => {
  const app = await openCapsules(t, {
    path: "/capsule/0",
    allowProblems: [/Reduced motion setting is enabled/],
    arg: NOTE,
    async prepare({ library, capsules, vault }, note) {
      const photoIds = library.photos().slice();
      for (const delay of ["week", "month"]) await capsules.seal({ photoIds, note, delay });
      await vault.lock.setPin("2580");
      await vault.moveIn(photoIds.slice(0, 1));
    }
  });
  const { page, button, heading, tab, text, prints } = app;
  const [first, second] = await app.pending();

  await t.test("a link opens nothing early, nor while the owner is away", async () => {
    await heading("Not yet. No peeking!").waitFor();
    await app.phone(async (phone, span) => {
      phone.setAppState("background");
      await phone.clock.advance(span);
      await phone.runBackgroundTask();
    }, WEEK);
    assert.equal(await prints.or(text(NOTE)).count(), 0);
  });

  await t.test("F21: a tap launches into the reveal, still under reduced motion", async () => {
    await page.emulateMedia({ reducedMotion: "reduce" });
    const beforeLaunch = (phone, id) => phone.notifications.tap(id);
    await app.restart({ path: "/", beforeLaunch, arg: first.id });
    assert.ok(await isOpaque(text(NOTE)));
  });

  await t.test("F16: a photo in the vault shows as a placeholder", async () => {
    await text("Photo no longer available.").waitFor();
    await becomes(() => prints.locator("img").count(), 2);
  });

  await t.test("F21: the next launch is an ordinary one", async () => {
    await button("Back").click();
    await tab("Capsules").waitFor();
    await app.restart({ path: "/" });
    await tab("Capsules").click();
    await heading("Opened").waitFor();
  });

  await t.test("deleting asks first, and takes the notification with it", async () => {
    await button("Opens on 15 July 2026").click();
    await button("Delete the capsule").click();
    await heading("Delete this capsule?").waitFor();
    assert.deepEqual(await app.pending(), [second]);
    await button("Delete").click();
    await heading("Opened").waitFor();
    assert.equal(await heading("Sealed").count(), 0);
    assert.deepEqual(await app.pending(), []);
  });
});
