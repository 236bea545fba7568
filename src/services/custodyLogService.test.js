import { updateBox } from "@/services/boxService";
import { listCustodyEvents, listHolders } from "@/services/custodyLogService";
import { checkOutAliquots, consumeAliquots } from "@/services/custodyService";
import { updateSample } from "@/services/sampleService";

import { createTestAliquot, createTestBatch, createTestBox } from "../../test/factories";
import { createTestContext } from "../../test/testContext";

let context;

beforeEach(async () => {
  context = await createTestContext();
});

const listEvents = async (filter) => (await listCustodyEvents(context, filter)).items;

test("keeps insertion order when the clock goes back", async () => {
  const { id } = await createTestAliquot(context);
  context.clock.setNow("2020-01-01T00:00:00.000Z");

  await consumeAliquots(context, { aliquotIds: [id] });

  expect(await listEvents()).toMatchObject([{ type: "consumed" }, { type: "created" }]);
});

test("reads the same after the sample and box are renamed", async () => {
  const { sampleId, boxId } = await createTestAliquot(context, { status: "out" });
  const before = await listEvents();

  await updateSample(context, { sampleId, name: "Serum" });
  await updateBox(context, { boxId, name: "Archive", rows: 9, cols: 9 });

  expect(await listEvents()).toEqual(before);
});

test("continues a page where it ended, despite events logged since", async () => {
  await createTestBatch(context, { box: await createTestBox(context), count: 51 });
  const { nextCursor } = await listCustodyEvents(context);
  await createTestAliquot(context, { status: "out" });

  expect(await listCustodyEvents(context, { cursor: nextCursor })).toMatchObject({
    items: [{ aliquotName: "Plasma lot 7 aliquot 1" }],
    nextCursor: null,
  });
});

test("has no next page after exactly one page of events", async () => {
  await createTestBatch(context, { box: await createTestBox(context), count: 50 });

  expect((await listCustodyEvents(context)).nextCursor).toBeNull();
});

test.each([
  [{ types: ["checkout", "move"] }],
  [{ holder: "Imaging core" }],
  [{ text: "imaging" }],
  [{ text: "elisa 44182 plasma B3" }],
])("filters by %j", async (filter) => {
  const { id } = await createTestAliquot(context, { cell: "B3", barcode: "0364418207" });
  await checkOutAliquots(context, { aliquotIds: [id], holder: "Imaging core", purpose: "ÉLISA" });

  expect(await listEvents(filter)).toMatchObject([{ type: "checkout" }]);
});

test("filters by local calendar dates, both inclusive", async () => {
  for (const time of ["03-13T23:59", "03-14T00:00", "03-14T23:59", "03-15T00:00"]) {
    context.clock.setNow(`2027-${time}`);
    await createTestAliquot(context, { barcode: time });
  }

  const events = await listEvents({ startDate: "2027-03-14", endDate: "2027-03-14" });

  expect(events.map((event) => event.barcode)).toEqual(["03-14T23:59", "03-14T00:00"]);
});

test("lists each holder once, in natural order", async () => {
  for (const holder of ["Bench 10", "Bench 2", "Bench 10"]) {
    await createTestAliquot(context, { status: "out", holder });
  }

  expect(await listHolders(context)).toEqual(["Bench 2", "Bench 10"]);
});
