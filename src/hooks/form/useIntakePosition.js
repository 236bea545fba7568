import { useState } from "react";

import { useFeedback } from "@/hooks/actions/useFeedback";
import { useBox } from "@/hooks/queries/boxQueries";
import { getErrorText } from "@/utils/locale";
import { findStartCellError, planPlacement } from "@/utils/placement";

/** The box and the empty `cells` that the next `count` aliquots go into. They advance as it fills. */
export function useIntakePosition(initialPosition, count) {
  const feedback = useFeedback();
  const [position, setPosition] = useState(initialPosition);
  const boxQuery = useBox(position.boxId);
  const box = boxQuery.data;

  function selectCell(cell) {
    const error = findStartCellError(box, cell);
    if (error) feedback.reportRefusal(getErrorText(error));
    else setPosition({ boxId: box.id, startCell: cell });
  }

  return {
    ...position,
    boxQuery,
    box,
    cells: box ? planPlacement(box, { count, startCell: position.startCell }) : [],
    selectCell,
    selectBox: (boxId, startCell) => setPosition({ boxId, startCell }),
  };
}
