import { StyleSheet, View } from "react-native";

import { useColors } from "@/contexts/AppearanceContext";

export function ScreenFrame({ children }) {
  const colors = useColors();
  return <View style={[styles.frame, { backgroundColor: colors.background }]}>{children}</View>;
}

const styles = StyleSheet.create({ frame: { flex: 1 } });
