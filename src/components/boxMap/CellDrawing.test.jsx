import { render, screen } from "@testing-library/react-native";
import { Path } from "react-native-svg";

import { CellDrawing } from "@/components/boxMap/CellDrawing";
import { LIGHT_COLORS } from "@/constants/theme";
import { AppearanceContext } from "@/contexts/AppearanceContext";
import { useClockStore } from "@/hooks/store/clockStore";

const SAMPLE_COLOR = LIGHT_COLORS.samples[0];
const HATCHED_PATH = { fill: "none", stroke: SAMPLE_COLOR, hasLines: true };

/** Draws a box of one cell, and returns how each of its paths is painted. */
function drawCell(aliquotFields) {
  const aliquots = aliquotFields ? [{ row: 0, col: 0, colorIndex: 0, ...aliquotFields }] : [];
  useClockStore.setState({ now: new Date() });
  render(
    <AppearanceContext value={{ colors: LIGHT_COLORS }}>
      <CellDrawing box={{ rows: 1, cols: 1, aliquots }} pitch={40} />
    </AppearanceContext>,
  );
  return screen
    .UNSAFE_getAllByType(Path)
    .map(({ props: { fill, stroke, d } }) => ({ fill, stroke, hasLines: d.includes("l") }));
}

test("an empty cell has the background color", () => {
  expect(drawCell(null)).toMatchObject([{ fill: LIGHT_COLORS.background, hasLines: false }]);
});

test("an occupied cell has its sample's color", () => {
  expect(drawCell({ status: "in" })).toEqual([{ fill: SAMPLE_COLOR, hasLines: false }]);
});

test("a checked-out cell is hatched", () => {
  expect(drawCell({ status: "out", dueAt: null })).toEqual([HATCHED_PATH]);
});

test("an overdue cell is hatched with a red outline", () => {
  expect(drawCell({ status: "out", dueAt: "2027-01-01T00:00:00.000Z" })).toEqual([
    HATCHED_PATH,
    { fill: "none", stroke: LIGHT_COLORS.danger, hasLines: false },
  ]);
});
