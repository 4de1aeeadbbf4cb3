import SandiqError from "../../utils/SandiqError.js";
import { toHex } from "../../utils/bytes.js";
import createCopying from "./copying.js";

/**
 * Moving in: copy, check, record, and only then ask the system to delete. However that ends, and
 * after a kill too, `settle` decides each photo by what it sees on the phone.
 */
export default function createMoving(context, parts) {
  const { services, store, library, presence, inOtherLibraries, report } = context;
  const { shelf, records, jobs, lock } = parts;
  const { photos: phone } = services;
  const copying = createCopying(context, parts);

  const originalsOf = (moves) => moves.map((move) => move.original);

  function movesOf(originals, moves) {
    const wanted = new Set(originals);
    return moves.filter((move) => wanted.has(move.original));
  }

  async function onlyFiled(moves) {
    const filed = new Set(await shelf.listFiled());
    return moves.filter(({ item }) => filed.has(item));
  }

  async function finish(moves) {
    if (!moves.length) return;
    // Shown even if the change below cannot be saved: the original may be gone.
    shelf.show(moves.map(({ item }) => item));
    // First, because the change below drops the only note of what to look for.
    const ownIds = moves.map(({ photoId }) => photoId);
    await library.eraseTraces(originalsOf(moves), ownIds);
    await inOtherLibraries((other) => other.eraseTraces(originalsOf(moves)));
    await store.change((draft) => {
      for (const move of moves) {
        library.conceal(draft, move.photoId);
        records.put(draft, { ...move, original: undefined });
      }
      records.notes.patch(draft, { hasMoved: true });
      records.oweSweep(draft);
    });
  }

  const sizeOf = async (assetId) =>
    (await phone.size(assetId)) ?? (await phone.readBytes(assetId)).length;

  /** Out of sight, no access and a failed look all leave doubt. So does a listed but empty file. */
  async function seenToRemain(moves) {
    const { present = [] } = await library.lookFor(originalsOf(moves)).catch(() => ({}));
    const remaining = new Set();
    for (const move of movesOf(present, moves)) {
      const { assetId, size } = move.original;
      if ((await sizeOf(assetId).catch(() => null)) === size) remaining.add(move);
    }
    return remaining;
  }

  async function settleEach(moves) {
    // Android's prompt outlives the app, and can still be accepted until the app is in front.
    const noPromptIsUp = presence.isActive.value;
    await shelf.load();
    const filed = await onlyFiled(moves);
    // What the owner has seen in the vault is never taken back.
    const shown = new Set(shelf.items.value);
    const remaining = await seenToRemain(filed.filter(({ item }) => !shown.has(item)));
    await finish(filed.filter((move) => !remaining.has(move)));
    if (!noPromptIsUp) return;
    for (const { item } of remaining) await shelf.remove(item);
    await records.drop(records.moving());
  }

  async function settle() {
    const moves = records.moving();
    if (moves.length) await library.withoutScanning(() => settleEach(moves));
  }

  /** Returns how many originals were seen to go, and the refusal if there was one. */
  async function replaceOriginals(copies) {
    const recorded = await store.change((draft) => copies.map((copy) => records.put(draft, copy)));
    for (const { item } of recorded) await shelf.file(item);
    const moves = await onlyFiled(recorded);
    const access = await phone.access();
    jobs.throwIfStopped();
    const { deleted, error } = await library.removeFromPhone(originalsOf(moves), {
      onDeleted: (originals) => finish(movesOf(originals, moves))
    });
    return { seenToGo: (await phone.access()) === access ? deleted.length : 0, error };
  }

  return {
    settle,

    /**
     * Each photo is `moved`, `unconfirmed` (in the vault, but its original was not seen to go),
     * counted in `skipped` under a reason, or left where it was because of `error`.
     */
    async moveIn(ids, { mayDropMotion = () => false } = {}) {
      const countBefore = shelf.items.value.length;
      const skipped = {};
      const skip = (reason) => void (skipped[reason] = (skipped[reason] ?? 0) + 1);

      async function attempt() {
        const key = await lock.keyForSealing();
        const copies = await copying.copy(key, ids, { skip, mayDropMotion });
        jobs.show("removing");
        await jobs.untilInFront();
        jobs.throwIfStopped();
        // The copies are worth nothing unless their key is still in the keychain.
        if (toHex(await lock.keyForSealing()) !== toHex(key))
          throw new SandiqError("vault_keyless");
        return library.withoutScanning(async () =>
          replaceOriginals(await copying.withoutEdited(copies, skip))
        );
      }

      const { seenToGo = 0, error } = await attempt().catch((failure) => ({ error: failure }));
      await shelf.sweepIncoming().catch(report);
      if (records.moving().length) await jobs.untilInFront();
      await settle();
      const unconfirmed = shelf.items.value.length - countBefore - seenToGo;
      return { moved: seenToGo, unconfirmed, skipped, error };
    }
  };
}
