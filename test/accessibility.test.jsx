import BottomSheet from "@gorhom/bottom-sheet";
import { isHiddenFromAccessibility, screen } from "@testing-library/react-native";
import { AccessibilityInfo, BackHandler } from "react-native";
import { ReduceMotion } from "react-native-reanimated";

import { handleDatabaseDamage } from "@/hooks/queries/queryClient";
import { useOverlayStore } from "@/hooks/store/overlayStore";
import { SHEETS } from "@/navigation/sheetRegistry";

import { createStockedDevice } from "./app/testDevice";
import {
  enableReducedMotion,
  getControl,
  launchApp,
  openBox,
  pressCell,
  pressControl,
  pressTab,
  runAndSettle,
  scanCode,
  typeText,
} from "./app/user";

const CHECKABLE_ROLES = ["checkbox", "radio", "switch"];

function isControl(node) {
  if (typeof node.type !== "string" || node.props.accessible === false) return false;
  const { onClick, onAccessibilityAction } = node.props;
  const isInteractive = node.type === "TextInput" || Boolean(onClick ?? onAccessibilityAction);
  return isInteractive && !isHiddenFromAccessibility(node);
}

/** Returns what `control` lacks for a screen reader, or null. */
function describeViolation({ type, props }) {
  const role = props.role ?? props.accessibilityRole ?? (type === "TextInput" ? "textbox" : null);
  const label = props["aria-label"] ?? props.accessibilityLabel;
  if (!role) return `"${label}" has no role`;
  if (!label || /undefined|null|\[missing/.test(label)) return `${role} has the label "${label}"`;
  const hasState = typeof props.accessibilityState?.checked === "boolean";
  return CHECKABLE_ROLES.includes(role) && !hasState ? `"${label}" has no checked state` : null;
}

function reportDamagedDatabase() {
  return runAndSettle(() => handleDatabaseDamage({ code: "DATABASE_DAMAGED" }));
}

// Each step is the name of a button to press, or a function.
const SCENARIOS = {
  storage: {
    sheetNames: ["barcodeScan", "menu", "moveBox", "moveRack", "samplePicker", "upgrade"],
    steps: [
      ...["Add freezer", "Close"],
      ...[/^ULT-1, /, "More actions for ULT-1", "Edit freezer", "Close", "Add rack", "Close"],
      ...[/^Rack B, /, "More actions for Rack B", "Move rack", "Close"],
      ...[/^Plasma 2026, /, "More actions for Plasma 2026", "Move box", "Close"],
      ...["More actions for Plasma 2026", "Edit box", "Scan barcode", "Close", "Close"],
      ...["Add aliquots", /^Sample: /, "Close", "New sample", "Close", "Close"],
      ...["Select row A", "End selection", "More actions for Plasma 2026", "Show as list"],
    ],
  },
  custody: {
    sheetNames: ["checkout", "dueDate", "editAliquot", "position", "return"],
    steps: [
      ...[openBox, () => pressCell("A1"), "Edit aliquot", "Close", "Check out", "Close"],
      ...["Move", "Change box", "Close", "More actions for Aliquot", "Delete", "Cancel", "Back"],
      ...[() => pressTab("Due"), /^Plasma lot 7, aliquot 2, /, "Set due date", "Close", "Return"],
    ],
  },
  records: {
    sheetNames: ["logFilter"],
    steps: [
      ...["Samples", /^Plasma lot 7, /, "Back", "Back", "Custody log", "Filter", "Close"],
      ...[() => pressTab("Search"), () => typeText("Name, barcode, project or place", "plasma")],
      ...["Select vials", "Select all", "Check out 1"],
    ],
  },
  scanning: {
    sheetNames: ["returnVolume"],
    steps: [
      ...[openBox, "Scan vials", /^Fill box/, "Plasma lot 7", "Start scanning", "Done"],
      ...["Scan vials", /^Check box/, (adapters) => scanCode(adapters, "V2"), "Show summary"],
      ...["Done", () => pressTab("Scan"), (adapters) => scanCode(adapters, "v1")],
      ...[() => pressControl("Manual entry", "switch"), () => pressControl("Return", "radio")],
      ...[(adapters) => scanCode(adapters, "V2"), /^Change volume/],
    ],
  },
  settings: {
    isPro: true,
    sheetNames: ["defaultHolder", "reminderTime"],
    steps: [
      ...[() => pressTab("Settings"), /^Default holder/, "Close", /^Reminder time/, "Close"],
      ...[/^Export archive/, "Close", "Restore archive", "Close", reportDamagedDatabase],
    ],
  },
};

describe("every control has a role, a label and its state", () => {
  test.each(Object.entries(SCENARIOS))("in the %s screens and sheets", async (_, scenario) => {
    const { adapters } = await createStockedDevice(["in", "out"], { isPro: scenario.isPro });
    await launchApp(adapters);
    const violations = [];
    const openedSheetNames = [];

    for (const step of [() => {}, ...scenario.steps]) {
      await (typeof step === "function" ? step(adapters) : pressControl(step));
      const controls = screen.UNSAFE_root.findAll(isControl);
      expect(controls.length).toBeGreaterThan(0);
      violations.push(...controls.map(describeViolation).filter(Boolean));
      openedSheetNames.push(...useOverlayStore.getState().sheets.map(({ name }) => name));
    }

    expect([...new Set(violations)]).toEqual([]);
    expect(openedSheetNames).toEqual(expect.arrayContaining(scenario.sheetNames));
  });

  test("and the scenarios open every sheet", () => {
    const sheetNames = Object.values(SCENARIOS).flatMap((scenario) => scenario.sheetNames);

    expect(sheetNames.sort()).toEqual(Object.keys(SHEETS).sort());
  });
});

async function openReturnSheet() {
  const { adapters } = await createStockedDevice(["out"]);
  await launchApp(adapters);
  await pressTab("Due");
  await pressControl(/^Return Plasma/);
}

function listHeadings() {
  return screen.getAllByRole("heading").map((heading) => heading.props.children);
}

test("only the topmost sheet is open to the screen reader, and it takes the focus", async () => {
  await openReturnSheet();
  expect(listHeadings()).toEqual(["Return"]);
  AccessibilityInfo.sendAccessibilityEvent.mockClear();

  await pressControl(/^Position: /);

  expect(listHeadings()).toContain("Return position");
  expect(listHeadings()).not.toContain("Return");
  expect(AccessibilityInfo.sendAccessibilityEvent.mock.calls.map(([, type]) => type)).toEqual([
    "focus",
  ]);
});

test("reduced motion turns off the transitions of screens and sheets", async () => {
  await openReturnSheet();

  await enableReducedMotion();

  const screens = screen.UNSAFE_root.findAll((node) => node.type === "RNSScreen");
  const animations = screens.map((node) => node.props.stackAnimation).filter(Boolean);
  expect(new Set(animations)).toEqual(new Set(["none"]));
  expect(screen.UNSAFE_getByType(BottomSheet).props.overrideReduceMotion).toBe(ReduceMotion.Always);
});

describe("Android's back button", () => {
  let listeners;

  beforeEach(() => {
    listeners = [];
    jest.spyOn(BackHandler, "addEventListener").mockImplementation((_, listener) => {
      listeners.push(listener);
      return { remove: () => (listeners = listeners.filter((other) => other !== listener)) };
    });
  });

  afterEach(() => BackHandler.addEventListener.mockRestore());

  // Android calls the newest listener first, and stops at one that returns true.
  function pressBackButton() {
    return runAndSettle(() => listeners.findLast((listener) => listener()));
  }

  test("closes a sheet, then ends the selection, then leaves the screen", async () => {
    await launchApp((await createStockedDevice(["in", "in"])).adapters);
    await openBox();
    await pressControl("Select row A");
    await pressControl("More actions for the selection");

    await pressBackButton();
    expect(getControl("End selection")).toBeOnTheScreen();
    await pressBackButton();
    expect(listHeadings()).toContain("Plasma 2026");
    await pressBackButton();
    expect(listHeadings()).toContain("Rack B");
  });

  test("asks before it closes a sheet with typed text", async () => {
    await openReturnSheet();
    await typeText("Remaining volume (µL)", "40");

    await pressBackButton();

    expect(listHeadings()).toEqual(["Discard changes?"]);
  });
});
