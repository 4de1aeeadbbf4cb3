import * as Notifications from "expo-notifications";
import { SECOND } from "../constants/time.js";
import { withCodedFailures } from "./failures.js";
import { isIOS, untilEnded } from "./system.js";

const CHANNEL = "capsules";
const tapsPassedOn = new Set();

// Without a handler none shows while the app is open.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false
  })
});

export default withCodedFailures({
  // iOS keeps the nearest 64.
  limit: 60,

  allowed: async () => (await Notifications.getPermissionsAsync()).granted,
  request: async () => (await Notifications.requestPermissionsAsync()).granted,

  async schedule({ id, at, title, body, channelName }) {
    if (!isIOS) {
      await Notifications.setNotificationChannelAsync(CHANNEL, {
        name: channelName,
        importance: Notifications.AndroidImportance.DEFAULT
      });
    }
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        // iOS refuses a date that has passed.
        date: Math.max(at, Date.now() + 2 * SECOND),
        channelId: CHANNEL
      }
    });
  },

  async pendingIds() {
    const pending = await Notifications.getAllScheduledNotificationsAsync();
    return pending.map((request) => request.identifier);
  },

  async cancel(id) {
    await Notifications.cancelScheduledNotificationAsync(id);
    await Notifications.dismissNotificationAsync(id);
  },

  async cancelAll() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },

  subscribe(listener) {
    // One tap can arrive both as an event and as the last response.
    function passOn({ notification }) {
      const tap = `${notification.request.identifier} ${notification.date}`;
      Notifications.clearLastNotificationResponse();
      if (tapsPassedOn.has(tap)) return;
      tapsPassedOn.add(tap);
      listener(notification.request.identifier);
    }
    queueMicrotask(() => {
      const launchingTap = Notifications.getLastNotificationResponse();
      if (launchingTap) passOn(launchingTap);
    });
    return untilEnded(Notifications.addNotificationResponseReceivedListener(passOn));
  }
});
