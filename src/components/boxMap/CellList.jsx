import { AliquotRow } from "@/components/aliquot/AliquotRow";
import { ListRow } from "@/components/card/ListRow";
import { SectionedList } from "@/components/card/SectionedList";
import { AppButton } from "@/components/button/AppButton";
import { AppIcon } from "@/components/text/AppIcon";
import { useNow } from "@/hooks/store/clockStore";
import {
  formatCellLabel,
  formatRowLabel,
  indexByCellLabel,
  isSameCell,
  listCells,
} from "@/utils/cell";
import { describeCell, formatVolume, joinDetails } from "@/utils/displayText";
import { getText } from "@/utils/locale";

const MOVE_ACTIONS = [{ name: "move", label: getText("move.title") }];

/** The box as one row for each cell, with the props and the actions of BoxMap. */
export function CellList({
  box,
  selected,
  pointedCell,
  onPressCell,
  onPressAxis,
  onMoveAction,
  ...listProps
}) {
  const now = useNow();
  const aliquots = indexByCellLabel(box.aliquots);
  const cells = listCells(box);

  function renderCell(cell) {
    const cellLabel = formatCellLabel(cell);
    const aliquot = aliquots.get(cellLabel);
    const rowProps = {
      label: describeCell(cell, aliquot, now),
      onPress: () => onPressCell(cell, aliquot),
    };
    if (!aliquot) {
      return (
        <ListRow
          title={getText("box.emptyCell", { cellLabel })}
          titleColor="mutedText"
          trailing={<AppIcon name="plus" color="primary" />}
          {...rowProps}
        />
      );
    }
    return (
      <AliquotRow
        aliquot={aliquot}
        subtitle={joinDetails(cellLabel, formatVolume(aliquot), aliquot.holder)}
        isHighlighted={
          selected.includes(aliquot) || Boolean(pointedCell && isSameCell(cell, pointedCell))
        }
        accessibilityActions={MOVE_ACTIONS}
        onAccessibilityAction={() => onMoveAction(aliquot)}
        {...rowProps}
      />
    );
  }

  function getRowSection({ row }) {
    const name = formatRowLabel(row);
    const control = (
      <AppButton
        variant="text"
        isCompact
        label={getText("selection.select")}
        accessibilityLabel={getText("box.selectRow", { name })}
        onPress={() => onPressAxis("row", row)}
      />
    );
    return { text: getText("box.rowHeading", { name }), children: control };
  }

  return (
    <SectionedList
      items={cells}
      getKey={formatCellLabel}
      getSection={getRowSection}
      renderItem={renderCell}
      initialItem={pointedCell && cells.find((cell) => isSameCell(cell, pointedCell))}
      {...listProps}
    />
  );
}
