import {
  NotificationFeedbackType,
  impactAsync,
  notificationAsync,
  selectionAsync
} from "expo-haptics";

// A phone that cannot vibrate is no reason to fail a swipe.
const quietly = (play, kind) => () => play(kind).catch(() => {});

export default {
  select: quietly(selectionAsync),
  impact: quietly(impactAsync),
  success: quietly(notificationAsync, NotificationFeedbackType.Success),
  error: quietly(notificationAsync, NotificationFeedbackType.Error)
};
