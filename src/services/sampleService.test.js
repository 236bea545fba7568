import { listCustodyEvents } from "@/services/custodyLogService";
import {
  deleteSample,
  getSample,
  listRecentProjects,
  listSamples,
  updateSample,
} from "@/services/sampleService";

import { createTestAliquot, createTestSample } from "../../test/factories";
import { createTestContext } from "../../test/testContext";

let context;

beforeEach(async () => {
  context = await createTestContext();
});

async function listNames(query) {
  return (await listSamples(context, query)).items.map((sample) => sample.name);
}

test("saves edited fields", async () => {
  const { id: sampleId } = await createTestSample(context);
  const fields = { name: "007", project: "12", source: "[1]", collectedOn: "2026-12-08" };

  await updateSample(context, { sampleId, ...fields });

  expect(await getSample(context, { sampleId })).toMatchObject(fields);
});

test("gives consecutive samples different colors", async () => {
  const first = await createTestSample(context);
  const second = await createTestSample(context);

  expect(second.colorIndex).not.toBe(first.colorIndex);
});

test("orders by project, then name, with no project last", async () => {
  await createTestSample(context, { name: "None" });
  await createTestSample(context, { name: "Lot 10", project: "P-12" });
  await createTestSample(context, { name: "Lot 2", project: "P-12" });
  await createTestSample(context, { name: "Serum", project: "P-9" });

  expect(await listNames({ order: "project" })).toEqual(["Serum", "Lot 2", "Lot 10", "None"]);
});

test("does not interleave projects that differ only in letter case", async () => {
  await createTestSample(context, { name: "A", project: "P-12" });
  await createTestSample(context, { name: "B", project: "p-12" });
  await createTestSample(context, { name: "C", project: "P-12" });

  expect(await listNames({ order: "project" })).toEqual(["A", "C", "B"]);
});

test("lists the sample of the latest intake as the most recent", async () => {
  const sample = await createTestSample(context, { name: "Older" });
  await createTestSample(context, { name: "Newer" });
  context.clock.setNow("2027-01-11T00:00:00.000Z");

  await createTestAliquot(context, { sample });

  expect(await listNames({ order: "recent" })).toEqual(["Older", "Newer"]);
});

test("filters the list by text", async () => {
  await createTestSample(context, { name: "Sérum" });
  await createTestSample(context, { name: "Plasma" });

  expect(await listNames({ order: "project", text: "serum" })).toEqual(["Sérum"]);
});

test("counts only stored aliquots in the list", async () => {
  const sample = await createTestSample(context);
  for (const status of ["in", "out", "consumed"]) {
    await createTestAliquot(context, { sample, status });
  }

  expect((await listSamples(context, { order: "project" })).items[0].storedCount).toBe(2);
});

test("lists each recent project once, the latest first", async () => {
  await createTestSample(context, { project: "P-12" });
  await createTestSample(context, { project: "P-12" });
  context.clock.setNow("2027-01-11T00:00:00.000Z");
  await createTestSample(context, { project: "P-15" });

  expect(await listRecentProjects(context)).toEqual(["P-15", "P-12"]);
});

test.each(["in", "out"])(
  "refuses to delete a sample with an aliquot that is %s",
  async (status) => {
    const { sampleId } = await createTestAliquot(context, { status });

    await expect(deleteSample(context, { sampleId })).rejects.toMatchObject({
      code: "SAMPLE_NOT_EMPTY",
      params: { count: 1 },
    });
  },
);

test("deletes a sample's consumed aliquots with it, each with an event", async () => {
  const { id, sampleId } = await createTestAliquot(context, { status: "consumed" });

  await deleteSample(context, { sampleId });

  expect((await listCustodyEvents(context, { types: ["deleted"] })).items).toMatchObject([
    { aliquotId: id, isDeleted: true },
  ]);
});
