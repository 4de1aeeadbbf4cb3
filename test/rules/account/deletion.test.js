import assert from "node:assert/strict";
import { test } from "node:test";
import { MINUTE } from "../../../constants/time.js";
import createSimulatedPhone from "../../../dev/standIns/simulatedPhone.js";
import { isDeleteWord } from "../../../gallery/account/deleteWord.js";
import stageOf from "../../../gallery/account/stageOf.js";
import SandiqError from "../../../utils/SandiqError.js";
import launchGallery, { idOf, leaveAndReturn } from "../../support/launchGallery.js";

const TEXT = "A private note about the surprise party";

async function usedPhone() {
  const phone = createSimulatedPhone();
  const assetId = phone.photos.add({ isScreenshot: true, text: TEXT });
  phone.photos.add({ name: "hidden.jpg" });
  const app = await launchGallery(phone);
  await app.vault.lock.setPin("2580");
  await app.vault.moveIn([idOf(app.library, "hidden.jpg")]);
  await phone.settle();
  const [token] = app.server.activeTokens();
  const marks = { text: TEXT, contact: app.server.contact, ownerKey: app.ownerKey, token };

  function traces() {
    const everything = JSON.stringify(phone.dump());
    return Object.keys(marks).filter((name) => everything.includes(marks[name]));
  }
  assert.deepEqual(traces(), Object.keys(marks));

  async function deleteAccount() {
    await app.account.deleteAccount();
    await phone.settle();
  }
  return { ...app, phone, assetId, traces, deleteAccount };
}

test("deleting leaves no trace on the phone but its photos, and tells the server", async () => {
  const { phone, gallery, account, server, assetId, traces, deleteAccount } = await usedPhone();
  await deleteAccount();
  assert.deepEqual(traces(), []);
  assert.ok(phone.photos.has(assetId));
  assert.deepEqual(server.deletedContacts, [server.contact]);
  assert.equal(stageOf(gallery).stage, "welcome");
  assert.equal(account.deletion.status.value, "finished");
});

test("with the server down the phone is wiped first, and the request outlives a restart", async () => {
  const { phone, server, traces, deleteAccount } = await usedPhone();
  server.failWith("unreachable");
  await deleteAccount();
  assert.deepEqual(traces(), ["ownerKey", "token"]);

  const { account } = await launchGallery(phone, { signIn: false });
  await phone.clock.advance(5 * MINUTE);
  assert.equal(account.deletion.status.value, "sending");

  server.failWith(null);
  await phone.clock.advance(MINUTE);
  assert.equal(account.deletion.status.value, "finished");
  assert.deepEqual(traces(), []);
});

test("a deletion cut off after any write has either not begun, or ends at the next start", async () => {
  const outcomes = new Set();
  for (let writes = 1, wasCutOff = true; wasCutOff; writes++) {
    const { phone, server, account, assetId, traces } = await usedPhone();
    phone.faults.killAfterWrites(writes);
    account.deleteAccount();
    await phone.settle();
    wasCutOff = !phone.isAlive;
    phone.faults.clear();

    const next = await launchGallery(phone, { signIn: false });
    const { stage } = stageOf(next.gallery);
    outcomes.add(stage);
    assert.ok(phone.photos.has(assetId));
    if (stage === "home") {
      await next.account.signOut();
      assert.deepEqual(traces(), ["text", "ownerKey"], `after ${writes} writes`);
      assert.deepEqual(server.deletedContacts, []);
    } else {
      assert.deepEqual(traces(), [], `after ${writes} writes`);
      assert.ok(server.deletedContacts.includes(server.contact));
    }
  }
  assert.deepEqual([...outcomes], ["home", "welcome"]);
});

test("when the first reply is lost, the same token is sent again", async () => {
  const { phone, gallery, account, server, deleteAccount } = await usedPhone();
  const { backend } = gallery.services;
  const reachServer = backend.deleteAccount;
  backend.deleteAccount = async (token) => {
    backend.deleteAccount = reachServer;
    await reachServer(token);
    throw new SandiqError("unreachable");
  };
  await deleteAccount();
  assert.equal(account.deletion.status.value, "sending");

  await phone.clock.advance(MINUTE);
  assert.equal(server.deletedContacts.length, 2);
  assert.equal(account.deletion.status.value, "finished");
});

test("a wipe that fails is tried again", async () => {
  const { phone, account, traces } = await usedPhone();
  phone.faults.failNext("storage.clear", { times: 2 });
  await assert.rejects(account.deleteAccount(), { code: "save_failed" });
  await phone.clock.advance(MINUTE);
  assert.deepEqual(traces(), []);
});

test("a 429's wait is obeyed, also on a return to the app", async () => {
  const { phone, server, deleteAccount } = await usedPhone();
  server.failWith("rate_limited", { retryAfter: 10 * MINUTE });
  await deleteAccount();
  server.failWith(null);
  await phone.clock.advance(9 * MINUTE);
  await leaveAndReturn(phone);
  assert.deepEqual(server.deletedContacts, []);

  await phone.clock.advance(2 * MINUTE);
  assert.deepEqual(server.deletedContacts, [server.contact]);
});

test("with an expired session, one more sign-in is spent on the deletion", async () => {
  const { phone, account, server, traces, deleteAccount } = await usedPhone();
  server.expireSessions();
  await deleteAccount();
  assert.equal(account.deletion.status.value, "needsSignIn");
  assert.deepEqual(traces(), ["ownerKey"]);

  await account.signIn.start();
  await phone.settle();
  assert.deepEqual(server.deletedContacts, [server.contact]);
  assert.equal(account.session.value, null);
  assert.deepEqual(traces(), []);
});

test("another owner's data on the same phone is spared", async () => {
  const { account, server, traces, deleteAccount } = await usedPhone();
  await account.signOut();
  server.contact = "sister@example.com";
  await account.signIn.start();
  await deleteAccount();
  assert.deepEqual(server.deletedContacts, ["sister@example.com"]);
  assert.deepEqual(traces(), ["text", "ownerKey"]);
});

test("DELETE is taken as people type it, and nothing else is", () => {
  for (const typed of ["DELETE", "delete", " Delete. ", "«DELETE»", "D\u0415L\u0435\u0422E"]) {
    assert.ok(isDeleteWord(typed), typed);
  }
  for (const typed of ["", "DELET", "deleted", "do not delete", "DELETE 2"]) {
    assert.ok(!isDeleteWord(typed), typed);
  }
});
