import assert from "node:assert/strict";
import { test } from "node:test";
import openApp from "./support/openApp.js";

const NEW_PHONE = { signedIn: false, access: "undetermined", photos: [{}, {}] };

async function popupOf({ context, tap }, name) {
  const [popup] = await Promise.all([context.waitForEvent("page"), tap(name)]);
  return popup;
}

test("a first run: three panels, a retried sign-in by phone number, and photo access", async (t) => {
  const app = await openApp(t, { ...NEW_PHONE, path: "/settings" });
  const { page, server, heading, tap, sees } = app;
  await heading("Find any screenshot").waitFor();
  await tap("Next");
  await heading("Tidy up with a swipe").waitFor();
  await tap("Next");
  await heading("Keep what you treasure").waitFor();
  await tap("Get started");

  await server.stop();
  await tap("Sign in");
  await sees("cannot reach its server");
  await server.start();
  await app.signIn({ contact: "90 123 45 67", button: "Try again" });

  await tap("Continue");
  await page.getByTestId("photo").nth(1).waitFor();
  await tap("Settings");
  await sees("+998 90 123 45 67");
});

test("acceptance check 1: denied photo access shows the card that opens system settings", async (t) => {
  const app = await openApp(t, NEW_PHONE);
  const { page, heading, tap } = app;
  await app.phone(({ prompts }) => prompts.answer("photoAccess", false));
  await tap("Skip");
  await app.signIn();
  await tap("Continue");

  await heading("Sandiq cannot see your photos").waitFor();
  await app.assertAccessible();
  await tap("Open settings");
  await page.waitForFunction(() => window.sandiq.phone.links.settingsOpened === 1);

  await app.phone(({ photos, setAppState }) => {
    setAppState("background");
    photos.setAccess("all");
    setAppState("active");
  });
  await page.getByTestId("photo").nth(1).waitFor();
});

test("F24: a code sent before the browser was dismissed can still be entered", async (t) => {
  const app = await openApp(t, NEW_PHONE);
  const { server, heading, tap, sees } = app;
  await tap("Skip");
  const first = await popupOf(app, "Sign in");
  await first.locator("input[name=contact]").fill(app.contact);
  await first.keyboard.press("Enter");
  await first.locator("input[name=code]").waitFor();
  await first.close();

  await sees("you can still enter it");
  const second = await popupOf(app, "Continue signing in");
  const code = second.locator("input[name=code]");
  await code.fill(server.inbox.messages[0].code);
  await code.evaluate(({ form }) => void setTimeout(() => form.requestSubmit()));

  await heading("Let Sandiq see your photos").waitFor();
  assert.equal(server.inbox.messages.length, 1);
  assert.equal(app.requests.filter(({ path }) => path === "/auth/session").length, 1);
});

test("a 401 shows sign-in over the open screen, and Not now returns to it", async (t) => {
  const photos = [{ isScreenshot: true, text: "A recipe for bread with butter" }];
  const app = await openApp(t, { photos, sorting: false, path: "/settings" });
  const { page, server, heading, tap } = app;
  const token = await app.phone(({ keychain }) => keychain.get("session"));
  const headers = { Authorization: `Bearer ${token}` };
  await fetch(`${server.url}/auth/session`, { method: "DELETE", headers });

  await page.getByRole("switch", { name: "Sort screenshots" }).click();
  await tap("Not now");
  await tap(/^Sign in again/);
  const isSorted = (reply) => reply.url().endsWith("/sort") && reply.ok();
  await Promise.all([page.waitForResponse(isSorted), app.signIn()]);
  await heading("Settings").waitFor();
});

test("unreadable storage can be tried again, and an unknown link leads home", async (t) => {
  const { page, phone, heading, tap } = await openApp(t, {
    photos: [{}],
    path: "/no/such/screen",
    beforeLaunch: ({ storage }) => storage.damage("sandiq")
  });
  await heading("Sandiq could not open").waitFor();
  await phone(({ storage }) => storage.mend("sandiq"));
  await tap("Try again");
  await page.getByTestId("photo").waitFor();
  await page.waitForURL(({ pathname }) => pathname === "/");
});

test("with its database unreadable the vault still opens, and outlasts a fresh start", async (t) => {
  const { page, tap, sees, openTab, enterPin, assertAccessible } = await openApp(t, {
    photos: [{}, {}],
    async prepare({ library, vault, trash }) {
      await vault.lock.setPin("2580");
      await vault.moveIn(library.photos().slice(0, 1));
      await trash.add(library.photos().slice());
    },
    beforeLaunch: ({ storage }) => storage.damage(storage.names().find((name) => name !== "sandiq"))
  });
  const onePhoto = page.getByRole("button", { name: /^Photo,/ });
  await sees("still opens with its PIN");
  await assertAccessible();
  await tap("Open the vault");
  await enterPin("2580");
  await onePhoto.waitFor();

  await tap("Back", "Start afresh", "Erase");
  await onePhoto.waitFor();
  await openTab("Vault");
  await enterPin("2580");
  await onePhoto.waitFor();
});
