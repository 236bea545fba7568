import { StyleSheet, View } from "react-native";

import { StatusChip } from "@/components/chip/StatusChip";
import { SPACING } from "@/constants/theme";
import { getText } from "@/utils/locale";

function listChips({ outCount, overdueCount }) {
  return [
    outCount > 0 && { tone: "warning", label: getText("count.out", { count: outCount }) },
    overdueCount > 0 && {
      tone: "danger",
      label: getText("count.overdue", { count: overdueCount }),
    },
  ].filter(Boolean);
}

/** The same counts as text, for the label of a control that contains the chips. */
export function describeCustodyCounts(counts) {
  return listChips(counts)
    .map((chip) => chip.label)
    .join(", ");
}

/** How many of a container's aliquots are out and overdue. `isCompact` keeps the more urgent. */
export function CustodyChips({ counts, isCompact = false }) {
  const chips = listChips(counts);
  if (chips.length === 0) return null;
  return (
    <View style={styles.row}>
      {chips.slice(isCompact ? -1 : 0).map((chip) => (
        <StatusChip key={chip.tone} {...chip} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm, maxWidth: "100%" },
});
