import assert from "node:assert/strict";
import { test } from "node:test";
import { MINUTE } from "../../constants/time.js";
import openApp from "./support/openApp.js";

const photos = [{}, { isScreenshot: true, text: "Transfer receipt for card 8600 1234 5678 9012" }];

/** Returns a function that says whether the server still has the account. */
async function watchAccount({ phone, server }) {
  const token = await phone(({ keychain }) => keychain.get("session"));
  const headers = { Authorization: `Bearer ${token}` };
  return async () => (await fetch(`${server.url}/account`, { headers })).ok;
}

async function confirmDeletion({ find, tap }, word) {
  await find("textbox", "Type DELETE to confirm").fill(word);
  await tap("Delete my account");
}

test("the language changes at once, and is kept", async (t) => {
  const { page, restart, tap } = await openApp(t, { photos, language: "ru", path: "/settings" });
  await tap(/^Язык/);
  await page.getByRole("radio", { name: "Oʻzbekcha" }).click();
  await tap("Orqaga");
  await page.getByRole("tab", { name: "Skrinshotlar" }).waitFor();

  await restart();
  await page.getByRole("tab", { name: "Skrinshotlar" }).waitFor();
});

test("sorting asks first, Privacy shows what was sent, and signing out clears that", async (t) => {
  const app = await openApp(t, { photos, sorting: null, path: "/settings" });
  const { page, tap, sees } = app;
  const sortRequests = () => app.requests.filter(({ path }) => path === "/sort");
  await page.getByRole("switch", { name: "Sort screenshots" }).click();
  await sees("Send text for sorting?");
  assert.deepEqual(sortRequests(), []);

  await tap("Turn on");
  await tap("Privacy");
  const shown = await page.getByText("Transfer receipt").textContent();
  const [sent] = JSON.parse(sortRequests()[0].body);
  assert.equal(shown, `text: ${sent.text}`);
  assert.doesNotMatch(shown, /8600/);

  await tap("Back");
  await tap("Sign out");
  const isEnded = (reply) => reply.request().method() === "DELETE" && reply.ok();
  await Promise.all([page.waitForResponse(isEnded), tap("Sign out")]);
  await app.signIn();
  await tap("Settings");
  await tap("Privacy");
  await sees("Nothing to show");
});

test("acceptance check 12: deleting the account returns to onboarding and spares the photos", async (t) => {
  const app = await openApp(t, {
    photos: [...photos, {}],
    path: "/settings",
    async prepare({ vault, library }) {
      await vault.lock.setPin("2580");
      await vault.moveIn(library.photos().slice(0, 1));
    }
  });
  const { heading, tap, sees } = app;
  const accountExists = await watchAccount(app);
  await tap("Delete account");
  await sees("1 photo in the vault will be lost");
  await confirmDeletion(app, "delet");
  await sees("Type the word DELETE");
  assert.equal(await accountExists(), true);

  await confirmDeletion(app, " Delete ");
  await heading("Find any screenshot").waitFor();
  await sees("Your account is deleted");
  assert.equal(await accountExists(), false);
  const left = await app.phone(async ({ settle, photos, files, keychain, storage }) => {
    await settle();
    return [photos.all().length, files.paths(), keychain.keys(), storage.names()];
  });
  assert.deepEqual(left, [2, [], [], ["sandiq"]]);
});

test("acceptance check 12: with the server down, a restart, and the first reply lost", async (t) => {
  const app = await openApp(t, { photos, path: "/settings/delete-account" });
  const { page, server, tap, sees } = app;
  const accountExists = await watchAccount(app);
  const pending = page.getByText("Account deletion is pending");
  await server.stop();
  await confirmDeletion(app, "DELETE");
  await pending.waitFor();
  assert.deepEqual(await app.phone(({ storage }) => storage.names()), ["sandiq"]);

  // Before the restart, whose own request could otherwise reach the returning server unseen.
  let noteLoss;
  const replyLost = new Promise((resolve) => (noteLoss = resolve));
  await page.route(`${server.url}/account`, async (route) => {
    await route.fetch().then(noteLoss, () => {});
    await route.abort();
  });
  await app.restart();
  await pending.waitFor();
  await server.start();
  await tap("Try now");
  await replyLost;
  assert.equal(await accountExists(), false);
  await page.getByRole("button", { name: "Try now" }).waitFor();
  await page.getByRole("progressbar", { includeHidden: true }).waitFor({ state: "detached" });

  await page.unrouteAll({ behavior: "wait" });
  await app.phone(({ clock }, wait) => clock.advance(wait), MINUTE);
  await sees("Your account is deleted");
});

test("a screen that breaks gives way to a friendly one, which leads home", async (t) => {
  const { page, tap, sees, assertAccessible } = await openApp(t, {
    photos,
    path: "/settings",
    allowProblems: [/Invalid time value/],
    beforeLaunch: ({ dump, storage }) => {
      for (const [key, row] of Object.entries(dump().storage.sandiq)) {
        storage.setRow("sandiq", key, row.replace(/"createdAt":"[^"]*"/, '"createdAt":"never"'));
      }
    }
  });
  await sees("Something went wrong");
  await assertAccessible();
  await tap("Back to my photos", "Settings", "Back to my photos");
  await page.getByTestId("photo").nth(1).waitFor();
});

test("a double tap on Back leaves one screen", async (t) => {
  const { tap, button, heading } = await openApp(t, { photos, path: "/vault" });
  const tapBackTwice = () => button("Back").evaluate((back) => [back.click(), back.click()]);
  await tap("Settings", "Help");
  await heading("Help").waitFor();
  await tapBackTwice();
  await heading("Settings").waitFor();
  await tapBackTwice();
  await heading("For your eyes only").waitFor();
});
