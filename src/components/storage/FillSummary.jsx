import { StyleSheet, View } from "react-native";

import { CustodyChips } from "@/components/chip/CustodyChips";
import { AppText } from "@/components/text/AppText";
import { SPACING } from "@/constants/theme";
import { joinDetails } from "@/utils/displayText";
import { getText } from "@/utils/locale";
import { countFreeCells } from "@/utils/occupancy";

/** `headline`, then the container's free cells and its out and overdue chips. */
export function FillSummary({ headline, counts, isCompact }) {
  const freeText = getText("count.free", { count: countFreeCells(counts) });
  return (
    <View style={styles.row}>
      <AppText
        variant="bodyStrong"
        aria-label={joinDetails(headline, freeText)}
        style={styles.text}
      >
        {headline}
        <AppText color="mutedText">{` · ${freeText}`}</AppText>
      </AppText>
      <CustodyChips counts={counts} isCompact={isCompact} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SPACING.xl,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACING.sm,
  },
  text: { flexShrink: 1 },
});
