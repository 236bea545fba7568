import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/text/AppText";
import { SPACING } from "@/constants/theme";
import { useColors } from "@/contexts/AppearanceContext";

/** Labelled figures under a divider, at the foot of a card. `stats` is `[{ label, value }]`. */
export function StatRow({ stats }) {
  const colors = useColors();
  return (
    <View style={[styles.row, { borderColor: colors.divider }]}>
      {stats.map(({ label, value }) => (
        <View key={label} accessible aria-label={`${label}: ${value}`} style={styles.stat}>
          <AppText variant="small" color="mutedText">
            {label}
          </AppText>
          <AppText variant="bodyStrong">{value}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: SPACING.md,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
  },
  stat: { flexGrow: 1, maxWidth: "100%" },
});
