import {
  deleteBox,
  getBox,
  listBoxes,
  listBoxesByIds,
  moveBox,
  updateBox,
} from "@/services/boxService";
import { listCustodyEvents } from "@/services/custodyLogService";
import { formatCellLabel } from "@/utils/cell";

import { createTestAliquot, createTestBox, createTestRack } from "../../test/factories";
import { createTestContext } from "../../test/testContext";

let context;
let rack;
let box;

beforeEach(async () => {
  context = await createTestContext();
  rack = await createTestRack(context);
  box = await createTestBox(context, { rack });
});

const editBox = (fields) => updateBox(context, { ...box, boxId: box.id, ...fields });
const loadBox = () => getBox(context, { boxId: box.id });

describe("reading", () => {
  test("returns a box's aliquots in cell order", async () => {
    for (const cell of ["B1", "A9", "A2"]) await createTestAliquot(context, { box, cell });

    expect((await loadBox()).aliquots.map(formatCellLabel)).toEqual(["A2", "A9", "B1"]);
  });

  test("lists all boxes by slot within a rack", async () => {
    await createTestBox(context, { rack, slotIndex: 5 });
    await createTestBox(context, { rack, slotIndex: 3 });

    expect((await listBoxes(context)).map((listed) => listed.slotIndex)).toEqual([0, 3, 5]);
  });

  test("lists the requested boxes in the requested order and skips deleted ones", async () => {
    const other = await createTestBox(context, { rack, slotIndex: 1 });

    const boxes = await listBoxesByIds(context, { boxIds: [other.id, "missing", box.id] });

    expect(boxes).toMatchObject([{ id: other.id }, { id: box.id }]);
  });
});

describe("slots", () => {
  test("refuses a second box in a slot", async () => {
    await expect(createTestBox(context, { rack, slotIndex: 0 })).rejects.toMatchObject({
      code: "SLOT_OCCUPIED",
      params: { slotNumber: 1 },
    });
  });

  test.each([-1, 8, 1.5, null, undefined])("refuses the slot index %s", async (slotIndex) => {
    await expect(createTestBox(context, { rack, slotIndex })).rejects.toMatchObject({
      code: "SLOT_OUTSIDE_RACK",
    });
  });
});

describe("editing", () => {
  test("shrinks a box to its last occupied cell", async () => {
    await createTestAliquot(context, { box, cell: "B3" });

    await editBox({ rows: 2, cols: 3 });

    expect(await loadBox()).toMatchObject({ rows: 2, cols: 3, cellCount: 6 });
  });

  test.each([
    ["in", "rows", 1],
    ["out", "cols", 2],
  ])("refuses to cut off an aliquot that is %s by fewer %s", async (status, field, size) => {
    await createTestAliquot(context, { box, cell: "B3", status });

    await expect(editBox({ [field]: size })).rejects.toMatchObject({
      code: "BOX_TOO_SMALL",
      params: { field, cellLabel: "B3", minimumRows: 2, minimumCols: 3 },
    });
  });

  test("returns the edited box as the next read gives it", async () => {
    await createTestAliquot(context, { box });

    expect(await editBox({ name: "Serum", rows: 5 })).toEqual(await loadBox());
  });
});

describe("moving", () => {
  test("logs both slots for a move within the rack", async () => {
    await createTestAliquot(context, { box, cell: "B3" });

    await moveBox(context, { boxId: box.id, rackId: rack.id, slotIndex: 2 });

    expect((await listCustodyEvents(context, { types: ["move"] })).items).toMatchObject([
      {
        fromPath: "ULT-1 / Rack B / Plasma 2026 (slot 1) / B3",
        toPath: "ULT-1 / Rack B / Plasma 2026 (slot 3) / B3",
      },
    ]);
  });

  test("takes reservations to the other rack", async () => {
    await createTestAliquot(context, { box, status: "out" });
    const target = await createTestRack(context, { name: "Rack C" });

    await moveBox(context, { boxId: box.id, rackId: target.id, slotIndex: 0 });

    expect((await loadBox()).aliquots).toMatchObject([{ status: "out", rackName: "Rack C" }]);
  });

  test("refuses a slot that holds another box", async () => {
    await createTestBox(context, { rack, slotIndex: 1 });

    const result = moveBox(context, { boxId: box.id, rackId: rack.id, slotIndex: 1 });

    await expect(result).rejects.toMatchObject({ code: "SLOT_OCCUPIED" });
  });
});

describe("deleting", () => {
  test.each(["in", "out"])("refuses while an aliquot is %s", async (status) => {
    await createTestAliquot(context, { box, status });

    await expect(deleteBox(context, { boxId: box.id })).rejects.toMatchObject({
      code: "CONTAINER_NOT_EMPTY",
      params: { count: 1 },
    });
  });

  test("is not blocked by a consumed aliquot", async () => {
    await createTestAliquot(context, { box, status: "consumed" });

    await deleteBox(context, { boxId: box.id });

    expect(await loadBox()).toBeNull();
  });
});
