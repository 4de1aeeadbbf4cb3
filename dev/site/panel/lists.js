import element from "./element.js";

const INBOX_POLL = 1000;
const MOST_SHOWN = 3;

export const timeOfDay = (time) =>
  new Date(time).toLocaleTimeString("en-GB", { timeStyle: "short" });

/** Leaves an unchanged list alone, so that a selection or a click in it is not lost. */
function fill(id, items, draw) {
  const list = document.getElementById(id);
  if (list.dataset.items === JSON.stringify(items)) return;
  list.dataset.items = JSON.stringify(items);
  list.replaceChildren(...items.map((item) => element("li", {}, ...draw(item))));
}

export async function watchInbox(serverUrl) {
  const messages = await fetch(`${serverUrl}/dev/inbox`)
    .then((reply) => reply.json())
    .catch(() => []);
  fill("inbox", messages.slice(-MOST_SHOWN).reverse(), ({ to, channel, code, at }) => [
    element(
      "span",
      {},
      to,
      element("small", {}, `${channel === "sms" ? "SMS" : "Mail"} at ${timeOfDay(at)}`)
    ),
    element("code", {}, code)
  ]);
  setTimeout(watchInbox, INBOX_POLL, serverUrl);
}

export function showNotifications({ delivered, pending }) {
  const due = pending.slice(0, MOST_SHOWN).map(({ at }) => ({ at }));
  fill("notifications", [...delivered, ...due], ({ id, title, body, at }) => [
    id
      ? element(
          "button",
          { name: "tapNotification", value: id },
          element("strong", {}, title),
          element("small", {}, body)
        )
      : `One is due on ${new Date(at).toLocaleString("en-GB", { dateStyle: "medium", timeStyle: "short" })}.`
  ]);
}
