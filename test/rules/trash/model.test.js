import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { DAY } from "../../../constants/time.js";
import { DELETED, KEPT, UNREVIEWED } from "../../../gallery/cleanup/review.js";
import launchGallery, { leaveAndReturn } from "../../support/launchGallery.js";
import openDeck from "../cleanup/openDeck.js";
import withPhotos, { inMay, MAY, PROFILES } from "../cleanup/withPhotos.js";
import answering from "./answering.js";

const COUNT = 12;
const GONE = null;

/** The real rules beside a model that holds only each photo's state and trash date. */
async function createWorld(profile) {
  let app = await withPhotos(inMay(COUNT), { profile });
  const { phone, ids, assetIds } = app;
  const owner = answering(phone);
  const model = ids.map((id, at) => ({ id, ...phone.photos.get(assetIds[at]), state: UNREVIEWED }));
  const inState = (state) => model.filter((photo) => photo.state === state);
  const isDue = (photo) => phone.clock.now() - photo.trashedAt >= 30 * DAY;
  const put = (photo, state) => Object.assign(photo, { state, trashedAt: phone.clock.now() });
  let deck, swipes, hasRefused;

  function begin() {
    owner.watch(app).cleanup.refresh();
    [deck, swipes, hasRefused] = [openDeck(app, MAY), [], false];
  }

  /** Only `allowed` photos may have gone, and only as many as the owner agreed to. */
  async function expectRemoval(allowed, { mayWait }) {
    await phone.settle();
    const asked = owner.asked.splice(0).reduce((sum, count) => sum + count, 0);
    const removed = allowed.filter((photo) => !phone.photos.has(photo.assetId));
    assert.equal(removed.length, owner.agrees ? asked : 0);
    if (!mayWait) assert.equal(asked, allowed.length);
    hasRefused ||= asked > 0 && !owner.agrees;
    removed.forEach((photo) => put(photo, GONE));
  }

  const expectPurge = () => expectRemoval(inState(DELETED).filter(isDue), { mayWait: hasRefused });

  const steps = {
    swipe({ verdicts }) {
      for (const verdict of verdicts.slice(0, deck.cards().length)) {
        const photo = model[ids.indexOf(deck.swipe(verdict))];
        assert.equal(photo.state, UNREVIEWED);
        swipes.push({ photo: put(photo, verdict), verdict });
      }
    },
    undo() {
      deck.undo();
      if (swipes.length) put(swipes.pop().photo, UNREVIEWED);
    },
    async swipeOnFullDisk({ verdicts }) {
      phone.faults.failNext("storage.setMany", { code: "disk_full" });
      deck.swipe(verdicts[0]);
      await phone.settle();
      phone.faults.clear();
    },
    async deleteInLibrary({ at }) {
      await app.trash.add([ids[at]]);
      if ([UNREVIEWED, KEPT].includes(model[at].state)) put(model[at], DELETED);
    },
    async restore({ at }) {
      await app.trash.restore([ids[at]]);
      if (model[at].state === DELETED) put(model[at], UNREVIEWED);
    },
    async deleteNow({ at }) {
      const chosen = ids.slice(0, at + 1);
      await app.trash.deleteNow(chosen);
      await expectRemoval(
        inState(DELETED).filter(({ id }) => chosen.includes(id)),
        {}
      );
    },
    async jumpClock({ days }) {
      await leaveAndReturn(phone, () => phone.clock.set(phone.clock.now() + days * DAY));
      await expectPurge();
    },
    async deleteOutside({ at }) {
      if (model[at].state === GONE) return;
      await leaveAndReturn(phone, () => phone.photos.remove(put(model[at], GONE).assetId));
      await expectPurge();
    },
    async removeCardAWhile() {
      const onCard = assetIds.filter(phone.photos.has);
      await leaveAndReturn(phone, () => phone.photos.setOutOfSight(onCard));
      await leaveAndReturn(phone, () => phone.photos.setOutOfSight(onCard, false));
      swipes = [];
      await expectPurge();
    },
    async restart() {
      app = await launchGallery(phone);
      begin();
      await expectPurge();
    }
  };

  function check() {
    assert.deepEqual(owner.asked, []);
    for (const { id, assetId, state, trashedAt } of model) {
      assert.equal(phone.photos.has(assetId), state !== GONE);
      assert.equal(app.cleanup.review.stateOf(id), state);
      if (state === DELETED) assert.equal(app.library.trashedAt.get(id), trashedAt);
    }
    for (const state of [UNREVIEWED, KEPT, DELETED]) {
      const { count, bytes } = deck.pile.total(state);
      const size = inState(state).reduce((sum, photo) => sum + photo.size, 0);
      assert.deepEqual([count, bytes], [inState(state).length, size]);
    }
    assert.deepEqual(app.trash.total(), deck.pile.total(DELETED));
    assert.equal(deck.isFinished(), inState(UNREVIEWED).length === 0);
  }

  begin();
  await phone.settle();
  return async (step) => {
    owner.agrees = step.agrees;
    await steps[step.name](step);
    await phone.settle();
    swipes = swipes.filter(({ photo, verdict }) => photo.state === verdict);
    check();
  };
}

const step = fc.record({
  name: fc.constantFrom(
    ...["swipe", "swipe", "swipe", "undo", "undo", "swipeOnFullDisk", "deleteInLibrary", "restore"],
    ...["deleteNow", "jumpClock", "jumpClock", "deleteOutside", "removeCardAWhile", "restart"]
  ),
  verdicts: fc.array(fc.constantFrom(DELETED, KEPT), { minLength: 1, maxLength: 3 }),
  at: fc.nat(COUNT - 1),
  days: fc.constantFrom(-40, -1, 1, 15, 29, 30, 400),
  agrees: fc.boolean()
});

for (const [seed, profile] of PROFILES.entries()) {
  test(`${profile}: no photo is ever removed that the owner did not trash and confirm`, () =>
    fc.assert(
      fc.asyncProperty(fc.array(step, { maxLength: 50, size: "max" }), async (steps) => {
        const take = await createWorld(profile);
        for (const each of steps) await take(each);
      }),
      { seed, numRuns: 25 }
    ));
}
