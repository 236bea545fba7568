import { ActivityIndicator, StyleSheet } from "react-native";

import { Touchable } from "@/components/button/Touchable";
import { AppIcon } from "@/components/text/AppIcon";
import { AppText } from "@/components/text/AppText";
import { RADII, SIZES, SPACING } from "@/constants/theme";
import { useColors } from "@/contexts/AppearanceContext";
import { useSingleFlight } from "@/hooks/actions/useSingleFlight";

const VARIANTS = {
  filled: { foreground: "onPrimary", background: "primary" },
  tonal: { foreground: "primary", background: "primaryContainer" },
  danger: { foreground: "danger", background: "dangerContainer" },
  text: { foreground: "primary" },
};

/** If `onPress` returns a promise, the button shows progress and ignores taps until it settles. */
export function AppButton({
  label,
  accessibilityLabel = label,
  icon,
  variant = "filled",
  isCompact = false,
  isDisabled = false,
  onPress,
  style,
}) {
  const colors = useColors();
  const { isPending, runAction } = useSingleFlight();
  const { foreground, background } = VARIANTS[variant];
  return (
    <Touchable
      label={accessibilityLabel}
      aria-busy={isPending}
      isDisabled={isDisabled || isPending}
      onPress={() => runAction(onPress)}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: colors[background] },
        style,
      ]}
    >
      {isPending && !isCompact ? (
        <ActivityIndicator color={colors[foreground]} aria-hidden />
      ) : (
        icon && <AppIcon name={icon} color={foreground} size={20} />
      )}
      <AppText
        variant={isCompact ? "bodyStrong" : "title"}
        color={foreground}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.button,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.button,
  },
  compact: { minHeight: SIZES.touchTarget, borderRadius: RADII.card },
  label: { flexShrink: 1 },
});
