import pTimeout from "p-timeout";
import { SECOND } from "../../constants/time.js";
import createReadingLoop from "./readingLoop.js";
import { tidyReading } from "./readings.js";

const TIME_LIMIT = 20 * SECOND;
const FAILURES_BEFORE_REST = 5;

/** The system's reader over the whole backlog, newest first, so that search is useful at once. */
export default function createQuickPass(context, ledger) {
  const { quickReader, clock } = context.services;
  let failuresInARow = 0;

  const loop = createReadingLoop(context, {
    pick: (skipped) => skipped.firstOthers(ledger.byPass.timeline("unread"), 1)[0],

    async read(photo) {
      let reading;
      try {
        const limit = { milliseconds: TIME_LIMIT, customTimers: clock };
        reading = await pTimeout(quickReader.read(photo.assetId), limit);
        failuresInARow = 0;
      } catch {
        // Not "no text": on Android every call fails until the reader's model has downloaded.
        loop.skip(photo.id);
        if (++failuresInARow >= FAILURES_BEFORE_REST) loop.rest();
        return;
      }
      const text = tidyReading(reading);
      await ledger.saveReading(photo, { pass: "quick", text, isChanged: text !== "" });
    }
  });
  return loop;
}
