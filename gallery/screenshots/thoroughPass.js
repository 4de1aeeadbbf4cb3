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
  let opens = 0;

  const isWaiting = (id) => ["unread", "quick"].includes(ledger.byPass.keyOf(id));
  const doubtOf = (id) => ledger.states.peek(id)?.doubt ?? 1;

  function missedByQuickPass(isSkipped) {
    const id = ledger.byPass.timeline("unread").find((unread) => !isSkipped(unread));
    return quickPass.isResting.value || quickPass.isSkipped(id) ? id : undefined;
  }

  function worstOfTheNewest(count, isSkipped) {
    const newest = [];
    ledger.byPass.timeline("quick").find((id) => !isSkipped(id) && newest.push(id) === count);
    const worse = (worst, id) => (doubtOf(id) > doubtOf(worst) ? id : worst);
    return newest.reduce(worse, newest[0]);
  }

  function pick(isSkipped) {
    const count = isReadingAll.value ? THOROUGH_READS_PER_OPEN : allowance.value;
    if (count <= 0) return undefined;
    const asked = askedFor.value.find((id) => isWaiting(id) && !isSkipped(id));
    return asked ?? missedByQuickPass(isSkipped) ?? worstOfTheNewest(count, isSkipped);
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
    allowance,
    isReadingAll,
    pace,
    putFirst: (ids) => void (askedFor.value = ids),

    renewAllowance() {
      opens++;
      allowance.value = THOROUGH_READS_PER_OPEN;
    }
  };
}
