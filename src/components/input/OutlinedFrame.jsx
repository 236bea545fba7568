import { StyleSheet, View } from "react-native";

import { FieldMessage } from "@/components/input/FieldMessage";
import { AppText } from "@/components/text/AppText";
import { FIELD_OUTLINE_OFFSET, FONTS, RADII, SIZES, SPACING } from "@/constants/theme";
import { useColors } from "@/contexts/AppearanceContext";
import { useHasLargeText } from "@/hooks/lifecycle/useHasLargeText";

/** The outline and floating label of a TextField, around controls that are not one text input. */
export function OutlinedFrame({ label, errorText, style, children }) {
  const colors = useColors();
  // A large label on the outline would cover the value, so it stands above instead.
  const hasLargeText = useHasLargeText();
  const labelText = (
    <AppText
      aria-hidden
      variant="label"
      color={errorText ? "danger" : "mutedText"}
      style={[styles.label, { backgroundColor: colors.surface }]}
    >
      {label}
    </AppText>
  );
  return (
    <View style={style}>
      {hasLargeText && labelText}
      <View style={[styles.frame, { borderColor: errorText ? colors.danger : colors.outline }]}>
        {children}
        {!hasLargeText && <View style={styles.labelAnchor}>{labelText}</View>}
      </View>
      <FieldMessage errorText={errorText} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    marginTop: FIELD_OUTLINE_OFFSET,
    minHeight: SIZES.button,
    flexDirection: "row",
    alignItems: "center",
    borderWidth: 1,
    borderRadius: RADII.input,
  },
  labelAnchor: {
    position: "absolute",
    top: -SPACING.lg,
    left: SPACING.sm,
    height: 2 * SPACING.lg,
    justifyContent: "center",
    pointerEvents: "none",
  },
  label: { fontFamily: FONTS.regular, paddingHorizontal: SPACING.xs + 2 },
});
