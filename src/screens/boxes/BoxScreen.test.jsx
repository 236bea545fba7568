import { screen } from "@testing-library/react-native";

import {
  createBoxScenario,
  launchInBox,
  pressControlTwice,
  pressMenuItem,
  startInBox,
} from "../../../test/app/boxScenario";
import { getControl, pressCell, pressControl, typeText } from "../../../test/app/user";
import { createTestAliquot, createTestBox, createTestSample } from "../../../test/factories";

const LARGE_TEXT = { window: { fontScale: 2 } };

function listSelectedCells() {
  return screen
    .getAllByLabelText(/^[A-Z]\d+, /)
    .filter(({ props }) => props["aria-selected"] ?? props.accessibilityState?.selected)
    .map(({ props }) => (props["aria-label"] ?? props.accessibilityLabel).split(",")[0]);
}

async function createTwoSampleScenario() {
  const scenario = await createBoxScenario({ cells: { A1: "in", B2: "in" } });
  const sample = await createTestSample(scenario.context, { name: "Serum 4" });
  await createTestAliquot(scenario.context, { box: scenario.box, sample, cell: "C2" });
  return scenario;
}

describe("selection", () => {
  test("row letters and column numbers add their aliquots, and remove them again", async () => {
    await startInBox({ cells: { A1: "in", A3: "out", B2: "in", C2: "in" } });

    await pressControl("Select row A");
    await pressControl("Select column 2");
    expect(listSelectedCells()).toEqual(["A1", "A3", "B2", "C2"]);

    await pressControl("Select row A");
    expect(listSelectedCells()).toEqual(["B2", "C2"]);
  });

  test("a sample in the legend selects its aliquots", async () => {
    await launchInBox(await createTwoSampleScenario());

    await pressControl("Plasma lot 7, 2 vials");

    expect(listSelectedCells()).toEqual(["A1", "B2"]);
  });

  test("checks out the selected aliquots that are in, and ends the selection", async () => {
    const { readCells } = await startInBox({ cells: { A1: "in", A2: "out", A3: "in", B1: "in" } });
    await pressControl("Select row A");

    await pressControl("Check out 2");
    await typeText("Holder", "Bench 1");
    await pressControl("Check out 2");

    expect(await readCells()).toEqual({ A1: "1 out", A2: "2 out", A3: "3 out", B1: "4 in" });
    expect(screen.queryByText(/selected$/)).not.toBeOnTheScreen();
  });

  test("returns the selection once on a double tap", async () => {
    const { readCells, readEvents } = await startInBox({ cells: { A1: "out", A2: "out" } });
    await pressControl("Select row A");

    await pressControlTwice("Return 2");

    expect(await readCells()).toEqual({ A1: "1 in", A2: "2 in" });
    expect(await readEvents("return")).toHaveLength(2);
  });

  test("previews where each aliquot lands, and moves them there", async () => {
    const { readCells } = await startInBox({ cells: { A1: "in", A2: "in", C1: "out" } });
    await pressControl("Select row A");

    await pressControl("Move");
    await pressCell("B3");
    expect(screen.getByLabelText("Plasma lot 7, aliquot 1, A1, To B3")).toBeOnTheScreen();
    expect(screen.getByLabelText("Plasma lot 7, aliquot 2, A2, To C2")).toBeOnTheScreen();

    await pressControl("Move to B3–C2");
    expect(await readCells()).toEqual({ B3: "1 in", C1: "3 out", C2: "2 in" });
  });

  test("refuses a move into a box without room for all", async () => {
    const scenario = await createBoxScenario({ cells: { A1: "in", A2: "in" } });
    const { context, rack } = scenario;
    await createTestBox(context, { rack, slotIndex: 1, name: "Spare", rows: 1, cols: 1 });
    await launchInBox(scenario);
    await pressControl("Select row A");

    await pressControl("Move");
    await pressControl("Change box");
    await pressControl(/^Spare, .*1 free$/);

    expect(screen.getByText("This box has room for only 1.")).toBeOnTheScreen();
    expect(getControl("Choose a cell")).toBeDisabled();
  });

  test.each([
    ["Mark consumed", "consumed"],
    ["Delete", "deleted"],
  ])("%s applies to each selected aliquot after a confirmation", async (label, eventType) => {
    const scenario = await startInBox({ cells: { A1: "in", A2: "out", B1: "in" } });
    await pressControl("Select row A");

    await pressControl("More actions for the selection");
    await pressControl(label);
    await pressControl(label);

    expect(await scenario.readCells()).toEqual({ B1: "3 in" });
    expect(await scenario.readEvents(eventType)).toHaveLength(2);
  });

  test("keeps the selection when the disk is full", async () => {
    const { faults } = await startInBox({ cells: { A1: "out", A2: "out" } });
    await pressControl("Select row A");
    faults.fillDisk();

    await pressControl("Return 2");
    expect(screen.getByText(/^This device is full/)).toBeOnTheScreen();

    await pressControl("OK");
    expect(screen.getByText("2 selected")).toBeOnTheScreen();
  });
});

describe("list mode", () => {
  test("replaces the map at the largest text sizes, and opens intake from a row", async () => {
    await startInBox({ cells: { A1: "in" } }, LARGE_TEXT);
    expect(screen.queryByTestId("boxMap")).not.toBeOnTheScreen();

    await pressControl("B2, empty");

    expect(screen.getByText("Position B2")).toBeOnTheScreen();
  });

  test("selects by column and by sample, as the map does", async () => {
    await launchInBox(await createTwoSampleScenario());
    await pressMenuItem("Show as list");
    await pressControl("Select vials");

    await pressControl("Select column 1", "checkbox");
    await pressControl("Serum 4", "checkbox");

    expect(listSelectedCells()).toEqual(["A1", "C2"]);
  });

  test("points at an aliquot wherever it moves in the box", async () => {
    await startInBox({ cells: { B2: "in" } }, LARGE_TEXT);
    await pressControl(/^B2, /);
    await pressControl(/^Show on the map/);
    expect(listSelectedCells()).toEqual(["B2"]);

    await pressCell("B2", "move");
    await pressControl("Move to A1");

    expect(listSelectedCells()).toEqual(["A1"]);
  });
});
