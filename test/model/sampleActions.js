import { createAliquotInNextCell, createAliquots } from "@/services/intakeService";
import { createSample, deleteSample, updateSample } from "@/services/sampleService";

import {
  arePositionsFree,
  canCreate,
  findById,
  isBarcodeFree,
  logEvents,
  pickBarcode,
  pickId,
  removeRecords,
} from "./inventoryModel";

const listSampleAliquots = (model, sampleId) =>
  model.aliquots.filter((aliquot) => aliquot.sampleId === sampleId);

function pickSampleFields(random) {
  return { name: `Sample ${random.getInteger(1, 99)}`, barcode: pickBarcode(random) };
}

function pickIntakeFields(model, random) {
  return {
    sampleId: pickId(random, model.samples),
    boxId: pickId(random, model.boxes),
    barcode: pickBarcode(random),
    volume: random.pickItem([null, 0.1, 200]),
    volumeUnit: random.pickItem(["µL", "mL"]),
  };
}

function findFirstEmptyCell(model, boxId) {
  const { rows = 0, cols = 0 } = findById(model.boxes, boxId) ?? {};
  return Array.from({ length: rows * cols }, (_, index) => ({
    row: Math.floor(index / cols),
    col: index % cols,
  })).find((cell) => arePositionsFree(model, [{ boxId, ...cell }]));
}

function isIntakeAllowed(model, { sampleId, barcode }) {
  return findById(model.samples, sampleId) && isBarcodeFree(model, barcode);
}

function addAliquot(model, fields) {
  const sample = findById(model.samples, fields.sampleId);
  const number = sample.nextAliquotNumber;
  sample.nextAliquotNumber += 1;
  model.aliquots.push({ ...fields, number, status: "in", holder: null, dueAt: null });
  logEvents(model, "created", [fields]);
}

export const SAMPLE_ACTIONS = {
  createSample: {
    run: createSample,
    buildInput: (_, random) => pickSampleFields(random),
    isAllowed: (model, { barcode }) => isBarcodeFree(model, barcode) && canCreate(model, "samples"),
    apply: (model, input, { id }) => model.samples.push({ ...input, id, nextAliquotNumber: 1 }),
  },
  updateSample: {
    run: updateSample,
    buildInput: (model, random) => ({
      sampleId: pickId(random, model.samples),
      ...pickSampleFields(random),
    }),
    isAllowed: (model, { sampleId, barcode }) =>
      findById(model.samples, sampleId) && isBarcodeFree(model, barcode, sampleId),
    apply: (model, { sampleId, ...fields }) =>
      Object.assign(findById(model.samples, sampleId), fields),
  },
  deleteSample: {
    run: deleteSample,
    buildInput: (model, random) => ({ sampleId: pickId(random, model.samples) }),
    isAllowed: (model, { sampleId }) =>
      findById(model.samples, sampleId) &&
      listSampleAliquots(model, sampleId).every((aliquot) => aliquot.status === "consumed"),
    apply(model, { sampleId }) {
      logEvents(model, "deleted", listSampleAliquots(model, sampleId));
      removeRecords(model, "aliquots", listSampleAliquots(model, sampleId));
      removeRecords(model, "samples", [findById(model.samples, sampleId)]);
    },
  },
  createAliquots: {
    run: createAliquots,
    buildInput: (model, random) => ({
      ...pickIntakeFields(model, random),
      cells: Array.from({ length: random.getInteger(1, 3) }, () => ({
        row: random.getInteger(0, 2),
        col: random.getInteger(0, 2),
      })),
    }),
    isAllowed(model, { cells, ...fields }) {
      const positions = cells.map((cell) => ({ boxId: fields.boxId, ...cell }));
      const isBarcodeShared = fields.barcode && cells.length > 1;
      return (
        isIntakeAllowed(model, fields) && !isBarcodeShared && arePositionsFree(model, positions)
      );
    },
    apply: (model, { cells, ...fields }, created) =>
      cells.forEach((cell, index) =>
        addAliquot(model, { ...fields, ...cell, id: created[index].id }),
      ),
  },
  createAliquotInNextCell: {
    run: createAliquotInNextCell,
    buildInput: pickIntakeFields,
    isAllowed: (model, input) =>
      isIntakeAllowed(model, input) && findFirstEmptyCell(model, input.boxId),
    apply: (model, input, { id }) =>
      addAliquot(model, { ...input, ...findFirstEmptyCell(model, input.boxId), id }),
  },
};
