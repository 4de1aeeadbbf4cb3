import { signal } from "@preact/signals-core";
import pLimit from "p-limit";
import i18n from "../../locales/i18n.js";

// What the phone refuses is tried again on each return, and the tab's badge needs none of it.
const shrugOff = () => {};

const pendingIdsOf = async (notifications, ownerKey) =>
  (await notifications.pendingIds()).filter((id) => id.startsWith(ownerKey));

export async function wipeReminders({ notifications }, ownerKey) {
  const owned = await pendingIdsOf(notifications, ownerKey);
  await Promise.all(owned.map((id) => notifications.cancel(id)));
}

function wordingIn(language) {
  const t = i18n.getFixedT(language, "capsules");
  return {
    title: t("notification.title"),
    body: t("notification.body"),
    channelName: t("common:tabs.capsules")
  };
}

/** Keeps the system's pending notifications in step with the capsules. */
export default function createReminders(context, shelf) {
  const { services, store, ownerKey, presence, language } = context;
  const { notifications, crypto } = services;
  const areOff = signal(false);
  const inTurn = pLimit(1);
  let isClosed = false;

  async function schedule(capsules) {
    const remindedIn = language.value;
    const wording = wordingIn(remindedIn);
    const scheduled = [];
    for (const { id, notificationId, dueAt } of capsules) {
      if (isClosed) return;
      await notifications
        .schedule({ id: notificationId, at: dueAt, ...wording })
        .then(() => scheduled.push(id), shrugOff);
    }
    await store.change((draft) =>
      scheduled.forEach((id) => draft.patch(shelf.records, id, { remindedIn }))
    );
  }

  async function bringInStep() {
    if (isClosed) return;
    areOff.value = !(await notifications.allowed());
    const pending = await pendingIdsOf(notifications, ownerKey);
    const nearest = shelf.inState("sealed").slice(0, notifications.limit);
    // Android delivers late, so a due capsule's notification may still be on its way.
    const due = shelf.inState("due");

    const wanted = new Set([...due, ...nearest].map((capsule) => capsule.notificationId));
    for (const id of pending) if (!wanted.has(id)) await notifications.cancel(id).catch(shrugOff);
    if (areOff.value) return;

    // One that waited beyond the system's limit until it fell due is announced late, but once.
    const unannounced = due.filter(({ remindedIn }) => !remindedIn);
    const lapsed = nearest.filter(
      ({ notificationId, remindedIn }) =>
        remindedIn !== language.value || !pending.includes(notificationId)
    );
    await schedule([...unannounced, ...lapsed]);
  }

  const refresh = () => inTurn(bringInStep).catch(shrugOff);

  async function askPermission() {
    if (!(await notifications.allowed())) await presence.duringPrompt(notifications.request);
  }

  return {
    areOff,
    refresh,
    newId: () => `${ownerKey}.${crypto.randomId()}`,
    askPermission: () => askPermission().catch(shrugOff),

    /** Cancels a pending one, or dismisses it if it has been shown. */
    withdraw: (id) => inTurn(notifications.cancel, id).catch(shrugOff),

    /** Resolves once nothing more can be scheduled, so that a wipe finds them all. */
    close() {
      isClosed = true;
      return inTurn(() => {});
    }
  };
}
