import configPlugins from "expo/config-plugins.js";

const { AndroidConfig, withAndroidManifest } = configPlugins;

const UPLOADER = "com.google.android.datatransport.runtime";
const PARTS = [
  ["service", "backends.TransportBackendDiscovery"],
  ["service", "scheduling.jobscheduling.JobInfoSchedulerService"],
  ["receiver", "scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver"]
];

/** ML Kit, which reads text on Android, sends Google usage figures through these. */
export default function withoutUsageUploads(config) {
  return withAndroidManifest(config, (mod) => {
    AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    for (const [tag, part] of PARTS) {
      const name = `${UPLOADER}.${part}`;
      const others = application[tag]?.filter(({ $ }) => $["android:name"] !== name) ?? [];
      application[tag] = [...others, { $: { "android:name": name, "tools:node": "remove" } }];
    }
    return mod;
  });
}
