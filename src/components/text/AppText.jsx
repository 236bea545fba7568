import { StyleSheet, Text } from "react-native";

import { TEXT_STYLES } from "@/constants/theme";
import { useColors } from "@/contexts/AppearanceContext";

/** `variant` is a key of TEXT_STYLES, and `color` is a color token. */
export function AppText({ variant = "body", color = "text", isCentered, style, ...props }) {
  const colors = useColors();
  return (
    <Text
      style={[styles[variant], { color: colors[color] }, isCentered && styles.centered, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ ...TEXT_STYLES, centered: { textAlign: "center" } });
