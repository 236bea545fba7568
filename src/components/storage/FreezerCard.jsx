import { StyleSheet, View } from "react-native";

import { IconTile } from "@/components/card/IconTile";
import { SurfaceCard } from "@/components/card/SurfaceCard";
import { describeCustodyCounts } from "@/components/chip/CustodyChips";
import { StatusChip } from "@/components/chip/StatusChip";
import { FillBar } from "@/components/feedback/FillBar";
import { FillSummary } from "@/components/storage/FillSummary";
import { AppText } from "@/components/text/AppText";
import { SPACING } from "@/constants/theme";
import { useHasLargeText } from "@/hooks/lifecycle/useHasLargeText";
import { formatTemperature, joinDetails, joinLabelParts } from "@/utils/displayText";
import { getText } from "@/utils/locale";
import { getFillPercent } from "@/utils/occupancy";

const CRYOGENIC_TEMPERATURE = -130;

export function getFreezerIcon({ tempC }) {
  return tempC !== null && tempC <= CRYOGENIC_TEMPERATURE
    ? "snowflake"
    : "fridge-industrial-outline";
}

export function FreezerCard({ freezer, hasIcon, ...cardProps }) {
  const hasLargeText = useHasLargeText();
  const percent = getFillPercent(freezer);
  const fillText = getText("freezer.fill", { percent });
  const details = joinDetails(
    freezer.location,
    getText("count.racks", { count: freezer.rackCount }),
  );
  const temperature = formatTemperature(freezer.tempC);
  const label = joinLabelParts(
    freezer.name,
    temperature,
    details,
    fillText,
    describeCustodyCounts(freezer),
  );
  return (
    <SurfaceCard label={label} {...cardProps}>
      <View style={hasLargeText ? styles.stackedHeading : styles.heading}>
        {hasIcon && !hasLargeText && <IconTile icon={getFreezerIcon(freezer)} size={44} />}
        <View style={hasLargeText ? styles.stackedTexts : styles.texts}>
          <AppText variant="title" numberOfLines={3}>
            {freezer.name}
          </AppText>
          <AppText variant="small" color="mutedText" numberOfLines={3}>
            {details}
          </AppText>
        </View>
        {temperature && <StatusChip label={temperature} />}
      </View>
      <FillBar percent={percent} />
      <FillSummary headline={fillText} counts={freezer} isCompact />
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  stackedHeading: { alignItems: "flex-start", gap: SPACING.sm },
  texts: { flex: 1 },
  stackedTexts: { alignSelf: "stretch" },
});
