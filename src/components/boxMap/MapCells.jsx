import { useCallback, useLayoutEffect, useRef } from "react";

import { MapCell } from "@/components/boxMap/MapCell";
import { useColors } from "@/contexts/AppearanceContext";
import { useNow } from "@/hooks/store/clockStore";
import { formatCellLabel, indexByCellLabel, listCells } from "@/utils/cell";
import { describeCell } from "@/utils/displayText";
import { getText } from "@/utils/locale";
import { getInitials } from "@/utils/text";

export function formatCellCaption(aliquot) {
  return `${getInitials(aliquot.sampleName)}\n${aliquot.number}`;
}

/** The labelled views over a CellDrawing with the same `marks`. */
export function MapCells({ box, pitch, marks, isMovable, onAction }) {
  const colors = useColors();
  const now = useNow();
  const aliquots = indexByCellLabel(box.aliquots);
  const selected = indexByCellLabel(marks.selected);
  const target = indexByCellLabel(marks.target);
  const verified = indexByCellLabel(marks.verified);
  const lifted = indexByCellLabel(marks.lifted);

  const onActionRef = useRef(onAction);
  useLayoutEffect(() => {
    onActionRef.current = onAction;
  });
  const handleAction = useCallback((name, cell) => onActionRef.current(name, cell), []);

  function getCaption(cellLabel, aliquot) {
    if (target.has(cellLabel)) return cellLabel;
    if (aliquot?.status !== "in" || verified.has(cellLabel) || lifted.has(cellLabel)) return null;
    return formatCellCaption(aliquot);
  }

  return listCells(box).map((cell) => {
    const cellLabel = formatCellLabel(cell);
    const aliquot = aliquots.get(cellLabel);
    const label = describeCell(cell, aliquot, now);
    return (
      <MapCell
        key={cellLabel}
        {...cell}
        pitch={pitch}
        label={verified.has(cellLabel) ? getText("cell.verified", { label }) : label}
        caption={getCaption(cellLabel, aliquot)}
        captionColor={target.has(cellLabel) ? colors.primary : colors.onSample}
        isSelected={selected.has(cellLabel) || target.has(cellLabel)}
        isMovable={isMovable && Boolean(aliquot)}
        onAction={handleAction}
      />
    );
  });
}
