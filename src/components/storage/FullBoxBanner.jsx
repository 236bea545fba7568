import { NoticeBanner } from "@/components/feedback/NoticeBanner";
import { useBoxes } from "@/hooks/queries/boxQueries";
import { getText } from "@/utils/locale";
import { countFreeCells } from "@/utils/occupancy";

function findNextBoxWithFreeCells(boxes, boxId) {
  const index = boxes.findIndex((box) => box.id === boxId);
  const candidates = [...boxes.slice(index + 1), ...boxes.slice(0, index)];
  return candidates.find((box) => countFreeCells(box) > 0);
}

/** Says that `box` is full, and offers the next box with room in freezer order. */
export function FullBoxBanner({ box, onChangeBox }) {
  const boxes = useBoxes().data;
  const nextBox = boxes && findNextBoxWithFreeCells(boxes, box.id);
  const areAllBoxesFull = boxes && !nextBox;
  return (
    <NoticeBanner
      tone="warning"
      text={getText(areAllBoxesFull ? "box.allFull" : "errors.BOX_FULL", { boxName: box.name })}
      action={
        nextBox && {
          label: getText("box.continueIn", { boxName: nextBox.name }),
          onPress: () => onChangeBox(nextBox.id),
        }
      }
    />
  );
}
