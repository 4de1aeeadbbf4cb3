import assert from "node:assert/strict";
import { test } from "node:test";
import openApp from "./support/openApp.js";

const NEW_PHONE = { signedIn: false, access: "undetermined", photos: [{}, {}] };

const button = (page, name) => page.getByRole("button", { name, exact: true });
const heading = (page, name) => page.getByRole("heading", { name });

async function popupOf({ context, page }, name) {
  const [popup] = await Promise.all([context.waitForEvent("page"), button(page, name).click()]);
  return popup;
}

test("a first run: three panels, a retried sign-in by phone number, and photo access", async (t) => {
  const app = await openApp(t, { ...NEW_PHONE, path: "/settings" });
  const { page, server } = app;
  await heading(page, "Find any screenshot").waitFor();
  await button(page, "Next").click();
  await heading(page, "Tidy up with a swipe").waitFor();
  await button(page, "Next").click();
  await heading(page, "Keep what you treasure").waitFor();
  await button(page, "Get started").click();

  await server.stop();
  await button(page, "Sign in").click();
  await page.getByText("cannot reach its server").waitFor();
  await server.start();
  await app.signIn({ contact: "90 123 45 67", button: "Try again" });

  await button(page, "Continue").click();
  await page.getByTestId("photo").nth(1).waitFor();
  await button(page, "Settings").click();
  await page.getByText("+998 90 123 45 67").waitFor();
});

test("acceptance check 1: denied photo access shows the card that opens system settings", async (t) => {
  const app = await openApp(t, NEW_PHONE);
  const { page } = app;
  await app.phone(({ prompts }) => prompts.answer("photoAccess", false));
  await button(page, "Skip").click();
  await app.signIn();
  await button(page, "Continue").click();

  await heading(page, "Sandiq cannot see your photos").waitFor();
  await button(page, "Open settings").click();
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
  const { page, server } = app;
  await button(page, "Skip").click();
  const first = await popupOf(app, "Sign in");
  await first.locator("input[name=contact]").fill(app.contact);
  await first.keyboard.press("Enter");
  await first.locator("input[name=code]").waitFor();
  await first.close();

  await page.getByText("you can still enter it").waitFor();
  const second = await popupOf(app, "Continue signing in");
  const code = second.locator("input[name=code]");
  await code.fill(server.inbox.messages[0].code);
  await code.evaluate(({ form }) => void setTimeout(() => form.requestSubmit()));

  await heading(page, "Let Sandiq see your photos").waitFor();
  assert.equal(server.inbox.messages.length, 1);
  assert.equal(app.requests.filter(({ path }) => path === "/auth/session").length, 1);
});

test("a 401 shows sign-in over the open screen, and Not now returns to it", async (t) => {
  const photos = [{ isScreenshot: true, text: "A recipe for bread with butter" }];
  const app = await openApp(t, { photos, sorting: false, path: "/settings" });
  const { page, server } = app;
  const token = await app.phone(({ keychain }) => keychain.get("session"));
  const headers = { Authorization: `Bearer ${token}` };
  await fetch(`${server.url}/auth/session`, { method: "DELETE", headers });

  await page.getByRole("switch", { name: "Sort screenshots" }).click();
  await button(page, "Not now").click();
  await page.getByRole("button", { name: "Sign in again" }).click();
  const isSorted = (reply) => reply.url().endsWith("/sort") && reply.ok();
  await Promise.all([page.waitForResponse(isSorted), app.signIn()]);
  await heading(page, "Settings").waitFor();
});

test("unreadable storage can be tried again, and an unknown link leads home", async (t) => {
  const { page, phone } = await openApp(t, {
    photos: [{}],
    path: "/no/such/screen",
    beforeLaunch: ({ storage }) => storage.damage("sandiq")
  });
  await heading(page, "Sandiq could not open").waitFor();
  await phone(({ storage }) => storage.mend("sandiq"));
  await button(page, "Try again").click();
  await page.getByTestId("photo").waitFor();
  await page.waitForURL(({ pathname }) => pathname === "/");
});
