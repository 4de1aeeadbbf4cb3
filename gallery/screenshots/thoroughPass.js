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
  const retried = signal([]);
  let opens = 0;

  const doubtOf = (id) => ledger.states.peek(id)?.doubt ?? 1;

  function missedByQuickPass(isSkipped) {
    const id = ledger.byPass.timeline("unread").find((unread) => !isSkipped(unread));
    return quickPass.isResting.value || quickPass.isSkipped(id) ? id : undefined;
  }

  function worstOfTheNewest(count, isSkipped) {
    const newest = [];
    ledger.byPass.timeline("quick").find((id) => !isSkipped(id) && newest.push(id) === count);
    const asked = retried.value.filter(
      (id) => ledger.byPass.keyOf(id) === "quick" && !isSkipped(id)
    );
    const worse = (worst, id) => (doubtOf(id) > doubtOf(worst) ? id : worst);
    return asked[0] ?? newest.reduce(worse, newest[0]);
  }

  function pick(isSkipped) {
    const count = isReadingAll.value ? THOROUGH_READS_PER_OPEN : allowance.value;
    if (count <= 0) return undefined;
    return missedByQuickPass(isSkipped) ?? worstOfTheNewest(count, isSkipped);
  }

  async function noteFailure(photo, error, isInCloud) {
    if (error.code === "reader_unavailable") return loop.rest();
    const [asset] = await photos.lookup([photo.assetId]);
    if (isInCloud || !asset) return loop.skip(photo.id);
    await ledger.markUnreadable(photo);
  }

  async function read(photo, { isInCloud }) {
    const began = { at: clock.uptime(), opens };
    let reading;
    try {
      reading = await thoroughReader.read(photo.assetId);
    } catch (error) {
      // The system freezes the reader with the app, which is no fault of the picture.
      const stayedInFront = began.opens === opens && presence.isActive.value;
      if (stayedInFront) await noteFailure(photo, error, isInCloud);
      return;
    }
    if (began.opens === opens) {
      pace.value += PACE_SMOOTHING * (clock.uptime() - began.at - pace.value);
    }
    const before = await ledger.readText(photo.id);
    const text = mergeReadings(before, reading);
    await ledger.saveReading(photo, { pass: "thorough", text, isChanged: text !== before });
    allowance.value--;
  }

  const loop = createReadingLoop(context, { pick, read });

  return {
    ...loop,
    isReadingAll,
    pace,
    putFirst: (ids) => void (retried.value = ids),

    renewAllowance() {
      opens++;
      allowance.value = THOROUGH_READS_PER_OPEN;
    }
  };
}
