import createListeners from "./listeners.js";

const LIMIT = 60;

const soonestFirst = (table) => table.values().sort((a, b) => a.at - b.at);

export default function createNotifications(world) {
  const { appState, clock, habits, memory, prompts } = world;
  const permission = memory.setting("notificationsAllowed", null);
  const pending = memory.table("pendingNotifications");
  const delivered = memory.table("deliveredNotifications");
  const listeners = createListeners();
  let launchingTap;
  let timer;

  const timeLeft = ({ at }) => at + habits.notificationLateness - clock.now();

  function deliverDue() {
    clock.stopTimer(timer);
    for (const notification of soonestFirst(pending)) {
      if (timeLeft(notification) > 0) {
        timer = clock.startTimer(deliverDue, timeLeft(notification));
        return;
      }
      pending.delete(notification.id);
      if (permission.get()) delivered.set(notification.id, notification);
    }
  }

  function cancel(id) {
    pending.delete(id);
    delivered.delete(id);
  }

  function cancelAll() {
    pending.clear();
    delivered.clear();
  }

  const serviceFor = (app) => ({
    limit: LIMIT,
    subscribe(listener) {
      if (launchingTap) app.soon(passOnTap);
      return app.listen(listeners, listener);
    },
    ...app.service("notifications", {
      allowed: () => permission.get() === true,
      async request() {
        if (permission.get() === null && !appState.ownerIsAway()) {
          permission.set(Boolean(await prompts.ask(app, "notifications")));
        }
        return permission.get() === true;
      },
      schedule: (notification) =>
        app.write(() => {
          pending.set(notification.id, { ...notification });
          const furthest = soonestFirst(pending).slice(habits.pendingNotifications);
          for (const { id } of furthest) pending.delete(id);
          deliverDue();
        }),
      pendingIds: pending.keys,
      cancel: (id) => app.write(() => cancel(id)),
      cancelAll: () => app.write(cancelAll)
    })
  });

  function passOnTap() {
    if (!launchingTap || !listeners.any()) return;
    const id = launchingTap;
    launchingTap = undefined;
    listeners.tell(id);
  }

  clock.onMove(deliverDue);
  deliverDue();

  return {
    serviceFor,
    cancelAll,
    loseThoseDueBy(time) {
      for (const { id, at } of pending.values()) if (at <= time) pending.delete(id);
    },
    controls: {
      pending: () => soonestFirst(pending),
      delivered: () => soonestFirst(delivered),
      dropAll: () => pending.clear(),
      allowed: permission.get,
      setAllowed: permission.set,
      tap(id) {
        delivered.delete(id);
        launchingTap = id;
        appState.set("active");
        passOnTap();
      }
    }
  };
}
