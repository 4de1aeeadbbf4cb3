import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { MINUTE } from "../../../constants/time.js";
import { nextTurn } from "../../../dev/standIns/nextTurn.js";
import { PROFILES } from "../../../dev/standIns/simulatedPhone.js";
import { leaveAndReturn } from "../../support/launchGallery.js";
import createWorld from "./createWorld.js";
import keepsItsPromises from "./promises.js";
import steadyCrypto from "./steadyCrypto.js";
import { ACTIONS, CHANGES, MISHAPS } from "./steps.js";

// For a longer search: SEED=7 RUNS=500 node --test test/rules/whole/whole.test.js
const SEED = Number(process.env.SEED ?? 1);
const RUNS = Number(process.env.RUNS ?? 6);

steadyCrypto();

const nameIn = (table, ...favoured) => fc.constantFrom(...Object.keys(table), ...favoured);

const step = fc.record({
  action: nameIn(ACTIONS, "hide", "hide", "export", "emptyTrash"),
  change: nameIn(CHANGES, "nothing", "nothing"),
  /** After how many turns of the event loop the change comes. */
  delay: fc.nat(60),
  mishap: nameIn(MISHAPS, "none", "kill"),
  choice: fc.nat(19),
  agrees: fc.constantFrom(true, true, false)
});

async function take(world, { action, change, delay, mishap, choice, agrees }) {
  const { phone } = world;
  world.agrees = agrees;
  // The model follows one owner, who must get the phone back.
  if (action !== "lendPhone") MISHAPS[mishap](phone.faults, choice);
  let isActing = true;
  ACTIONS[action](world.app(), choice, world)
    .catch((error) => world.failures.push(error))
    .finally(() => (isActing = false));
  // The system deletes by id, so no app can guard the moment between its last look and that.
  const turns = change === "rotateIds" ? 0 : delay;
  for (let turn = 0; turn < turns; turn++) await nextTurn();
  CHANGES[change](world, choice);
  for (let rests = 0; rests < 5; rests++) await phone.settle();
  assert.ok(!isActing || !phone.isAlive, "the action hangs");
  phone.faults.clear();

  if (!phone.isAlive && choice % 2) {
    phone.setLocked(true);
    await world.launch({ inBackground: true });
    await phone.runBackgroundTask();
    phone.setLocked(false);
  } else if (!phone.isAlive) await world.launch();
  await leaveAndReturn(phone);
  world.app().cleanup.refresh();
  await world.app().screenshots.search.load();
  await phone.clock.advance(MINUTE);
}

for (const [place, profile] of PROFILES.entries()) {
  test(`every promise holds through any mix of features, kills and outside changes, on ${profile}`, () =>
    fc.assert(
      fc.asyncProperty(fc.array(step, { maxLength: 24, size: "max" }), async (steps) => {
        const world = await createWorld(profile);
        for (const each of steps) {
          await take(world, each);
          await keepsItsPromises(world);
        }
      }),
      { seed: 3 * SEED + place, numRuns: RUNS, unbiased: true }
    ));
}
