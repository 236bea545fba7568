import { DarkTheme, DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { DialogHost } from "@/components/feedback/DialogHost";
import { useAppearance } from "@/contexts/AppearanceContext";
import { useNotificationTaps } from "@/hooks/lifecycle/useNotificationTaps";
import { useReminderSync } from "@/hooks/lifecycle/useReminderSync";
import { useWatchSync } from "@/hooks/lifecycle/useWatchSync";
import { useHasOverlay } from "@/hooks/store/overlayStore";
import { SheetHost } from "@/navigation/SheetHost";
import { TabNavigator } from "@/navigation/TabNavigator";
import { MAP_SCREEN_OPTIONS, useStackOptions } from "@/navigation/useStackOptions";
import { IntakeScreen } from "@/screens/aliquots/IntakeScreen";
import { ExportScreen } from "@/screens/archive/ExportScreen";
import { RestoreScreen } from "@/screens/archive/RestoreScreen";
import { BoxFormScreen } from "@/screens/boxes/BoxFormScreen";
import { FreezerFormScreen } from "@/screens/freezers/FreezerFormScreen";
import { RackFormScreen } from "@/screens/racks/RackFormScreen";
import { RecoveryScreen } from "@/screens/recovery/RecoveryScreen";
import { SampleFormScreen } from "@/screens/samples/SampleFormScreen";
import { CheckBoxScreen } from "@/screens/scan/CheckBoxScreen";
import { FillBoxScreen } from "@/screens/scan/FillBoxScreen";

const Stack = createNativeStackNavigator();

function InventoryEffects() {
  useReminderSync();
  useWatchSync();
  useNotificationTaps();
  return null;
}

function buildNavigationTheme({ colors, isDark }) {
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
}

/**
 * Forms cover the tabs, so a change of the tabs' column layout never remounts one. Without a
 * database, only the recovery screens exist.
 */
export function RootNavigator({ hasDatabase }) {
  const appearance = useAppearance();
  const hasOverlay = useHasOverlay();
  const screenOptions = useStackOptions("fade_from_bottom");
  const [isReady, setIsReady] = useState(false);
  return (
    <NavigationContainer theme={buildNavigationTheme(appearance)} onReady={() => setIsReady(true)}>
      <View aria-hidden={hasOverlay} collapsable={false} style={styles.screens}>
        <Stack.Navigator screenOptions={screenOptions}>
          {hasDatabase ? (
            <>
              <Stack.Screen name="Tabs" component={TabNavigator} />
              <Stack.Screen name="FreezerForm" component={FreezerFormScreen} />
              <Stack.Screen name="RackForm" component={RackFormScreen} />
              <Stack.Screen name="BoxForm" component={BoxFormScreen} />
              <Stack.Screen name="SampleForm" component={SampleFormScreen} />
              <Stack.Screen name="Intake" component={IntakeScreen} options={MAP_SCREEN_OPTIONS} />
              <Stack.Screen name="FillBox" component={FillBoxScreen} options={MAP_SCREEN_OPTIONS} />
              <Stack.Screen
                name="CheckBox"
                component={CheckBoxScreen}
                options={MAP_SCREEN_OPTIONS}
              />
              <Stack.Screen name="Export" component={ExportScreen} />
            </>
          ) : (
            <Stack.Screen name="Recovery" component={RecoveryScreen} />
          )}
          <Stack.Screen name="Restore" component={RestoreScreen} />
        </Stack.Navigator>
      </View>
      <SheetHost />
      <DialogHost />
      {hasDatabase && isReady && <InventoryEffects />}
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
