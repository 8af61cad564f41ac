const { CodeGenerator, withAppDelegate } = require("expo/config-plugins");

// The attribute is set on the directory, so it also covers files that MMKV creates later.
const SWIFT_SOURCE = `    do {
      var storageDirectory = try FileManager.default
        .url(for: .documentDirectory, in: .userDomainMask, appropriateFor: nil, create: true)
        .appendingPathComponent("mmkv", isDirectory: true)
      try FileManager.default.createDirectory(at: storageDirectory, withIntermediateDirectories: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try storageDirectory.setResourceValues(resourceValues)
    } catch {
      NSLog("Failed to exclude Documents/mmkv from backup: %@", error.localizedDescription)
    }`;

/**
 * Excludes Documents/mmkv from backups on every launch, before React Native starts.
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = function withIosBackupExclusion(config) {
  return withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: SWIFT_SOURCE,
      tag: "ios-backup-exclusion",
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: "    //",
    }).contents;
    return modConfig;
  });
};
