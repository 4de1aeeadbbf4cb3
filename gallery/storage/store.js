import { batch, computed } from "@preact/signals-core";
import pLimit from "p-limit";
import { chunks } from "../../utils/chunks.js";
import SandiqError from "../../utils/SandiqError.js";
import createDocuments from "./documents.js";
import createDraft from "./draft.js";
import createTable, { PAGE_SIZE } from "./table.js";

const FORMAT = 1;
const MANIFEST = "manifest";
const PAGES_PER_LOAD = 8;
// Old Android systems bind at most 999 keys.
const KEYS_PER_READ = 500;

/**
 * One database, as tables. Changes pass through one queue, each as one atomic write, and reach
 * memory only once saved. Declare every table before `open`.
 */
export default function createStore(database, clock) {
  const inTurn = pLimit(1);
  const tables = [];
  const listeners = [];
  const loadedPages = new Set();
  let lengths;
  let loading;
  let closed = false;

  async function readRows(keys) {
    const rows = {};
    try {
      for (const some of chunks(keys, KEYS_PER_READ)) {
        const stored = await database.getMany(some);
        for (const key of some) if (stored[key]) rows[key] = JSON.parse(stored[key]);
      }
    } catch (cause) {
      throw new SandiqError("storage_unreadable", { cause, database });
    }
    return rows;
  }

  const announce = (changedIds) => listeners.forEach((listener) => listener(changedIds));

  function planLoad(pages, lengthOf) {
    const wanted = pages.filter((page) => !loadedPages.has(page));
    const plans = tables.map((table) => [table, table.planLoad(wanted, lengthOf(table))]);
    return {
      keys: plans.flatMap(([, plan]) => plan.keys),
      apply(stored) {
        wanted.forEach((page) => loadedPages.add(page));
        batch(() => announce(new Map(plans.map(([table, plan]) => [table, plan.apply(stored)]))));
      }
    };
  }

  async function loadPages(pages) {
    const plan = planLoad(pages, store.lengthOf);
    plan.apply(await readRows(plan.keys));
  }

  async function loadEveryPage() {
    const pageCount = Math.ceil(Math.max(0, ...Object.values(lengths)) / PAGE_SIZE);
    const pages = Array.from({ length: pageCount }, (_, page) => page);
    const unloaded = pages.filter((page) => !loadedPages.has(page));
    for (const some of chunks(unloaded, PAGES_PER_LOAD)) {
      await clock.pause();
      if (closed) throw new SandiqError("closed");
      await inTurn(loadPages, some);
    }
  }

  async function save(draft) {
    const plans = Array.from(draft.edits, ([table, values]) => table.planSave(values));
    const rows = Object.fromEntries(plans.flatMap((plan) => plan.rows));
    if (Object.keys(draft.lengths).some((name) => draft.lengths[name] !== lengths[name])) {
      rows[MANIFEST] = JSON.stringify({ format: FORMAT, lengths: draft.lengths });
    }
    if (plans.length) await database.setMany(rows);
    lengths = draft.lengths;
    batch(() => {
      plans.forEach((plan) => plan.apply());
      announce(new Map(Array.from(draft.edits, ([table, values]) => [table, [...values.keys()]])));
      draft.followUps.forEach((followUp) => followUp());
    });
  }

  const store = {
    table(name, options) {
      const table = createTable(name, options);
      tables.push(table);
      return table;
    },

    documents: (name) => createDocuments(name, readRows),

    /** One small object, readable as `value` from `open` on. */
    record(name, defaults) {
      const table = store.table(name);
      const current = computed(() => ({ ...defaults, ...table.get(0) }));
      const patch = (draft, fields) => draft.set(table, 0, { ...draft.get(table, 0), ...fields });
      return {
        get value() {
          return current.value;
        },
        patch,
        update: (fields) => store.change((draft) => patch(draft, fields))
      };
    },

    /** Called after each load and save, before any signal's subscriber, with ids by table. */
    onChange: (listener) => void listeners.push(listener),

    /** Tells those listeners of values that are unchanged, but now mean something else. */
    announceAgain: (table, ids) => batch(() => announce(new Map([[table, ids]]))),

    async open() {
      const firstPage = planLoad([0], () => PAGE_SIZE);
      const stored = await readRows([MANIFEST, ...firstPage.keys]);
      const manifest = stored[MANIFEST] ?? { format: FORMAT, lengths: {} };
      if (manifest.format > FORMAT) throw new SandiqError("newer_format");
      lengths = manifest.lengths;
      firstPage.apply(stored);
    },

    loadPages: (pages) => inTurn(loadPages, pages),

    loadAll: () => (loading ??= loadEveryPage()),

    /** One more than the highest id that the table has ever held. */
    lengthOf: (table) => lengths[table.name] ?? 0,

    /** Runs `edit(draft)` in its turn, saves the draft, and returns what `edit` returned. */
    async change(edit) {
      await store.loadAll();
      return inTurn(async () => {
        if (closed) throw new SandiqError("closed");
        const draft = createDraft(lengths);
        const result = await edit(draft);
        await save(draft);
        return result;
      });
    },

    /** Refuses later changes, and resolves when the one under way has ended. */
    close() {
      closed = true;
      return inTurn(() => {});
    }
  };
  return store;
}
