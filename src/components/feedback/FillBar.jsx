import { StyleSheet, View } from "react-native";

import { useColors } from "@/contexts/AppearanceContext";

/** Decorative: the figure always stands beside it as text. */
export function FillBar({ percent, color = "primary" }) {
  const colors = useColors();
  return (
    <View style={[styles.bar, { backgroundColor: colors.divider }]}>
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 6, borderRadius: 3 } });
