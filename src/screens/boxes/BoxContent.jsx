import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { AliquotRow } from "@/components/aliquot/AliquotRow";
import { SampleRow } from "@/components/aliquot/SampleRow";
import { BoxMap } from "@/components/boxMap/BoxMap";
import { CellList } from "@/components/boxMap/CellList";
import { FLOATING_ACTIONS_CLEARANCE } from "@/components/button/FloatingActions";
import { SectionedList } from "@/components/card/SectionedList";
import { FillSummary } from "@/components/storage/FillSummary";
import { AppText } from "@/components/text/AppText";
import { SPACING } from "@/constants/theme";
import { useMoveActions } from "@/hooks/actions/useMoveActions";
import { useScreenNavigation } from "@/hooks/navigation/useScreenNavigation";
import { ColumnChips, SelectionChips } from "@/screens/boxes/SelectionChips";
import { formatVolume, joinDetails } from "@/utils/displayText";
import { getText } from "@/utils/locale";

/** Returns each sample in the box with its `aliquots` there, in order of first appearance. */
function groupBySample(aliquots) {
  const samples = new Map();
  for (const aliquot of aliquots) {
    const { sampleId: id, sampleName: name, colorIndex, project } = aliquot;
    if (!samples.has(id)) samples.set(id, { id, name, colorIndex, project, aliquots: [] });
    samples.get(id).aliquots.push(aliquot);
  }
  return [...samples.values()].map((sample) => ({
    ...sample,
    storedCount: sample.aliquots.length,
  }));
}

function BoxFootnote({ box }) {
  const hint = getText(box.occupiedCount === 0 ? "box.emptyHint" : "box.dragHint");
  return (
    <AppText variant="small" color="mutedText" isCentered style={styles.footnote}>
      {[hint, joinDetails(box.boxType, box.barcode)].filter(Boolean).join("\n")}
    </AppText>
  );
}

/** The box as a map over its legend, or as a list, with the same actions in both. */
export function BoxContent({ box, isList, pointedCell, selected, selection }) {
  const navigation = useNavigation();
  const { openScreen } = useScreenNavigation();
  const { dropAliquot, openMoveSheet } = useMoveActions();

  function pressCell(cell, aliquot) {
    if (selection.isSelecting) selection.toggleAliquots(aliquot ? [aliquot] : []);
    else if (aliquot) openScreen("Aliquot", { aliquotId: aliquot.id });
    else navigation.navigate("Intake", { boxId: box.id, cell });
  }

  function pressAxis(axis, index) {
    const aliquots = box.aliquots.filter((aliquot) => aliquot[axis] === index);
    if (aliquots.length > 0) selection.toggleAliquots(aliquots);
  }

  const handleDrop = (aliquot, cell) => dropAliquot(aliquot, box, cell);

  const cellProps = {
    box,
    selected,
    pointedCell: selection.isSelecting ? undefined : pointedCell,
    onPressCell: pressCell,
    onPressAxis: pressAxis,
    onMoveAction: (aliquot) => openMoveSheet([aliquot]),
  };
  const summary = (
    <View style={styles.summary}>
      <FillSummary headline={getText("box.occupancy", box)} counts={box} />
    </View>
  );
  const samples = groupBySample(box.aliquots);
  const chipProps = { selected, onToggle: selection.toggleAliquots };
  const sampleChips = selection.isSelecting && <SelectionChips groups={samples} {...chipProps} />;

  if (isList) {
    const listHeader = (
      <>
        {summary}
        {sampleChips}
        {selection.isSelecting && <ColumnChips box={box} {...chipProps} />}
      </>
    );
    return <CellList {...cellProps} header={listHeader} contentStyle={styles.content} />;
  }

  const header = (
    <>
      {summary}
      <BoxMap {...cellProps} onDrop={selection.isSelecting ? undefined : handleDrop} />
      {sampleChips}
    </>
  );

  const renderSample = (sample) => (
    <SampleRow
      sample={sample}
      detail={sample.project}
      onPress={() => selection.toggleAliquots(sample.aliquots)}
    />
  );
  const renderSelectedAliquot = (aliquot) => (
    <AliquotRow
      aliquot={aliquot}
      subtitle={formatVolume(aliquot) ?? ""}
      badgeSize={36}
      isChecked
      onPress={() => selection.toggleAliquots([aliquot])}
    />
  );

  // One list serves both modes, so that the map in its header keeps its zoom.
  return (
    <SectionedList
      header={header}
      items={selection.isSelecting ? selected : samples}
      getSection={() => ({
        text: getText(selection.isSelecting ? "selection.listTitle" : "box.legend"),
      })}
      renderItem={(item) => (item.aliquots ? renderSample(item) : renderSelectedAliquot(item))}
      footer={!selection.isSelecting && <BoxFootnote box={box} />}
      contentStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: FLOATING_ACTIONS_CLEARANCE },
  summary: { paddingVertical: SPACING.md, paddingLeft: SPACING.xs },
  footnote: { padding: SPACING.lg },
});
