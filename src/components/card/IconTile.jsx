import { StyleSheet, View } from "react-native";

import { AppIcon } from "@/components/text/AppIcon";
import { useColors } from "@/contexts/AppearanceContext";

export function IconTile({ icon, tone = "primary", size = 40 }) {
  const colors = useColors();
  const frame = { width: size, height: size, borderRadius: size / 4 };
  return (
    <View style={[styles.tile, frame, { backgroundColor: colors[`${tone}Container`] }]}>
      <AppIcon name={icon} color={tone} size={size * 0.55} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: "center", justifyContent: "center" } });
