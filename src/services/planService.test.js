import { checkOutAliquots } from "@/services/custodyService";
import { deleteFreezer, updateFreezer } from "@/services/freezerService";
import { checkCanCreate, getRecordCounts } from "@/services/planService";

import {
  createTestAliquot,
  createTestBatch,
  createTestBox,
  createTestFreezer,
  createTestRack,
  createTestSample,
} from "../../test/factories";
import { createTestContext } from "../../test/testContext";

let freeContext;
let paidContext;
let freezer;
let rack;
let box;
let sample;

// One record of each kind.
beforeEach(async () => {
  freeContext = await createTestContext({ isPro: false });
  paidContext = { ...freeContext, isPro: () => true };
  freezer = await createTestFreezer(freeContext);
  rack = await createTestRack(freeContext, { freezer, slotCount: 50 });
  box = await createTestBox(freeContext, { rack, slotIndex: 0 });
  sample = await createTestSample(freeContext);
});

const CREATORS = {
  freezer: (context) => createTestFreezer(context),
  rack: (context) => createTestRack(context, { freezer }),
  box: (context, slotIndex = 49) => createTestBox(context, { rack, slotIndex }),
  sample: (context) => createTestSample(context),
};

async function createUpTo(context, kind, recordCount) {
  for (let index = 1; index < recordCount; index += 1) await CREATORS[kind](context, index);
}

describe.each([
  ["freezer", 1],
  ["rack", 3],
  ["box", 5],
  ["sample", 30],
])("the %s limit of %d", (kind, limit) => {
  test("can be reached on the free plan", async () => {
    await createUpTo(freeContext, kind, limit);

    expect((await getRecordCounts(freeContext))[kind]).toBe(limit);
  });

  test("refuses one more", async () => {
    await createUpTo(freeContext, kind, limit);

    await expect(CREATORS[kind](freeContext)).rejects.toMatchObject({
      code: "PLAN_REQUIRED",
      params: { reason: kind },
    });
  });

  test("does not apply to the paid plan", async () => {
    await createUpTo(paidContext, kind, limit + 1);

    expect((await getRecordCounts(paidContext))[kind]).toBe(limit + 1);
  });
});

test("lets only one of two concurrent creations reach the limit", async () => {
  await createUpTo(freeContext, "rack", 2);

  await Promise.allSettled([CREATORS.rack(freeContext), CREATORS.rack(freeContext)]);

  expect((await getRecordCounts(freeContext)).rack).toBe(3);
});

test("reports a limit before a form is opened", async () => {
  await expect(checkCanCreate(freeContext, { kind: "freezer" })).rejects.toMatchObject({
    code: "PLAN_REQUIRED",
  });
});

describe("above a limit after a downgrade", () => {
  let extraFreezer;

  beforeEach(async () => {
    extraFreezer = await createTestFreezer(paidContext);
  });

  test.each(Object.keys(CREATORS))("refuses a new %s", async (kind) => {
    await expect(CREATORS[kind](freeContext)).rejects.toMatchObject({
      code: "PLAN_REQUIRED",
      params: { reason: "freezer" },
    });
  });

  test("allows any number of aliquots", async () => {
    expect(await createTestBatch(freeContext, { box, sample, count: 81 })).toHaveLength(81);
  });

  test("allows custody actions", async () => {
    const { id } = await createTestAliquot(paidContext, { box, sample });

    const result = checkOutAliquots(freeContext, { aliquotIds: [id], holder: "Bench 2" });

    await expect(result).resolves.toMatchObject([{ status: "out" }]);
  });

  test("allows edits", async () => {
    const result = updateFreezer(freeContext, { freezerId: extraFreezer.id, name: "Dewar A" });

    await expect(result).resolves.toMatchObject({ name: "Dewar A" });
  });

  test("allows creation again once the excess is deleted", async () => {
    await deleteFreezer(freeContext, { freezerId: extraFreezer.id });

    await expect(createTestSample(freeContext)).resolves.toHaveProperty("id");
  });
});
