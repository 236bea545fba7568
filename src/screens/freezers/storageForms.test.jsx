import { screen } from "@testing-library/react-native";

import { listFreezers } from "@/services/freezerService";

import {
  createBoxScenario,
  launchInBox,
  pressControlTwice,
  pressMenuItem,
  startInBox,
} from "../../../test/app/boxScenario";
import { installStorageFaults } from "../../../test/app/storageFaults";
import { createTestDevice } from "../../../test/app/testDevice";
import { getCell, getControl, launchApp, pressControl, typeText } from "../../../test/app/user";
import { createTestBox, createTestFreezer, createTestRack } from "../../../test/factories";

const TEMPERATURE_LABEL = "Set temperature (°C)";

async function startInFreezerForm() {
  const { adapters, context } = await createTestDevice({ isPro: true });
  const faults = installStorageFaults(adapters);
  await launchApp(adapters);
  await pressControl("Add freezer");
  return { faults, readFreezers: () => listFreezers(context) };
}

async function launchInRack(scenario) {
  await launchApp(scenario.adapters);
  await pressControl(/^ULT-1, /);
  await pressControl(/^Rack B, /);
  return scenario;
}

describe("freezer form", () => {
  test("shows each error at its field", async () => {
    const { readFreezers } = await startInFreezerForm();

    await typeText("Name", "   ");
    await typeText(TEMPERATURE_LABEL, "-201");
    await pressControl("Save");

    expect(screen.getByLabelText("Name")).toHaveProp("accessibilityHint", "This is required.");
    expect(screen.getByText(/^Enter a number from .200 to 10/)).toBeOnTheScreen();
    expect(await readFreezers()).toEqual([]);
  });

  test("reads a dash as a minus sign", async () => {
    await startInFreezerForm();

    await typeText("Name", "ULT-1");
    await typeText(TEMPERATURE_LABEL, "–80");
    await pressControl("Save");

    expect(getControl(/^ULT-1, −80 °C, 0 racks/)).toBeOnTheScreen();
  });

  test("saves once on a double tap", async () => {
    const { readFreezers } = await startInFreezerForm();
    await typeText("Name", "ULT-1");

    await pressControlTwice("Save");

    expect(await readFreezers()).toHaveLength(1);
  });

  test("names the length limit at the field", async () => {
    await startInFreezerForm();

    await typeText("Name", "x".repeat(61));
    await pressControl("Save");

    expect(screen.getByLabelText("Name")).toHaveProp(
      "accessibilityHint",
      "Use at most 60 characters.",
    );
  });

  test("keeps its input when the disk is full", async () => {
    const { readFreezers, faults } = await startInFreezerForm();
    await typeText("Name", "LN2");
    await pressControl("−196 °C", "radio");
    faults.fillDisk();
    await pressControl("Save");
    expect(screen.getByText(/^This device is full/)).toBeOnTheScreen();

    faults.clearFault();
    await pressControl("Save");

    expect(await readFreezers()).toMatchObject([{ name: "LN2", tempC: -196 }]);
  });

  test("asks before it discards typed text", async () => {
    await startInFreezerForm();
    await typeText("Name", "ULT-1");

    await pressControl("Close");
    await pressControl("Keep going");
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("ULT-1");

    await pressControl("Close");
    await pressControl("Discard");
    expect(screen.getByText("Add your first freezer")).toBeOnTheScreen();
  });
});

describe("sizes", () => {
  test("a new box takes its slot and a preset size", async () => {
    await launchInRack(await createBoxScenario());

    await pressControl("Add a box in slot 3");
    await typeText("Name", "Plates");
    await pressControl("8 × 12", "radio");
    await pressControl("Save");

    expect(getControl("Plates, Slot 3, 8 × 12 · 96 free")).toBeOnTheScreen();
  });

  test("a box shrinks no further than its reserved cells", async () => {
    await startInBox({ cells: { B2: "out" } });
    await pressMenuItem("Edit box");

    await typeText("Rows", "1");
    await pressControl("Save");
    expect(screen.getByText("B2 holds a vial. The box needs at least 2 × 2.")).toBeOnTheScreen();

    await pressControl("Increase Rows");
    await pressControl("Save");
    expect(getCell("B3")).toBeOnTheScreen();
    expect(screen.queryByLabelText("C1, empty")).not.toBeOnTheScreen();
  });

  test("a rack shrinks no further than its last used slot", async () => {
    const scenario = await createBoxScenario();
    await createTestBox(scenario.context, { rack: scenario.rack, slotIndex: 2, name: "Spare" });
    await launchInRack(scenario);
    await pressMenuItem("Edit rack");

    await pressControl("Decrease Slots");
    await pressControl("Save");

    expect(screen.getByText(/^Slot 3 holds a box/)).toBeOnTheScreen();
  });
});

describe("deletion", () => {
  test("of a container with aliquots is refused with their count", async () => {
    await startInBox({ cells: { A1: "in", A2: "out", A3: "consumed" } });

    for (const [kind, name] of [
      ["box", "Plasma 2026"],
      ["rack", "Rack B"],
      ["freezer", "ULT-1"],
    ]) {
      await pressMenuItem(`Delete ${kind}`);
      expect(screen.getByText(new RegExp(`^${name} holds 2 aliquots`))).toBeOnTheScreen();
      await pressControl("OK");
      await pressControl("Back");
    }
  });

  test("of an empty rack counts its boxes", async () => {
    await launchInRack(await createBoxScenario());

    await pressMenuItem("Delete rack");

    expect(screen.getByText(/^Its 1 empty box goes with it/)).toBeOnTheScreen();
  });

  test("of an empty freezer counts its children, and waits for the confirmation", async () => {
    const { adapters, context } = await createBoxScenario({ cells: { A1: "consumed" } });
    await launchApp(adapters);
    await pressControl(/^ULT-1, /);

    await pressMenuItem("Delete freezer");
    expect(screen.getByText(/^Its 1 rack and 1 empty box go with it/)).toBeOnTheScreen();
    await pressControl("Cancel");
    expect(await listFreezers(context)).toHaveLength(1);

    await pressMenuItem("Delete freezer");
    await pressControl("Delete");
    expect(screen.getByText("Add your first freezer")).toBeOnTheScreen();
  });
});

describe("moving", () => {
  test("a box takes its reservations and history to another freezer", async () => {
    const scenario = await createBoxScenario({ cells: { A1: "in", B2: "out" } });
    const freezer = await createTestFreezer(scenario.context, { name: "ULT-2" });
    await createTestRack(scenario.context, { freezer, name: "Rack Z" });
    await launchInBox(scenario);

    await pressMenuItem("Move box");
    await pressControl(/^ULT-2, Rack Z/, "radio");
    await pressControl("Slot 4", "radio");
    await pressControl("Move to ULT-2 / Rack Z / Slot 4");

    expect(screen.getByText("ULT-2 / Rack Z / Slot 4")).toBeOnTheScreen();
    expect(getCell("B2")).toHaveAccessibleName(/checked out/);
    expect(await scenario.readEvents("move")).toHaveLength(2);
  });

  test("a rack goes to another freezer", async () => {
    const scenario = await createBoxScenario({ cells: { A1: "in" } });
    await createTestFreezer(scenario.context, { name: "ULT-2" });
    await launchInRack(scenario);

    await pressMenuItem("Move rack");
    await pressControl(/^ULT-2/, "radio");
    await pressControl("Move to ULT-2");

    expect(screen.getByText("ULT-2 · 1 box in 3 slots")).toBeOnTheScreen();
    expect(await scenario.readEvents("move")).toHaveLength(1);
  });
});
