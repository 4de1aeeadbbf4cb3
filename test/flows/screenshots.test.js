import assert from "node:assert/strict";
import { test } from "node:test";
import { needsSharedData, sharedData } from "../support/sharedData.js";
import becomes from "./support/becomes.js";
import openApp from "./support/openApp.js";

const RECIPE =
  "Pumpkin soup recipe\nIngredients: pumpkin, onion, butter, salt\nSimmer for 20 minutes and serve";
const FILM =
  "The Long Night (2019)\nDrama film, directed by Ann Lee\nCast, trailer and IMDb rating";
const RECEIPT = [
  "Payment receipt, transfer completed",
  "Card 4111 1111 1111 1111",
  "Phone +998 90 123 45 67",
  "https://example.com/receipt"
].join("\n");

const screenshotsOf = (...texts) => texts.map((text) => ({ isScreenshot: true, text }));

async function openScreenshots(t, options) {
  const app = await openApp(t, { path: "/screenshots", ...options });
  const { page } = app;
  return {
    ...app,
    chip: (label, count) => page.getByRole("radio", { name: `${label} ${count}`, exact: true }),
    search: (query) => page.getByRole("searchbox").fill(query),
    resultWith: (match) => page.getByTestId("result").getByTestId("match").getByText(match),
    sortRequests: () => app.requests.filter(({ path, body }) => path === "/sort" && body)
  };
}

test("acceptance check 2: a recipe is read by Tesseract, sorted, and found by a word", async (t) => {
  const { page, chip, search, resultWith, assertAccessible, sees } = await openScreenshots(t, {
    photos: screenshotsOf(RECIPE, FILM, "Плов с говядиной", "Қўй гўшти"),
    profile: "android",
    realReader: true,
    beforeLaunch: (phone) => phone.setReaderModel(false)
  });
  await chip("All", 4).waitFor();
  await chip("Pending", 0).waitFor();
  await assertAccessible();

  await search("  PUMPKIN ");
  await chip("Recipes", 1).click();
  await resultWith("Pumpkin").waitFor();
  assert.equal(await page.getByTestId("result").count(), 1);
  await assertAccessible();

  await t.test("F19: Cyrillic pictures are found in either script", async () => {
    await chip("All", 1).click();
    const searches = { плов: "Плов", гўшти: "гўшти", govyadina: "говядиной", "go'sht": "гўшт" };
    for (const [query, match] of Object.entries(searches)) {
      await search(query);
      await resultWith(match).waitFor();
    }
    await search("(.*😀".repeat(2000));
    await sees("Nothing found");
  });
});

test("acceptance check 3: offline screenshots wait, and are sorted on reconnecting", async (t) => {
  const { page, phone, chip, search, resultWith } = await openScreenshots(t, {
    photos: screenshotsOf(RECIPE, FILM, RECEIPT),
    online: false
  });
  const banner = page.getByText("Sorting paused — connect to sort 3 screenshots");
  await banner.waitFor();
  await chip("Pending", 3).waitFor();
  await search("trailer");
  await resultWith("trailer").waitFor();
  await search("");

  await phone(({ setNetwork }) => setNetwork({ online: true, wifi: true }));
  for (const label of ["Recipes", "Movies", "Documents"]) await chip(label, 1).waitFor();
  assert.equal(await banner.count(), 0);
});

test("acceptance check 4: only ids and masked text are sent, and only once agreed", async (t) => {
  const { page, chip, requests, sortRequests, tap, sees } = await openScreenshots(t, {
    photos: screenshotsOf(RECIPE, RECEIPT),
    sorting: null,
    prepare: () => {}
  });
  await chip("Pending", 2).waitFor();
  await sees("Sort screenshots by kind?");
  assert.deepEqual(
    requests.filter(({ toServer }) => toServer),
    []
  );

  await tap("Sort them");
  await chip("Pending", 0).waitFor();
  assert.deepEqual(
    requests.filter(({ body }) => body),
    sortRequests()
  );
  const items = sortRequests().flatMap(({ body }) => JSON.parse(body));
  items.forEach((item) => assert.deepEqual(Object.keys(item), ["id", "text"]));
  assert.deepEqual(items.map(({ text }) => text.split(" ")[0]).sort(), ["Payment", "Pumpkin"]);
  items.forEach(({ text }) => assert.doesNotMatch(text, /\d|\S{40}/));
  assert.equal(await page.getByText("Sort screenshots by kind?").count(), 0);
});

test("the Viewer copies a card, calls, opens a link and changes the category", async (t) => {
  const app = await openScreenshots(t, { photos: screenshotsOf(RECEIPT) });
  const { page, phone, chip, tap, sees } = app;
  await chip("Documents", 1).waitFor();
  await page.getByTestId("photo").click();
  await tap("Text and category");

  await tap("Copy 4111 1111 1111 1111");
  await tap("Call +998 90 123 45 67");
  await tap("Open https://example.com/receipt");
  await app.assertAccessible();
  assert.deepEqual(await phone(({ clipboard, links }) => [clipboard.text, ...links.opened]), [
    "4111111111111111",
    "tel:+998901234567",
    "https://example.com/receipt"
  ]);

  await tap("Change category");
  await page.getByRole("dialog").getByText("Quotes").click();
  await sees("Moved to Quotes");
  await app.restart({ path: "/screenshots" });
  await chip("Quotes", 1).waitFor();
});

test("when the server is down the screen says so, and Retry all sorts at once", async (t) => {
  const { page, server, chip, tap } = await openScreenshots(t, {
    photos: screenshotsOf(RECIPE),
    sorting: null
  });
  await server.stop();
  await tap("Sort them");
  const notice = page.getByText("The server is not answering");
  await notice.waitFor();

  await server.start();
  await tap("Retry all");
  await chip("Recipes", 1).waitFor();
  assert.equal(await notice.count(), 0);
});

test(
  "real English and Russian screenshots are found by their words",
  needsSharedData,
  async (t) => {
    const { page, search, resultWith } = await openScreenshots(t, {
      photos: ["recipes-en-3.jpg", "recipes-ru-1.jpg"].map((name) => ({
        isScreenshot: true,
        file: sharedData("screens", name)
      })),
      realReader: true
    });
    for (const [query, match] of Object.entries({ spaghetti: "Spaghetti", ovsyanka: "Овсянка" })) {
      await search(query);
      await resultWith(match).waitFor();
      assert.equal(await page.getByTestId("result").count(), 1);
    }
  }
);

test("on a small phone, notices above an empty list scroll", async (t) => {
  const { page, button, chip } = await openScreenshots(t, {
    photos: screenshotsOf(RECIPE),
    viewport: { width: 320, height: 400 },
    sorting: null
  });
  await chip("Recipes", 0).click();
  await page.mouse.move(160, 260);
  await becomes(async () => {
    await page.mouse.wheel(0, 100);
    return (await button("Sort them").boundingBox()).y < 280;
  }, true);
});

test("search results say how many are still unread, and Read all now reads them", async (t) => {
  const { page, tap, search } = await openScreenshots(t, { photos: 1550, sorting: false });
  const notice = page.getByText(/^10 screenshots are not fully read.* about [1-9]/);
  await search("toshkent");
  await notice.waitFor();
  await tap("Read all now");
  await notice.or(page.getByRole("progressbar")).waitFor({ state: "detached" });
});
