import createFinder from "./finder.js";
import createLedger from "./ledger.js";
import createReading from "./reading.js";
import createSorting from "./sorting.js";

export default function createScreenshots(context) {
  const ledger = createLedger(context);
  const reading = createReading(context, ledger);
  const sorting = createSorting(context, ledger, reading);
  const search = createFinder(context, ledger);

  return {
    reading,
    sorting,
    search,

    /** The timeline of a category, or of `PENDING`. */
    inCategory: ledger.byCategory.timeline,
    includes: (id) => Boolean(ledger.byCategory.keyOf(id)),
    infoOf: ledger.infoOf,
    readText: ledger.readText,
    chooseCategory: ledger.chooseCategory,

    resume() {
      reading.resume();
      sorting.resume();
    },

    workInBackground: sorting.sendAll,

    close() {
      reading.close();
      sorting.close();
      search.close();
    }
  };
}
