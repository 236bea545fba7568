import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/text/AppText";
import { RADII, SPACING } from "@/constants/theme";
import { useColors } from "@/contexts/AppearanceContext";

export function StatusChip({ label, tone = "primary" }) {
  const colors = useColors();
  return (
    <View style={[styles.chip, { backgroundColor: colors[`${tone}Container`] }]}>
      <AppText variant="label" color={tone}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { borderRadius: RADII.chip, paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs },
});
