import { fireEvent, screen } from "@testing-library/react-native";
import { TextInput } from "react-native";

import { listAliquotsByIds } from "@/services/aliquotService";

import { streamFrames } from "../../../test/app/scanning";
import { createStockedDevice } from "../../../test/app/testDevice";
import {
  getLastAnnouncement,
  launchApp,
  pressControl,
  pressTab,
  runAndSettle,
  scanCode,
  setAppState,
  typeText,
} from "../../../test/app/user";

async function openScanTab({ statuses = ["in"], permission = "granted", mode } = {}) {
  const device = await createStockedDevice(statuses);
  device.adapters.camera.setPermission(permission);
  await launchApp(device.adapters);
  await pressTab("Scan");
  if (mode) await pressControl(mode, "radio");
  return device;
}

/** Types as a keyboard-style scanner does: the code, then Enter. */
function submitCode(text) {
  const field = screen.getByLabelText("Type a code");
  return runAndSettle(() => {
    field.props.onChangeText(text);
    fireEvent(field, "submitEditing");
  });
}

function loadAliquots({ context, aliquots }) {
  return listAliquotsByIds(context, { aliquotIds: aliquots.map(({ id }) => id) });
}

function getHeading(name) {
  return screen.getByRole("heading", { name });
}

describe("Look up", () => {
  test("opens the aliquot, sample or box that has the code", async () => {
    const { adapters } = await openScanTab();
    const titles = { V1: "Aliquot", "LOT-7": "Sample", "BOX-1": "Plasma 2026" };

    for (const [code, title] of Object.entries(titles)) {
      await scanCode(adapters, code);
      expect(getHeading(title)).toBeOnTheScreen();
      await pressControl("Back");
    }
  });

  test("opens only the first of two codes in one frame", async () => {
    const { adapters } = await openScanTab();

    await streamFrames(adapters, 1, () => [["V1"], ["BOX-1"]]);

    expect(getHeading("Aliquot")).toBeOnTheScreen();
    expect(adapters.haptics.getPlayedPatterns()).toEqual(["success"]);
  });

  test("does not reopen an aliquot that is still in view after going back", async () => {
    const { adapters } = await openScanTab();
    await streamFrames(adapters, 90, () => [["V1"]]);
    await pressControl("Back");

    await streamFrames(adapters, 30, () => [["V1"]]);

    expect(screen.getByText("Scan a vial, sample or box")).toBeOnTheScreen();
  });

  test("opens a near match only on a tap", async () => {
    const { adapters } = await openScanTab();
    await scanCode(adapters, "v1");
    expect(getHeading("Not in your inventory")).toBeOnTheScreen();

    await pressControl("Did you mean V1 (Plasma lot 7 aliquot 1)?");

    expect(getHeading("Aliquot")).toBeOnTheScreen();
  });
});

describe("Check out and Return", () => {
  test("one confirmation checks out the accepted aliquots and leaves the rest with their reasons", async () => {
    const device = await openScanTab({ statuses: ["in", "in", "consumed"], mode: "Check out" });
    for (const code of ["V1", "V2", "V3", "BOX-1", "FR-1"]) await scanCode(device.adapters, code);

    await pressControl("Check out 2");
    await typeText("Holder", "Bench 4");
    await pressControl("Check out 2");

    const holders = (await loadAliquots(device)).map(({ holder }) => holder);
    expect(holders).toEqual(["Bench 4", "Bench 4", null]);
    expect(screen.getAllByText("Skipped")).toHaveLength(3);
    for (const reason of ["Marked consumed", "A box, not a vial", "Unknown code"]) {
      expect(screen.getByText(reason)).toBeOnTheScreen();
    }
  });

  test("accepted and refused scans have their own haptic and announcement", async () => {
    const { adapters } = await openScanTab({ statuses: ["out", "in"], mode: "Return" });

    await scanCode(adapters, "V1");
    expect(getLastAnnouncement()).toBe("A1 · Plasma lot 7 aliquot 1");
    await scanCode(adapters, "V2");

    expect(getLastAnnouncement()).toBe("Already in the freezer · Plasma lot 7 aliquot 2");
    expect(adapters.haptics.getPlayedPatterns()).toEqual(["success", "refusal"]);
  });

  test("the list and an edited volume survive a change of tab, and are returned together", async () => {
    const device = await openScanTab({ statuses: ["out", "out"], mode: "Return" });
    for (const code of ["V1", "V2"]) await scanCode(device.adapters, code);
    await pressControl(/^Change volume of Plasma lot 7, aliquot 1/);
    await typeText("Remaining volume (µL)", "40");
    await pressControl("OK");
    await pressTab("Due");
    await pressTab("Scan");

    await pressControl("Return 2");

    expect(await loadAliquots(device)).toMatchObject([
      { status: "in", volume: 40 },
      { status: "in", volume: 200 },
    ]);
    expect(getHeading("Scan vials to return")).toBeOnTheScreen();
  });

  test("an aliquot that is still in view is read for a newly chosen mode", async () => {
    const { adapters } = await openScanTab({ statuses: ["out"], mode: "Check out" });
    await scanCode(adapters, "V1");

    await pressControl("Return", "radio");
    await scanCode(adapters, "V1");

    expect(getHeading("1 vial to return")).toBeOnTheScreen();
  });
});

describe("camera", () => {
  test("runs, and keeps the screen awake, only while the tab is in front", async () => {
    const { adapters } = await openScanTab();
    const getUsage = () => [
      adapters.camera.getViewState() !== null,
      adapters.device.isScreenKeptAwake(),
    ];
    expect(getUsage()).toEqual([true, true]);

    await setAppState("background");
    expect(getUsage()).toEqual([false, false]);
    await setAppState("active");
    expect(getUsage()).toEqual([true, true]);
    await pressTab("Due");
    expect(getUsage()).toEqual([false, false]);
  });

  test("follows the torch and zoom switches", async () => {
    const { adapters } = await openScanTab();

    await pressControl("Torch", "switch");
    await pressControl("Zoom", "switch");

    expect(adapters.camera.getViewState()).toEqual({ isTorchOn: true, isZoomed: true });
  });

  test("starts once the user allows it, with manual entry until then", async () => {
    const { adapters } = await openScanTab({ permission: "undetermined" });
    expect(screen.getByLabelText("Type a code")).toBeOnTheScreen();

    await pressControl("Allow camera");

    expect(adapters.camera.getViewState()).not.toBeNull();
  });

  test("when denied, links to settings and recovers on return", async () => {
    const { adapters } = await openScanTab({ permission: "denied" });
    await pressControl("Open Settings");
    expect(adapters.device.getSettingsOpenCount()).toBe(1);

    await setAppState("background");
    adapters.camera.setPermission("granted");
    await setAppState("active");

    expect(adapters.camera.getViewState()).not.toBeNull();
  });

  test.each([
    ["Try again", () => pressControl("Try again")],
    ["a change of tab", () => pressTab("Due").then(() => pressTab("Scan"))],
  ])("that failed to start is started again after %s", async (_, retry) => {
    const { adapters } = await openScanTab();
    await runAndSettle(adapters.camera.failToStart);
    expect(getHeading("No camera available")).toBeOnTheScreen();

    await retry();

    expect(adapters.camera.getViewState()).not.toBeNull();
  });
});

describe("manual entry", () => {
  test("takes code after code from a keyboard-style scanner, and ignores a bare Enter", async () => {
    const { adapters } = await openScanTab({ statuses: ["in", "in"], mode: "Check out" });
    await pressControl("Manual entry", "switch");

    for (const text of ["V1\r\n", "", " V2\t"]) await submitCode(text);

    expect(getHeading("2 vials to check out")).toBeOnTheScreen();
    expect(adapters.haptics.getPlayedPatterns()).toEqual(["success", "success"]);
  });

  test("takes the focus back after the record that it opened is closed", async () => {
    await openScanTab({ permission: "denied" });
    await submitCode("V1");
    TextInput.prototype.focus.mockClear();

    await pressControl("Back");

    expect(TextInput.prototype.focus).toHaveBeenCalledTimes(1);
  });
});
