import assert from "node:assert/strict";
import { test } from "node:test";
import { effect } from "@preact/signals-core";
import createSimulatedPhone from "../../../dev/standIns/simulatedPhone.js";
import stageOf from "../../../gallery/account/stageOf.js";
import launchGallery from "../../support/launchGallery.js";

async function withAScreenshot() {
  const phone = createSimulatedPhone();
  phone.photos.add({ isScreenshot: true, text: "A recipe for bread with butter" });
  return { phone, ...(await launchGallery(phone)) };
}

const countIn = (gallery, category) =>
  stageOf(gallery).collection.screenshots.inCategory(category).length;

test("after the first sign-in the app opens with no network", async () => {
  const { phone } = await withAScreenshot();
  phone.setNetwork({ online: false, wifi: false });
  const { gallery } = await launchGallery(phone, { signIn: false });
  assert.equal(stageOf(gallery).stage, "home");
});

test("a 401 asks for sign-in, can be put off, and keeps the queue", async () => {
  const { phone, gallery, account, server, screenshots } = await withAScreenshot();
  const { collection } = stageOf(gallery);
  server.expireSessions();
  await screenshots.sorting.prefs.update({ isEnabled: true });
  await phone.settle();
  assert.equal(stageOf(gallery).stage, "expired");

  account.postponeSignIn();
  assert.equal(stageOf(gallery).stage, "home");
  assert.equal(screenshots.sorting.status.value.queuedCount, 1);

  account.askToSignIn();
  assert.equal(stageOf(gallery).stage, "expired");
  await account.signIn.start();
  await phone.settle();
  assert.ok(stageOf(gallery).collection === collection);
  assert.equal(countIn(gallery, "recipes"), 1);
});

test("signing out ends the session on the server and on the phone", async () => {
  const { phone, gallery, account, server } = await withAScreenshot();
  await account.signOut();
  await phone.settle();
  assert.deepEqual(stageOf(gallery), { stage: "signIn", collection: null });
  assert.deepEqual(server.activeTokens(), []);
  assert.deepEqual(phone.keychain.keys(), []);
});

test("signing out needs neither a network nor a readable token", async () => {
  const { phone, gallery, account } = await withAScreenshot();
  phone.setNetwork({ online: false, wifi: false });
  phone.keychain.damage();
  await account.signOut();
  assert.equal(stageOf(gallery).stage, "signIn");
});

test("another owner starts empty, and the first finds everything again", async () => {
  const { phone, gallery, account, server, library, screenshots } = await withAScreenshot();
  await screenshots.chooseCategory([library.photos().at(0)], "quotes");
  const mismatches = [];
  effect(() => {
    const ownerKey = stageOf(gallery).collection?.ownerKey;
    if (ownerKey && ownerKey !== account.session.value?.ownerKey) mismatches.push(ownerKey);
  });

  async function switchTo(contact) {
    await account.signOut();
    server.contact = contact;
    await account.signIn.start();
    await phone.settle();
  }

  const first = server.contact;
  await switchTo("sister@example.com");
  assert.equal(countIn(gallery, "quotes"), 0);
  await switchTo(first);
  assert.equal(countIn(gallery, "quotes"), 1);
  assert.deepEqual(mismatches, []);
});

test("text queued by an expired owner is not sent under the next one's session", async () => {
  const { phone, account, server, screenshots } = await withAScreenshot();
  server.expireSessions();
  await screenshots.sorting.prefs.update({ isEnabled: true });
  await phone.settle();
  server.sortRequests.length = 0;

  server.contact = "sister@example.com";
  await account.signIn.start();
  await phone.settle();
  assert.equal(account.session.value.contact, "sister@example.com");
  assert.deepEqual(server.sortRequests, []);
});

test("a collection can be visited while signed out, and left again", async () => {
  const { gallery, account, ownerKey } = await withAScreenshot();
  await account.signOut();
  await account.visit(ownerKey);
  assert.equal(stageOf(gallery).stage, "visit");
  assert.equal(account.canCallAs(ownerKey), false);

  await account.visit(null);
  assert.deepEqual(stageOf(gallery), { stage: "signIn", collection: null });
});
