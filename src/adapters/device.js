import { DeviceType, deviceType } from "expo-device";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import * as SplashScreen from "expo-splash-screen";
import { setBackgroundColorAsync } from "expo-system-ui";
import { Appearance, Linking } from "react-native";

import { version } from "../../package.json";

// Android rejects these calls while it has no activity, when there is no window to change.
function ignoreFailure(promise) {
  promise.catch(() => {});
}

/** Holds the splash screen from now until `hideSplashScreen`. */
export function createDeviceAdapter() {
  let wakeLockCount = 0;
  SplashScreen.preventAutoHideAsync();
  return {
    type: deviceType === DeviceType.TABLET ? "tablet" : "phone",
    appVersion: version,
    hideSplashScreen: () => SplashScreen.hide(),
    openSettings: () => Linking.openSettings(),

    /** Makes the system's own views, such as the keyboard and share sheet, follow the app's theme. */
    setSystemAppearance({ theme, backgroundColor }) {
      Appearance.setColorScheme(theme === "system" ? "unspecified" : theme);
      ignoreFailure(setBackgroundColorAsync(backgroundColor));
    },

    /** Returns the function that releases the wake lock. */
    keepScreenAwake() {
      wakeLockCount += 1;
      const tag = `wakeLock${wakeLockCount}`;
      ignoreFailure(activateKeepAwakeAsync(tag));
      return () => ignoreFailure(deactivateKeepAwake(tag));
    },
  };
}
