import configPlugins from "expo/config-plugins.js";

const { CodeGenerator, withAppDelegate } = configPlugins;

const EXCLUDE_FOLDERS = `    for place in [FileManager.SearchPathDirectory.documentDirectory, .applicationSupportDirectory] {
      if var folder = try? FileManager.default.url(
        for: place, in: .userDomainMask, appropriateFor: nil, create: true) {
        var values = URLResourceValues()
        values.isExcludedFromBackup = true
        try? folder.setResourceValues(values)
      }
    }`;

/** Flags the vault's folder and the databases' at each launch. No JavaScript call can. */
export default function withoutICloudBackup(config) {
  return withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: EXCLUDE_FOLDERS,
      tag: "sandiq-no-backup",
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: "//"
    }).contents;
    return mod;
  });
}
