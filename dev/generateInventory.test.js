import { dumpInventory } from "../test/inventoryDump";
import { createTestContext } from "../test/testContext";
import { generateInventory } from "./generateInventory";

async function generateDump(seed) {
  const context = await createTestContext();
  await generateInventory(context, { aliquotCount: 600, seed });
  return dumpInventory(context);
}

const listEventTexts = (dump) => dump.custody_events.map((event) => event.search_text);

test("generates the requested aliquots with four events each", async () => {
  const dump = await generateDump(1);

  expect([dump.aliquots.length, dump.custody_events.length]).toEqual([600, 2400]);
});

test("generates the same inventory from the same seed", async () => {
  expect(listEventTexts(await generateDump(7))).toEqual(listEventTexts(await generateDump(7)));
});

test("ends each aliquot's events at its stored volume", async () => {
  const dump = await generateDump(2);

  const measurements = dump.custody_events.filter((event) => event.volume_after !== null);
  expect(new Map(measurements.map((event) => [event.aliquot_id, event.volume_after]))).toEqual(
    new Map(dump.aliquots.map((aliquot) => [aliquot.id, aliquot.volume])),
  );
});
