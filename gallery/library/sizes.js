import { chunks } from "../../utils/chunks.js";

const UNKNOWN = 0;
// On Android each answer blocks the JavaScript thread.
const ASKED_AT_ONCE = 8;
const SAVED_AT_ONCE = 128;

/** Of `count` photos, `bytes` leaves out the `unmeasured`, and those whose size is `unknown`. */
export const emptyTotal = () => ({ count: 0, bytes: 0, unmeasured: 0, unknown: 0 });

/** Counts one photo into a total, or with a `sign` of -1 out of it. */
export function addSize(total, bytes, sign = 1) {
  total.count += sign;
  if (bytes === undefined) total.unmeasured += sign;
  else if (bytes === UNKNOWN) total.unknown += sign;
  else total.bytes += sign * bytes;
}

/** File sizes, which the system gives only one photo at a time. */
export default function createSizes({ store, services, presence }, library) {
  const { photos: phone } = services;
  const table = store.table("sizes");
  const forget = (draft, id) => draft.remove(table, id);
  library.onForget(forget);
  // Its old id may have named another photo by the time it was measured.
  library.onNewAssetId(forget);
  const onPhone = (id) => library.photo(id) ?? library.trashedPhoto(id);

  async function sizeOf({ id, assetId }) {
    const bytes = await phone.size(assetId);
    if (bytes) return { id, bytes };
    // One that has just gone out of sight gives no size either, but will when it returns.
    const [asset] = await phone.lookup([assetId]);
    return { id, bytes: asset ? UNKNOWN : table.peek(id) };
  }

  async function askAndSave(ids, pause) {
    const answers = [];
    for (const some of chunks(ids, ASKED_AT_ONCE)) {
      await pause?.();
      answers.push(...(await Promise.all(some.map(onPhone).filter(Boolean).map(sizeOf))));
    }
    await store.change((draft) => {
      for (const { id, bytes } of answers) {
        if (bytes !== table.peek(id) && onPhone(id)) draft.set(table, id, bytes);
      }
    });
  }

  return {
    table,

    /** Bytes; 0 when the system would not say; undefined before it was asked. */
    get: table.get,

    totalOf(ids) {
      const total = emptyTotal();
      for (const id of ids) addSize(total, table.get(id));
      return total;
    },

    /** For the few photos on screen: asks at once for each size that is not known. */
    measure: (ids) => askAndSave(ids.filter((id) => !table.peek(id))),

    /** For any number: asks for those never asked for, between gestures, until the owner leaves. */
    async measureSlowly(ids) {
      const unmeasured = ids.filter((id) => table.peek(id) === undefined);
      for (const some of chunks(unmeasured, SAVED_AT_ONCE)) {
        if (!presence.isActive.value) return;
        await askAndSave(some, presence.giveWay);
      }
    }
  };
}
