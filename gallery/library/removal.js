import { chunks } from "../../utils/chunks.js";
import SandiqError from "../../utils/SandiqError.js";
import { isSamePhoto } from "./identity.js";
import { grantsAccess } from "./scanner.js";

const IDS_PER_LOOKUP = 500;

/** Asks the system to delete photos, and believes only what it then sees. It records nothing. */
export default function createRemoval({ services, presence }) {
  const { photos: phone, clock } = services;

  /**
   * Sorts photos into those still `present`, those `absent`, and those whose id now names a
   * `changed` one. Absent is not always deleted: a photo that is out of sight looks the same.
   */
  async function lookFor(photos) {
    const found = { present: [], absent: [], changed: [] };
    for (const some of chunks(photos, IDS_PER_LOOKUP)) {
      const assets = await phone.lookup(some.map((photo) => photo.assetId));
      some.forEach((photo, at) => {
        if (!assets[at]) found.absent.push(photo);
        else found[isSamePhoto(photo, assets[at]) ? "present" : "changed"].push(photo);
      });
      await clock.pause();
    }
    if (!grantsAccess(await phone.access())) throw new SandiqError("no_access");
    return found;
  }

  async function request(photos) {
    const assetIds = photos.map((photo) => photo.assetId);
    const refusal = await presence
      .duringPrompt(() => phone.remove(assetIds))
      .then(
        () => null,
        (error) => error
      );
    const { present, absent, changed } = await lookFor(photos);
    const remaining = [...present, ...changed];
    // What vanished although the request was refused may only have gone out of sight.
    if (refusal) return { deleted: [], absent, remaining, error: refusal };
    const error = remaining.length ? new SandiqError("remove_failed") : null;
    return { deleted: absent, absent: [], remaining, error };
  }

  return {
    lookFor,

    /**
     * Deletes in as few prompts as the system allows, awaiting `onDeleted(photos)` after each, and
     * stops at the first refusal, its `error`. Each photo ends in one of `deleted`, `remaining`,
     * `absent` (but not by this request) and `changed`. Where the system has no prompt
     * (`confirmsRemoval`), the owner must have been asked already. `stillWanted(photos)` has the
     * last word before each request.
     */
    async removeFromPhone(photos, { onDeleted, stillWanted = (some) => some }) {
      const outcome = { deleted: [], remaining: [], absent: [], changed: [], error: null };
      const note = (fate, some) => (outcome[fate] = outcome[fate].concat(some));
      for (const batch of chunks(photos, phone.removalLimit)) {
        // Just before each prompt: the one before it may have stood open for long.
        const { present, absent, changed } = await lookFor(batch);
        note("absent", absent);
        note("changed", changed);
        const wanted = new Set(outcome.error ? [] : await stillWanted(present));
        const spared = present.filter((photo) => !wanted.has(photo));
        note("remaining", spared);
        if (!wanted.size) continue;
        const { error, ...fates } = await request([...wanted]);
        if (fates.deleted.length) await onDeleted(fates.deleted);
        for (const [fate, some] of Object.entries(fates)) note(fate, some);
        outcome.error = error;
      }
      return outcome;
    }
  };
}
