import { StyleSheet, View } from "react-native";

import { LabeledValue } from "@/components/card/LabeledValue";
import { SurfaceCard } from "@/components/card/SurfaceCard";
import { StatusChip } from "@/components/chip/StatusChip";
import { AppText } from "@/components/text/AppText";
import { SPACING } from "@/constants/theme";
import { useColors } from "@/contexts/AppearanceContext";
import { useNow } from "@/hooks/store/clockStore";
import { formatClockTime, formatDateTime, joinLabelParts } from "@/utils/displayText";
import { listEventDetails } from "@/utils/eventText";
import { getText } from "@/utils/locale";

const EVENT_TONES = {
  created: "primary",
  checkout: "warning",
  return: "success",
  move: "primary",
  volume: "primary",
  consumed: "neutral",
  deleted: "neutral",
};

/** One custody event. `isInLog` adds the aliquot's name, and leaves the date to the day heading. */
export function EventCard({ event, isInLog = false, ...cardProps }) {
  const colors = useColors();
  const now = useNow();
  const tone = EVENT_TONES[event.type];
  const title = getText(`event.${event.type}`);
  const time = isInLog ? formatClockTime(event.at) : formatDateTime(event.at, now);
  const aliquotName = isInLog && (event.aliquotName ?? getText("event.unnamedAliquot"));
  const details = listEventDetails(event);
  const label = joinLabelParts(
    title,
    aliquotName,
    event.isDeleted && getText("event.deletedMark"),
    time,
    ...details.map((detail) => `${detail.label} ${detail.value}`),
  );
  return (
    <SurfaceCard accessible aria-label={label} style={styles.card} {...cardProps}>
      <View style={[styles.stripe, { backgroundColor: colors[tone] }]} />
      <View style={styles.line}>
        <AppText variant="bodyStrong" color={tone}>
          {title}
        </AppText>
        <AppText variant="small" color="mutedText">
          {time}
        </AppText>
      </View>
      {aliquotName && (
        <View style={styles.line}>
          <AppText variant="bodyStrong" style={styles.name}>
            {aliquotName}
          </AppText>
          {event.isDeleted && <StatusChip tone="neutral" label={getText("event.deletedMark")} />}
        </View>
      )}
      {details.map((detail) => (
        <LabeledValue key={detail.label} {...detail} />
      ))}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingLeft: SPACING.lg, overflow: "hidden" },
  stripe: { position: "absolute", left: 0, top: 0, bottom: 0, width: SPACING.xs },
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACING.sm,
  },
  name: { flexShrink: 1 },
});
