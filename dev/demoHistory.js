import { addDays, endOfDay } from "date-fns";

import { deleteAliquots, updateAliquot } from "@/services/aliquotService";
import {
  checkOutAliquots,
  consumeAliquots,
  moveAliquots,
  returnAliquots,
} from "@/services/custodyService";
import { parseCellLabel } from "@/utils/cell";
import { buildDueAt } from "@/utils/dueDate";

/** Returns today's instant at the given time, or one before midnight if that time has passed. */
function buildDueToday(now, hours, minutes) {
  const dueAt = buildDueAt(now, hours, minutes);
  if (new Date(dueAt) > now) return dueAt;
  return new Date((now.getTime() + endOfDay(now).getTime()) / 2).toISOString();
}

function createActions({ getContextAt, getAliquot }) {
  const getIds = (names) => names.map((name) => getAliquot(name).id);
  const getPosition = (name, cell) => ({ boxId: getAliquot(name).boxId, ...parseCellLabel(cell) });
  return {
    checkOut: (time, names, holder, purpose, dueAt) =>
      checkOutAliquots(getContextAt(time), { aliquotIds: getIds(names), holder, purpose, dueAt }),
    returnToBox: (time, names, volume, cell) =>
      returnAliquots(getContextAt(time), {
        returns: names.map((name) => ({
          aliquotId: getAliquot(name).id,
          position: cell && getPosition(name, cell),
          volume,
        })),
      }),
    move: (time, name, cell) =>
      moveAliquots(getContextAt(time), {
        moves: [{ aliquotId: getAliquot(name).id, ...getPosition(name, cell) }],
      }),
    setVolume(time, name, volume) {
      const { id, barcode, volumeUnit } = getAliquot(name);
      return updateAliquot(getContextAt(time), { aliquotId: id, barcode, volume, volumeUnit });
    },
    consume: (time, names) => consumeAliquots(getContextAt(time), { aliquotIds: getIds(names) }),
    delete: (time, names) => deleteAliquots(getContextAt(time), { aliquotIds: getIds(names) }),
  };
}

/** Runs the last weeks' custody actions. A time is `[daysAgo, hours, minutes]`. */
export async function runDemoHistory(lab) {
  const actions = createActions(lab);
  const getDueAt = (dayOffset) => buildDueAt(addDays(lab.now, dayOffset));
  const hek3 = ["HEK293T P12 aliquot 3"];
  const hek7 = ["HEK293T P12 aliquot 7"];
  const primers = ["GAPDH forward aliquot 2", "GAPDH reverse aliquot 2"];
  const sera = [1, 2, 3].map((number) => `Serum pool B aliquot ${number}`);

  await actions.checkOut([27, 10, 5], primers, "Bench 1", "qPCR");
  await actions.returnToBox([27, 12, 40], primers, 80);
  await actions.consume([25, 16, 10], ["HeLa P8 aliquot 4", "CHO-K1 P9 aliquot 11"]);
  await actions.checkOut([23, 14, 20], hek3, "Bench 1", "Mycoplasma test");
  await actions.returnToBox([23, 15, 2], hek3, 160, "B8");
  await actions.move([23, 15, 4], "Plasma lot 7 aliquot 4", "A4");
  await actions.checkOut([19, 9, 15], hek7, "Tissue culture", "Thaw for expansion");
  await actions.consume([19, 11, 30], hek7);
  await actions.delete([16, 13, 48], ["Liver RNA aliquot 7"]);
  await actions.consume([13, 10, 22], ["Anti-actin aliquot 13", "ACTB forward aliquot 5"]);
  await actions.setVolume([11, 15, 35], "Liver RNA aliquot 2", 35);
  await actions.move([9, 11, 8], "Kidney RNA aliquot 6", "D1");
  await actions.checkOut([6, 8, 55], ["Ladder 1 kb aliquot 1"], "Bench 1", "Gel electrophoresis");
  await actions.consume([5, 16, 45], ["Plasma lot 7 aliquot 8"]);
  await actions.checkOut([4, 9, 41], hek3, "Bench 2", "Transfection", getDueAt(-2));
  await actions.checkOut([3, 13, 10], sera, "Assay room", "ELISA", getDueAt(-2));
  await actions.returnToBox([2, 10, 26], sera, 150);
  await actions.checkOut([2, 14, 2], ["Taq mix aliquot 8"], "Imaging core", "PCR", getDueAt(4));
  await actions.checkOut(
    [1, 9, 12],
    ["Plasma lot 7 aliquot 5"],
    "Bench 1",
    "ELISA",
    buildDueToday(lab.now, 17, 0),
  );
  await actions.checkOut(
    [1, 16, 30],
    ["Anti-GFP aliquot 3"],
    "Bench 2",
    "Western blot",
    buildDueToday(lab.now, 18, 30),
  );
}
