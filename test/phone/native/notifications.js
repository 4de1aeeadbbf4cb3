import { askOwner, isIOS, nativeModule, system } from "./system.js";

let deliveries = 0;

const permission = () => ({ granted: system.notificationsAllowed === true });

const emitter = nativeModule({
  getLastNotificationResponse: () => system.lastTap,
  clearLastNotificationResponse: () => (system.lastTap = null)
});

export function tapNotification(identifier) {
  system.lastTap = { notification: { date: ++deliveries, request: { identifier, content: {} } } };
  emitter.emit("onDidReceiveNotificationResponse", system.lastTap);
}

export default {
  ExpoNotificationsEmitter: emitter,

  ExpoNotificationPermissionsModule: nativeModule({
    getPermissionsAsync: async () => permission(),
    async requestPermissionsAsync() {
      system.notificationsAllowed ??= askOwner("notifications");
      return permission();
    }
  }),

  ExpoNotificationScheduler: nativeModule({
    async scheduleNotificationAsync(identifier, content, trigger) {
      if (isIOS && trigger.timestamp <= Date.now()) throw new Error("interval must be over 0");
      system.pending.set(identifier, { identifier, content, trigger });
    },
    getAllScheduledNotificationsAsync: async () => [...system.pending.values()],
    cancelScheduledNotificationAsync: async (identifier) => system.pending.delete(identifier),
    cancelAllScheduledNotificationsAsync: async () => system.pending.clear()
  }),

  ExpoNotificationChannelManager: nativeModule({
    setNotificationChannelAsync: async (id, channel) => system.channels.set(id, channel)
  }),

  ExpoNotificationChannelGroupManager: nativeModule({}),

  NotificationsServerRegistrationModule: nativeModule({
    getRegistrationInfoAsync: async () => null
  })
};
