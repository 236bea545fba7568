const { withDangerousMod } = require("expo/config-plugins");
const { writeAndroidSourceFile } = require("./writeAndroidSourceFile");

const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
`;

/**
 * Removes INTERNET from the Android release build. `android.blockedPermissions` would also remove
 * it from debug builds, which load their bundle from Metro.
 */
module.exports = function withoutReleaseInternet(config) {
  return withDangerousMod(config, [
    "android",
    async (modConfig) => {
      await writeAndroidSourceFile(modConfig, "release/AndroidManifest.xml", RELEASE_MANIFEST);
      return modConfig;
    },
  ]);
};
