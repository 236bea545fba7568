import { useFonts } from "expo-font";
import { useEffect, useState } from "react";

import { FONT_ASSETS } from "@/constants/fontAssets";
import { connectDatabase } from "@/hooks/lifecycle/databaseLifecycle";
import { useClockStore } from "@/hooks/store/clockStore";
import { useEntitlementStore } from "@/hooks/store/entitlementStore";
import { useSettingsStore } from "@/hooks/store/settingsStore";
import { createEntitlementService } from "@/services/entitlementService";
import { loadSettings } from "@/services/settingsService";

/** Reads only what is on the device, so launch never waits for the store. */
async function loadStoredState({ sqlite, storage, billing, clock, files }) {
  const entitlementService = createEntitlementService({ storage, billing, clock });
  entitlementService.subscribe((entitlement) => useEntitlementStore.setState({ entitlement }));
  const [settings] = await Promise.all([
    loadSettings(storage),
    entitlementService.loadEntitlement(),
    connectDatabase(sqlite),
    // These files are encrypted, and the next launch tries again.
    files.deleteTemporaryFiles().catch(() => {}),
  ]);
  useSettingsStore.setState(settings);
  useEntitlementStore.setState({ entitlementService });
  useClockStore.setState({ now: clock.getNow() });
}

/** Returns true once the first screen can render. */
export function useStartup(adapters) {
  const [isStateLoaded, setIsStateLoaded] = useState(false);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  useEffect(() => {
    loadStoredState(adapters).then(() => setIsStateLoaded(true));
  }, [adapters]);
  return isStateLoaded && (areFontsLoaded || fontError !== null);
}
