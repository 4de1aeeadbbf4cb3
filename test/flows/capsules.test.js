import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY } from "../../constants/time.js";
import becomes from "./support/becomes.js";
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
  return {
    ...app,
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
  const { page, cells, prints, find, heading, text, tap, sees } = app;

  await tap("New capsule");
  await cells.nth(0).click();
  await cells.nth(2).click();
  await tap("Next");
  await page.getByRole("textbox").fill(NOTE);
  await sees("23/500");
  await tap("Next");
  await find("radio", "1 month 15 July 2026").waitFor();
  await find("radio", "1 year 15 June 2027").waitFor();
  await find("radio", "1 week 22 June 2026").click();
  await app.assertAccessible();
  assert.deepEqual(await app.phone((phone) => phone.prompts.shown), []);
  await tap("Seal the capsule");
  await tap("Done");

  await heading("Sealed").waitFor();
  assert.equal((await app.pending()).length, 1);
  await tap("Opens on 22 June 2026");
  await heading("Not yet. No peeking!").waitFor();
  assert.equal(await prints.or(text(NOTE)).count(), 0);
  await tap("Back");

  await app.moveDate(WEEK);
  await find("tab", "Capsules, 1 ready to open").waitFor();
  await app.assertAccessible();
  await tap("Sealed on 15 June 2026 Open");
  await becomes(() => isOpaque(text(NOTE)), true);
  const pictures = prints.locator("img");
  const areDrawn = () => pictures.evaluateAll((all) => all.map((one) => one.naturalWidth > 0));
  await becomes(areDrawn, [true, true]);
  await app.assertAccessible();

  await tap("Back");
  await find("tab", "Capsules").waitFor();
  await heading("Opened").waitFor();
  await app.moveDate(-WEEK);
  await tap("Sealed on 15 June 2026, 2 photos");
  await sees(NOTE);
  await prints.first().click();
  await sees("1 of 2");
});

test("from a selection: bad input and a failed save lose nothing, and Back asks first", async (t) => {
  const app = await openCapsules(t, {
    photos: photosOf(51),
    beforeLaunch: (phone) => phone.prompts.answer("notifications", false)
  });
  const { page, cells, find, button, tap, sees, openTab } = app;
  const field = page.getByRole("textbox");

  await tap("Select");
  await tap("Select all");
  await tap("Make capsule");
  await sees("A capsule holds up to 50 photos.");
  await cells.first().click();
  await tap("Make capsule");

  const tooLong = "oʻ🌸".repeat(250) + "!";
  await field.fill(tooLong);
  await sees("501/500");
  await sees("A note holds up to 500 characters.");
  assert.ok(await button("Next").isDisabled());

  await tap("Back");
  await cells.first().click();
  await sees("You can choose up to 50 photos.");
  await tap("Back");
  await tap("Keep editing");
  await tap("Next");
  assert.equal(await field.inputValue(), tooLong);
  await field.fill(tooLong.slice(0, -1));
  await tap("Next");

  await find("radio", "1 year 15 June 2027").click();
  await app.phone((phone) => phone.faults.setFreeBytes(0));
  await tap("Seal the capsule");
  await sees("The phone is out of space.");
  await app.phone((phone) => phone.faults.clear());
  await tap("Seal the capsule");
  await sees("Notifications are off.");
  await tap("Done");

  await openTab("Capsules");
  await tap("New capsule");
  await cells.first().click();
  await tap("Back");
  await tap("Discard");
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
  const { page, prints, find, heading, text, tap, sees, openTab } = app;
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
    await sees("Photo no longer available.");
    await becomes(() => prints.locator("img").count(), 2);
  });

  await t.test("F21: the next launch is an ordinary one", async () => {
    await tap("Back");
    await find("tab", "Capsules").waitFor();
    await app.restart({ path: "/" });
    await openTab("Capsules");
    await heading("Opened").waitFor();
  });

  await t.test("deleting asks first, and takes the notification with it", async () => {
    await tap("Opens on 15 July 2026");
    await tap("Delete the capsule");
    await heading("Delete this capsule?").waitFor();
    assert.deepEqual(await app.pending(), [second]);
    await tap("Delete");
    await heading("Opened").waitFor();
    assert.equal(await heading("Sealed").count(), 0);
    assert.deepEqual(await app.pending(), []);
  });
});
