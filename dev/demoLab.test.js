import { EVENT_TYPES } from "@/constants/inventory";
import { listDueAliquots } from "@/services/aliquotService";
import { lookUpBarcode } from "@/services/barcodeService";
import { getBox } from "@/services/boxService";
import { getDueGroup } from "@/utils/dueDate";

import { dumpInventory } from "../test/inventoryDump";
import { createTestContext } from "../test/testContext";
import { loadDemoLab } from "./demoLab";
import { createFakeClock } from "./fakeClock";

async function createDemoContext(options) {
  const context = await createTestContext({ isPro: false, ...options });
  await loadDemoLab(context);
  return context;
}

test("fills Plasma 2026 with 45 aliquots, 3 of them out and 1 overdue", async () => {
  const context = await createDemoContext();

  const { owner } = await lookUpBarcode(context, { text: "BOX-0007" });

  expect(await getBox(context, { boxId: owner.id })).toMatchObject({
    occupiedCount: 45,
    outCount: 3,
    overdueCount: 1,
  });
});

test("puts the aliquot with barcode 0364418207 at B8", async () => {
  const context = await createDemoContext();

  const { owner } = await lookUpBarcode(context, { text: "0364418207" });

  expect(owner).toMatchObject({
    name: "HEK293T P12 aliquot 3",
    path: "ULT-1 / Rack B / Plasma 2026 / B8",
  });
});

test.each(["00:05", "10:00", "23:30"])("fills every Due group when loaded at %s", async (time) => {
  const context = await createDemoContext({ clock: createFakeClock(`2027-03-15T${time}`) });

  const { items } = await listDueAliquots(context);

  const groups = items.map((aliquot) => getDueGroup(aliquot, context.getNow()));
  expect(groups).toEqual(["overdue", "today", "today", "later", "none"]);
});

test("logs every event type", async () => {
  const dump = await dumpInventory(await createDemoContext());

  expect(new Set(dump.custody_events.map((event) => event.type))).toEqual(new Set(EVENT_TYPES));
});
