import { signal } from "@preact/signals-core";
import pLimit from "p-limit";
import { MAX_SHARED_PHOTOS, SHARED_COPY_MINUTES } from "../../constants/albums.js";
import { MINUTE } from "../../constants/time.js";
import SandiqError from "../../utils/SandiqError.js";

const QUESTIONS_AT_ONCE = 8;

/** Hands library photos to the system's share sheet. */
export default function createSharing({ services, library, presence, network, report }) {
  const { photos, clock } = services;
  const isSharing = signal(false);
  let copies = null;

  async function refuseIfInCloud(items) {
    const answers = await pLimit(QUESTIONS_AT_ONCE).map(items, ({ assetId }) =>
      photos.isInCloud(assetId)
    );
    const count = answers.filter(Boolean).length;
    if (count) throw new SandiqError("share_in_cloud", { count });
  }

  // The system does not announce every deletion, and can give a freed id to another photo.
  async function stillOnPhone(ids) {
    const look = () => library.lookFor(ids.map(library.photo).filter(Boolean));
    const { present } = await look();
    if (present.length === ids.length) return present;
    await library.refresh();
    return (await look()).present;
  }

  async function offer(ids) {
    const found = await stillOnPhone(ids);
    if (!network.value.online) await refuseIfInCloud(found);
    const items = found
      .filter(({ id }) => library.isVisible(id))
      .map(({ assetId, name }) => ({ assetId, name }));
    if (!items.length) throw new SandiqError("share_unreadable");
    try {
      await presence.duringPrompt(() => services.share.photos(items));
    } catch (cause) {
      if (cause.code === "disk_full") throw new SandiqError("share_no_room", { cause });
      if (cause.code !== "photo_unreadable") throw cause;
      // A download can fail while the phone is "online".
      await refuseIfInCloud(items);
      throw new SandiqError("share_unreadable", { cause });
    }
  }

  async function clearCopies() {
    if (!copies) return;
    clock.clearTimeout(copies.timer);
    copies = null;
    await photos.clearCaches().catch(report);
  }

  function clearCopiesLater() {
    const delay = SHARED_COPY_MINUTES * MINUTE;
    if (copies) clock.clearTimeout(copies.timer);
    copies = { until: clock.now() + delay, timer: clock.setTimeout(clearCopies, delay) };
  }

  return {
    isSharing,

    /** One sheet for those of `ids` that are visible. False if there are none, or one is up. */
    async share(ids) {
      const visible = ids.filter(library.isVisible);
      if (isSharing.value || !visible.length) return false;
      if (visible.length > MAX_SHARED_PHOTOS) {
        throw new SandiqError("share_over_limit", { limit: MAX_SHARED_PHOTOS });
      }
      isSharing.value = true;
      try {
        await offer(visible);
        clearCopiesLater();
        return true;
      } finally {
        isSharing.value = false;
      }
    },

    // Copies from an earlier launch. Nothing has to wait for their removal.
    recover: () => void photos.clearCaches().catch(report),
    // The timer rests while the phone sleeps.
    resume: () => clock.now() >= copies?.until && clearCopies(),
    close: clearCopies
  };
}
