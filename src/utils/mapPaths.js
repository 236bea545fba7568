// SVG path data for map cells. `pitch` is the distance between the centers of adjacent cells, and
// `radiusRatio` is a cell's radius as a fraction of it.

// Each hatch line's distance from the cell's center, as a fraction of the radius.
const HATCH_OFFSETS = [-0.72, -0.36, 0, 0.36, 0.72];

function formatPoint(x, y) {
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

function buildPath(cells, pitch, buildShape) {
  return cells.map(({ row, col }) => buildShape((col + 0.5) * pitch, (row + 0.5) * pitch)).join("");
}

export function buildCirclesPath(cells, pitch, radiusRatio) {
  const radius = pitch * radiusRatio;
  const arc = `a${formatPoint(radius, radius)} 0 1 0 `;
  const circle = `${arc}${formatPoint(2 * radius, 0)}${arc}${formatPoint(-2 * radius, 0)}z`;
  return buildPath(cells, pitch, (x, y) => `M${formatPoint(x - radius, y)}${circle}`);
}

/** Parallel chords at 45 degrees, which need no clip path or pattern. */
export function buildHatchPath(cells, pitch, radiusRatio) {
  const projectedRadius = pitch * radiusRatio * Math.SQRT1_2;
  const buildChord = (x, y, offset) => {
    const shift = offset * projectedRadius;
    const halfLength = Math.sqrt(1 - offset ** 2) * projectedRadius;
    const start = formatPoint(x + shift - halfLength, y + shift + halfLength);
    return `M${start}l${formatPoint(2 * halfLength, -2 * halfLength)}`;
  };
  return buildPath(cells, pitch, (x, y) =>
    HATCH_OFFSETS.map((offset) => buildChord(x, y, offset)).join(""),
  );
}

export function buildCheckMarksPath(cells, pitch) {
  const unit = pitch / 10;
  const strokes = `l${formatPoint(1.3 * unit, 1.3 * unit)}l${formatPoint(2.5 * unit, -2.7 * unit)}`;
  return buildPath(cells, pitch, (x, y) => `M${formatPoint(x - 1.9 * unit, y)}${strokes}`);
}
