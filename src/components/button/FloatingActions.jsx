import { StyleSheet, View } from "react-native";

import { Touchable } from "@/components/button/Touchable";
import { AppIcon } from "@/components/text/AppIcon";
import { RADII, SHADOWS, SIZES, SPACING } from "@/constants/theme";
import { useColors } from "@/contexts/AppearanceContext";

/** The bottom padding that lets a list's last row scroll clear of the floating buttons. */
export const FLOATING_ACTIONS_CLEARANCE = SIZES.floatingButton + 2 * SPACING.lg;

/** `primary` and the optional `secondary` are `{ icon, label, onPress }`. */
export function FloatingActions({ primary, secondary }) {
  const colors = useColors();
  return (
    <View style={styles.row}>
      {secondary && (
        <Touchable
          label={secondary.label}
          onPress={secondary.onPress}
          style={[styles.button, styles.secondary, { backgroundColor: colors.primaryContainer }]}
        >
          <AppIcon name={secondary.icon} color="primary" />
        </Touchable>
      )}
      <Touchable
        label={primary.label}
        onPress={primary.onPress}
        style={[styles.button, { backgroundColor: colors.primary }]}
      >
        <AppIcon name={primary.icon} color="onPrimary" size={28} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    position: "absolute",
    right: SPACING.lg,
    bottom: SPACING.lg,
    flexDirection: "row",
    alignItems: "flex-end",
    gap: SPACING.md,
    pointerEvents: "box-none",
  },
  button: {
    width: SIZES.floatingButton,
    height: SIZES.floatingButton,
    borderRadius: RADII.floatingButton,
    alignItems: "center",
    justifyContent: "center",
    boxShadow: SHADOWS.floating,
  },
  secondary: { width: SIZES.button, height: SIZES.button, borderRadius: RADII.button },
});
