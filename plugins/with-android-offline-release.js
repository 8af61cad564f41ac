const path = require("node:path");
const { XML, withDangerousMod } = require("expo/config-plugins");

const RELEASE_MANIFEST = {
  manifest: {
    $: {
      "xmlns:android": "http://schemas.android.com/apk/res/android",
      "xmlns:tools": "http://schemas.android.com/tools",
    },
    "uses-permission": {
      $: { "android:name": "android.permission.INTERNET", "tools:node": "remove" },
    },
  },
};

/**
 * Removes INTERNET, which the template and expo-file-system declare, from release builds.
 * android.blockedPermissions would also remove it from debug builds, which need it for Metro.
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = function withAndroidOfflineRelease(config) {
  return withDangerousMod(config, [
    "android",
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      await XML.writeXMLAsync({
        path: path.join(platformProjectRoot, "app/src/release/AndroidManifest.xml"),
        xml: RELEASE_MANIFEST,
      });
      return modConfig;
    },
  ]);
};
