import { StyleSheet, View } from "react-native";

import { CellBadge } from "@/components/aliquot/SampleBadge";
import { RecordHeading } from "@/components/card/RecordHeading";
import { StatRow } from "@/components/card/StatRow";
import { SurfaceCard } from "@/components/card/SurfaceCard";
import { NoticeBanner } from "@/components/feedback/NoticeBanner";
import { BoxRow } from "@/components/storage/BoxRow";
import { SPACING, STATUS_TONES } from "@/constants/theme";
import { useScreenNavigation } from "@/hooks/navigation/useScreenNavigation";
import { useBox } from "@/hooks/queries/boxQueries";
import { useNow } from "@/hooks/store/clockStore";
import {
  describeCheckout,
  formatDateTime,
  formatOverdueDuration,
  formatSlotPath,
  formatVolume,
  joinDetails,
} from "@/utils/displayText";
import { getDisplayStatus } from "@/utils/dueDate";
import { getText } from "@/utils/locale";
import { formatCellPath, formatShortCellPath } from "@/utils/path";

const STATUS_ICONS = {
  in: "snowflake",
  out: "tray-arrow-up",
  overdue: "clock-alert-outline",
  consumed: "test-tube-empty",
};

function describeStatus(aliquot, status, now) {
  if (status === "out") return describeCheckout(aliquot, now);
  if (status !== "overdue") return getText(`aliquot.${status}Banner`);
  return joinDetails(
    getText("aliquot.overdueBy", { duration: formatOverdueDuration(aliquot.dueAt, now) }),
    aliquot.holder && getText("aliquot.outWith", aliquot),
  );
}

function LocationRow({ aliquot }) {
  const { openScreen } = useScreenNavigation();
  const box = useBox(aliquot.boxId).data;
  return (
    <View style={styles.location}>
      <BoxRow
        box={box ?? {}}
        thumbnailSize={52}
        selected={box?.aliquots.filter(({ id }) => id === aliquot.id)}
        title={formatShortCellPath(aliquot)}
        subtitle={formatSlotPath(aliquot)}
        label={getText("aliquot.showOnMap", { path: formatCellPath(aliquot) })}
        hasChevron
        onPress={() => openScreen("Box", { boxId: aliquot.boxId, pointedAliquotId: aliquot.id })}
      />
    </View>
  );
}

export function AliquotSummaryCard({ aliquot }) {
  const now = useNow();
  const status = getDisplayStatus(aliquot, now);
  const stats = [
    {
      label: getText("field.volume"),
      value: formatVolume(aliquot) ?? getText("aliquot.unknownVolume"),
    },
    { label: getText("aliquot.checkouts"), value: String(aliquot.checkoutCount) },
    {
      label: getText("tabs.due"),
      value: aliquot.dueAt ? formatDateTime(aliquot.dueAt, now) : getText("common.notSet"),
    },
  ];
  return (
    <SurfaceCard style={styles.card}>
      <RecordHeading
        badge={<CellBadge aliquot={aliquot} size={56} />}
        title={aliquot.sampleName}
        subtitle={joinDetails(getText("aliquot.numberOf", aliquot), aliquot.project)}
        barcode={aliquot.barcode}
      />
      <NoticeBanner
        tone={STATUS_TONES[status]}
        icon={STATUS_ICONS[status]}
        text={describeStatus(aliquot, status, now)}
      />
      {aliquot.boxId !== null && <LocationRow aliquot={aliquot} />}
      <StatRow stats={stats} />
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: SPACING.md },
  location: { marginHorizontal: -SPACING.md, marginVertical: -SPACING.sm },
});
