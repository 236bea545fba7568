import { StyleSheet, View } from "react-native";

import { Touchable } from "@/components/button/Touchable";
import { RADII, SHADOWS, SPACING } from "@/constants/theme";
import { useColors } from "@/contexts/AppearanceContext";

/** A card. With `onPress` and `label` it is one control; `isSelected` outlines it. */
export function SurfaceCard({ isSelected = false, style, ...props }) {
  const colors = useColors();
  const cardStyle = [
    styles.card,
    { backgroundColor: colors.surface },
    isSelected && { boxShadow: `0 0 0 2px ${colors.primary}` },
    style,
  ];
  if (!props.onPress) return <View style={cardStyle} {...props} />;
  return <Touchable aria-selected={isSelected} style={cardStyle} {...props} />;
}

const styles = StyleSheet.create({
  card: {
    borderRadius: RADII.card,
    padding: SPACING.md,
    gap: SPACING.md,
    boxShadow: SHADOWS.card,
  },
});
