import { fireEvent, screen } from "@testing-library/react-native";

import { getBox } from "@/services/boxService";
import { listCustodyEvents } from "@/services/custodyLogService";
import { formatCellLabel } from "@/utils/cell";

import { createTestAliquot, createTestBox, createTestRack, createTestSample } from "../factories";
import { installStorageFaults } from "./storageFaults";
import { createTestDevice } from "./testDevice";
import { advanceTime, getControl, launchApp, openBox, pressControl, runAndSettle } from "./user";

const DOUBLE_TAP_INTERVAL_MS = 120;

/**
 * Creates a paid device with one box and one sample. `cells` maps cell labels to the status of the
 * aliquot there, and the aliquots are numbered in that order. Other fields are the box's.
 */
export async function createBoxScenario({ cells = {}, rows = 3, cols = 3 } = {}) {
  const { adapters, context } = await createTestDevice({ isPro: true });
  const rack = await createTestRack(context, { slotCount: 3 });
  const box = await createTestBox(context, { rack, rows, cols });
  const sample = await createTestSample(context);
  const aliquots = {};
  for (const [cell, status] of Object.entries(cells)) {
    aliquots[cell] = await createTestAliquot(context, { box, sample, cell, status });
  }
  return {
    adapters,
    context,
    rack,
    box,
    sample,
    aliquots,
    faults: installStorageFaults(adapters),
    /** Returns the stored state of a box, such as `{ A1: "1 in", B3: "2 out" }`. */
    async readCells(boxId = box.id) {
      const stored = (await getBox(context, { boxId })).aliquots;
      return Object.fromEntries(
        stored.map((aliquot) => [formatCellLabel(aliquot), `${aliquot.number} ${aliquot.status}`]),
      );
    },
    /** Returns the stored events of `type`, newest first. */
    readEvents: async (type) => (await listCustodyEvents(context, { types: [type] })).items,
    getToastText: () => adapters.toast.getCurrentToast()?.text,
    pressToastAction: () => runAndSettle(adapters.toast.getCurrentToast().action.onPress),
  };
}

export async function launchInBox(scenario, launchOptions) {
  await launchApp(scenario.adapters, launchOptions);
  await openBox();
  return scenario;
}

/** Creates a scenario and opens its box. */
export async function startInBox(scenarioOptions, launchOptions) {
  return launchInBox(await createBoxScenario(scenarioOptions), launchOptions);
}

export async function pressMenuItem(name) {
  await pressControl(/^More actions for/);
  await pressControl(name);
}

/** The first tap's save finishes before the second tap, if the control is still there by then. */
export async function pressControlTwice(name) {
  fireEvent.press(getControl(name));
  await advanceTime(DOUBLE_TAP_INTERVAL_MS);
  const control = screen.queryByRole("button", { name });
  await runAndSettle(() => control && fireEvent.press(control));
}
