import { RuleError } from "@/errors/RuleError";
import { getBarcodeKey } from "@/utils/barcode";
import { formatCellLabel } from "@/utils/cell";

// The rules that span records. Each record has already passed its own schema.

export function createRecordError(kind, recordIndex, fieldName) {
  const recordNumber = recordIndex + 1;
  const message = `field "${fieldName}" of ${kind} ${recordNumber} is invalid`;
  return new RuleError("ARCHIVE_RECORD_INVALID", message, { kind, recordNumber, fieldName });
}

/** Adds `key` to the set `keys`, and returns false if it was there already. */
function addUniqueKey(keys, key) {
  if (keys.has(key)) return false;
  keys.add(key);
  return true;
}

function indexUniqueIds(kind, records, ids = new Set()) {
  records.forEach((record, index) => {
    if (!addUniqueKey(ids, record.id)) throw createRecordError(kind, index, "id");
  });
  return ids;
}

export function indexById(records) {
  return new Map(records.map((record) => [record.id, record]));
}

function assertUniqueIds({ freezers, racks, boxes, samples, aliquots, events }) {
  indexUniqueIds("freezer", freezers);
  indexUniqueIds("rack", racks);
  indexUniqueIds("event", events);
  // The database tells the owners of a barcode apart by id, so these kinds share one id space.
  const ownerIds = indexUniqueIds("box", boxes);
  indexUniqueIds("sample", samples, ownerIds);
  indexUniqueIds("aliquot", aliquots, ownerIds);
}

function assertParentsExist(kind, records, fieldName, parents) {
  const parentsById = indexById(parents);
  const orphanIndex = records.findIndex((record) => !parentsById.has(record[fieldName]));
  if (orphanIndex !== -1) throw createRecordError(kind, orphanIndex, fieldName);
}

function assertSlots({ racks, boxes }) {
  const racksById = indexById(racks);
  const slotKeys = new Set();
  boxes.forEach(({ rackId, slotIndex }, index) => {
    const rack = racksById.get(rackId);
    if (slotIndex >= rack.slotCount) throw createRecordError("box", index, "slotIndex");
    if (addUniqueKey(slotKeys, `${rackId} ${slotIndex}`)) return;
    const message = `slot ${slotIndex} of rack ${rackId} holds two boxes`;
    const params = { slotNumber: slotIndex + 1, rackName: rack.name };
    throw new RuleError("ARCHIVE_SLOT_CONFLICT", message, params);
  });
}

function assertCells({ boxes, aliquots }) {
  const boxesById = indexById(boxes);
  const cellKeys = new Set();
  aliquots.forEach(({ status, boxId, row, col }, index) => {
    if (status === "consumed") return;
    const box = boxesById.get(boxId);
    if (!box) throw createRecordError("aliquot", index, "boxId");
    if (row === null || row >= box.rows) throw createRecordError("aliquot", index, "row");
    if (col === null || col >= box.cols) throw createRecordError("aliquot", index, "col");
    const cellLabel = formatCellLabel({ row, col });
    if (addUniqueKey(cellKeys, `${boxId} ${cellLabel}`)) return;
    const message = `cell ${cellLabel} of box ${boxId} holds two aliquots`;
    throw new RuleError("ARCHIVE_CELL_CONFLICT", message, { cellLabel, boxName: box.name });
  });
}

function assertUniqueNumbers(aliquots) {
  const numberKeys = new Set();
  aliquots.forEach(({ sampleId, number }, index) => {
    if (number === null || addUniqueKey(numberKeys, `${sampleId} ${number}`)) return;
    throw createRecordError("aliquot", index, "number");
  });
}

function assertUniqueBarcodes({ boxes, samples, aliquots }) {
  const barcodeKeys = new Set();
  for (const { id, barcode } of [...boxes, ...samples, ...aliquots]) {
    if (barcode === null || addUniqueKey(barcodeKeys, getBarcodeKey(barcode))) continue;
    const message = `record ${id} has the barcode of an earlier record`;
    throw new RuleError("ARCHIVE_BARCODE_CONFLICT", message, { barcode });
  }
}

export function assertConsistentInventory(inventory) {
  assertUniqueIds(inventory);
  assertParentsExist("rack", inventory.racks, "freezerId", inventory.freezers);
  assertParentsExist("box", inventory.boxes, "rackId", inventory.racks);
  assertParentsExist("aliquot", inventory.aliquots, "sampleId", inventory.samples);
  assertSlots(inventory);
  assertCells(inventory);
  assertUniqueNumbers(inventory.aliquots);
  assertUniqueBarcodes(inventory);
}
