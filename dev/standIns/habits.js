import { MINUTE } from "../../constants/time.js";

const ios = {
  os: "ios",
  screen: { width: 1179, height: 2556 },
  assetId: (serial) => `ph://${String(serial).padStart(8, "0")}-5A4D-4951-8000-53414E444951/L0/001`,
  screenshotName: (serial) => `IMG_${serial}.PNG`,
  flagsScreenshots: true,
  hasLimitedAccess: true,
  waitsForPicker: false,
  hasCloudAndLivePhotos: true,
  announcesEdits: true,
  datesAddedPhotos: true,
  stateUnderPrompt: "inactive",
  confirmsRemoval: true,
  removalLimit: Infinity,
  staleIdFailsRemoval: false,
  keepsRecentlyDeleted: true,
  readsCyrillic: true,
  largestReadableRow: Infinity,
  zerosAfterDecrypting: 0,
  keychainOutlivesApp: true,
  keychainLocksWithPhone: true,
  asksBiometricsToCreate: false,
  pendingNotifications: 64,
  notificationLateness: 0,
  losesNotificationsWhileOff: false
};

const android = {
  os: "android",
  screen: { width: 1080, height: 2400 },
  assetId: (serial) => `content://media/external/images/media/${serial}`,
  screenshotName: (serial) => `Screenshot_${serial}.png`,
  flagsScreenshots: false,
  hasLimitedAccess: true,
  waitsForPicker: true,
  hasCloudAndLivePhotos: false,
  announcesEdits: false,
  datesAddedPhotos: false,
  stateUnderPrompt: "background",
  confirmsRemoval: true,
  removalLimit: 2000,
  staleIdFailsRemoval: true,
  keepsRecentlyDeleted: false,
  readsCyrillic: false,
  largestReadableRow: 2 ** 21,
  zerosAfterDecrypting: 0,
  keychainOutlivesApp: false,
  keychainLocksWithPhone: false,
  asksBiometricsToCreate: true,
  pendingNotifications: Infinity,
  notificationLateness: 10 * MINUTE,
  losesNotificationsWhileOff: true
};

const oldAndroid = {
  ...android,
  screen: { width: 1080, height: 1920 },
  hasLimitedAccess: false,
  confirmsRemoval: false,
  removalLimit: Infinity,
  staleIdFailsRemoval: false,
  zerosAfterDecrypting: 16,
  notificationLateness: 0
};

/** How iOS, Android 11 and later, and Android 10 and lower differ. */
export const HABITS = { ios, android, oldAndroid };
