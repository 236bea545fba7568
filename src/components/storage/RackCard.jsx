import { StyleSheet, View } from "react-native";

import { SurfaceCard } from "@/components/card/SurfaceCard";
import { CustodyChips, describeCustodyCounts } from "@/components/chip/CustodyChips";
import { AppText } from "@/components/text/AppText";
import { SPACING } from "@/constants/theme";
import { useColors } from "@/contexts/AppearanceContext";
import { joinDetails, joinLabelParts } from "@/utils/displayText";
import { getText } from "@/utils/locale";
import { getFillPercent } from "@/utils/occupancy";

const MIN_SLOT_COLUMN_COUNT = 4;

function Slot({ box }) {
  const colors = useColors();
  if (!box)
    return <View style={[styles.slot, styles.emptySlot, { borderColor: colors.outline }]} />;
  return (
    <View style={[styles.slot, { backgroundColor: colors.primaryContainer }]}>
      <View style={{ height: `${getFillPercent(box)}%`, backgroundColor: colors.primary }} />
    </View>
  );
}

/** A rack with one tile for each slot, filled as far as its box is. */
export function RackCard({ rack, onPress }) {
  const columnCount = Math.max(MIN_SLOT_COLUMN_COUNT, Math.ceil(Math.sqrt(rack.slotCount)));
  const details = joinDetails(
    getText("count.boxes", { count: rack.boxes.length }),
    getText("count.slots", { count: rack.slotCount }),
  );
  const label = joinLabelParts(rack.name, details, describeCustodyCounts(rack));
  return (
    <SurfaceCard label={label} onPress={onPress} style={styles.card}>
      <View style={styles.heading}>
        <AppText variant="bodyStrong" numberOfLines={2} style={styles.name}>
          {rack.name}
        </AppText>
        <CustodyChips counts={rack} isCompact />
      </View>
      <View style={styles.slots}>
        {Array.from({ length: rack.slotCount }, (_, slotIndex) => (
          <View
            key={slotIndex}
            style={[styles.slotArea, { width: `${Math.floor(1000 / columnCount) / 10}%` }]}
          >
            <Slot box={rack.boxes.find((box) => box.slotIndex === slotIndex)} />
          </View>
        ))}
      </View>
      <AppText variant="small" color="mutedText">
        {details}
      </AppText>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: SPACING.sm },
  heading: {
    flexGrow: 1,
    alignContent: "flex-start",
    minHeight: SPACING.xl,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACING.xs,
  },
  name: { flexShrink: 1 },
  slots: { flexDirection: "row", flexWrap: "wrap", margin: -2 },
  slotArea: { padding: 2 },
  slot: { aspectRatio: 1.15, borderRadius: 5, overflow: "hidden", justifyContent: "flex-end" },
  emptySlot: { borderWidth: 1, borderStyle: "dashed" },
});
