import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { AliquotRow } from "@/components/aliquot/AliquotRow";
import { BoxMap } from "@/components/boxMap/BoxMap";
import { AppButton } from "@/components/button/AppButton";
import { RowGroup } from "@/components/card/RowGroup";
import { SectionedList } from "@/components/card/SectionedList";
import { SurfaceCard } from "@/components/card/SurfaceCard";
import { QueryView } from "@/components/feedback/QueryView";
import { TextField } from "@/components/input/TextField";
import { ScreenFrame } from "@/components/layout/ScreenFrame";
import { SheetFrame } from "@/components/sheet/SheetFrame";
import { BoxChooser } from "@/components/storage/BoxChooser";
import { BoxRow } from "@/components/storage/BoxRow";
import { SPACING } from "@/constants/theme";
import { useSheetAction } from "@/hooks/actions/useSheetAction";
import { useBox } from "@/hooks/queries/boxQueries";
import { formatCellLabel, parseCellLabel } from "@/utils/cell";
import {
  describeAliquots,
  formatCellRange,
  formatSlotPath,
  joinDetails,
} from "@/utils/displayText";
import { getErrorText, getText } from "@/utils/locale";
import { countFreeCells } from "@/utils/occupancy";
import { findStartCellError, isCurrentPlacement, planPlacement } from "@/utils/placement";

function PlacementPreview({ box, aliquots, cells, cellField, onPressCell, onChangeBox }) {
  const header = (
    <View style={styles.header}>
      <RowGroup>
        <BoxRow
          box={box}
          subtitle={joinDetails(
            formatSlotPath(box),
            getText("count.free", { count: countFreeCells(box) }),
          )}
          action={
            <AppButton
              variant="tonal"
              isCompact
              label={getText("common.change")}
              accessibilityLabel={getText("position.changeBox")}
              onPress={onChangeBox}
            />
          }
        />
      </RowGroup>
      <SurfaceCard>{cellField}</SurfaceCard>
      <BoxMap box={box} target={cells} onPressCell={onPressCell} />
    </View>
  );
  const placements = cells.map((cell, index) => ({ ...aliquots[index], targetCell: cell }));
  return (
    <SectionedList
      header={header}
      items={aliquots.length > 1 ? placements : []}
      getSection={() => ({ text: getText("position.preview") })}
      renderItem={(placement) => (
        <AliquotRow
          aliquot={placement}
          subtitle=""
          badgeSize={36}
          chip={{
            label: getText("position.landsIn", {
              cellLabel: formatCellLabel(placement.targetCell),
            }),
          }}
        />
      )}
    />
  );
}

/**
 * The position picker of intake, move and return. It places `aliquots`, or `count` new ones, and
 * calls `onConfirm(box, cells)`, which may resolve to false to keep the sheet open. It opens on the
 * map of `initialBoxId`, or without one on the list of boxes. With `isMove`, the cells that
 * `aliquots` already have are no destination, and a single aliquot may swap with another.
 */
export function PositionSheet({
  title,
  confirmKey = "position.confirm",
  aliquots = [],
  count = aliquots.length,
  isMove = false,
  initialBoxId = null,
  onConfirm,
}) {
  const [boxId, setBoxId] = useState(initialBoxId);
  const [cellText, setCellText] = useState("");
  const { errorText, showRefusal, clearError, runAndClose } = useSheetAction();
  const query = useBox(boxId);
  const box = query.data;
  const options = { movingAliquots: aliquots, canSwap: isMove && count === 1 };

  function describeCellError(cell) {
    if (!cell) return getText("position.notACell");
    const error = findStartCellError(box, cell, options);
    return error && getErrorText(error);
  }

  const startCell = parseCellLabel(cellText);
  const cellErrorText = box && cellText.trim() !== "" ? describeCellError(startCell) : null;
  const cells = box && !cellErrorText ? planPlacement(box, { count, startCell, ...options }) : [];
  const hasTooFewCells = Boolean(box) && !cellErrorText && cells.length < count;

  function changeCellText(text) {
    setCellText(text);
    clearError();
  }

  function selectBox(id) {
    setBoxId(id);
    changeCellText("");
  }

  function pressCell(cell) {
    const refusalText = describeCellError(cell);
    if (refusalText) showRefusal(refusalText);
    else changeCellText(formatCellLabel(cell));
  }

  const isPlaced = cells.length === count && !(isMove && isCurrentPlacement(aliquots, box, cells));
  const confirmButton = (
    <AppButton
      label={
        isPlaced
          ? getText(confirmKey, { destination: formatCellRange(cells) })
          : getText("position.chooseCell")
      }
      isDisabled={!isPlaced}
      onPress={() => runAndClose(() => onConfirm(box, cells))}
    />
  );
  const cellField = (
    <TextField
      label={getText(count > 1 ? "position.firstCell" : "position.cell")}
      placeholder={cells[0] && formatCellLabel(cells[0])}
      value={cellText}
      onChangeText={changeCellText}
      errorText={cellErrorText ?? undefined}
      isCode
      dense
      autoCapitalize="characters"
    />
  );

  return (
    <SheetFrame
      isFullHeight
      title={title}
      subtitle={
        aliquots.length > 0 ? describeAliquots(aliquots) : getText("count.vials", { count })
      }
      errorText={
        errorText ?? (hasTooFewCells && getText("errors.NOT_ENOUGH_CELLS", { count: cells.length }))
      }
      buttons={box && confirmButton}
    >
      <ScreenFrame>
        {boxId === null ? (
          <BoxChooser requiredCount={count} onChoose={selectBox} />
        ) : (
          <QueryView query={query} placeholderHeights={[64, 64, 340]}>
            {() => (
              <PlacementPreview
                box={box}
                aliquots={aliquots}
                cells={cells}
                cellField={cellField}
                onPressCell={pressCell}
                onChangeBox={() => selectBox(null)}
              />
            )}
          </QueryView>
        )}
      </ScreenFrame>
    </SheetFrame>
  );
}

const styles = StyleSheet.create({ header: { paddingTop: SPACING.md, gap: SPACING.sm } });
