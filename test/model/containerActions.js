import { createBox, deleteBox, moveBox, updateBox } from "@/services/boxService";
import { createFreezer, deleteFreezer, updateFreezer } from "@/services/freezerService";
import { createRack, deleteRack, moveRack, updateRack } from "@/services/rackService";

import {
  canCreate,
  findById,
  isBarcodeFree,
  listAliquotsInBoxes,
  logEvents,
  pickBarcode,
  pickId,
  removeRecords,
} from "./inventoryModel";

// An action has the service to `run`, a random input that may be illegal, the model's verdict on
// that input, and the model's own version of the change.

const pickName = (random) => `Name ${random.getInteger(1, 99)}`;
const listRackBoxes = (model, rackId) => model.boxes.filter((box) => box.rackId === rackId);
const listFreezerRacks = (model, id) => model.racks.filter((rack) => rack.freezerId === id);
const listFreezerBoxes = (model, id) =>
  listFreezerRacks(model, id).flatMap((rack) => listRackBoxes(model, rack.id));
const listBoxAliquots = (model, boxId) => listAliquotsInBoxes(model, [{ id: boxId }]);

function pickBoxFields(random) {
  const size = { rows: random.getInteger(1, 4), cols: random.getInteger(2, 4) };
  return { name: pickName(random), ...size, barcode: pickBarcode(random) };
}

function pickSlot(model, random) {
  return { rackId: pickId(random, model.racks), slotIndex: random.getInteger(0, 2) };
}

function isSlotFree(model, { rackId, slotIndex, boxId }) {
  const isTaken = listRackBoxes(model, rackId).some(
    (box) => box.slotIndex === slotIndex && box.id !== boxId,
  );
  return slotIndex < findById(model.racks, rackId)?.slotCount && !isTaken;
}

export const CONTAINER_ACTIONS = {
  createFreezer: {
    run: createFreezer,
    buildInput: (_, random) => ({ name: pickName(random) }),
    isAllowed: (model) => canCreate(model, "freezers"),
    apply: (model, input, { id }) => model.freezers.push({ ...input, id }),
  },
  updateFreezer: {
    run: updateFreezer,
    buildInput: (model, random) => ({
      freezerId: pickId(random, model.freezers),
      name: random.pickItem([pickName(random), " "]),
    }),
    isAllowed: (model, { freezerId, name }) => findById(model.freezers, freezerId) && name !== " ",
    apply: (model, { freezerId, name }) =>
      Object.assign(findById(model.freezers, freezerId), { name }),
  },
  deleteFreezer: {
    run: deleteFreezer,
    buildInput: (model, random) => ({ freezerId: pickId(random, model.freezers) }),
    isAllowed: (model, { freezerId }) =>
      findById(model.freezers, freezerId) &&
      listAliquotsInBoxes(model, listFreezerBoxes(model, freezerId)).length === 0,
    apply(model, { freezerId }) {
      removeRecords(model, "boxes", listFreezerBoxes(model, freezerId));
      removeRecords(model, "racks", listFreezerRacks(model, freezerId));
      removeRecords(model, "freezers", [findById(model.freezers, freezerId)]);
    },
  },
  createRack: {
    run: createRack,
    buildInput: (model, random) => ({
      freezerId: pickId(random, model.freezers),
      name: pickName(random),
      slotCount: random.getInteger(2, 4),
    }),
    isAllowed: (model, { freezerId }) =>
      findById(model.freezers, freezerId) && canCreate(model, "racks"),
    apply: (model, input, { id }) => model.racks.push({ ...input, id }),
  },
  updateRack: {
    run: updateRack,
    buildInput: (model, random) => ({
      rackId: pickId(random, model.racks),
      name: pickName(random),
      slotCount: random.getInteger(1, 4),
    }),
    isAllowed: (model, { rackId, slotCount }) =>
      findById(model.racks, rackId) &&
      listRackBoxes(model, rackId).every((box) => box.slotIndex < slotCount),
    apply: (model, { rackId, ...fields }) => Object.assign(findById(model.racks, rackId), fields),
  },
  moveRack: {
    run: moveRack,
    buildInput: (model, random) => ({
      rackId: pickId(random, model.racks),
      freezerId: pickId(random, model.freezers),
    }),
    isAllowed: (model, { rackId, freezerId }) =>
      findById(model.racks, rackId) && findById(model.freezers, freezerId),
    apply(model, { rackId, freezerId }) {
      const rack = findById(model.racks, rackId);
      if (rack.freezerId === freezerId) return;
      rack.freezerId = freezerId;
      logEvents(model, "move", listAliquotsInBoxes(model, listRackBoxes(model, rackId)));
    },
  },
  deleteRack: {
    run: deleteRack,
    buildInput: (model, random) => ({ rackId: pickId(random, model.racks) }),
    isAllowed: (model, { rackId }) =>
      findById(model.racks, rackId) &&
      listAliquotsInBoxes(model, listRackBoxes(model, rackId)).length === 0,
    apply(model, { rackId }) {
      removeRecords(model, "boxes", listRackBoxes(model, rackId));
      removeRecords(model, "racks", [findById(model.racks, rackId)]);
    },
  },
  createBox: {
    run: createBox,
    buildInput: (model, random) => ({ ...pickSlot(model, random), ...pickBoxFields(random) }),
    isAllowed: (model, input) =>
      isSlotFree(model, input) && isBarcodeFree(model, input.barcode) && canCreate(model, "boxes"),
    apply: (model, input, { id }) => model.boxes.push({ ...input, id }),
  },
  updateBox: {
    run: updateBox,
    buildInput: (model, random) => ({
      boxId: pickId(random, model.boxes),
      ...pickBoxFields(random),
    }),
    isAllowed: (model, { boxId, rows, cols, barcode }) =>
      findById(model.boxes, boxId) &&
      isBarcodeFree(model, barcode, boxId) &&
      listBoxAliquots(model, boxId).every(({ row, col }) => row < rows && col < cols),
    apply: (model, { boxId, ...fields }) => Object.assign(findById(model.boxes, boxId), fields),
  },
  moveBox: {
    run: moveBox,
    buildInput: (model, random) => ({
      boxId: pickId(random, model.boxes),
      ...pickSlot(model, random),
    }),
    isAllowed: (model, input) => findById(model.boxes, input.boxId) && isSlotFree(model, input),
    apply(model, { boxId, rackId, slotIndex }) {
      const box = findById(model.boxes, boxId);
      if (box.rackId === rackId && box.slotIndex === slotIndex) return;
      Object.assign(box, { rackId, slotIndex });
      logEvents(model, "move", listBoxAliquots(model, boxId));
    },
  },
  deleteBox: {
    run: deleteBox,
    buildInput: (model, random) => ({ boxId: pickId(random, model.boxes) }),
    isAllowed: (model, { boxId }) =>
      findById(model.boxes, boxId) && listBoxAliquots(model, boxId).length === 0,
    apply: (model, { boxId }) => removeRecords(model, "boxes", [findById(model.boxes, boxId)]),
  },
};
