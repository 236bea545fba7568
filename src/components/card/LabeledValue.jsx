import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/text/AppText";
import { SPACING } from "@/constants/theme";

/** A label and its value on one line, or on two if they do not fit. Renders nothing without a value. */
export function LabeledValue({ label, value, variant = "small" }) {
  if (!value) return null;
  return (
    <View style={styles.row}>
      <AppText variant="small" color="mutedText">
        {label}
      </AppText>
      <AppText variant={variant} style={styles.value}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.lg },
  value: { flexGrow: 1, maxWidth: "100%", textAlign: "right" },
});
