import { screen } from "@testing-library/react-native";

import {
  createBoxScenario,
  launchInBox,
  pressControlTwice,
  pressMenuItem,
  startInBox,
} from "../../../test/app/boxScenario";
import {
  getCell,
  getControl,
  launchApp,
  openBox,
  pressCell,
  pressControl,
  typeText,
} from "../../../test/app/user";
import { createTestBox } from "../../../test/factories";

async function openIntake(cellLabel) {
  await pressCell(cellLabel);
  await pressControl("Plasma lot 7");
}

function createSpareBox({ context, rack }) {
  return createTestBox(context, { rack, slotIndex: 1, name: "Spare", rows: 2, cols: 2 });
}

test("a count fills the previewed cells, skipping used ones and wrapping", async () => {
  const { readCells } = await startInBox({ cells: { C3: "out" } });
  await openIntake("C2");

  await typeText("Count", "3");
  expect(getCell("A2")).toBeSelected();
  await pressControl("Save");

  expect(await readCells()).toEqual({ A1: "3 in", A2: "4 in", C2: "2 in", C3: "1 out" });
  expect(getCell("A2")).toHaveAccessibleName("A2, occupied, Plasma lot 7 aliquot 4");
});

test("a count above the free cells is refused at the field", async () => {
  const { readCells } = await startInBox({ cells: { A1: "in" } });
  await openIntake("A2");

  await typeText("Count", "9");
  await pressControl("Save");

  expect(screen.getByText("This box has room for only 8.")).toBeOnTheScreen();
  expect(await readCells()).toEqual({ A1: "1 in" });
});

test("Save and next keeps sample, volume and unit, and advances without the barcode", async () => {
  const { readEvents } = await startInBox();
  await openIntake("A3");
  await typeText("Volume", "1,5");
  await pressControl("mL", "radio");
  await typeText("Barcode", "AB1");

  await pressControl("Save and next");
  await pressControl("Save and next");

  const volume = { volumeAfter: 1.5, volumeUnit: "mL" };
  expect(await readEvents("created")).toMatchObject([
    { ...volume, barcode: null, toPath: expect.stringMatching(/B1$/) },
    { ...volume, barcode: "AB1", toPath: expect.stringMatching(/A3$/) },
  ]);
  expect(screen.getByText("Plasma 2026 · 2 added")).toBeOnTheScreen();
});

test("a double tap on Save and next logs one aliquot", async () => {
  const { readCells } = await startInBox();
  await openIntake("A1");

  await pressControlTwice("Save and next");

  expect(await readCells()).toEqual({ A1: "1 in" });
});

test("closing after Save and next asks nothing", async () => {
  await startInBox();
  await openIntake("A1");
  await typeText("Volume", "50");
  await pressControl("Save and next");

  await pressControl("Close");

  expect(getControl("Select vials")).toBeOnTheScreen();
});

test("a missing sample and an invalid volume are reported at their fields", async () => {
  await startInBox();
  await pressCell("A1");

  await typeText("Volume", "1e3");
  await pressControl("Save");

  expect(screen.getByText("This is required.")).toBeOnTheScreen();
  expect(screen.getByText(/^Enter a number that is 0 or more/)).toBeOnTheScreen();
});

test("an ambiguous volume is refused with both readings", async () => {
  await startInBox();
  await openIntake("A1");

  await typeText("Volume", "1,500");
  await pressControl("Save");

  expect(screen.getByText("That is ambiguous. Type 1500 or 1.500.")).toBeOnTheScreen();
});

test("a sample made in place is selected, and the typed values survive", async () => {
  const { readEvents } = await startInBox();
  await pressCell("B2");
  await typeText("Volume", "75");

  await pressControl("New sample");
  await typeText("Name", "Serum 4");
  await pressControl("Save");
  await pressControl("Save");

  expect(await readEvents("created")).toMatchObject([
    { aliquotName: "Serum 4 aliquot 1", volumeAfter: 75, toPath: expect.stringMatching(/B2$/) },
  ]);
});

test("a box that fills up offers the next box with room", async () => {
  const scenario = await createBoxScenario({ rows: 1, cols: 1 });
  const spareBox = await createSpareBox(scenario);
  await launchInBox(scenario);
  await openIntake("A1");

  await pressControl("Save and next");
  expect(screen.getByText("Plasma 2026 is full.")).toBeOnTheScreen();
  await pressControl("Continue in Spare");
  await pressControl("Save");

  expect(await scenario.readCells(spareBox.id)).toEqual({ A1: "2 in" });
});

test("intake from a sample does not start in a box that was deleted since last time", async () => {
  const scenario = await createBoxScenario();
  await createSpareBox(scenario);
  await launchApp(scenario.adapters);
  const pressControls = async (...names) => {
    for (const name of names) await pressControl(name);
  };
  await pressControls("Samples", /^Plasma lot 7, /, "Add aliquots", "Close", "Back", "Back");
  await openBox();
  await pressMenuItem("Delete box");
  await pressControls("Delete", "Back", "Back");

  await pressControls("Samples", /^Plasma lot 7, /, "Add aliquots");

  expect(screen.getByText("Spare")).toBeOnTheScreen();
  expect(getControl("Save")).toBeEnabled();
});
