import { StyleSheet, View } from "react-native";

import { AppIcon } from "@/components/text/AppIcon";
import { AppText } from "@/components/text/AppText";
import { RADII, SPACING } from "@/constants/theme";
import { useColors } from "@/contexts/AppearanceContext";

export function getResultTone({ isAccepted }) {
  return isAccepted ? "success" : "warning";
}

/** The last scan's outcome. An accepted one takes one line, so it stays clear of the reticle. */
export function ScanResult({ result }) {
  const colors = useColors();
  const tone = getResultTone(result);
  return (
    <View style={[styles.result, { backgroundColor: colors[`${tone}Container`] }]}>
      <AppIcon name={result.isAccepted ? "check-circle" : "alert-circle"} color={tone} size={18} />
      <AppText
        variant="smallStrong"
        color={tone}
        numberOfLines={result.isAccepted ? 1 : undefined}
        style={styles.text}
      >
        {result.text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  result: {
    alignSelf: "center",
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.floatingButton,
  },
  text: { flexShrink: 1 },
});
