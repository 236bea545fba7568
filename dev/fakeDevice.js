import { version } from "../package.json";

export function createFakeDevice({ type = "phone" } = {}) {
  let wakeLockCount = 0;
  let settingsOpenCount = 0;
  return {
    type,
    appVersion: version,
    hideSplashScreen() {},
    setSystemAppearance() {},
    openSettings() {
      settingsOpenCount += 1;
    },
    keepScreenAwake() {
      wakeLockCount += 1;
      return () => {
        wakeLockCount -= 1;
      };
    },

    isScreenKeptAwake: () => wakeLockCount > 0,
    getSettingsOpenCount: () => settingsOpenCount,
  };
}
