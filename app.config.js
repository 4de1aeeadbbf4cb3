import colors from "./constants/colors.js";
import { DEFAULT_LANGUAGE, LANGUAGES } from "./constants/languages.js";
import serverAddress from "./device/serverAddress.js";
import en from "./locales/en/permissions.js";
import ru from "./locales/ru/permissions.js";
import uz from "./locales/uz/permissions.js";
import unusedPermissions from "./plugins/unusedPermissions.js";

const APP_ID = "uz.sandiq.app";
const PURPOSES = { en, ru, uz };

const purposesIn = (language) => ({
  NSPhotoLibraryUsageDescription: PURPOSES[language].readPhotos,
  NSPhotoLibraryAddUsageDescription: PURPOSES[language].savePhotos,
  NSFaceIDUsageDescription: PURPOSES[language].faceId
});

const app = {
  name: "Sandiq",
  slug: "sandiq",
  scheme: "sandiq",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "light",
  backgroundColor: colors.page,
  icon: "./assets/icon.png",
  locales: Object.fromEntries(LANGUAGES.map((code) => [code, { ios: purposesIn(code) }])),
  ios: {
    bundleIdentifier: APP_ID,
    // The vault's cipher is the system's own.
    config: { usesNonExemptEncryption: false },
    infoPlist: { ...purposesIn(DEFAULT_LANGUAGE), CFBundleLocalizations: LANGUAGES }
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    blockedPermissions: unusedPermissions,
    adaptiveIcon: { foregroundImage: "./assets/adaptive-icon.png", backgroundColor: colors.band }
  },
  plugins: [
    "./plugins/withoutPush.js",
    "./plugins/withoutICloudBackup.js",
    "./plugins/withoutUsageUploads.js",
    "./plugins/withLastingActivity.js",
    "expo-background-task",
    // Minifying can break the arguments of native calls.
    ["expo-build-properties", { android: { enableMinifyInReleaseBuilds: false } }],
    ["expo-dev-client", { addGeneratedScheme: false }],
    "expo-localization",
    [
      "expo-media-library",
      {
        granularPermissions: ["photo"],
        // Without it Android blanks the place in each photo that moves to the vault.
        isAccessMediaLocationEnabled: true,
        preventAutomaticLimitedAccessAlert: true
      }
    ],
    ["expo-notifications", { icon: "./assets/notification-icon.png", color: colors.accent }],
    ["expo-router", { sitemap: false }],
    // Also keeps the vault and the records out of Android's phone-to-phone transfer.
    "expo-secure-store",
    [
      "expo-splash-screen",
      { image: "./assets/splash-icon.png", imageWidth: 288, backgroundColor: colors.page }
    ]
  ]
};

export default function appConfig({ config: { version } }) {
  // Fail a release while it is built, and not when its first user opens it.
  if (process.env.NODE_ENV === "production") {
    serverAddress(process.env.EXPO_PUBLIC_SERVER_URL, { isRelease: true });
  }
  return { ...app, version };
}
