// One owner's way through every screen of index.js. Each test goes on from where the last ended.
import "./display/install.js";
import { afterEach, beforeAll, expect, jest, test } from "@jest/globals";
import { readdirSync } from "node:fs";
import path from "node:path";
import { LANGUAGE_NAMES } from "../../constants/languages.js";
import { DAY, SECOND } from "../../constants/time.js";
import i18n from "../../locales/i18n.js";
import launchEntry from "./display/launchEntry.js";
import createFakePhone from "./native/fakePhone.js";
import { expoModules } from "./native/modules.js";

const { language, ...window } = {
  ios: { language: "uz", width: 390, height: 844, scale: 3, fontScale: 1 },
  android: { language: "ru", width: 320, height: 640, scale: 2, fontScale: 1.3 }
}[process.env.EXPO_OS];

const SCREENSHOT = {
  name: "Screenshot_1.png",
  isScreenshot: true,
  text: "Osh retsepti\n+998 90 123 45 67"
};

const { t } = i18n;
const phone = createFakePhone({ profile: process.env.EXPO_OS });
let app;

const tap = (...keys) => app.tap(...keys.map((key) => t(key)));
const see = (key, values) => app.see(t(key, values));
const tapPhoto = () => app.tap(`${t("library:photo")}, `);
const enterPin = () => app.tap(..."2580", t("vault:pin.submit"));

beforeAll(async () => {
  const photos = Array.from({ length: 8 }, (_, at) => ({
    createdAt: Date.UTC(2026, 5, 14 - 5 * at)
  }));
  phone.photos.addMany([...photos, { ...SCREENSHOT, createdAt: Date.UTC(2026, 4, 5) }]);
  phone.photos.setAccess("undetermined");
  phone.biometrics.setKind(null);
  app = await launchEntry(phone, window);
});

afterEach(() => {
  const faults = [...app.faults];
  app.faults.clear();
  expect(faults).toEqual([]);
});

test("a new owner chooses a language, signs in, and only then is asked for photos", async () => {
  await app.tap(t("settings:language"), LANGUAGE_NAMES[language]);
  await tap("next", "onboarding:welcome.skip", "onboarding:signIn.start");
  see("onboarding:access.title");
  expect(phone.prompts.shown).toEqual([]);
  await tap("continue");
  see("library:albums");
});

test("the library: the month jump, selecting and the viewer", async () => {
  await app.tap(t("library:months.jumpFrom", { month: "" }), t("close"));
  await tap("library:selection.start", "library:selection.all", "library:moreActions", "close");
  await tap("library:selection.cancel");
  await tapPhoto();
  await tap("library:viewer.next", "library:viewer.zoomIn", "library:viewer.details");
  see("library:facts.dimensions");
  await tap("back");
});

test("screenshots: sorting, search and details", async () => {
  await tap("tabs.screenshots", "screenshots:question.yes");
  await app.type(t("screenshots:search"), "lagʻmon");
  see("screenshots:empty.noMatch.title");
  await app.type(t("screenshots:search"), "рецепт");
  await app.tap("retsepti", t("library:viewer.textAndCategory"));
  see("screenshots:kinds.phone");
  await tap("screenshots:changeCategory", "screenshots:categories.chats", "back");
});

test("cleanup: the deck, its summary and the trash", async () => {
  await app.tap(t("tabs.cleanup"), t("cleanup:toReview", { count: 3 }));
  await tap("cleanup:verdicts.kept", "cleanup:verdicts.deleted", "cleanup:verdicts.kept");
  await tap("cleanup:summary.openTrash");
  const title = see("trash:title");
  expect(title.left + title.width / 2).toBeCloseTo(window.width / 2, -1);
  await tapPhoto();
  await tap("trash:restore");
  see("trash:empty.title");
  await tap("back", "back");
});

test("albums: the book, its grid, arranging and the cover", async () => {
  await tap("tabs.library", "library:albums", "albums:newAlbum", "albums:create");
  await app.type(t("albums:name"), "Samarqand");
  await tap("albums:create");
  await app.tap(t("photos", { count: 3 }), t("albums:add.confirm"), t("albums:book.next"));
  await app.tap(t("albums:caption.write", { date: "" }));
  await app.type(t("albums:caption.label"), "Registon");
  await tap("save", "albums:book.showGrid", "albums:arrange.title");
  app.see("Registon");
  await app.tap(t("albums:arrange.down", { photo: "" }), t("back"));
  await tap(
    "albums:options",
    "albums:cover.change",
    "albums:cloths.indigo",
    "done",
    "back",
    "back"
  );
  await tapPhoto();
  await app.tap(t("albums:add.action"), "Samarqand", t("back"));
});

test("capsules: the steps, the sealed chest and the reveal", async () => {
  await tap("tabs.capsules", "capsules:new");
  await app.tap(t("photos", { count: 6 }), t("next"));
  await app.type(t("capsules:note.label"), "Navroʻz muborak");
  await tap("next", "capsules:delay.week", "capsules:seal", "done");
  await app.after(() => jest.setSystemTime(Date.now() + 8 * DAY));
  await app.wait(SECOND);
  await tap("capsules:sealedOn");
  app.see("muborak");
  await tap("back");
  see("capsules:shelves.opened");
});

test("the vault: setting up, and word of a move that ends while a sheet is open", async () => {
  await tap("tabs.vault", "vault:intro.start");
  await enterPin();
  await enterPin();
  await tap("vault:recovery.keep", "vault:grid.choose");

  const { Asset } = expoModules.ExpoMediaLibraryNext;
  const deleteAssets = Asset.delete;
  let finishMove;
  jest
    .spyOn(Asset, "delete")
    .mockImplementationOnce((assets) =>
      new Promise((resolve) => (finishMove = resolve)).then(() => deleteAssets(assets))
    );
  await tapPhoto();
  await tap("vault:move.action", "vault:move.confirm");
  see("vault:progress.removing");
  await app.tap(t("library:months.jumpFrom", { month: "" }));
  await app.after(finishMove);
  // Android lays the word over the sheet. iOS can show it only afterwards.
  for (const button of process.env.EXPO_OS === "ios" ? ["close", "ok"] : ["ok"]) {
    await app.wait(2 * SECOND);
    await tap(button);
  }
});

test("the vault: its grid, viewer and lock", async () => {
  await tapPhoto();
  await tap("library:viewer.details", "back", "vault:grid.lock");
  await tap("vault:forgot.link");
  await app.type(t("vault:recovery.title"), "1234");
  await tap("continue", "vault:forgot.noCode", "back");
  await enterPin();
  expect(phone.screenGuard.isProtected).toBe(true);
});

test("a sign-in redirect leaves the screen alone, and an unknown link leads home", async () => {
  await app.openLink("sandiq://signed-in?code=late&state=old");
  see("vault:grid.lock");
  await app.openLink("sandiq://nowhere");
  see("library:albums");
});

test("a long library pins its month as it scrolls", async () => {
  phone.photos.addMany(Array.from({ length: 90 }, () => ({ createdAt: Date.UTC(2019, 2, 21) })));
  await app.wait(5 * SECOND);
  await app.scroll(2000);
  expect(see("library:months.jumpFrom", { month: "2019" }).top).toBeLessThan(window.height / 2);
});

test("settings, and the vault of an owner who has signed out", async () => {
  await tap("settings:title");
  for (const page of ["privacy", "help", "licences"]) await tap(`settings:${page}.title`, "back");
  await tap("vault:pin.change", "back", "vault:recovery.title", "back");
  await app.openLink("sandiq://vault/biometrics");
  await tap("back", "settings:deletion.title", "vault:loss.exportFirst", "back", "back");
  await tap("settings:account.signOut");
  expect(see("cancel").top).toBe(see("settings:account.signOut").top);
  await tap("settings:account.signOut", "vault:stranded.open");
  await enterPin();
  see("library:selection.start");
});

test("that was every route", () => {
  const routes = readdirSync(path.join(__dirname, "../../app"), { recursive: true })
    .filter((file) => /(^|\/)[^_+/][^/]*\.js$/.test(file))
    .map((file) => file.replace(/(\/index)?\.js$/, ""));
  expect(routes.filter((route) => !app.routes.has(route))).toEqual([]);
});
