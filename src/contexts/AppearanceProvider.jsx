import { StatusBar } from "expo-status-bar";
import { useEffect, useMemo } from "react";
import { useColorScheme } from "react-native";
import { PaperProvider } from "react-native-paper";

import { buildPaperTheme } from "@/constants/paperTheme";
import { DARK_COLORS, LIGHT_COLORS } from "@/constants/theme";
import { useAdapters } from "@/contexts/AdaptersContext";
import { AppearanceContext } from "@/contexts/AppearanceContext";
import { useIsMotionReduced } from "@/hooks/lifecycle/useIsMotionReduced";
import { useSettingsStore } from "@/hooks/store/settingsStore";

export function AppearanceProvider({ children }) {
  const { device } = useAdapters();
  const theme = useSettingsStore((settings) => settings.theme);
  const systemScheme = useColorScheme();
  const isMotionReduced = useIsMotionReduced();
  const isDark = (theme === "system" ? systemScheme : theme) === "dark";

  const appearance = useMemo(
    () => ({ colors: isDark ? DARK_COLORS : LIGHT_COLORS, isDark, isMotionReduced }),
    [isDark, isMotionReduced],
  );
  const paperTheme = useMemo(() => buildPaperTheme(appearance), [appearance]);
  const backgroundColor = appearance.colors.background;
  useEffect(() => {
    device.setSystemAppearance({ theme, backgroundColor });
  }, [device, theme, backgroundColor]);

  return (
    <AppearanceContext value={appearance}>
      <StatusBar style={isDark ? "light" : "dark"} />
      <PaperProvider theme={paperTheme}>{children}</PaperProvider>
    </AppearanceContext>
  );
}
