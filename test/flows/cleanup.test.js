import assert from "node:assert/strict";
import { test } from "node:test";
import becomes from "./support/becomes.js";
import { cellsInView } from "./support/grid.js";
import openApp from "./support/openApp.js";

const [LEFT, RIGHT] = [{ x: -150 }, { x: 150 }];

/** One a day from the first of that month of 2026, at noon in Tashkent. */
const daily = (month, length, size = 1e6) =>
  Array.from({ length }, (_, at) => ({
    createdAt: Date.UTC(2026, month - 1, at + 1, 7),
    size
  }));

function partsOf({ page, drag }) {
  const topCard = page.getByTestId("top-card");
  const cards = page.getByTestId("cards");
  return {
    topCard,
    cards,
    onTop: (day) => topCard.getByLabel(`Photo, ${day} 2026, 12:00`).waitFor(),
    month: (name) => page.getByTestId("month").filter({ hasText: name }),
    cellNames: async () => (await cellsInView(page)).map((cell) => cell.name),
    swipe: (distance) => drag(cards, distance, { steps: 3 })
  };
}

test("Cleanup, offline", async (t) => {
  const app = await openApp(t, {
    photos: [...daily(6, 10), ...daily(5, 30)],
    online: false,
    touch: true,
    path: "/cleanup",
    async prepare({ library, albums, capsules }) {
      const newest = [library.photos().at(0)];
      await albums.create("Khiva", newest);
      await capsules.seal({ photoIds: newest, delay: "year" });
    }
  });
  const { page, tap, seesExactly, openTab } = app;
  const { topCard, cards, onTop, month, cellNames, swipe } = partsOf(app);
  const figure = (name) => page.getByTestId(name).innerText();

  await t.test("F10: only a real sideways drag decides, and it shows its label first", async () => {
    await seesExactly("10 photos · 10\u00A0MB");
    await month("June 2026").click();
    await onTop("10 June");
    assert.match(await topCard.innerText(), /In an album[^]*In a sealed capsule/);
    const stampShows = () =>
      topCard.getByTestId("stamp-deleted").evaluate((stamp) => getComputedStyle(stamp).opacity);
    const leftEdge = async () => Math.round((await topCard.boundingBox()).x);
    const atRest = await leftEdge();

    await app.drag(cards, { x: -120, y: 200 });
    await app.drag(cards, { x: -45 });
    const finger = await app.press(cards);
    await finger.moveBy(LEFT);
    await becomes(stampShows, "1");
    assert.ok((await leftEdge()) < atRest - 100);
    await finger.cancel();
    await becomes(async () => [await stampShows(), await leftEdge()], ["0", atRest]);

    await cards.tap();
    await page.getByTestId("pager").waitFor();
    await tap("Back");
    await seesExactly("0 of 10");
    await onTop("10 June");
  });

  await t.test("on a full disk the card comes back with a message", async () => {
    await app.phone(({ faults }) => faults.setFreeBytes(0));
    await swipe(LEFT);
    await seesExactly("The phone is out of space. Free some and try again.");
    await onTop("10 June");
    await seesExactly("0 of 10");
    await app.phone(({ faults }) => faults.clear());
  });

  await t.test(
    "acceptance check 5: four left, six right and an undo leave three trashed",
    async () => {
      for (const side of [LEFT, RIGHT, RIGHT, LEFT, RIGHT]) await swipe(side);
      await seesExactly("5 of 10");
      await app.restart({ path: "/cleanup" });
      await month("5 to review").click();
      await onTop("5 June");
      for (const side of [RIGHT, LEFT, RIGHT, RIGHT, LEFT]) await swipe(side);
      assert.match(await figure("freed"), /\b4\sMB/);

      await tap("Undo");
      await onTop("1 June");
      await seesExactly("9 of 10");
      await tap("Back");
      await seesExactly("Trash · 3 photos");
      assert.match(await month("June 2026").innerText(), /7 photos · 7\sMB\s+1 to review/);
    }
  );

  await t.test("the buttons do what swipes do, and the summary offers the next month", async () => {
    await month("June 2026").click();
    await tap("Keep");
    await tap("Undo");
    await onTop("1 June");
    await tap("Delete");
    await tap("Next: May 2026");
    await onTop("30 May");
  });

  await t.test("F9: flicks and presses with no wait each reach their own photo", async () => {
    const flick = (side) => app.drag({ x: 195, y: 400 }, side, { steps: 1 });
    const inOneTurn = (names) =>
      page.getByRole("button").evaluateAll((buttons, pressed) => {
        for (const name of pressed) buttons.find((each) => each.textContent.endsWith(name)).click();
      }, names);

    // Five at a time, all made before the store answers the first.
    for (let done = 0; done < 30; done += 5) {
      await app.phone(({ faults }) => void faults.hold("storage.setMany"));
      if (done % 10) await inOneTurn(["Delete", "Keep", "Keep", "Keep", "Keep"]);
      else for (const side of [LEFT, RIGHT, RIGHT, RIGHT, RIGHT]) await flick(side);
      await seesExactly(`${done} of 30`);
      await app.phone(({ faults }) => faults.clear());
      await seesExactly(`${done + 5} of 30`);
    }
    assert.match(await figure("deleted"), /^6\b/);
    await tap("Open the trash");
    const days = [
      ...[5, 10, 15, 20, 25, 30].map((day) => `${day} May`),
      ...[1, 4, 7, 10].map((day) => `${day} June`)
    ];
    await becomes(
      cellNames,
      days.map((day) => `Photo, ${day} 2026, 12:00, 30 days left`)
    );
    await app.assertAccessible();
  });

  await t.test(
    "acceptance check 7: a restored photo is back in the Library at its date",
    async () => {
      await tap("Photo, 7 June 2026, 12:00, 30 days left");
      await tap("Restore");
      await seesExactly("1 photo is back in the Library");
      await tap("Back");
      await tap("Back");
      await seesExactly("All reviewed!");
      await tap("Back");
      assert.match(await month("May 2026").innerText(), /All reviewed/);
      await openTab("Library");
      const firstDays = async () =>
        (await cellNames()).slice(0, 4).map((name) => name.split(" ")[1]);
      await becomes(firstDays, ["9", "8", "7", "6"]);
    }
  );
});

test("a quick win, the Delete action and the purge", async (t) => {
  const app = await openApp(t, { photos: [...daily(6, 2), ...daily(1, 1, 9e6)], online: false });
  const { heading, tap, seesExactly, openTab } = app;
  const { onTop, swipe, cellNames } = partsOf(app);
  const cellCount = async () => (await cellNames()).length;
  const promptsAndPhotos = () =>
    app.phone(({ prompts, photos }) => [prompts.shown.length, photos.all().length]);

  await t.test("the largest photos open the same deck, which a mouse can drag too", async () => {
    await openTab("Cleanup");
    await tap(/^Largest photos 3 photos · 11\sMB$/);
    await onTop("1 January");
    await swipe(RIGHT);
    await seesExactly("1 of 3");
    await tap("Back");
    await openTab("Library");
  });

  await t.test("Delete moves a selection to the trash, and Undo brings it back", async () => {
    await tap("Select");
    await tap("Select all");
    await tap("Delete");
    await seesExactly("3 photos moved to the trash");
    await tap("Undo");
    await becomes(cellCount, 3);
  });

  await t.test(
    "acceptance check 6: 31 days on the prompt shows, and confirming ends the entry",
    async () => {
      await tap("Photo, 2 June 2026, 12:00");
      await tap("Delete");
      await seesExactly("1 photo moved to the trash");
      await app.restart({
        path: "/trash",
        beforeLaunch({ clock, prompts }) {
          clock.set("2026-07-16T12:00:00Z");
          prompts.answer("removal", false);
        }
      });
      await seesExactly("1 photo was not deleted, and stays in the trash.");
      await seesExactly("0 days left");
      assert.deepEqual(await promptsAndPhotos(), [1, 3]);

      await app.restart({ path: "/trash" });
      await heading("Trash is empty.").waitFor();
      assert.deepEqual(await promptsAndPhotos(), [1, 2]);
    }
  );
});

test("acceptance check 6: where the system has no prompt, Sandiq asks", async (t) => {
  const app = await openApp(t, {
    photos: daily(6, 3),
    profile: "oldAndroid",
    path: "/trash",
    prepare: ({ library, trash }) => trash.add(library.photos().slice()).then(() => {}),
    beforeLaunch: ({ clock }) => clock.set("2026-07-16T12:00:00Z")
  });
  const { tap, seesExactly } = app;
  const photoCount = () => app.phone(({ photos }) => photos.all().length);

  await seesExactly("The 30 days in the trash are up. This cannot be undone.");
  await tap("Not now");
  await tap("Select");
  await app.page.getByRole("checkbox").first().click();
  await tap("Delete now");
  await seesExactly("Delete 1 photo forever?");
  assert.equal(await photoCount(), 3);
  await tap("Delete");
  await seesExactly("2 photos · 2\u00A0MB");
  await tap("Empty trash");
  await tap("Delete");
  await seesExactly("Trash is empty.");
  assert.equal(await photoCount(), 0);
});

test("the months show while records are loading, and none is called reviewed early", async (t) => {
  const app = await openApp(t, {
    path: "/cleanup",
    photos: Array.from({ length: 200 }, (_, at) => ({ createdAt: Date.UTC(2026, 4, 9) - at })),
    // All that the first screen loads is kept already.
    async prepare({ library, cleanup }) {
      for (const id of library.photos().slice(0, 150))
        await cleanup.review.judge({ id, verdict: "kept" });
    },
    // The first screen takes one read of each database.
    beforeLaunch({ faults }) {
      window.loadTheRest = faults.hold("storage.getMany", { after: 2 });
    }
  });
  const may = partsOf(app).month("May 2026");
  await may.getByText("Measuring your photos…").waitFor();
  await app.page.evaluate(() => window.loadTheRest());
  await may.getByText("50 to review").waitFor();
});
