import { signal } from "@preact/signals-core";
import pLimit from "p-limit";
import { DAY } from "../../constants/time.js";
import SandiqError from "../../utils/SandiqError.js";
import scan from "./scan.js";

const CHANGE_DEBOUNCE = 400;

export const grantsAccess = (access) => access === "all" || access === "limited";

/** Decides when to scan, one scan at a time, and follows the photo permission. */
export default function createScanner(context, afterScan) {
  const { services, presence, catalog } = context;
  const { photos, clock } = services;
  const inTurn = pLimit(1);
  const access = signal(null);
  const status = signal({ phase: "waiting" });
  let waitingScan;
  let lastSummary;
  let listedAllAt = -Infinity;
  let interruptions = 0;
  let debounce;
  let stopListening;

  async function pause() {
    await presence.giveWay();
    if (interruptions) throw new SandiqError("interrupted");
  }

  function listen() {
    stopListening ??= photos.subscribe(() => {
      clock.clearTimeout(debounce);
      if (presence.isActive.value) debounce = clock.setTimeout(refresh, CHANGE_DEBOUNCE);
    });
  }

  async function checkAccess() {
    access.value = await photos.access();
    return grantsAccess(access.value);
  }

  async function scanOnce() {
    waitingScan = null;
    try {
      if (interruptions || !(await checkAccess())) return;
      listen();
      // A limited selection can be swapped for another of the same size, with no event.
      const thorough = access.value === "limited" || clock.uptime() - listedAllAt > DAY;
      const onProgress = (progress) => (status.value = { phase: "scanning", ...progress });
      const options = { thorough, lastSummary, access: access.value, pause, onProgress };
      lastSummary = undefined;
      lastSummary = await scan(context, options);
      if (thorough) listedAllAt = clock.uptime();
      catalog.index.publish();
      status.value = { phase: "done" };
      await afterScan();
    } catch (error) {
      catalog.index.publish();
      if (error.code !== "interrupted") status.value = { phase: "failed", error };
      else if (!interruptions) refresh();
    }
  }

  /** Resolves when a scan that began after this call has ended. Failures show in `status`. */
  async function refresh() {
    await context.recovered;
    await (waitingScan ??= inTurn(scanOnce));
  }

  async function ask(question) {
    await presence.duringPrompt(question);
    await checkAccess();
    refresh();
  }

  return {
    checkAccess,

    forFeatures: {
      access,
      scanStatus: status,
      refresh,
      requestAccess: () => ask(() => photos.requestAccess()),
      pickMore: () => ask(() => photos.pickMore()),

      /** For work that adds or deletes assets and records it: no scan sees the step between. */
      async withoutScanning(work) {
        interruptions++;
        try {
          return await inTurn(work);
        } finally {
          interruptions--;
          lastSummary = undefined;
          refresh();
        }
      },

      close() {
        interruptions = Infinity;
        clock.clearTimeout(debounce);
        stopListening?.();
      }
    }
  };
}
