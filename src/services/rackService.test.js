import { listCustodyEvents } from "@/services/custodyLogService";
import { getRecordCounts } from "@/services/planService";
import { deleteRack, getRack, listRacks, moveRack, updateRack } from "@/services/rackService";

import {
  createTestAliquot,
  createTestBox,
  createTestFreezer,
  createTestRack,
} from "../../test/factories";
import { createTestContext } from "../../test/testContext";

let context;
let rack;
let box;

beforeEach(async () => {
  context = await createTestContext();
  rack = await createTestRack(context);
  box = await createTestBox(context, { rack, slotIndex: 2 });
});

const listMoves = async () => (await listCustodyEvents(context, { types: ["move"] })).items;

test("returns a rack's boxes in slot order with their thumbnail cells", async () => {
  await createTestBox(context, { rack, slotIndex: 0 });
  await createTestAliquot(context, { box, cell: "B3", status: "out" });

  expect((await getRack(context, { rackId: rack.id })).boxes).toMatchObject([
    { slotIndex: 0, aliquots: [] },
    { slotIndex: 2, aliquots: [{ row: 1, col: 2, status: "out", colorIndex: 0 }] },
  ]);
});

test("lists racks by freezer with their used slots", async () => {
  await createTestRack(context, { freezer: await createTestFreezer(context, { name: "Dewar" }) });

  expect(await listRacks(context)).toMatchObject([
    { freezerName: "Dewar", usedSlotIndexes: [] },
    { freezerName: "ULT-1", usedSlotIndexes: [2] },
  ]);
});

test("shrinks a rack to its last used slot", async () => {
  await updateRack(context, { rackId: rack.id, name: rack.name, slotCount: 3 });

  expect(await getRack(context, { rackId: rack.id })).toMatchObject({ slotCount: 3 });
});

test("refuses to shrink a rack past its last used slot", async () => {
  const result = updateRack(context, { rackId: rack.id, name: rack.name, slotCount: 2 });

  await expect(result).rejects.toMatchObject({
    code: "RACK_TOO_SMALL",
    params: { field: "slotCount", minimum: 3 },
  });
});

test("logs a move with both slots for each aliquot of a moved rack", async () => {
  await createTestAliquot(context, { box, cell: "B3", status: "out" });
  const freezer = await createTestFreezer(context, { name: "ULT-2" });

  await moveRack(context, { rackId: rack.id, freezerId: freezer.id });

  expect(await listMoves()).toMatchObject([
    {
      fromPath: "ULT-1 / Rack B / Plasma 2026 (slot 3) / B3",
      toPath: "ULT-2 / Rack B / Plasma 2026 (slot 3) / B3",
    },
  ]);
});

test("logs nothing for a move to the rack's own freezer", async () => {
  await createTestAliquot(context, { box });

  await moveRack(context, { rackId: rack.id, freezerId: rack.freezerId });

  expect(await listMoves()).toEqual([]);
});

test("refuses to delete a rack with a reserved cell", async () => {
  await createTestAliquot(context, { box, status: "out" });

  await expect(deleteRack(context, { rackId: rack.id })).rejects.toMatchObject({
    code: "CONTAINER_NOT_EMPTY",
    params: { count: 1 },
  });
});

test("deletes an empty rack with its boxes", async () => {
  await deleteRack(context, { rackId: rack.id });

  expect(await getRecordCounts(context)).toMatchObject({ freezer: 1, rack: 0, box: 0 });
});
