import configPlugins from "expo/config-plugins.js";

const { AndroidConfig, withAndroidManifest } = configPlugins;

const CHANGES = ["fontScale", "density", "colorMode", "locale", "layoutDirection"];

/** Once Android recreates the activity, as a new font size would, deletes fail until a restart. */
export default function withLastingActivity(config) {
  return withAndroidManifest(config, (mod) => {
    const { $: activity } = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults);
    const handled = new Set([...activity["android:configChanges"].split("|"), ...CHANGES]);
    activity["android:configChanges"] = [...handled].join("|");
    return mod;
  });
}
