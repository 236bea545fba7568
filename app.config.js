const { version } = require("./package.json");

const APP_ID = "app.rimebox";
const BUILD_NUMBER = 1;
const PRIMARY_COLOR = "#0A7499";

module.exports = {
  name: "Rimebox",
  slug: "rimebox",
  version,
  platforms: ["ios", "android"],
  orientation: "default",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(BUILD_NUMBER),
    appleTeamId: process.env.APPLE_TEAM_ID,
    supportsTablet: true,
    infoPlist: { RCTAsyncStorageExcludeFromBackup: true },
  },
  android: {
    package: APP_ID,
    versionCode: BUILD_NUMBER,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
      backgroundColor: PRIMARY_COLOR,
    },
    allowBackup: false,
    blockedPermissions: [
      "android.permission.RECORD_AUDIO",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "com.google.android.c2dm.permission.RECEIVE",
    ],
  },
  plugins: [
    "./plugins/withoutCloudBackup",
    "./plugins/withoutReleaseInternet",
    // Mods run in reverse order, so this entry must precede expo-notifications.
    "./plugins/withoutPushEntitlement",
    ["expo-notifications", { icon: "./assets/notification-icon.png", color: PRIMARY_COLOR }],
    [
      "expo-camera",
      {
        cameraPermission: "Rimebox uses the camera to read the barcodes on your vials and boxes.",
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-light.png",
        imageWidth: 160,
        backgroundColor: "#F3F6F8",
        dark: { image: "./assets/splash-dark.png", backgroundColor: "#121212" },
      },
    ],
    "expo-font",
    "expo-localization",
    "expo-sqlite",
    "@bacons/apple-targets",
  ],
};
