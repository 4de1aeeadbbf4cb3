import assert from "node:assert/strict";
import { test } from "node:test";
import { HOUR } from "../../../constants/time.js";
import createSimulatedPhone from "../../../dev/standIns/simulatedPhone.js";
import { redirectSystemPath } from "../../../app/+native-intent.js";
import stageOf from "../../../gallery/account/stageOf.js";
import SandiqError from "../../../utils/SandiqError.js";
import launchGallery from "../../support/launchGallery.js";

async function signedOut(options) {
  const phone = createSimulatedPhone(options);
  return { phone, ...(await launchGallery(phone, { signIn: false })) };
}

/** The owner leaves to read the code. Returns the redirect that the page would still send. */
async function leaveThePage({ server, account }) {
  let late;
  server.onPrompt = (redirect) => void (late = redirect);
  await account.signIn.start();
  server.onPrompt = (redirect) => redirect;
  return late;
}

const failAt = (step, code) => (name) => {
  if (name === step) throw new SandiqError(code);
};

test("a first run goes through the welcome, sign-in and photo access", async () => {
  const { gallery, account } = await signedOut({ access: "undetermined" });
  assert.deepEqual(stageOf(gallery), { stage: "welcome", collection: null });
  await gallery.prefs.update({ isWelcomed: true });
  assert.deepEqual(stageOf(gallery), { stage: "signIn", collection: null });
  await account.signIn.start();
  assert.equal(stageOf(gallery).stage, "access");
  await stageOf(gallery).collection.library.requestAccess();
  assert.equal(stageOf(gallery).stage, "home");
});

test("the language is the phone's first that Sandiq speaks, until the owner chooses", async () => {
  const { gallery, account, server } = await signedOut({ languages: ["kk", "ru", "en"] });
  assert.equal(gallery.language.value, "ru");
  await gallery.prefs.update({ language: "uz" });
  await account.signIn.start();
  assert.match(server.promptedUrls[0], /uz$/);
});

test("an unreachable server opens no browser, and a retry signs in", async () => {
  const { account, server } = await signedOut();
  server.failWith("unreachable");
  await account.signIn.start();
  assert.equal(account.signIn.state.value.error.code, "unreachable");
  assert.deepEqual(server.promptedUrls, []);

  server.failWith(null);
  await account.signIn.start();
  assert.equal(account.session.value.contact, server.contact);
});

for (const step of ["exchange", "account"]) {
  test(`a connection lost at the ${step} step costs no second code`, async () => {
    const { account, server } = await signedOut();
    server.beforeReply = failAt(step, "unreachable");
    await account.signIn.start();
    assert.equal(account.session.value, null);

    server.failWith(null);
    await account.signIn.start();
    assert.ok(account.session.value);
    assert.equal(server.promptedUrls.length, 1);
    assert.equal(server.activeTokens().length, 1);
  });
}

test("after a refused grant, trying again starts afresh", async () => {
  const { account, server } = await signedOut();
  server.beforeReply = failAt("exchange", "refused");
  await account.signIn.start();
  server.failWith(null);
  await account.signIn.start();
  assert.equal(new Set(server.promptedUrls).size, 2);
  assert.ok(account.session.value);
});

test("F24: a dismissed browser reopens on the same attempt, until that has grown old", async () => {
  const app = await signedOut();
  await leaveThePage(app);
  assert.deepEqual(app.account.signIn.state.value, { phase: "idle", wasDismissed: true });
  await leaveThePage(app);
  await app.phone.clock.advance(HOUR);
  await app.account.signIn.start();

  const [first, second, third] = app.server.promptedUrls;
  assert.equal(second, first);
  assert.notEqual(third, first);
});

for (const isKilled of [false, true]) {
  test(`F24: a late redirect signs in once${isKilled ? ", also after a kill" : ""}`, async () => {
    const app = await signedOut();
    const { phone, server } = app;
    const redirect = await leaveThePage(app);
    const { account } = isKilled ? await launchGallery(phone, { signIn: false }) : app;

    server.redirect(redirect);
    server.redirect(redirect);
    await phone.settle();
    assert.equal(account.session.value.contact, server.contact);
    assert.equal(server.activeTokens().length, 1);

    await account.signOut();
    server.redirect(redirect);
    await phone.settle();
    assert.equal(account.session.value, null);
  });
}

test("a redirect of another attempt is ignored, and spoils nothing", async () => {
  const app = await signedOut();
  const redirect = await leaveThePage(app);
  app.server.redirect({ code: "stranger@example.com", state: "not ours" });
  app.server.redirect(redirect);
  await app.phone.settle();
  assert.equal(app.account.session.value.contact, app.server.contact);
  assert.equal(app.server.activeTokens().length, 1);
});

test("the sign-in redirect is never taken for a screen", () => {
  for (const path of ["sandiq://signed-in?code=1", "sandiq:///signed-in/", "/signed-in"]) {
    assert.equal(redirectSystemPath({ path, initial: false }), null);
    assert.equal(redirectSystemPath({ path, initial: true }), "/");
  }
  const path = "sandiq://settings?from=signed-in";
  assert.equal(redirectSystemPath({ path, initial: true }), path);
});

test("F15: a token that outlived an uninstall leads to onboarding, and is dropped", async () => {
  const phone = createSimulatedPhone({ profile: "ios" });
  await launchGallery(phone);
  phone.reinstall();
  assert.notDeepEqual(phone.keychain.keys(), []);

  const { gallery } = await launchGallery(phone, { signIn: false });
  assert.equal(stageOf(gallery).stage, "welcome");
  assert.deepEqual(phone.keychain.keys(), []);
});
