import assert from "node:assert/strict";
import { test } from "node:test";
import { sideOf } from "../../../components/cleanup/deck/dragRules.js";
import { SECOND } from "../../../constants/time.js";
import { HAND_SIZE } from "../../../gallery/cleanup/deckMachine.js";
import { DELETED, KEPT, UNREVIEWED } from "../../../gallery/cleanup/review.js";
import launchGallery from "../../support/launchGallery.js";
import openDeck from "./openDeck.js";
import withPhotos, { inMay, MAY } from "./withPhotos.js";

const VERDICTS = { L: DELETED, R: KEPT };

async function withDeck(count) {
  const app = await withPhotos(inMay(count));
  const deck = openDeck(app, MAY);
  async function play(moves) {
    for (const move of moves) {
      if (move === "U") deck.undo();
      else deck.swipe(VERDICTS[move]);
      await app.phone.settle();
    }
  }
  return { ...app, deck, play, states: () => app.ids.map(app.cleanup.review.stateOf) };
}

for (const [last, moves, trashed] of [
  ["left", "RRRRRRLLLL", 3],
  ["right", "LLLLRRRRRR", 4]
]) {
  test(`acceptance check 5: undoing a last swipe to the ${last} leaves ${trashed} trashed`, async () => {
    const { deck, play, trash, ids, states } = await withDeck(10);
    await play(moves);
    assert.ok(deck.isFinished());
    await play("U");
    assert.equal(trash.list().length, trashed);
    assert.deepEqual([deck.cards(), states()[9], deck.isFinished()], [[ids[9]], UNREVIEWED, false]);
  });
}

test("F9: swipes that outrun the store each reach the photo that was on top", async () => {
  const { phone, deck, trash, ids, states } = await withDeck(30);
  const verdicts = ids.map((id, at) => (at % 3 ? KEPT : DELETED));
  const tops = [];
  for (const verdict of verdicts) {
    if (!deck.cards().length) await phone.settle();
    tops.push(deck.swipe(verdict));
    deck.swipe(DELETED, tops.at(-1));
  }
  assert.ok(!deck.isFinished());
  await phone.settle();
  assert.deepEqual([tops, states(), deck.isFinished()], [ids, verdicts, true]);
  assert.deepEqual(deck.pile.total(DELETED), trash.total());
});

test("undo goes back twenty swipes and no further, however fast it is pressed", async () => {
  const { phone, deck, play, ids, trash } = await withDeck(30);
  await play("LR".repeat(12));
  for (let press = 0; press < 25; press++) deck.undo();
  await phone.settle();
  assert.deepEqual(deck.cards(), ids.slice(4, 4 + HAND_SIZE));
  assert.deepEqual([trash.list().length, deck.pile.total(KEPT).count], [2, 2]);
});

test("an undo reverses the swipe before it, even while both wait to be saved", async () => {
  const { phone, deck, states, ids } = await withDeck(3);
  deck.swipe(DELETED);
  deck.undo();
  deck.swipe(KEPT);
  await phone.settle();
  assert.deepEqual(states(), [UNREVIEWED, KEPT, UNREVIEWED]);
  assert.deepEqual(deck.cards(), [ids[0], ids[2]]);
});

test("on a full disk the cards come back, nothing counts, and the owner is told", async () => {
  const { phone, gallery, deck, play, ids, states } = await withDeck(2);
  phone.faults.setFreeBytes(0);
  deck.swipe(DELETED);
  deck.swipe(KEPT);
  assert.ok(!deck.isFinished());
  await phone.settle();
  assert.deepEqual([deck.cards(), states()], [ids, [UNREVIEWED, UNREVIEWED]]);
  assert.equal(gallery.problem.value.code, "disk_full");

  phone.faults.clear();
  await play("L");
  phone.faults.failNext("storage.setMany");
  await play("U");
  assert.equal(states()[0], DELETED);
  await play("U");
  assert.deepEqual(deck.cards(), ids);
});

test("swipes made just before leaving are saved, and the deck resumes after them", async () => {
  const { phone, deck, ids } = await withDeck(10);
  [DELETED, KEPT, DELETED].forEach((verdict) => deck.swipe(verdict));
  deck.actor.stop();
  await phone.settle();
  const resumed = openDeck(await launchGallery(phone), MAY);
  assert.deepEqual([resumed.cards()[0], resumed.pile.total(KEPT, DELETED).count], [ids[3], 3]);
});

test("a kill at any write loses no swipe that the progress had counted", async () => {
  const verdicts = [DELETED, KEPT, KEPT, DELETED];
  for (let writes = 0; writes <= verdicts.length; writes++) {
    const { phone, deck, ids } = await withDeck(verdicts.length);
    phone.faults.killAfterWrites(writes);
    verdicts.forEach((verdict) => deck.swipe(verdict));
    await phone.settle();
    const { cleanup } = await launchGallery(phone);
    assert.ok(deck.pile.total(KEPT, DELETED).count <= writes);
    assert.deepEqual(
      ids.map(cleanup.review.stateOf),
      verdicts.map((verdict, at) => (at < writes ? verdict : UNREVIEWED))
    );
  }
});

test("a new photo never takes the top card's place, and a vanished one leaves the deck", async () => {
  const { phone, library, deck, play, ids, assetIds } = await withDeck(4);
  await play("RL");
  phone.photos.add({ createdAt: "2026-05-25" });
  [1, 3].forEach((at) => phone.photos.remove(assetIds[at]));
  await phone.clock.advance(SECOND);
  assert.deepEqual(deck.cards(), [ids[2], library.photos().at(0)]);
  await play("U");
  assert.equal(deck.cards()[0], ids[0]);
});

test("a photo restored from the Trash reopens a finished deck, and is not undone again", async () => {
  const { deck, play, trash, ids } = await withDeck(2);
  await play("RL");
  await trash.restore([ids[1]]);
  assert.deepEqual([deck.cards(), deck.isFinished()], [[ids[1]], false]);
  await play("U");
  assert.deepEqual(deck.cards(), ids);
});

test("F10: only a long or a quick sideways drag decides", () => {
  const drags = [
    ["a long one to the left", -150, 20, 0, -1],
    ["a flick to the right", 70, -20, 1500, 1],
    ["a short one", -70, 0, -200, 0],
    ["a twitch", -25, 0, -3000, 0],
    ["a mostly vertical one", -150, 200, -1500, 0],
    ["one that is flicked back", -150, 0, 1500, 0]
  ];
  for (const [name, x, y, speed, side] of drags) assert.equal(sideOf(x, y, speed), side, name);
});
