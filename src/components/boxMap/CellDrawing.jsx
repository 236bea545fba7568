import Svg, { G, Path } from "react-native-svg";

import { useColors } from "@/contexts/AppearanceContext";
import { useNow } from "@/hooks/store/clockStore";
import { listEmptyCells } from "@/utils/cell";
import { isOverdue } from "@/utils/dueDate";
import { buildCheckMarksPath, buildCirclesPath, buildHatchPath } from "@/utils/mapPaths";

const CELL_RADIUS_RATIO = 0.44;
const DIMMED_OPACITY = 0.55;
const SELECTED_RADIUS_RATIO = 0.37;

function Circles({ cells, pitch, radiusRatio = CELL_RADIUS_RATIO, fill = "none", ...strokeProps }) {
  if (cells.length === 0) return null;
  return <Path d={buildCirclesPath(cells, pitch, radiusRatio)} fill={fill} {...strokeProps} />;
}

function Strokes({ path, ...strokeProps }) {
  return path ? <Path d={path} fill="none" {...strokeProps} /> : null;
}

/** One path for each color and state, however many cells share it. */
function AliquotPaths({ aliquots, pitch, radiusRatio = CELL_RADIUS_RATIO }) {
  const colors = useColors();
  const now = useNow();
  const samplePaths = colors.samples.map((color, colorIndex) => {
    const cells = aliquots.filter((aliquot) => aliquot.colorIndex === colorIndex);
    if (cells.length === 0) return null;
    const inCells = cells.filter((aliquot) => aliquot.status === "in");
    const outCells = cells.filter((aliquot) => aliquot.status === "out");
    const hatchPath =
      buildHatchPath(outCells, pitch, radiusRatio) + buildCirclesPath(outCells, pitch, radiusRatio);
    return (
      <G key={color}>
        <Circles cells={inCells} pitch={pitch} radiusRatio={radiusRatio} fill={color} />
        <Strokes path={hatchPath} stroke={color} strokeWidth={pitch / 22} />
      </G>
    );
  });
  return (
    <>
      {samplePaths}
      <Circles
        cells={aliquots.filter((aliquot) => isOverdue(aliquot, now))}
        pitch={pitch}
        radiusRatio={radiusRatio}
        stroke={colors.danger}
        strokeWidth={Math.max(1, pitch / 11)}
      />
    </>
  );
}

/**
 * Draws every cell of `box` in one Svg. Each mark is a list of cells: `selected` are ringed and dim
 * the rest, `target` are about to be filled, `verified` are ticked, and `lifted` are being dragged.
 */
export function CellDrawing({
  box,
  pitch,
  isThumbnail = false,
  selected = [],
  target = [],
  verified = [],
  lifted = [],
}) {
  const colors = useColors();
  const markedCells = new Set([...selected, ...lifted]);
  return (
    <Svg width={box.cols * pitch} height={box.rows * pitch}>
      <Circles
        cells={listEmptyCells(box, box.aliquots)}
        pitch={pitch}
        fill={isThumbnail ? colors.divider : colors.background}
        stroke={isThumbnail ? "none" : colors.divider}
      />
      <G opacity={selected.length > 0 ? DIMMED_OPACITY : 1}>
        <AliquotPaths
          aliquots={box.aliquots.filter((aliquot) => !markedCells.has(aliquot))}
          pitch={pitch}
        />
      </G>
      <AliquotPaths aliquots={selected} pitch={pitch} radiusRatio={SELECTED_RADIUS_RATIO} />
      <Circles
        cells={selected}
        pitch={pitch}
        radiusRatio={0.46}
        stroke={colors.text}
        strokeWidth={isThumbnail ? 1 : 2}
      />
      <Circles
        cells={lifted}
        pitch={pitch}
        stroke={colors.outline}
        strokeWidth={1.5}
        strokeDasharray="4 3"
      />
      <Circles
        cells={target}
        pitch={pitch}
        fill={colors.primaryContainer}
        stroke={colors.primary}
        strokeWidth={2}
      />
      <Circles
        cells={verified}
        pitch={pitch}
        fill={colors.successContainer}
        stroke={colors.success}
        strokeWidth={2}
      />
      <Strokes
        path={buildCheckMarksPath(verified, pitch)}
        stroke={colors.success}
        strokeWidth={pitch / 12}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
