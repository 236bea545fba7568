import { screen } from "@testing-library/react-native";

import { getBox } from "@/services/boxService";
import { formatCellLabel } from "@/utils/cell";

import { buildCodeBounds, streamFrames } from "../../../test/app/scanning";
import { blockDatabase } from "../../../test/app/storageFaults";
import { createStockedDevice } from "../../../test/app/testDevice";
import {
  advanceTime,
  getCell,
  getControl,
  getLastAnnouncement,
  launchApp,
  openBox,
  pressCell,
  pressControl,
  runAndSettle,
  scanCode,
  setAppState,
  typeText,
} from "../../../test/app/user";
import { createTestAliquot, createTestBatch, createTestBox } from "../../../test/factories";

async function openBoxScanner({ adapters }, menuLabel) {
  await launchApp(adapters);
  await openBox();
  await pressControl("Scan vials");
  await pressControl(menuLabel);
}

/** Returns "A1 V1" for each aliquot that is in, in cell order. */
async function listStoredCodes({ context, box }) {
  const { aliquots } = await getBox(context, { boxId: box.id });
  return aliquots
    .filter(({ status }) => status === "in")
    .map((aliquot) => `${formatCellLabel(aliquot)} ${aliquot.barcode}`)
    .sort();
}

function createSecondBox({ context, box }) {
  const rack = { id: box.rackId };
  return createTestBox(context, { rack, name: "Spare", slotIndex: 1, rows: 2, cols: 2 });
}

describe("Fill box", () => {
  async function startFilling(stockedDevice) {
    const device = stockedDevice ?? (await createStockedDevice([]));
    await openBoxScanner(device, /^Fill box/);
    await pressControl("Plasma lot 7");
    await typeText("Volume", "50");
    await pressControl("Start scanning");
    return device;
  }

  test("saves a code that is reported thirty times a second once", async () => {
    const device = await startFilling();

    await streamFrames(device.adapters, 150, () => [["N1", buildCodeBounds()]]);

    expect(await listStoredCodes(device)).toEqual(["A1 N1"]);
    expect(device.adapters.haptics.getPlayedPatterns()).toEqual(["success"]);
  });

  test("saves only the one of two codes in view that is under the reticle", async () => {
    const device = await startFilling();

    await streamFrames(device.adapters, 30, () => [
      ["N1", buildCodeBounds(-90)],
      ["N2", buildCodeBounds()],
    ]);

    expect(await listStoredCodes(device)).toEqual(["A1 N2"]);
  });

  test("saves each of two alternating codes once", async () => {
    const device = await startFilling();

    await streamFrames(device.adapters, 90, (frameIndex) => [[frameIndex % 2 ? "N2" : "N1"]]);

    expect(await listStoredCodes(device)).toEqual(["A1 N1", "A2 N2"]);
    expect(device.adapters.haptics.getPlayedPatterns()).toEqual(["success", "success"]);
  });

  test("saves a code that arrives during a save into the following cell", async () => {
    const device = await startFilling();
    const resumeDatabase = blockDatabase();
    await streamFrames(device.adapters, 20, (frameIndex) => [[frameIndex < 10 ? "N1" : "N2"]]);

    await runAndSettle(resumeDatabase);

    expect(await listStoredCodes(device)).toEqual(["A1 N1", "A2 N2"]);
    expect(screen.getByText(/^Next: A3 · Plasma lot 7 · 50 µL/)).toBeOnTheScreen();
  });

  test("does not read an aliquot again that stayed in view while the app was away", async () => {
    const { adapters } = await startFilling();
    await scanCode(adapters, "N1");
    await setAppState("background");
    await advanceTime(10_000);
    await setAppState("active");

    await streamFrames(adapters, 30, () => [["N1"]]);

    expect(adapters.haptics.getPlayedPatterns()).toEqual(["success"]);
  });

  test("says by what and where a code is used", async () => {
    const { adapters } = await startFilling(await createStockedDevice(["in"]));

    await scanCode(adapters, "V1");

    const text = "Code already used by Plasma lot 7 aliquot 1 (ULT-1 / Rack B / Plasma 2026 / A1)";
    expect(screen.getByText(text)).toBeOnTheScreen();
    expect(getLastAnnouncement()).toBe(text);
  });

  test("undoes the last scan and no earlier one", async () => {
    const device = await startFilling();
    for (const code of ["N1", "N2"]) await scanCode(device.adapters, code);

    await pressControl("Undo A2");

    expect(await listStoredCodes(device)).toEqual(["A1 N1"]);
    expect(getControl(/^Undo/)).toBeDisabled();
  });

  test("offers to mark the aliquots consumed when a fill with no volume is done", async () => {
    const device = await createStockedDevice([]);
    await openBoxScanner(device, /^Fill box/);
    await pressControl(device.sample.name);
    await typeText("Volume", "0");
    await pressControl("Start scanning");
    await scanCode(device.adapters, "N1");

    await pressControl("Done");

    expect(screen.getByText("Mark consumed?")).toBeOnTheScreen();
  });

  test("continues in the next box with room once the box is full", async () => {
    const device = await createStockedDevice([]);
    await createTestBatch(device.context, { box: device.box, sample: device.sample, count: 11 });
    const spareBox = await createSecondBox(device);
    await startFilling(device);
    await scanCode(device.adapters, "N1");

    await pressControl("Continue in Spare");
    await scanCode(device.adapters, "N2");

    expect(await listStoredCodes({ ...device, box: spareBox })).toEqual(["A1 N2"]);
  });
});

describe("Check box", () => {
  async function reviewScans(device, codes) {
    await openBoxScanner(device, /^Check box/);
    for (const code of codes) await scanCode(device.adapters, code);
    await pressControl("Show summary");
  }

  async function createMisplacedAliquot(device) {
    const box = await createSecondBox(device);
    await createTestAliquot(device.context, { box, sample: device.sample, barcode: "S1" });
  }

  test("ticks off scanned and tapped aliquots on the map", async () => {
    const device = await createStockedDevice(["in", "in", "in", "out"]);
    await openBoxScanner(device, /^Check box/);

    await scanCode(device.adapters, "V3");
    await pressCell("A1");
    await pressCell("A4");

    const tickedLabels = ["A1", "A2", "A3", "A4"].filter((cellLabel) =>
      getCell(cellLabel).props["aria-label"].endsWith(", found"),
    );
    expect(tickedLabels).toEqual(["A1", "A3", "A4"]);
    expect(screen.getByText(/^2 of 3 found/)).toBeOnTheScreen();
  });

  test("sorts the scans into a summary and changes nothing by itself", async () => {
    const device = await createStockedDevice(["in", "in", "out"]);
    await createMisplacedAliquot(device);

    await reviewScans(device, ["N1", "V3", "S1", "V1"]);

    const titles = ["Recorded elsewhere", "Checked out but here", "Unknown", "Not found", "Found"];
    for (const title of titles) expect(screen.getByText(`${title} · 1`)).toBeOnTheScreen();
    expect(await listStoredCodes(device)).toEqual(["A1 V1", "A2 V2"]);
  });

  test("Move here, Return and Create make the box match its map", async () => {
    const device = await createStockedDevice(["out"]);
    await createMisplacedAliquot(device);
    await reviewScans(device, ["V1", "S1", "N1"]);

    await pressControl(/^Move here: /);
    await pressControl("Move to A2");
    await pressControl(/^Return: /);
    await pressControl("Return to A1");
    await pressControl("Create: N1");
    await pressControl("Plasma lot 7");
    await pressControl("Save");

    expect(await listStoredCodes(device)).toEqual(["A1 V1", "A2 S1", "A3 N1"]);
    expect(screen.getByText("3 of 3 found · the box matches its map")).toBeOnTheScreen();
  });

  test("Put back offers the cell and volume that a consumed aliquot had", async () => {
    const device = await createStockedDevice(["consumed", "consumed"]);
    await reviewScans(device, ["V2"]);

    await pressControl(/^Put back: /);

    expect(getControl("Return to A2")).toBeOnTheScreen();
    expect(screen.getByLabelText("Remaining volume (µL)")).toHaveDisplayValue("200");
  });
});

test("the scan button of the aliquot, sample and box forms fills in the first code read", async () => {
  const { adapters } = await createStockedDevice([]);
  async function scanIntoField(code) {
    await pressControl("Scan barcode");
    await streamFrames(adapters, 1, () => [[`\u001d${code}`], ["OTHER"]]);
    return screen.getByLabelText("Barcode");
  }
  await launchApp(adapters);
  await openBox();

  await pressControl("More actions for Plasma 2026");
  await pressControl("Edit box");
  expect(await scanIntoField("BOX-2")).toHaveDisplayValue("BOX-2");
  await pressControl("Save");
  await pressCell("A1");
  expect(await scanIntoField("N1")).toHaveDisplayValue("N1");
  await pressControl("New sample");
  expect(await scanIntoField("LOT-8")).toHaveDisplayValue("LOT-8");
});
