import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY } from "../../constants/time.js";
import openApp from "./support/openApp.js";

const PIN = "2580";
const RECIPE = "Pumpkin soup recipe\nIngredients: pumpkin, onion, butter, salt\nSimmer and serve";
const FILM = "The Long Night\nDrama film, directed by Ann Lee\nCast, trailer and IMDb rating";

const PHOTOS = [{}, {}, {}, { text: FILM }, { text: RECIPE }].map((photo, at) => ({
  ...photo,
  assetId: `secret-asset-${at}`,
  name: `secret-name-${at}.jpg`,
  createdAt: Date.UTC(2026, 5, at + 1, 7),
  isScreenshot: "text" in photo
}));
const photoOf = (day) => `Photo, ${day} June 2026, 12:00`;

/** Each of these calls `look` on every screen that it passes. */
async function cleanUp({ page, openTab, tap, sees, drag }, look) {
  await openTab("Cleanup");
  await sees("5 to review");
  await look?.();
  await page.getByTestId("month").click();
  await sees("0 of 5");
  await look?.();
  await tap("Keep", "Keep", "Keep", "Keep");
  await sees("4 of 5");
  await drag(page.getByTestId("cards"), { x: -150 }, { steps: 3 });
  await sees("All reviewed!");
  await look?.();
  await tap("Open the trash", "Empty trash");
  await sees("Trash is empty.");
  await tap("Back", "Back");
}

async function sealCapsule({ page, openTab, tap, sees, find }, look) {
  await openTab("Capsules");
  await tap("New capsule");
  await find("checkbox", photoOf(2)).click();
  await look?.();
  await tap("Next");
  await page.getByRole("textbox").fill("A secret note");
  await look?.();
  await tap("Next");
  await find("radio", /^1 week/).click();
  await tap("Seal the capsule", "Done");
  await sees("22 June 2026");
}

test("acceptance check 11: cleanup, a capsule and the vault work in airplane mode", async (t) => {
  const app = await openApp(t, {
    photos: [...PHOTOS, { createdAt: Date.UTC(2026, 5, 6, 7) }],
    profile: "android",
    online: false,
    arg: PIN,
    async prepare({ library, vault }, pin) {
      await vault.lock.setPin(pin);
      await vault.moveIn(library.photos().slice(0, 1));
    }
  });
  await cleanUp(app);
  await sealCapsule(app);
  await app.openTab("Vault");
  await app.enterPin(PIN);
  await app.tap(photoOf(6));
  await app.find("img", photoOf(6)).locator("img[src^='data:image']").first().waitFor();

  const counts = ({ photos, notifications }) => [
    photos.all().length,
    notifications.pending().length
  ];
  assert.deepEqual(await app.phone(counts), [4, 1]);
  assert.ok(!app.requests.some(({ toServer }) => toServer));
});

test("a tour of every feature, from the first launch", async (t) => {
  const app = await openApp(t, { photos: PHOTOS, signedIn: false, access: "undetermined" });
  const { page, phone, find, heading, tap, sees, openTab, enterPin, assertAccessible } = app;

  async function lookAt(words) {
    await sees(words);
    await assertAccessible();
  }

  await lookAt("Find any screenshot");
  await tap("Skip");
  await lookAt("Welcome to Sandiq");
  await app.signIn();
  await lookAt("Let Sandiq see your photos");
  await tap("Continue", "June 2026. Go to another month");
  await lookAt("Go to a month");
  await tap("Close");

  await openTab("Screenshots");
  await lookAt("Sort screenshots by kind?");
  await tap("Sort them");
  await find("radio", "Pending 0").waitFor();
  await page.getByRole("searchbox").fill("pumpkin");
  await page.getByTestId("result").click();
  await tap("Share", "Text and category");
  await sees("secret-name-4.jpg");
  await tap("Back");

  await cleanUp(app, assertAccessible);

  await sealCapsule(app, assertAccessible);
  await phone(({ clock }, week) => clock.set(clock.now() + week), 7 * DAY);
  await tap("Sealed on 15 June 2026 Open");
  await sees("A secret note");
  await tap("Back");

  await openTab("Library");
  await tap("Albums", "New album");
  await page.getByRole("textbox").fill("A secret album");
  await assertAccessible();
  await tap("Create");
  await find("checkbox", "All of June 2026, 4 photos").click();
  await tap("Add", "Share", "Album options", "Change cover");
  await lookAt("Tap a photo to put it on the cover.");
  await tap("Done", "Back");
  await heading("Albums").waitFor();
  await assertAccessible();
  await tap("Back");
  assert.deepEqual(await phone(({ share }) => share.sheets.map(({ length }) => length)), [1, 4]);

  await openTab("Vault");
  await lookAt("For your eyes only");
  await tap("Set a PIN");
  await enterPin(PIN);
  await enterPin(PIN);
  await tap("Turn on");
  await page.getByRole("dialog").waitFor({ state: "detached" });
  await lookAt("Your spare key");
  await tap("I have written it down", "Choose photos");
  await find("checkbox", photoOf(3)).click();
  await tap("Move to vault", "Move", "OK", "Lock the vault");
  await lookAt("Enter your PIN");
  await tap("Forgot PIN?");
  await lookAt("Enter the recovery code");
  await tap("I do not have the code");
  await lookAt("No PIN and no recovery code?");
  await tap("Back", "Open with your face");
  await app.button(photoOf(3)).waitFor();
  await assertAccessible();
  await tap(photoOf(3), "Export back to library", "Export");
  await sees("The vault is empty");

  await tap("Settings");
  await lookAt("Photo access");
  for (const title of ["Privacy", "Help", "Licences"]) {
    await tap(title);
    await heading(title).waitFor();
    await assertAccessible();
    await tap("Back");
  }
  await tap("Delete account");
  await page.getByRole("textbox").fill("DELETE");
  await assertAccessible();
  await tap("Delete my account");
  await sees("Your account is deleted");

  await t.test(
    "only our server was called, with no image data, file name or asset id",
    async () => {
      const isOwnFile = ({ url, method }) =>
        method === "GET" && new URL(url).host === new URL(app.url).host;
      const calls = app.requests.filter((request) => !isOwnFile(request));
      assert.deepEqual(
        calls.filter(({ toServer }) => !toServer),
        []
      );

      const { assetId, name } = await phone(({ photos }) => photos.get("secret-asset-4"));
      for (const secret of [assetId, name]) assert.match(secret, /secret/);
      for (const call of calls) {
        assert.doesNotMatch(JSON.stringify(call), /secret/);
        assert.ok(JSON.stringify(call).length < 2000, `${call.path} has room for a picture`);
      }

      const writes = calls.filter(({ method }) => method !== "GET");
      assert.deepEqual(
        [...new Set(writes.map(({ method, path }) => `${method} ${path}`))],
        ["POST /auth/authorize", "POST /auth/session", "POST /sort", "DELETE /account"]
      );
      const sorted = writes
        .filter(({ path }) => path === "/sort")
        .flatMap(({ body }) => JSON.parse(body));
      assert.deepEqual(new Set(sorted.flatMap(Object.keys)), new Set(["id", "text"]));
      assert.deepEqual(new Set(sorted.map(({ text }) => text)), new Set([RECIPE, FILM]));
    }
  );
});
