import { StyleSheet } from "react-native";

import { Touchable } from "@/components/button/Touchable";
import { AppIcon } from "@/components/text/AppIcon";
import { AppText } from "@/components/text/AppText";
import { FONTS, RADII, SIZES, SPACING } from "@/constants/theme";
import { useColors } from "@/contexts/AppearanceContext";

/** `role` is "radio" for one of several, "checkbox" for any of several, or "button". */
export function ChoiceChip({
  label,
  accessibilityLabel = label,
  icon,
  role = "radio",
  isSelected = false,
  onPress,
}) {
  const colors = useColors();
  const color = isSelected ? "primary" : "text";
  const frame = isSelected
    ? { backgroundColor: colors.primaryContainer, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.divider };
  return (
    <Touchable
      label={accessibilityLabel}
      role={role}
      aria-checked={role === "button" ? undefined : isSelected}
      onPress={onPress}
      style={[styles.chip, frame]}
    >
      {icon && <AppIcon name={icon} color={color} size={18} />}
      <AppText color={color} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    maxWidth: 264,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.input,
    borderWidth: 1,
  },
  label: { flexShrink: 1, fontFamily: FONTS.medium },
});
