import assert from "node:assert/strict";
import { test } from "node:test";
import { PENDING } from "../../../constants/categories.js";
import { DAY, HOUR, MINUTE } from "../../../constants/time.js";
import createSimulatedPhone from "../../../dev/standIns/simulatedPhone.js";
import launchGallery, { leaveAndReturn } from "../../support/launchGallery.js";

const RECIPE = "A simple recipe for bread with butter and honey";

async function withQueue(count, text = RECIPE) {
  const phone = createSimulatedPhone();
  const assetIds = phone.photos.addMany(Array(count).fill({ isScreenshot: true, text }));
  const app = await launchGallery(phone);
  const { sorting, inCategory } = app.screenshots;
  return {
    ...app,
    phone,
    assetIds,
    sorting,
    countOf: (category) => inCategory(category).length,
    async allow(prefs) {
      await sorting.prefs.update({ isEnabled: true, ...prefs });
      await phone.settle();
    }
  };
}

test("nothing is sent before the owner agrees, or after they decline", async () => {
  const { phone, server, sorting, allow, countOf } = await withQueue(3);
  await phone.clock.advance(DAY);
  await phone.runBackgroundTask();
  assert.equal(sorting.status.value.pausedBy, "unasked");
  await allow({ isEnabled: false });
  assert.deepEqual([server.sortRequests, countOf(PENDING)], [[], 3]);

  await allow();
  assert.equal(countOf("recipes"), 3);
});

test("no card number, phone number or address is sent, and the phone keeps the whole text", async () => {
  const text =
    "Receipt for your order\nCard 8600 1234 5678 9012\n+998 90 123-45-67 ali@example.com";
  const { server, screenshots, sorting, library, allow } = await withQueue(1, text);
  await allow();
  const [[sent]] = server.sortRequests;
  assert.match(sent.text, /Receipt for your order/);
  assert.doesNotMatch(sent.text, /\d|ali/);
  assert.deepEqual(sorting.lastRequest.value.items, [sent]);
  assert.equal(await screenshots.readText(library.photos().at(0)), text);
});

test("texts go twenty at a time, and an unknown category is other", async () => {
  const { server, allow, countOf } = await withQueue(45);
  server.categoryOf = () => "memes";
  await allow();
  assert.deepEqual(
    server.sortRequests.map((items) => items.length),
    [20, 20, 5]
  );
  assert.equal(countOf("other"), 45);
});

test("a batch is retried after 1, 5 and 30 minutes while the rest wait, then fails", async () => {
  const { phone, server, sorting, allow, countOf } = await withQueue(25);
  server.failWith("unreachable");
  await allow();
  for (const [tries, minutes] of [1, 5, 30].entries()) {
    await phone.clock.advance(minutes * MINUTE - 1);
    await leaveAndReturn(phone);
    assert.deepEqual(
      [server.sortRequests.length, sorting.status.value.failedCount],
      [tries + 1, 0]
    );
    await phone.clock.advance(1);
  }
  assert.deepEqual([sorting.status.value.failedCount, countOf(PENDING)], [20, 25]);

  server.failWith(null);
  await sorting.retryAll();
  await phone.settle();
  assert.equal(countOf("recipes"), 25);
});

test("the wait outlives a restart, and a clock set back does not stretch it", async () => {
  const { phone, server, allow } = await withQueue(1);
  server.failWith("unreachable");
  await allow();
  await launchGallery(phone);
  assert.equal(server.sortRequests.length, 1);

  phone.clock.set(phone.clock.now() - 100 * DAY);
  for (let visits = 0; visits < 2; visits++) {
    await launchGallery(phone);
    await phone.clock.advance(MINUTE / 2);
  }
  assert.ok(server.sortRequests.length > 1);
});

test("a 429 is obeyed, also by Retry all, and uses up no attempt", async () => {
  const { phone, server, sorting, allow, countOf } = await withQueue(1);
  server.failWith("rate_limited", { retryAfter: HOUR });
  await allow();
  await sorting.retryAll();
  await phone.clock.advance(6 * HOUR - 1);
  assert.deepEqual([server.sortRequests.length, sorting.status.value.failedCount], [6, 0]);
  server.failWith(null);
  await phone.clock.advance(1);
  assert.equal(countOf("recipes"), 1);
});

test("a 401 asks for sign-in and keeps the queue", async () => {
  const { phone, server, account, sorting, allow, countOf } = await withQueue(2);
  server.expireSessions();
  await allow();
  await phone.clock.advance(DAY);
  assert.deepEqual([account.needsSignIn.value, sorting.status.value.queuedCount], [true, 2]);
  assert.equal(server.sortRequests.length, 1);

  await account.signIn.start();
  await phone.settle();
  assert.equal(countOf("recipes"), 2);
});

test("the queue waits for a network, and for Wi-Fi when told to", async () => {
  const { phone, server, sorting, allow, countOf } = await withQueue(3);
  phone.setNetwork({ online: false, wifi: false });
  await phone.settle();
  await allow({ wifiOnly: true });
  assert.equal(sorting.status.value.pausedBy, "offline");
  phone.setNetwork({ online: true, wifi: false });
  await phone.clock.advance(DAY);
  assert.deepEqual([sorting.status.value.pausedBy, server.sortRequests], ["wifi", []]);

  await leaveAndReturn(phone, () => phone.setNetwork({ wifi: true }, { announce: false }));
  assert.equal(countOf("recipes"), 3);
});

test("the background task sends what is due, also from a launch with no screen", async () => {
  const { phone, server, allow } = await withQueue(30);
  server.failWith("unreachable");
  await allow();
  server.failWith(null);
  phone.switchOffFor(HOUR);

  const { screenshots } = await launchGallery(phone, { inBackground: true });
  assert.equal(server.sortRequests.length, 1);
  await phone.runBackgroundTask();
  assert.equal(screenshots.inCategory("recipes").length, 30);
});

test("an answer that arrives late overwrites neither a hand-set category nor a newer text", async () => {
  const { phone, assetIds, server, library, screenshots, allow, countOf } = await withQueue(2);
  let answer;
  server.beforeReply = () => new Promise((resolve) => (answer = resolve));
  await allow();
  server.failWith(null);

  const untouched = library.photos().find((id) => library.photo(id).assetId === assetIds[0]);
  await screenshots.chooseCategory([untouched], "quotes");
  const crop = { height: 600, text: "The film that everyone is talking about" };
  await leaveAndReturn(phone, () => phone.photos.edit(assetIds[1], crop));
  answer();
  await phone.settle();
  assert.deepEqual(["quotes", "movies", "recipes"].map(countOf), [1, 1, 0]);
});

test("a token that cannot be read asks for sign-in, and fails no screenshot", async () => {
  const { phone, account, sorting, allow } = await withQueue(2);
  phone.keychain.damage("session");
  await allow();
  await phone.clock.advance(DAY);
  assert.deepEqual([account.needsSignIn.value, sorting.status.value.queuedCount], [true, 2]);
});

test("the text of a screenshot that has left the phone is not sent, though no scan has run", async () => {
  const { phone, assetIds, server, allow } = await withQueue(3);
  phone.setNetwork({ online: false });
  await allow();
  phone.kill();
  phone.photos.remove(assetIds[0]);
  phone.photos.setAccess("limited", [assetIds[1]]);
  phone.setNetwork({ online: true });

  await launchGallery(phone, { inBackground: true });
  await phone.runBackgroundTask();
  assert.equal(server.sortRequests.flat().length, 1);

  phone.photos.setAccess("all");
  assert.equal((await launchGallery(phone)).screenshots.inCategory("recipes").length, 2);
});

test("a sorted screenshot that only Tesseract cannot read does not lower the waiting count", async () => {
  const { phone, screenshots, sorting, allow, countOf } = await withQueue(0);
  await allow();
  phone.faults.failNext("thoroughReader.read", { code: "photo_unreadable" });
  await leaveAndReturn(phone, () => phone.photos.add({ isScreenshot: true, text: RECIPE }));
  assert.deepEqual([countOf("recipes"), screenshots.reading.status.value.unreadableCount], [1, 1]);

  phone.faults.hold("quickReader.read");
  await leaveAndReturn(phone, () => phone.photos.add({ isScreenshot: true, text: RECIPE }));
  assert.equal(sorting.status.value.waitingCount, 1);
});

test("in the background a short batch does not wait for a reader that is frozen", async () => {
  const { phone, allow, countOf } = await withQueue(0);
  await allow();
  phone.faults.hold("thoroughReader.read");
  await leaveAndReturn(phone, () => phone.photos.add({ isScreenshot: true, text: RECIPE }));
  phone.setAppState("background");
  await phone.settle();
  assert.equal(countOf("recipes"), 1);
});

test("a re-index whose scan fails once only delays the queue", async () => {
  const { phone, allow, countOf } = await withQueue(3);
  phone.photos.setAnnouncing(false);
  phone.photos.reindex();
  phone.faults.failNext("photos.list");
  await allow();
  await phone.clock.advance(MINUTE);
  assert.equal(countOf("recipes"), 3);
});
