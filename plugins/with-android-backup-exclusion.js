const path = require("node:path");
const {
  AndroidConfig,
  XML,
  withAndroidManifest,
  withDangerousMod,
} = require("expo/config-plugins");

const RESOURCE_NAME = "data_extraction_rules";
const DOMAINS = ["root", "file", "database", "sharedpref", "external"];

/**
 * From Android 12, allowBackup="false" stops cloud backup but not device-to-device transfer.
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = function withAndroidBackupExclusion(config) {
  return withRulesFile(withRulesAttribute(config));
};

function withRulesAttribute(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$["android:dataExtractionRules"] = `@xml/${RESOURCE_NAME}`;
    return modConfig;
  });
}

function withRulesFile(config) {
  return withDangerousMod(config, [
    "android",
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      const exclude = DOMAINS.map((domain) => ({ $: { domain, path: "." } }));
      await XML.writeXMLAsync({
        path: path.join(platformProjectRoot, `app/src/main/res/xml/${RESOURCE_NAME}.xml`),
        xml: {
          "data-extraction-rules": { "cloud-backup": { exclude }, "device-transfer": { exclude } },
        },
      });
      return modConfig;
    },
  ]);
}
