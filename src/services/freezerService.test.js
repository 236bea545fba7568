import { deleteFreezer, getFreezer, listFreezers, updateFreezer } from "@/services/freezerService";
import { getRecordCounts } from "@/services/planService";

import {
  createTestAliquot,
  createTestBox,
  createTestFreezer,
  createTestRack,
} from "../../test/factories";
import { createTestContext } from "../../test/testContext";

let context;

beforeEach(async () => {
  context = await createTestContext();
});

async function createFreezerWithBox() {
  const freezer = await createTestFreezer(context);
  const rack = await createTestRack(context, { freezer });
  return { freezerId: freezer.id, box: await createTestBox(context, { rack }) };
}

test("lists freezers in natural order", async () => {
  await createTestFreezer(context, { name: "ULT-10" });
  await createTestFreezer(context, { name: "ULT-2" });

  expect(await listFreezers(context)).toMatchObject([{ name: "ULT-2" }, { name: "ULT-10" }]);
});

test("lists an empty freezer with zero counts", async () => {
  await createTestFreezer(context);

  expect(await listFreezers(context)).toMatchObject([
    { rackCount: 0, cellCount: 0, occupiedCount: 0, outCount: 0, overdueCount: 0 },
  ]);
});

test("counts reserved cells as occupied, over the cells of the boxes that exist", async () => {
  const { box } = await createFreezerWithBox();
  await createTestAliquot(context, { box, cell: "A1" });
  await createTestAliquot(context, { box, cell: "A2", status: "out" });
  await createTestAliquot(context, { box, cell: "A3", status: "consumed" });

  expect(await listFreezers(context)).toMatchObject([
    { rackCount: 1, cellCount: 81, occupiedCount: 2, outCount: 1 },
  ]);
});

test("counts an aliquot as overdue once its due date passes", async () => {
  const { freezerId } = await createTestAliquot(context, {
    status: "out",
    dueAt: "2027-01-11T00:00:00.000Z",
  });

  context.clock.setNow("2027-01-11T00:00:00.001Z");

  expect(await getFreezer(context, { freezerId })).toMatchObject({
    overdueCount: 1,
    racks: [{ overdueCount: 1 }],
  });
});

test("returns a freezer's racks in natural order", async () => {
  const freezer = await createTestFreezer(context);
  await createTestRack(context, { freezer, name: "Rack 10" });
  await createTestRack(context, { freezer, name: "Rack 2" });

  const { racks } = await getFreezer(context, { freezerId: freezer.id });

  expect(racks.map((rack) => rack.name)).toEqual(["Rack 2", "Rack 10"]);
});

test("saves edited fields", async () => {
  const { id: freezerId } = await createTestFreezer(context);
  const fields = { name: "Dewar A", location: "Cryo store", tempC: -196, notes: "Top up weekly" };

  await updateFreezer(context, { freezerId, ...fields });

  expect(await getFreezer(context, { freezerId })).toMatchObject(fields);
});

test("refuses to delete a freezer with aliquots, and counts them", async () => {
  const { freezerId, box } = await createFreezerWithBox();
  await createTestAliquot(context, { box, cell: "A1" });
  await createTestAliquot(context, { box, cell: "A2", status: "out" });

  await expect(deleteFreezer(context, { freezerId })).rejects.toMatchObject({
    code: "CONTAINER_NOT_EMPTY",
    params: { name: "ULT-1", count: 2 },
  });
});

test("deletes an empty freezer with its racks and boxes", async () => {
  const { freezerId } = await createFreezerWithBox();

  await deleteFreezer(context, { freezerId });

  expect(await getRecordCounts(context)).toMatchObject({ freezer: 0, rack: 0, box: 0 });
});

test("refuses to edit a freezer that does not exist", async () => {
  const result = updateFreezer(context, { freezerId: "missing", name: "ULT-1" });

  await expect(result).rejects.toMatchObject({ code: "NOT_FOUND" });
});
