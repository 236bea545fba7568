import { deleteAliquots } from "@/services/aliquotService";
import { getBox, moveBox } from "@/services/boxService";
import {
  checkOutAliquots,
  consumeAliquots,
  moveAliquots,
  returnAliquots,
} from "@/services/custodyService";
import { createAliquots } from "@/services/intakeService";
import { replaceInventory } from "@/services/restoreService";
import { listEmptyCells } from "@/utils/cell";

import { createSeededRandom } from "../../dev/seededRandom";
import { createTestContext } from "../testContext";
import { parseInventory } from "./vectorInventory";

const BATCH_SIZE = 4;

/** Returns the actions that are valid for the box's current contents. */
function listValidActions({ context, inventory, box }) {
  const getIds = (status) =>
    box.aliquots
      .filter((aliquot) => aliquot.status === status)
      .slice(0, BATCH_SIZE)
      .map((aliquot) => aliquot.id);
  const [storedIds, outIds] = [getIds("in"), getIds("out")];
  const cells = listEmptyCells(box, box.aliquots).slice(0, BATCH_SIZE);
  const boxId = box.id;
  const intake = { sampleId: inventory.samples[0].id, boxId, cells, volumeUnit: "µL" };
  const moves = storedIds
    .slice(0, cells.length)
    .map((aliquotId, index) => ({ aliquotId, boxId, ...cells[index] }));
  const returns = outIds.map((aliquotId) => ({ aliquotId, volume: 50 }));
  const slot = { boxId, rackId: box.rackId, slotIndex: (box.slotIndex + 1) % 8 };
  const hasStored = storedIds.length > 0;
  return [
    () => replaceInventory(context, { inventory }),
    () => moveBox(context, slot),
    cells.length > 0 && (() => createAliquots(context, intake)),
    moves.length > 0 && (() => moveAliquots(context, { moves })),
    returns.length > 0 && (() => returnAliquots(context, { returns })),
    hasStored && (() => checkOutAliquots(context, { aliquotIds: storedIds, holder: "Bench 1" })),
    hasStored && (() => consumeAliquots(context, { aliquotIds: storedIds })),
    hasStored && (() => deleteAliquots(context, { aliquotIds: storedIds })),
  ].filter(Boolean);
}

/**
 * Restores a small inventory and returns `runNextAction`. The same `seed` gives the same actions
 * and the same rows, ids included, so one process can replay what another has written.
 */
export async function createActionSequence({ sqlite, seed }) {
  const random = createSeededRandom(seed);
  let idCount = 0;
  const createId = () => `id-${(idCount += 1)}`;
  const context = { ...(await createTestContext({ sqlite })), createId };
  const inventory = await parseInventory();
  await replaceInventory(context, { inventory });

  async function runNextAction() {
    const box = await getBox(context, { boxId: inventory.boxes[0].id });
    await random.pickItem(listValidActions({ context, inventory, box }))();
  }

  return { context, runNextAction };
}
