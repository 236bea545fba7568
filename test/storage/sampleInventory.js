import { deleteAliquots, updateAliquot } from "@/services/aliquotService";
import { checkOutAliquots, moveAliquots, returnAliquots } from "@/services/custodyService";

import {
  createTestAliquot,
  createTestBox,
  createTestFreezer,
  createTestRack,
  createTestSample,
} from "../factories";

async function createContainers(context) {
  const freezer = await createTestFreezer(context, { location: "Room 214", notes: "Top\nshelf" });
  const emptyFreezer = await createTestFreezer(context, { name: "液氮罐 🧊", tempC: -196.5 });
  const rack = await createTestRack(context, { freezer });
  const emptyRack = await createTestRack(context, { freezer: emptyFreezer, name: 'Cane "2" / Ø' });
  const box = await createTestBox(context, { rack, barcode: "BOX-7", boxType: "Cryobox" });
  const emptyBox = await createTestBox(context, { rack: emptyRack, name: "Spare", slotIndex: 3 });
  return { freezer, emptyFreezer, rack, emptyRack, box, emptyBox };
}

/** Fills the context's database with every status, every event type and every optional field. */
export async function createSampleInventory(context) {
  const containers = await createContainers(context);
  const { box } = containers;
  const sample = await createTestSample(context, {
    project: "P-12",
    sampleType: "Plasma",
    source: "Donor café",
    collectedOn: "2026-12-08",
    barcode: "036000291452",
    notes: "Hemolyzed",
  });
  const consumedSample = await createTestSample(context, { name: "Liver RNA" });
  const createAliquot = (fields) => createTestAliquot(context, { box, sample, ...fields });
  const dueAt = "2027-01-11T23:00:00.000Z";
  const stored = await createAliquot({ cell: "A1", barcode: "0364418201" });
  const checkedOut = await createAliquot({ cell: "A2", status: "out", dueAt, volume: null });
  const deleted = await createAliquot({ cell: "A3" });
  await createAliquot({ cell: "A4", status: "consumed", sample: consumedSample });

  context.clock.setNow("2027-01-10T17:30:00.000Z");
  const aliquotId = stored.id;
  await checkOutAliquots(context, {
    aliquotIds: [aliquotId],
    holder: "Équipe 2",
    purpose: "ELISA",
  });
  await returnAliquots(context, { returns: [{ aliquotId, volume: 150 }] });
  await moveAliquots(context, { moves: [{ aliquotId, boxId: box.id, row: 1, col: 2 }] });
  await updateAliquot(context, { aliquotId, barcode: "AB1", volume: 0.1, volumeUnit: "mL" });
  await deleteAliquots(context, { aliquotIds: [deleted.id] });
  return { ...containers, sample, consumedSample, stored, checkedOut };
}
