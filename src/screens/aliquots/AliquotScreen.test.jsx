import { screen } from "@testing-library/react-native";

import {
  createBoxScenario,
  launchInBox,
  pressControlTwice,
  pressMenuItem,
  startInBox,
} from "../../../test/app/boxScenario";
import { getCell, getControl, pressCell, pressControl, typeText } from "../../../test/app/user";
import { createTestAliquot, createTestBox } from "../../../test/factories";

/** Opens the aliquot in A1. */
async function startOnAliquot(cells, boxSize) {
  const scenario = await startInBox({ cells, ...boxSize });
  await pressCell("A1");
  return scenario;
}

describe("check-out", () => {
  test("requires a holder", async () => {
    const { readCells } = await startOnAliquot({ A1: "in" });
    await pressControl("Check out");

    await pressControl("Check out");

    expect(screen.getByText("This is required.")).toBeOnTheScreen();
    expect(await readCells()).toEqual({ A1: "1 in" });
  });

  test("keeps its input when the disk is full", async () => {
    const { readEvents, faults } = await startOnAliquot({ A1: "in" });
    await pressControl("Check out");
    await typeText("Holder", "Bench 1");

    faults.fillDisk();
    await pressControl("Check out");
    expect(screen.getByText(/^This device is full/)).toBeOnTheScreen();

    faults.clearFault();
    await pressControl("Check out");
    expect(await readEvents("checkout")).toMatchObject([{ holder: "Bench 1" }]);
  });

  test("commits once on a double tap", async () => {
    await startOnAliquot({ A1: "in" });
    await pressControl("Check out");
    await typeText("Holder", "Bench 1");

    await pressControlTwice("Check out");

    expect(screen.getByLabelText("Check-outs: 1")).toBeOnTheScreen();
  });

  test("takes a due date while the aliquot is out", async () => {
    await startOnAliquot({ A1: "out" });

    await pressControl("Set due date");
    await pressControl("Today", "radio");
    await pressControl("Save");

    expect(screen.getByLabelText("Due: 10 Jan, 17:00")).toBeOnTheScreen();
  });
});

describe("return", () => {
  test("with no volume left asks to mark the aliquot consumed", async () => {
    const { readCells } = await startOnAliquot({ A1: "out" });
    await pressControl("Return");

    await typeText("Remaining volume (µL)", "0");
    await pressControl("Return to A1");
    expect(screen.getByText("Mark consumed?")).toBeOnTheScreen();

    await pressControl("Mark consumed");
    expect(await readCells()).toEqual({});
  });

  test("notes a volume above the previous one", async () => {
    await startOnAliquot({ A1: "out" });
    await pressControl("Return");

    await typeText("Remaining volume (µL)", "250");

    expect(screen.getByText("That is more than the 200 µL it had before.")).toBeOnTheScreen();
  });

  test("asks before it discards a chosen position", async () => {
    await startOnAliquot({ A1: "out" });
    await pressControl("Return");
    await pressControl(/^Position: /);
    await pressControl("Use A2");

    await pressControl("Close");

    expect(screen.getByText("Discard changes?")).toBeOnTheScreen();
  });

  test("puts a consumed aliquot back with its earlier cell and volume", async () => {
    const { readCells } = await startOnAliquot({ A1: "in" });
    await pressMenuItem("Mark consumed");
    await pressControl("Mark consumed");

    await pressControl("Put back");
    await pressControl("Return to A1");

    expect(await readCells()).toEqual({ A1: "1 in" });
    expect(screen.getByLabelText("Volume: 200 µL")).toBeOnTheScreen();
  });

  test("asks for a cell when a consumed aliquot's own is taken", async () => {
    const scenario = await createBoxScenario({ cells: { A1: "consumed" } });
    const { context, box, sample } = scenario;
    await createTestAliquot(context, { box, sample, cell: "A1" });
    await launchInBox(scenario);
    await pressCell("A1");
    await pressMenuItem("Show sample");
    await pressControl(/^Aliquot 1/);
    await pressControl("Put back");

    await pressControl("Put back");
    expect(screen.getByText("Choose a cell for the vial.")).toBeOnTheScreen();
    await pressControl(/^Position: /);
    await typeText("Find a box", "plasma");
    await pressControl(/^Plasma 2026, /);
    await pressControl("Use A2");
    expect(screen.queryByText("Choose a cell for the vial.")).not.toBeOnTheScreen();

    await pressControl("Return to A2");
    expect(await scenario.readCells()).toEqual({ A1: "2 in", A2: "1 in" });
  });
});

describe("move", () => {
  test("names what is wrong with a typed cell", async () => {
    await startOnAliquot({ A1: "in", B1: "out" });
    await pressControl("Move");

    for (const [text, message] of [
      ["1A", "Type a row letter and a column number, such as B3."],
      ["D1", "This box has no cell D1."],
      ["b1", "Reserved for a checked-out aliquot"],
    ]) {
      await typeText("Cell", text);
      expect(screen.getByText(message)).toBeOnTheScreen();
      expect(getControl("Choose a cell")).toBeDisabled();
    }
  });

  test("takes a typed cell after a tapped one was refused", async () => {
    const { readCells } = await startOnAliquot({ A1: "in", B1: "out" });
    await pressControl("Move");
    await pressCell("B1");

    await typeText("Cell", " c 02 ");
    expect(screen.queryByText("Reserved for a checked-out aliquot")).not.toBeOnTheScreen();
    await pressControl("Move to C2");

    expect(await readCells()).toEqual({ B1: "2 out", C2: "1 in" });
  });

  test("lists the recent boxes first, with their free cells", async () => {
    await startOnAliquot({ A1: "in" });
    await pressControl("Move");

    await pressControl("Change box");

    const headings = screen.getAllByRole("heading", { name: /^(Recent boxes|ULT-1)$/ });
    expect(headings.map((heading) => heading.props.children)).toEqual(["Recent boxes", "ULT-1"]);
    expect(screen.getAllByRole("button", { name: /^Plasma 2026, .*8 free$/ })).toHaveLength(2);
  });

  test("does not offer the aliquot's own cell in a full box", async () => {
    await startOnAliquot({ A1: "in", A2: "in" }, { rows: 1, cols: 2 });

    await pressControl("Move");

    expect(getControl("Choose a cell")).toBeDisabled();
  });

  test("names both boxes in a swap between boxes", async () => {
    const scenario = await createBoxScenario({ cells: { A1: "in" } });
    const { context, rack, sample } = scenario;
    const box = await createTestBox(context, { rack, slotIndex: 1, name: "Spare", rows: 2 });
    await createTestAliquot(context, { box, sample, cell: "A1" });
    await launchInBox(scenario);
    await pressCell("A1", "move");
    await pressControl("Change box");
    await pressControl(/^Spare, /);
    await pressCell("A1");

    await pressControl("Move to A1");
    expect(screen.getByText(/1 goes to Spare \/ A1.*2 goes to Plasma 2026 \/ A1/s)).toBeVisible();

    await pressControl("Swap");
    expect(await scenario.readCells(box.id)).toEqual({ A1: "1 in" });
  });
});

describe("an edit to zero volume", () => {
  async function saveZeroVolume() {
    await pressControl("Edit aliquot");
    await typeText("Volume", "0");
    await pressControl("Save");
    await pressControl("Keep");
  }

  test("is logged", async () => {
    await startOnAliquot({ A1: "in" });

    await saveZeroVolume();

    expect(screen.getByLabelText(/^Volume changed, .*200 → 0 µL$/)).toBeOnTheScreen();
  });

  test("leaves the aliquot in its cell after Keep", async () => {
    const { readCells } = await startOnAliquot({ A1: "in" });

    await saveZeroVolume();

    expect(await readCells()).toEqual({ A1: "1 in" });
  });
});

test("a deletion says that it is final, and returns to the map", async () => {
  await startOnAliquot({ A1: "in" });

  await pressMenuItem("Delete");
  expect(screen.getByText(/^This is final/)).toBeOnTheScreen();
  await pressControl("Delete");

  expect(getCell("A1")).toHaveAccessibleName("A1, empty");
});
