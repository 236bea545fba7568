import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/text/AppText";
import { SPACING } from "@/constants/theme";
import { useHasLargeText } from "@/hooks/lifecycle/useHasLargeText";

/** A label and its value side by side, or stacked at large text sizes. Renders nothing without a value. */
export function LabeledValue({ label, value, variant = "small" }) {
  const isStacked = useHasLargeText();
  if (!value) return null;
  return (
    <View style={!isStacked && styles.row}>
      <AppText variant="small" color="mutedText">
        {label}
      </AppText>
      <AppText variant={variant} style={!isStacked && styles.value}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACING.lg },
  value: { flex: 1, textAlign: "right" },
});
