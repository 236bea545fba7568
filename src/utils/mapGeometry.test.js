import * as fc from "fast-check";

import {
  buildMapGeometry,
  centerOnCell,
  clampTransform,
  findCellAtPoint,
  isCellInView,
  zoomTransform,
} from "@/utils/mapGeometry";

const RUN_OPTIONS = { seed: 2027, numRuns: 1000 };
const TOLERANCE = 1e-6;

const dimension = fc.integer({ min: 1, max: 26 });
const fraction = fc.integer({ min: 1, max: 999 }).map((value) => value / 1000);

/** Any box, screen, zoom and pan, with one of the box's cells and a point in the unit square. */
const view = fc
  .record({
    box: fc.record({ rows: dimension, cols: dimension }),
    maxWidth: fc.integer({ min: 260, max: 900 }),
    maxHeight: fc.integer({ min: 190, max: 820 }),
    fractions: fc.array(fraction, { minLength: 5, maxLength: 5 }),
    unitPoint: fc.record({ x: fraction, y: fraction }),
  })
  .map(({ box, maxWidth, maxHeight, fractions: [zoom, panX, panY, row, col], unitPoint }) => {
    const geometry = buildMapGeometry(box, maxWidth, maxHeight);
    const transform = clampTransform(geometry, {
      scale: zoom * 1.5,
      x: -panX * box.cols * geometry.pitch,
      y: -panY * box.rows * geometry.pitch,
    });
    const cell = { row: Math.floor(row * box.rows), col: Math.floor(col * box.cols) };
    return { geometry, transform, cell, unitPoint, maxWidth };
  });

function assertForAnyView(assertView) {
  fc.assert(fc.property(view, assertView), RUN_OPTIONS);
}

test("a point hits the cell drawn under it, and nothing outside the viewport", () => {
  assertForAnyView(({ geometry, transform, cell, unitPoint }) => {
    const scaledPitch = geometry.pitch * transform.scale;
    const x = transform.x + (cell.col + unitPoint.x) * scaledPitch;
    const y = transform.y + (cell.row + unitPoint.y) * scaledPitch;
    const isInViewport = x >= 0 && y >= 0 && x < geometry.width && y < geometry.height;

    expect(findCellAtPoint(geometry, transform, { x, y })).toEqual(isInViewport ? cell : null);
  });
});

test("the whole box fits the screen's width and the viewport when zoomed out", () => {
  assertForAnyView(({ geometry, maxWidth }) => {
    const { rows, cols, pitch, minScale, width, height } = geometry;

    expect(width).toBeLessThanOrEqual(maxWidth);
    expect(cols * pitch * minScale).toBeLessThan(width + TOLERANCE);
    expect(rows * pitch * minScale).toBeLessThan(height + TOLERANCE);
  });
});

test("the viewport holds a whole cell when zoomed in", () => {
  assertForAnyView(({ geometry: { pitch, maxScale, width, height } }) => {
    expect(pitch * maxScale).toBeLessThan(Math.min(width, height) + TOLERANCE);
  });
});

test("centering brings any cell into view", () => {
  assertForAnyView(({ geometry, transform, cell }) => {
    expect(isCellInView(geometry, centerOnCell(geometry, cell, transform.scale), cell)).toBe(true);
  });
});

test("zooming in keeps the cell under the focus", () => {
  const geometry = buildMapGeometry({ rows: 26, cols: 26 }, 324, 500);
  const initial = { x: 0, y: 0, scale: geometry.minScale };
  const focus = { x: 200, y: 90 };

  const zoomed = zoomTransform(geometry, initial, 3, focus);

  expect(zoomed.scale).toBeCloseTo(3 * geometry.minScale);
  expect(findCellAtPoint(geometry, zoomed, focus)).toEqual({ row: 7, col: 16 });
});

test("a point in the viewport beside a narrow box hits nothing", () => {
  const geometry = buildMapGeometry({ rows: 26, cols: 2 }, 324, 520);
  const initial = { x: 0, y: 0, scale: geometry.minScale };

  expect(findCellAtPoint(geometry, initial, { x: 41, y: 10 })).toBeNull();
});
