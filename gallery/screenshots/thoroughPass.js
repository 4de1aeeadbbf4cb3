import { signal } from "@preact/signals-core";
import { SECOND } from "../../constants/time.js";
import createReadingLoop from "./readingLoop.js";
import { mergeReadings } from "./readings.js";

export const THOROUGH_READS_PER_OPEN = 300;
const FIRST_GUESS_AT_PACE = 2 * SECOND;
const PACE_SMOOTHING = 0.15;

/** Tesseract, which reads Cyrillic but costs battery: a few hundred at each open unless asked. */
export default function createThoroughPass(context, ledger, quickPass) {
  const { services, presence } = context;
  const { thoroughReader, photos, clock } = services;
  const allowance = signal(0);
  const isReadingAll = signal(false);
  const pace = signal(FIRST_GUESS_AT_PACE);
  const askedFor = signal([]);
  let starts = 0;

  const doubtOf = (id) => ledger.states.peek(id)?.doubt ?? 1;

  function missedByQuickPass(skipped) {
    const [id] = skipped.firstOthers(ledger.byPass.timeline("unread"), 1);
    return quickPass.isResting.value || quickPass.isSkipped(id) ? id : undefined;
  }

  function worstOfTheNewest(count, skipped) {
    const newest = skipped.firstOthers(ledger.byPass.timeline("quick"), count);
    const worse = (worst, id) => (doubtOf(id) > doubtOf(worst) ? id : worst);
    return newest.reduce(worse, newest[0]);
  }

  function pick(skipped) {
    const count = isReadingAll.value ? THOROUGH_READS_PER_OPEN : allowance.value;
    if (count <= 0) return undefined;
    const { unread = [], quick = [] } = ledger.byPass.split(askedFor.value).byGroup;
    const asked = [...unread, ...quick].find((id) => !skipped.has(id));
    return asked ?? missedByQuickPass(skipped) ?? worstOfTheNewest(count, skipped);
  }

  async function noteFailure(photo, error, isInCloud) {
    if (error.code === "reader_unavailable") return loop.rest();
    const [asset] = await photos.lookup([photo.assetId]);
    if (isInCloud || !asset) return loop.skip(photo.id);
    await ledger.markUnreadable(photo);
  }

  async function read(photo, { isInCloud }) {
    const began = { at: clock.uptime(), starts };
    let reading;
    try {
      reading = await thoroughReader.read(photo.assetId);
    } catch (error) {
      // The system freezes the reader with the app, which is no fault of the picture.
      const stayedInFront = began.starts === starts && presence.isActive.value;
      if (stayedInFront) await noteFailure(photo, error, isInCloud);
      return;
    }
    if (began.starts === starts) {
      pace.value += PACE_SMOOTHING * (clock.uptime() - began.at - pace.value);
    }
    const before = await ledger.readText(photo.id);
    const text = mergeReadings(before, reading);
    await ledger.saveReading(photo, { pass: "thorough", text, isChanged: text !== before });
    allowance.value--;
  }

  const loop = createReadingLoop(context, { pick, read });
  const stopRenewing = presence.returns.subscribe(() => {
    allowance.value = THOROUGH_READS_PER_OPEN;
  });

  return {
    ...loop,
    allowance,
    isReadingAll,
    pace,

    putFirst(ids) {
      const asked = new Set(ids);
      askedFor.value = ids;
      // Viewing a cloud-only original may have downloaded it.
      loop.release((reason, id) => asked.has(id));
      allowance.value = Math.max(allowance.value, Math.min(ids.length, THOROUGH_READS_PER_OPEN));
    },

    start() {
      starts++;
      loop.start();
    },

    stop() {
      stopRenewing();
      loop.stop();
    }
  };
}
