import { fireEvent, screen } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { AXIS_THICKNESS } from "@/components/boxMap/MapAxis";
import { parseCellLabel } from "@/utils/cell";

import { startInBox } from "../../../test/app/boxScenario";
import {
  enableReducedMotion,
  getCell,
  getControl,
  MAP_WIDTH,
  pressCell,
  pressControl,
  runAndSettle,
} from "../../../test/app/user";

const VIEWPORT_WIDTH = MAP_WIDTH - AXIS_THICKNESS;
const SIX_BY_SIX = { rows: 6, cols: 6 };
const MAX_ZOOM_PITCH = 46.8;

/** Returns the viewport point of a cell's center, with `firstCell` in the top left corner. */
function getPoint(cellLabel, { pitch = VIEWPORT_WIDTH / 6, firstCell = "A1" } = {}) {
  const { row, col } = parseCellLabel(cellLabel);
  const origin = parseCellLabel(firstCell);
  return { x: (col - origin.col + 0.5) * pitch, y: (row - origin.row + 0.5) * pitch };
}

function fireGesture(testId, events) {
  return runAndSettle(() => fireGestureHandler(getByGestureTestId(testId), events));
}

function tapMap(point) {
  return fireGesture("mapTap", [{ state: State.BEGAN, ...point }, point]);
}

function dragOnMap(start, end, endState = State.END) {
  return fireGesture("mapDrag", [
    { state: State.BEGAN, ...start },
    { state: State.ACTIVE, ...start },
    { state: State.ACTIVE, ...end },
    { state: endState, ...end },
  ]);
}

function dragCell(sourceLabel, targetLabel, view) {
  return dragOnMap(getPoint(sourceLabel, view), getPoint(targetLabel, view));
}

test("a tap on an empty cell opens intake at that cell", async () => {
  await startInBox(SIX_BY_SIX);

  await tapMap(getPoint("B3"));

  expect(screen.getByText("Position B3")).toBeOnTheScreen();
});

test("a drag lifts with a haptic, moves the aliquot and logs the move", async () => {
  const { adapters, readEvents } = await startInBox({ ...SIX_BY_SIX, cells: { A1: "in" } });

  await dragCell("A1", "E2");

  expect(getCell("E2")).toHaveAccessibleName("E2, occupied, Plasma lot 7 aliquot 1");
  expect(await readEvents("move")).toMatchObject([{ toPath: expect.stringMatching(/E2$/) }]);
  expect(adapters.haptics.getPlayedPatterns()).toEqual(["lift", "success"]);
});

test("Undo moves a dragged aliquot back with a new event", async () => {
  const scenario = await startInBox({ ...SIX_BY_SIX, cells: { A1: "in" } });
  await dragCell("A1", "E2");

  await scenario.pressToastAction();

  expect(getCell("A1")).toHaveAccessibleName("A1, occupied, Plasma lot 7 aliquot 1");
  expect(await scenario.readEvents("move")).toHaveLength(2);
});

test("a drop on a reserved cell is refused", async () => {
  const scenario = await startInBox({ ...SIX_BY_SIX, cells: { A1: "in", B2: "out" } });

  await dragCell("A1", "B2");

  expect(scenario.getToastText()).toBe("Reserved for a checked-out aliquot");
  expect(await scenario.readCells()).toEqual({ A1: "1 in", B2: "2 out" });
});

test("a drop on an occupied cell swaps the two only once confirmed", async () => {
  const { readCells } = await startInBox({ ...SIX_BY_SIX, cells: { A1: "in", B2: "in" } });

  await dragCell("A1", "B2");
  await pressControl("Cancel");
  expect(await readCells()).toEqual({ A1: "1 in", B2: "2 in" });

  await dragCell("A1", "B2");
  await pressControl("Swap");
  expect(await readCells()).toEqual({ A1: "2 in", B2: "1 in" });
});

test("a drag that ends outside the box, or is interrupted, changes nothing", async () => {
  const scenario = await startInBox({ ...SIX_BY_SIX, cells: { A1: "in" } });

  await dragOnMap(getPoint("A1"), { x: VIEWPORT_WIDTH + 5, y: 100 });
  await dragOnMap(getPoint("A1"), getPoint("C3"), State.CANCELLED);

  expect(await scenario.readEvents("move")).toEqual([]);
  expect(scenario.adapters.haptics.getPlayedPatterns()).toEqual(["lift", "lift"]);
});

test("taps select cells in selection mode, where nothing can be dragged", async () => {
  const { readCells } = await startInBox({ ...SIX_BY_SIX, cells: { A1: "in", B2: "in" } });
  await pressControl("Select vials");

  await tapMap(getPoint("B2"));
  await dragCell("A1", "C3");

  expect(screen.getByText("1 selected")).toBeOnTheScreen();
  expect(getCell("B2")).toBeSelected();
  expect(await readCells()).toEqual({ A1: "1 in", B2: "2 in" });
});

test("a drag and a tap hit the right cells after a pinch and a pan", async () => {
  const { readCells } = await startInBox({ rows: 14, cols: 14, cells: { F6: "in" } });
  const pinch = { focalX: 0, focalY: 0 };
  await fireGesture("mapPinch", [
    { ...pinch, scale: 1 },
    { ...pinch, scale: 10 },
  ]);
  await fireGesture("mapPan", [
    { translationX: 0, translationY: 0 },
    { translationX: -3 * MAX_ZOOM_PITCH, translationY: -4 * MAX_ZOOM_PITCH },
  ]);
  const view = { pitch: MAX_ZOOM_PITCH, firstCell: "E4" };

  await dragCell("F6", "J9", view);
  await tapMap(getPoint("H5", view));

  expect(await readCells()).toEqual({ J9: "1 in" });
  expect(screen.getByText("Position H5")).toBeOnTheScreen();
});

test("reduced motion zooms the map without a transition", async () => {
  await startInBox({ rows: 14, cols: 14 });
  await enableReducedMotion();

  // No timer runs between the two taps, so a transition would still be at its start.
  fireEvent.press(getControl("Zoom in"));
  await tapMap({ x: 1, y: 1 });

  expect(screen.getByText("Position D4")).toBeOnTheScreen();
});

test("a large box opens centered on the cell that a detail screen points at", async () => {
  await startInBox({ rows: 14, cols: 14, cells: { F9: "in" } });
  for (const name of ["Back", "Back", "Back", "Samples"]) await pressControl(name);
  for (const name of [/^Plasma lot 7, /, /^Aliquot 1/, /^Show on the map/]) {
    await pressControl(name);
  }

  await tapMap({ x: VIEWPORT_WIDTH / 2, y: VIEWPORT_WIDTH / 2 });

  expect(screen.getByText("Plasma 2026 / F9")).toBeOnTheScreen();
});

test("a change to one cell of a 26 × 26 box renders no other cell", async () => {
  await startInBox({ rows: 26, cols: 26, cells: { A1: "in", Z26: "in" } });
  await pressCell("A1");
  await pressControl(/^More actions for/);
  await pressControl("Mark consumed");
  // A cell creates a new action handler each time it renders.
  const listCellProps = () =>
    screen
      .getAllByLabelText(/^[A-Z]\d+, /, { includeHiddenElements: true })
      .map((cell) => cell.props);
  const previousProps = listCellProps();

  await pressControl("Mark consumed");

  const renderedProps = listCellProps().filter(
    (props, index) => props.onAccessibilityAction !== previousProps[index].onAccessibilityAction,
  );
  expect(previousProps).toHaveLength(676);
  expect(renderedProps.map((props) => props["aria-label"])).toEqual(["A1, empty"]);
});
