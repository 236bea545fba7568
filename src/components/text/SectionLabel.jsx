import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/text/AppText";
import { SPACING } from "@/constants/theme";

/** A section's heading, with an optional control as `children` at its end. */
export function SectionLabel({ text, color = "mutedText", children }) {
  return (
    <View style={[styles.row, !children && styles.withoutControl]}>
      <AppText role="heading" variant="label" color={color} style={styles.text}>
        {text}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", paddingLeft: SPACING.xs },
  withoutControl: { paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
  text: { flexGrow: 1, maxWidth: "100%", textTransform: "uppercase", letterSpacing: 0.6 },
});
