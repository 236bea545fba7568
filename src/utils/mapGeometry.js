// The map draws its cells `pitch` apart and shows them through a viewport. A transform is
// `{ x, y, scale }`: the content's offset in the viewport, and its zoom.

const MAX_UNZOOMED_DIMENSION = 10;
const MAX_PITCH = 64;
const MIN_TOUCH_PITCH = 36;
const MAX_SCALE = 1.3;
// A flat box, such as 2 × 24, would otherwise be zoomed in a viewport lower than one cell.
const MIN_ZOOMED_ROW_COUNT = 3;

/** Fits `box` into `maxWidth` by `maxHeight`. A box whose cells get too small can zoom. */
export function buildMapGeometry({ rows, cols }, maxWidth, maxHeight) {
  const isLarge = Math.max(rows, cols) > MAX_UNZOOMED_DIMENSION;
  const fittedPitch = Math.min(MAX_PITCH, maxWidth / cols, isLarge ? maxHeight / rows : Infinity);
  const isZoomable = isLarge && fittedPitch < MIN_TOUCH_PITCH;
  const pitch = isZoomable ? MIN_TOUCH_PITCH : fittedPitch;
  const maxScale = isZoomable ? MAX_SCALE : 1;
  return {
    rows,
    cols,
    pitch,
    isZoomable,
    minScale: fittedPitch / pitch,
    maxScale,
    width: Math.min(maxWidth, cols * pitch * maxScale),
    height: Math.max(rows * fittedPitch, Math.min(rows, MIN_ZOOMED_ROW_COUNT) * pitch * maxScale),
  };
}

/** Limits the zoom and keeps the content covering the viewport. */
export function clampTransform(geometry, transform) {
  "worklet";
  const scale = Math.min(geometry.maxScale, Math.max(geometry.minScale, transform.scale));
  const minX = geometry.width - geometry.cols * geometry.pitch * scale;
  const minY = geometry.height - geometry.rows * geometry.pitch * scale;
  return {
    scale,
    x: Math.min(0, Math.max(minX, transform.x)),
    y: Math.min(0, Math.max(minY, transform.y)),
  };
}

/** Multiplies the zoom by `factor`, keeping the content under the viewport point `focus` still. */
export function zoomTransform(geometry, transform, factor, focus) {
  "worklet";
  const { scale } = clampTransform(geometry, { ...transform, scale: transform.scale * factor });
  const ratio = scale / transform.scale;
  return clampTransform(geometry, {
    scale,
    x: focus.x - (focus.x - transform.x) * ratio,
    y: focus.y - (focus.y - transform.y) * ratio,
  });
}

export function centerOnCell(geometry, cell, scale) {
  return clampTransform(geometry, {
    scale,
    x: geometry.width / 2 - (cell.col + 0.5) * geometry.pitch * scale,
    y: geometry.height / 2 - (cell.row + 0.5) * geometry.pitch * scale,
  });
}

/** Returns the cell under the viewport point, or null outside the viewport or the box. */
export function findCellAtPoint(geometry, transform, { x, y }) {
  "worklet";
  if (x < 0 || y < 0 || x >= geometry.width || y >= geometry.height) return null;
  const scaledPitch = geometry.pitch * transform.scale;
  const row = Math.floor((y - transform.y) / scaledPitch);
  const col = Math.floor((x - transform.x) / scaledPitch);
  return row < geometry.rows && col < geometry.cols ? { row, col } : null;
}

export function isCellInView(geometry, transform, cell) {
  const scaledPitch = geometry.pitch * transform.scale;
  const center = {
    x: transform.x + (cell.col + 0.5) * scaledPitch,
    y: transform.y + (cell.row + 0.5) * scaledPitch,
  };
  return findCellAtPoint(geometry, transform, center) !== null;
}
