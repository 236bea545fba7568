import { useEffect, useState } from "react";
import { Gesture } from "react-native-gesture-handler";
import { useDerivedValue, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { useAdapters } from "@/contexts/AdaptersContext";
import { isSameCell } from "@/utils/cell";
import { findCellAtPoint } from "@/utils/mapGeometry";

const LONG_PRESS_MS = 350;
// A gloved tap is slow and slides a little.
const MAX_TAP_DURATION_MS = 1500;
const MAX_TAP_DISTANCE = 16;

/**
 * Tap and long-press drag. Hit testing and the drag position stay on the UI thread, so React renders
 * only when a drag starts and ends. `highlightedCell` is the touched cell, or else `pointedCell`.
 */
export function useCellGestures({ box, geometry, transform, pointedCell, onPressCell, onDrop }) {
  const { haptics } = useAdapters();
  const [liftedAliquot, setLiftedAliquot] = useState(null);
  const pressedCell = useSharedValue(null);
  const sourceCell = useSharedValue(null);
  const dragPoint = useSharedValue({ x: 0, y: 0 });
  const restingCell = useSharedValue(null);

  const { row, col } = pointedCell ?? {};
  useEffect(() => {
    restingCell.set(row === undefined ? null : { row, col });
  }, [restingCell, row, col]);

  const highlightedCell = useDerivedValue(() => {
    if (sourceCell.get()) return findCellAtPoint(geometry, transform.get(), dragPoint.get());
    return pressedCell.get() ?? restingCell.get();
  });

  const findAliquot = (cell) => box.aliquots.find((aliquot) => isSameCell(aliquot, cell));
  const pressCell = (cell) => onPressCell?.(cell, findAliquot(cell));

  function startDrag(source) {
    const aliquot = findAliquot(source);
    if (!aliquot) return;
    haptics.playLift();
    setLiftedAliquot(aliquot);
  }

  async function finishDrag(source, target) {
    const aliquot = findAliquot(source);
    setLiftedAliquot(null);
    if (!target) return;
    if (aliquot && !isSameCell(source, target)) await onDrop(aliquot, target);
    else if (!aliquot && isSameCell(source, target)) pressCell(source);
  }

  const tap = Gesture.Tap()
    .withTestId("mapTap")
    .enabled(Boolean(onPressCell))
    .maxDuration(MAX_TAP_DURATION_MS)
    .maxDistance(MAX_TAP_DISTANCE)
    .onBegin((event) => pressedCell.set(findCellAtPoint(geometry, transform.get(), event)))
    .onEnd((_, isSuccessful) => {
      if (isSuccessful && pressedCell.get()) scheduleOnRN(pressCell, pressedCell.get());
    })
    .onFinalize(() => pressedCell.set(null));

  const drag = Gesture.Pan()
    .withTestId("mapDrag")
    .enabled(Boolean(onDrop))
    .maxPointers(1)
    .activateAfterLongPress(LONG_PRESS_MS)
    .onBegin(({ x, y }) => dragPoint.set({ x, y }))
    .onStart(() => {
      const source = findCellAtPoint(geometry, transform.get(), dragPoint.get());
      sourceCell.set(source);
      if (source) scheduleOnRN(startDrag, source);
    })
    .onUpdate(({ x, y }) => dragPoint.set({ x, y }))
    .onEnd((event, isSuccessful) => {
      const source = sourceCell.get();
      const target = isSuccessful ? findCellAtPoint(geometry, transform.get(), event) : null;
      sourceCell.set(null);
      if (source) scheduleOnRN(finishDrag, source, target);
    });

  return { tap, drag, dragPoint, highlightedCell, liftedAliquot, findAliquot };
}
