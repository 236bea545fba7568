import { set, subDays } from "date-fns";

import { createBox } from "@/services/boxService";
import { createFreezer } from "@/services/freezerService";
import { createAliquots } from "@/services/intakeService";
import { createRack } from "@/services/rackService";
import { createSample } from "@/services/sampleService";
import { formatCalendarDate } from "@/utils/calendarDate";
import { formatCellLabel, listCells, parseCellLabel } from "@/utils/cell";
import { formatAliquotName } from "@/utils/path";

import { runDemoHistory } from "./demoHistory";
import { DEMO_FREEZERS, PLASMA_BOX_SAMPLES } from "./demoLayout";

const FIRST_BOX_DAYS_AGO = 100;
const PLASMA_BOX_NAME = "Plasma 2026";
const PLASMA_INTAKE_TIME = [39, 11, 15];

// Two aliquots start elsewhere, and the history brings them to their final cells.
const INITIAL_CELL_BY_FINAL_CELL = { B8: "A4", A4: "G1" };

function createLab(context) {
  const now = context.getNow();
  const aliquotsByName = new Map();
  return {
    now,
    getAliquot: (name) => aliquotsByName.get(name),
    addAliquots: (aliquots) =>
      aliquots.forEach((aliquot) => aliquotsByName.set(formatAliquotName(aliquot), aliquot)),
    getContextAt([daysAgo, hours, minutes]) {
      const time = set(subDays(now, daysAgo), { hours, minutes, seconds: 0, milliseconds: 0 });
      return { ...context, isPro: () => true, getNow: () => time };
    },
  };
}

/** Creates each sample, and calls `storeAliquots(intakeFields, cells)` with its next cells. */
async function fillBox(context, box, sampleDefinitions, storeAliquots) {
  const emptyCells = listCells(box);
  const collectedOn = formatCalendarDate(subDays(context.getNow(), 1));
  for (const { count, volume, volumeUnit, ...fields } of sampleDefinitions) {
    const sample = await createSample(context, { ...fields, collectedOn });
    const intakeFields = { boxId: box.id, sampleId: sample.id, volume, volumeUnit };
    await storeAliquots(intakeFields, emptyCells.splice(0, count));
  }
}

/** Creates the containers and unlabelled aliquots, one box a day, and returns the boxes. */
async function createStorage(lab) {
  const boxes = [];
  const getContext = () => lab.getContextAt([FIRST_BOX_DAYS_AGO - boxes.length, 10, 30]);
  for (const { racks, ...freezerFields } of DEMO_FREEZERS) {
    const freezer = await createFreezer(getContext(), freezerFields);
    for (const { boxes: slots, ...rackFields } of racks) {
      const rack = await createRack(getContext(), { ...rackFields, freezerId: freezer.id });
      for (const [slotIndex, definition] of slots.entries()) {
        if (!definition) continue;
        const context = getContext();
        const { samples, ...boxFields } = definition;
        const box = await createBox(context, { ...boxFields, rackId: rack.id, slotIndex });
        await fillBox(context, box, samples, async (intakeFields, cells) =>
          lab.addAliquots(await createAliquots(context, { ...intakeFields, cells })),
        );
        boxes.push(box);
      }
    }
  }
  return boxes;
}

/** Numbers the 48 aliquots from 0364418200 to 0364418247, with 0364418207 at B8. */
function buildPlasmaBarcode({ row, col }) {
  return `0364418${200 + ((row * 9 + col + 39) % 48)}`;
}

function fillPlasmaBox(lab, box) {
  const context = lab.getContextAt(PLASMA_INTAKE_TIME);
  return fillBox(context, box, PLASMA_BOX_SAMPLES, async (intakeFields, finalCells) => {
    for (const finalCell of finalCells) {
      const initialLabel = INITIAL_CELL_BY_FINAL_CELL[formatCellLabel(finalCell)];
      const cells = [initialLabel ? parseCellLabel(initialLabel) : finalCell];
      const barcode = buildPlasmaBarcode(finalCell);
      lab.addAliquots(await createAliquots(context, { ...intakeFields, cells, barcode }));
    }
  });
}

/** Builds the demo lab through the services, on an empty database, dated back from now. */
export async function loadDemoLab(context) {
  const lab = createLab(context);
  const boxes = await createStorage(lab);
  const plasmaBox = boxes.find((box) => box.name === PLASMA_BOX_NAME);
  await fillPlasmaBox(lab, plasmaBox);
  await runDemoHistory(lab);
}
