import { getAliquot } from "@/services/aliquotService";
import { createBox } from "@/services/boxService";
import { checkOutAliquots, consumeAliquots } from "@/services/custodyService";
import { createFreezer } from "@/services/freezerService";
import { createAliquots } from "@/services/intakeService";
import { createRack } from "@/services/rackService";
import { createSample } from "@/services/sampleService";
import { listCells, parseCellLabel } from "@/utils/cell";

// Each factory goes through the real service and creates any parent that it is not given.

export function createTestFreezer(context, fields) {
  return createFreezer(context, { name: "ULT-1", tempC: -80, ...fields });
}

export async function createTestRack(context, { freezer, ...fields } = {}) {
  const freezerId = (freezer ?? (await createTestFreezer(context))).id;
  return createRack(context, { freezerId, name: "Rack B", slotCount: 8, ...fields });
}

export async function createTestBox(context, { rack, ...fields } = {}) {
  const rackId = (rack ?? (await createTestRack(context))).id;
  const defaults = { slotIndex: 0, name: "Plasma 2026", rows: 9, cols: 9 };
  return createBox(context, { rackId, ...defaults, ...fields });
}

export function createTestSample(context, fields) {
  return createSample(context, { name: "Plasma lot 7", ...fields });
}

export async function createTestAliquot(
  context,
  { box, sample, cell = "A1", status = "in", holder = "Bench 2", dueAt, ...fields } = {},
) {
  const [{ id }] = await createAliquots(context, {
    boxId: (box ?? (await createTestBox(context))).id,
    sampleId: (sample ?? (await createTestSample(context))).id,
    cells: [parseCellLabel(cell)],
    volume: 200,
    volumeUnit: "µL",
    ...fields,
  });
  if (status === "out") await checkOutAliquots(context, { aliquotIds: [id], holder, dueAt });
  if (status === "consumed") await consumeAliquots(context, { aliquotIds: [id] });
  return getAliquot(context, { aliquotId: id });
}

/** Fills the first `count` cells of `box` with aliquots of one sample, and returns them. */
export async function createTestBatch(context, { box, sample, count }) {
  return createAliquots(context, {
    boxId: box.id,
    sampleId: (sample ?? (await createTestSample(context))).id,
    cells: listCells(box).slice(0, count),
    volume: 200,
    volumeUnit: "µL",
  });
}
