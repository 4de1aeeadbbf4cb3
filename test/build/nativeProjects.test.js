import configPlugins from "expo/config-plugins.js";
import assert from "node:assert/strict";
import { cpSync, existsSync, readFileSync, readdirSync, symlinkSync } from "node:fs";
import path from "node:path";
import { before, test } from "node:test";
import plist from "plist";
import { LANGUAGES } from "../../constants/languages.js";
import { ROOT, runExpo, scratchFolder } from "./runExpo.js";

const BUILD_INPUTS = [
  "app.config.js",
  "assets",
  "constants",
  "device",
  "locales",
  "package.json",
  "plugins"
];

// docs/phone-build.md gives the reason for each.
const PERMISSIONS = [
  "ACCESS_MEDIA_LOCATION",
  "ACCESS_NETWORK_STATE",
  "DETECT_SCREEN_CAPTURE",
  "INTERNET",
  "POST_NOTIFICATIONS",
  "READ_EXTERNAL_STORAGE",
  "READ_MEDIA_IMAGES",
  "READ_MEDIA_VISUAL_USER_SELECTED",
  "RECEIVE_BOOT_COMPLETED",
  "USE_BIOMETRIC",
  "USE_FINGERPRINT",
  "VIBRATE",
  "WRITE_EXTERNAL_STORAGE"
].map((name) => `android.permission.${name}`);

const project = scratchFolder();
const inProject = (file) => path.join(project, file);
const read = (file) => readFileSync(inProject(file), "utf8");
const readManifest = async (file) =>
  (await configPlugins.XML.readXMLAsync({ path: file })).manifest;
const nameOf = ({ $ }) => $["android:name"];
const isRemoved = ({ $ }) => $["tools:node"] === "remove";

let manifest;
let application;
let infoPlist;

// Gradle merges these into the app's manifest, and prebuild does not.
function librariesManifests() {
  const { packages } = JSON.parse(readFileSync(path.join(ROOT, "package-lock.json"), "utf8"));
  const files = Object.keys(packages).map((folder) =>
    path.join(ROOT, folder, "android/src/main/AndroidManifest.xml")
  );
  return Promise.all(files.filter(existsSync).map(readManifest));
}

before(async () => {
  for (const input of BUILD_INPUTS)
    cpSync(path.join(ROOT, input), inProject(input), { recursive: true });
  symlinkSync(path.join(ROOT, "node_modules"), inProject("node_modules"));
  await runExpo(["prebuild", "--no-install"], { cwd: project });
  manifest = await readManifest(inProject("android/app/src/main/AndroidManifest.xml"));
  [application] = manifest.application;
  infoPlist = plist.parse(read("ios/Sandiq/Info.plist"));
});

test("Android is asked only for the permissions in use, the libraries' included", async () => {
  const asked = [manifest, ...(await librariesManifests())].flatMap(
    (each) => each["uses-permission"] ?? []
  );
  const removed = asked.filter(isRemoved).map(nameOf);
  const merged = new Set(asked.map(nameOf).filter((name) => !removed.includes(name)));
  assert.deepEqual([...merged].sort(), PERMISSIONS);
});

test("Android gets no advertising id, no push and no ML Kit uploader", () => {
  const parts = [...manifest["uses-permission"], ...application.service, ...application.receiver];
  const removed = parts.filter(isRemoved).map(nameOf);
  for (const name of [
    "gms.permission.AD_ID",
    "c2dm.permission.RECEIVE",
    "datatransport.runtime.backends.TransportBackendDiscovery",
    "datatransport.runtime.scheduling.jobscheduling.JobInfoSchedulerService",
    "datatransport.runtime.scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver"
  ]) {
    assert.ok(removed.includes(`com.google.android.${name}`), name);
  }
  assert.doesNotMatch(read("android/app/build.gradle"), /google-services/);
});

test("Android neither backs up nor transfers the vault and the records", () => {
  assert.equal(application.$["android:allowBackup"], "false");
  assert.match(application.$["android:dataExtractionRules"], /secure_store/);
});

test("Android's activity is upright, outlasts a new font size and is not minified", () => {
  const [{ $: activity }] = application.activity;
  assert.equal(activity["android:screenOrientation"], "portrait");
  const handled = activity["android:configChanges"].split("|");
  for (const change of [
    "uiMode",
    "fontScale",
    "density",
    "colorMode",
    "locale",
    "layoutDirection"
  ]) {
    assert.ok(handled.includes(change), change);
  }
  assert.match(read("android/gradle.properties"), /enableMinifyInReleaseBuilds=false/);
});

test("both apps are Sandiq and answer its links", () => {
  const schemes = application.activity[0]["intent-filter"].flatMap((filter) => filter.data ?? []);
  assert.deepEqual(
    schemes.map(({ $ }) => $["android:scheme"]),
    ["sandiq"]
  );
  assert.match(read("android/app/build.gradle"), /applicationId 'uz\.sandiq\.app'/);
  assert.match(read("android/app/src/main/res/values/strings.xml"), /"app_name">Sandiq</);
  assert.deepEqual(
    infoPlist.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes),
    ["sandiq", "uz.sandiq.app"]
  );
  assert.equal(infoPlist.CFBundleDisplayName, "Sandiq");
  assert.equal(infoPlist.CFBundleShortVersionString, JSON.parse(read("package.json")).version);
  assert.equal(infoPlist.UIUserInterfaceStyle, "Light");
});

for (const language of LANGUAGES) {
  test(`iOS gives each purpose in ${language}`, async () => {
    const { default: texts } = await import(`../../locales/${language}/permissions.js`);
    const strings = read(`ios/Sandiq/Supporting/${language}.lproj/InfoPlist.strings`);
    const given = Object.fromEntries(
      [...strings.matchAll(/^(\w+) = "([^"]+)";$/gm)].map((line) => line.slice(1))
    );
    // The development launcher's own purpose is stripped from a release as it is built.
    const needed = Object.keys(infoPlist).filter((key) =>
      /^NS(?!LocalNetwork).*UsageDescription$/.test(key)
    );
    assert.deepEqual(Object.keys(given).sort(), needed.sort());
    assert.deepEqual(Object.values(given), Object.values(texts));
    for (const key of needed) assert.match(infoPlist[key], /^Sandiq /);
  });
}

test("iOS has the background task, no push, and only https beyond the local network", () => {
  assert.deepEqual(infoPlist.UIBackgroundModes.sort(), ["fetch", "processing"]);
  assert.deepEqual(infoPlist.BGTaskSchedulerPermittedIdentifiers, [
    "com.expo.modules.backgroundtask.processing"
  ]);
  assert.deepEqual(plist.parse(read("ios/Sandiq/Sandiq.entitlements")), {});
  assert.equal(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads, false);
});

test("iOS excludes its folders from backups before any JavaScript runs", () => {
  assert.match(
    read("ios/Sandiq/AppDelegate.swift"),
    /didFinishLaunching.*documentDirectory.*applicationSupportDirectory.*isExcludedFromBackup = true.*startReactNative/s
  );
});

test("the icons and the splash are made from Sandiq's pictures", () => {
  const pictures = (folder) => readdirSync(inProject(folder), { recursive: true }).join("\n");
  const android = pictures("android/app/src/main/res");
  for (const name of ["ic_launcher_foreground", "notification_icon", "splashscreen_logo"]) {
    assert.match(android, new RegExp(`xxxhdpi/${name}\\.`));
  }
  const ios = pictures("ios/Sandiq/Images.xcassets");
  assert.match(ios, /AppIcon.*1024.*\.png/);
  assert.match(ios, /SplashScreenLogo.*@3x\.png/);
});
