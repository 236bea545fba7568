const { AndroidConfig, withAndroidManifest, withDangerousMod } = require("expo/config-plugins");
const { writeAndroidSourceFile } = require("./writeAndroidSourceFile");

// Without a <device-transfer> section, direct phone-to-phone transfer stays enabled.
const DATA_EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
    <exclude domain="root" path="." />
    <exclude domain="file" path="." />
    <exclude domain="database" path="." />
    <exclude domain="sharedpref" path="." />
    <exclude domain="external" path="." />
  </cloud-backup>
</data-extraction-rules>
`;

function withRulesFile(config) {
  return withDangerousMod(config, [
    "android",
    async (modConfig) => {
      const rulesPath = "main/res/xml/data_extraction_rules.xml";
      await writeAndroidSourceFile(modConfig, rulesPath, DATA_EXTRACTION_RULES);
      return modConfig;
    },
  ]);
}

/**
 * Excludes all app data from cloud backup on Android 12 and later. `android.allowBackup` covers
 * earlier versions, and modules/backup-exclusion covers iOS.
 */
module.exports = function withoutCloudBackup(config) {
  return withAndroidManifest(withRulesFile(config), (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$["android:dataExtractionRules"] = "@xml/data_extraction_rules";
    return modConfig;
  });
};
