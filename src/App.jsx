import { QueryClientProvider } from "@tanstack/react-query";
import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider, useSafeAreaInsets } from "react-native-safe-area-context";

import { RenderErrorBoundary } from "@/components/feedback/RenderErrorBoundary";
import { AdaptersContext } from "@/contexts/AdaptersContext";
import { useColors } from "@/contexts/AppearanceContext";
import { AppearanceProvider } from "@/contexts/AppearanceProvider";
import { useClockTicks } from "@/hooks/lifecycle/useClockTicks";
import { useEntitlementRefresh } from "@/hooks/lifecycle/useEntitlementRefresh";
import { useSettingsPersistence } from "@/hooks/lifecycle/useSettingsPersistence";
import { useStartup } from "@/hooks/lifecycle/useStartup";
import { queryClient } from "@/hooks/queries/queryClient";
import { useDatabaseStore } from "@/hooks/store/databaseStore";
import { RootNavigator } from "@/navigation/RootNavigator";

function AppContent() {
  const colors = useColors();
  const { left, right } = useSafeAreaInsets();
  const hasDatabase = useDatabaseStore((state) => state.database !== null);
  const generation = useDatabaseStore((state) => state.generation);
  useClockTicks();
  useSettingsPersistence();
  useEntitlementRefresh();
  return (
    <View
      style={[
        styles.fill,
        { paddingLeft: left, paddingRight: right, backgroundColor: colors.surface },
      ]}
    >
      <RenderErrorBoundary>
        {/* A new key restarts navigation, so no screen outlives the inventory that it showed. */}
        <RootNavigator key={`${generation} ${hasDatabase}`} hasDatabase={hasDatabase} />
      </RenderErrorBoundary>
    </View>
  );
}

/** `adapters` holds every device capability; docs/architecture.md lists them. */
export function App({ adapters }) {
  const isReady = useStartup(adapters);
  useEffect(() => {
    if (isReady) adapters.device.hideSplashScreen();
  }, [isReady, adapters]);
  if (!isReady) return null;

  return (
    <GestureHandlerRootView style={styles.fill}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <AdaptersContext value={adapters}>
            <QueryClientProvider client={queryClient}>
              <AppearanceProvider>
                <AppContent />
              </AppearanceProvider>
            </QueryClientProvider>
          </AdaptersContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
