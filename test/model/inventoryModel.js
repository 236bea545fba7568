// A plain in-memory inventory that restates the rules without the services' code.

const FREE_LIMITS = { freezers: 1, racks: 3, boxes: 5, samples: 30 };
const BARCODES = ["X1", "X2", "X3", "X4", "X5", "X6"];

export function createModel() {
  return {
    isPro: true,
    now: new Date("2027-01-10T16:00:00.000Z"),
    freezers: [],
    racks: [],
    boxes: [],
    samples: [],
    aliquots: [],
    /** `{ aliquotId, type }` in insertion order. */
    events: [],
  };
}

export function findById(records, id) {
  return records.find((record) => record.id === id);
}

/** Returns the id of a record, or now and then one that does not exist. */
export function pickId(random, records) {
  const isMissing = records.length === 0 || random.getFraction() < 0.03;
  return isMissing ? "missing" : random.pickItem(records).id;
}

export function pickBarcode(random) {
  return random.getFraction() < 0.3 ? random.pickItem(BARCODES) : null;
}

export function isBarcodeFree(model, barcode, recordId) {
  const owners = [...model.boxes, ...model.samples, ...model.aliquots];
  return !barcode || !owners.some((owner) => owner.barcode === barcode && owner.id !== recordId);
}

export function canCreate(model, collection) {
  const isAboveLimit = Object.entries(FREE_LIMITS).some(
    ([name, limit]) => model[name].length > limit,
  );
  return model.isPro || (!isAboveLimit && model[collection].length < FREE_LIMITS[collection]);
}

export function listAliquotsInBoxes(model, boxes) {
  return model.aliquots.filter((aliquot) => findById(boxes, aliquot.boxId));
}

export function removeRecords(model, collection, records) {
  model[collection] = model[collection].filter((record) => !records.includes(record));
}

export function logEvents(model, type, aliquots) {
  model.events.push(...aliquots.map((aliquot) => ({ aliquotId: aliquot.id, type })));
}

export function getPositionKey({ boxId, row, col }) {
  return `${boxId} ${row} ${col}`;
}

/** Whether `positions` exist and are distinct and empty once `leavingAliquots` have left. */
export function arePositionsFree(model, positions, leavingAliquots = []) {
  const usedKeys = model.aliquots
    .filter((aliquot) => !leavingAliquots.includes(aliquot))
    .map(getPositionKey);
  const keys = positions.map(getPositionKey);
  return positions.every(({ boxId, row, col }, index) => {
    const box = findById(model.boxes, boxId);
    const isUnused = !usedKeys.includes(keys[index]) && keys.indexOf(keys[index]) === index;
    return box && row < box.rows && col < box.cols && isUnused;
  });
}
