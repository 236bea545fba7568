import { StyleSheet, View } from "react-native";

import { AliquotRow } from "@/components/aliquot/AliquotRow";
import { AppButton } from "@/components/button/AppButton";
import { IconAction } from "@/components/button/IconAction";
import { IconTile } from "@/components/card/IconTile";
import { ListRow } from "@/components/card/ListRow";
import { SectionedList } from "@/components/card/SectionedList";
import { StatusChip } from "@/components/chip/StatusChip";
import { QueryView } from "@/components/feedback/QueryView";
import { AppText } from "@/components/text/AppText";
import { SIZES, SPACING } from "@/constants/theme";
import { useAliquotActions } from "@/hooks/actions/useAliquotActions";
import { useFeedback } from "@/hooks/actions/useFeedback";
import { useAliquotsByIds } from "@/hooks/queries/aliquotQueries";
import { useNow } from "@/hooks/store/clockStore";
import { openSheet } from "@/hooks/store/overlayStore";
import {
  removeScanEntries,
  setScanEntryVolume,
  useScanListStore,
} from "@/hooks/store/scanListStore";
import { formatAliquotTitle, formatVolume } from "@/utils/displayText";
import { getText } from "@/utils/locale";
import { describeScanRefusal } from "@/utils/scanText";

const RETURN_BADGE_SIZE = 60;

/** Returns the list's entries as `rows`, with each one's current `aliquot` and `refusal`. */
function useScanRows(mode) {
  const now = useNow();
  const entries = useScanListStore((state) => state[mode]);
  const query = useAliquotsByIds(entries.map((entry) => entry.aliquotId).filter(Boolean));
  const isLoaded = query.isSuccess && !query.isPlaceholderData;
  const rows = entries
    .map((entry) => ({ ...entry, aliquot: query.data?.find(({ id }) => id === entry.aliquotId) }))
    .filter((row) => isLoaded || row.aliquot || !row.aliquotId)
    .map((row) => ({ ...row, refusal: describeScanRefusal(mode, row, now) }));
  return { rows, query };
}

function VolumeButton({ row: { key, aliquot, volume = aliquot.volume } }) {
  const label = formatVolume({ ...aliquot, volume }) ?? getText("field.volume");
  const onSave = (newVolume) => setScanEntryVolume(key, newVolume);
  return (
    <AppButton
      variant="tonal"
      isCompact
      label={label}
      accessibilityLabel={getText("scan.changeVolume", {
        name: formatAliquotTitle(aliquot),
        label,
      })}
      onPress={() => openSheet("returnVolume", { aliquot, volume, onSave })}
    />
  );
}

function ScanRow({ mode, row }) {
  const isReturning = mode === "return" && !row.refusal;
  const skippedChip = { tone: "warning", label: getText("scan.skipped") };
  const acceptedChip = isReturning ? null : { tone: "success", label: getText("scan.added") };
  const actions = (
    <View style={styles.actions}>
      {isReturning && <VolumeButton row={row} />}
      <IconAction
        icon="close"
        color="mutedText"
        label={getText("scan.remove", { name: row.title })}
        onPress={() => removeScanEntries(mode, [row.key])}
      />
    </View>
  );
  if (!row.aliquot) {
    return (
      <ListRow
        leading={<IconTile icon="barcode-off" tone="neutral" size={SIZES.touchTarget} />}
        title={row.title}
        subtitle={row.refusal}
        trailing={<StatusChip {...skippedChip} />}
        action={actions}
      />
    );
  }
  return (
    <AliquotRow
      aliquot={row.aliquot}
      subtitle={row.refusal}
      chip={row.refusal ? skippedChip : acceptedChip}
      badgeSize={isReturning ? RETURN_BADGE_SIZE : undefined}
      action={actions}
    />
  );
}

/** The scanned list of `mode` ("checkout" or "return"), and the button that confirms it once. */
export function ScanListPanel({ mode }) {
  const feedback = useFeedback();
  const { commitReturn } = useAliquotActions();
  const { rows, query } = useScanRows(mode);
  const acceptedRows = rows.filter((row) => !row.refusal);
  const count = acceptedRows.length;

  const removeRows = (removedRows) =>
    removeScanEntries(
      mode,
      removedRows.map((row) => row.key),
    );
  const onDone = () => removeRows(acceptedRows);

  function confirmList() {
    if (mode === "checkout") {
      return openSheet("checkout", { aliquots: acceptedRows.map((row) => row.aliquot), onDone });
    }
    const returns = acceptedRows.map(({ aliquotId, volume }) => ({ aliquotId, volume }));
    return commitReturn(returns).then(onDone, feedback.reportError);
  }

  if (query.isError) return <QueryView query={query} />;
  return (
    <>
      <View style={styles.heading}>
        <AppText role="heading" variant="title" style={styles.title}>
          {getText(`scan.${mode}.title`, { count })}
        </AppText>
        {rows.length > 0 && (
          <AppButton
            variant="text"
            isCompact
            label={getText("common.clear")}
            onPress={() => removeRows(rows)}
          />
        )}
      </View>
      <SectionedList
        items={rows}
        getKey={(row) => row.key}
        renderItem={(row) => <ScanRow mode={mode} row={row} />}
        emptyView={
          <AppText color="mutedText" style={styles.hint}>
            {getText(`scan.${mode}.hint`)}
          </AppText>
        }
        contentStyle={styles.list}
      />
      {count > 0 && (
        <AppButton
          icon={mode === "checkout" ? "tray-arrow-up" : "tray-arrow-down"}
          label={getText(`${mode}.count`, { count })}
          onPress={confirmList}
          style={styles.button}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: {
    minHeight: SIZES.button,
    flexDirection: "row",
    alignItems: "center",
    paddingTop: SPACING.xs,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  title: { flex: 1 },
  list: { paddingHorizontal: SPACING.xs, paddingBottom: 0 },
  hint: { paddingHorizontal: SPACING.md },
  actions: { flexDirection: "row", alignItems: "center", marginRight: -SPACING.md },
  button: { marginHorizontal: SPACING.lg, marginVertical: SPACING.sm },
});
