import { addHours } from "date-fns";

import { deleteAliquots, updateAliquot } from "@/services/aliquotService";
import {
  checkOutAliquots,
  consumeAliquots,
  moveAliquots,
  returnAliquots,
  setDueDate,
} from "@/services/custodyService";

import {
  arePositionsFree,
  findById,
  getPositionKey,
  isBarcodeFree,
  logEvents,
  pickBarcode,
  pickId,
  removeRecords,
} from "./inventoryModel";

const STORED = ["in", "out"];
const RETURNABLE = ["out", "consumed"];
const ANY_STATUS = ["in", "out", "consumed"];

const findAliquots = (model, ids) => ids.map((id) => findById(model.aliquots, id));
const listIds = (requests) => requests.map((request) => request.aliquotId);
const getPosition = ({ boxId, row, col }) => ({ boxId, row, col });
const isValidVolume = (volume) => !(volume < 0);
const isValidDueAt = (model, dueAt) => dueAt === null || new Date(dueAt) > model.now;

function haveStatus(model, ids, statuses) {
  return findAliquots(model, ids).every((aliquot) => statuses.includes(aliquot?.status));
}

/** Returns up to three distinct ids, mostly of aliquots that have one of `statuses`. */
function pickAliquotIds(model, random, statuses) {
  const eligible = model.aliquots.filter((aliquot) => statuses.includes(aliquot.status));
  const ids = Array.from({ length: random.getInteger(1, 3) }, () =>
    pickId(random, random.getFraction() < 0.85 ? eligible : model.aliquots),
  );
  return [...new Set(ids)];
}

/** Often returns the cell of one of `batchIds`, which makes swaps and rotations likely. */
function pickPosition(model, random, batchIds) {
  const batchAliquot = findById(model.aliquots, random.pickItem(batchIds));
  if (batchAliquot?.boxId && random.getFraction() < 0.5) return getPosition(batchAliquot);
  const cell = { row: random.getInteger(0, 2), col: random.getInteger(0, 2) };
  return { boxId: pickId(random, model.boxes), ...cell };
}

function pickDueAt(model, random) {
  const hourOffset = random.pickItem([null, 0, 1, 24, 48]);
  return hourOffset === null ? null : addHours(model.now, hourOffset).toISOString();
}

function changeAliquots(model, ids, eventType, fields) {
  const aliquots = findAliquots(model, ids);
  aliquots.forEach((aliquot) => Object.assign(aliquot, fields));
  logEvents(model, eventType, aliquots);
}

function changesVolume(aliquot, { volume, volumeUnit }) {
  return aliquot.volume !== volume || aliquot.volumeUnit !== volumeUnit;
}

export const CUSTODY_ACTIONS = {
  checkOutAliquots: {
    run: checkOutAliquots,
    buildInput: (model, random) => ({
      aliquotIds: pickAliquotIds(model, random, ["in"]),
      holder: random.pickItem(["Bench 1", "Bench 2", "Bench 3", ""]),
      dueAt: pickDueAt(model, random),
    }),
    isAllowed: (model, { aliquotIds, holder, dueAt }) =>
      haveStatus(model, aliquotIds, ["in"]) && holder !== "" && isValidDueAt(model, dueAt),
    apply: (model, { aliquotIds, ...fields }) =>
      changeAliquots(model, aliquotIds, "checkout", { ...fields, status: "out" }),
  },
  returnAliquots: {
    run: returnAliquots,
    buildInput: (model, random) => ({
      returns: pickAliquotIds(model, random, RETURNABLE).map((aliquotId, _, ids) => ({
        aliquotId,
        position: random.pickItem([undefined, pickPosition(model, random, ids)]),
        volume: random.pickItem([undefined, undefined, null, 0, 0.25, 40, 500, -1]),
      })),
    }),
    isAllowed(model, { returns }) {
      if (!haveStatus(model, listIds(returns), RETURNABLE)) return false;
      const aliquots = findAliquots(model, listIds(returns));
      const positions = returns.map(({ position }, index) => position ?? aliquots[index]);
      const hasValidVolumes = returns.every(({ volume }) => isValidVolume(volume));
      return hasValidVolumes && arePositionsFree(model, positions, aliquots);
    },
    apply(model, { returns }) {
      for (const { aliquotId, position, volume } of returns) {
        const fields = { status: "in", holder: null, dueAt: null, ...position };
        if (volume !== undefined) fields.volume = volume;
        changeAliquots(model, [aliquotId], "return", fields);
      }
    },
  },
  moveAliquots: {
    run: moveAliquots,
    buildInput: (model, random) => ({
      moves: pickAliquotIds(model, random, STORED).map((aliquotId, _, ids) => ({
        aliquotId,
        ...pickPosition(model, random, ids),
      })),
    }),
    isAllowed: (model, { moves }) =>
      haveStatus(model, listIds(moves), STORED) &&
      arePositionsFree(model, moves, findAliquots(model, listIds(moves))),
    apply(model, { moves }) {
      for (const { aliquotId, ...position } of moves) {
        if (getPositionKey(position) !== getPositionKey(findById(model.aliquots, aliquotId))) {
          changeAliquots(model, [aliquotId], "move", position);
        }
      }
    },
  },
  setDueDate: {
    run: setDueDate,
    buildInput: (model, random) => ({
      aliquotId: pickAliquotIds(model, random, ["out"])[0],
      dueAt: pickDueAt(model, random),
    }),
    isAllowed: (model, { aliquotId, dueAt }) =>
      haveStatus(model, [aliquotId], ["out"]) && isValidDueAt(model, dueAt),
    apply: (model, { aliquotId, dueAt }) =>
      Object.assign(findById(model.aliquots, aliquotId), { dueAt }),
  },
  updateAliquot: {
    run: updateAliquot,
    buildInput: (model, random) => ({
      aliquotId: pickId(random, model.aliquots),
      barcode: pickBarcode(random),
      volume: random.pickItem([null, 0, 0.1, 200, -1]),
      volumeUnit: random.pickItem(["µL", "mL"]),
    }),
    isAllowed(model, { aliquotId, ...fields }) {
      const aliquot = findById(model.aliquots, aliquotId);
      if (!aliquot || (aliquot.status === "consumed" && changesVolume(aliquot, fields))) {
        return false;
      }
      return isValidVolume(fields.volume) && isBarcodeFree(model, fields.barcode, aliquotId);
    },
    apply(model, { aliquotId, ...fields }) {
      const aliquot = findById(model.aliquots, aliquotId);
      if (changesVolume(aliquot, fields)) logEvents(model, "volume", [aliquot]);
      Object.assign(aliquot, fields);
    },
  },
  consumeAliquots: {
    run: consumeAliquots,
    buildInput: (model, random) => ({ aliquotIds: pickAliquotIds(model, random, STORED) }),
    isAllowed: (model, { aliquotIds }) => haveStatus(model, aliquotIds, STORED),
    apply: (model, { aliquotIds }) =>
      changeAliquots(model, aliquotIds, "consumed", {
        status: "consumed",
        volume: 0,
        boxId: null,
        row: null,
        col: null,
        holder: null,
        dueAt: null,
      }),
  },
  deleteAliquots: {
    run: deleteAliquots,
    buildInput: (model, random) => ({ aliquotIds: pickAliquotIds(model, random, ANY_STATUS) }),
    isAllowed: (model, { aliquotIds }) => haveStatus(model, aliquotIds, ANY_STATUS),
    apply(model, { aliquotIds }) {
      logEvents(model, "deleted", findAliquots(model, aliquotIds));
      removeRecords(model, "aliquots", findAliquots(model, aliquotIds));
    },
  },
};
