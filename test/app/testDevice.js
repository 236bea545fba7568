import { randomBytes, randomUUID } from "node:crypto";

import { createClockAdapter } from "@/adapters/clock";
import { PRODUCT_IDS } from "@/constants/products";

import { createFakeBilling } from "../../dev/fakeBilling";
import { createFakeCamera } from "../../dev/fakeCamera";
import { createFakeDevice } from "../../dev/fakeDevice";
import { createFakeFiles } from "../../dev/fakeFiles";
import { createFakeHaptics } from "../../dev/fakeHaptics";
import { createFakeNotifications } from "../../dev/fakeNotifications";
import { createFakeToast } from "../../dev/fakeToast";
import { createFakeWatch } from "../../dev/fakeWatch";
import { createTestAliquot, createTestBox, createTestSample } from "../factories";
import { createMemoryStorage } from "../memoryStorage";
import { createNodeSqlite } from "../nodeSqlite";
import { createTestContext } from "../testContext";

/** Every opening shares one in-memory database, which outlives the app as a file does. */
async function createSharedSqlite() {
  const connection = await createNodeSqlite().openConnection();
  return { openConnection: async () => ({ ...connection, close: async () => {} }) };
}

/**
 * Returns the `adapters` of a fresh install, and a paid service `context` on the same database for
 * arranging and inspecting records. The clock follows Jest's fake timers.
 */
export async function createTestDevice({ isPro = false, deviceType = "phone" } = {}) {
  const clock = createClockAdapter();
  const sqlite = await createSharedSqlite();
  const adapters = {
    clock,
    sqlite,
    billing: createFakeBilling({ clock, ownedProductId: isPro ? PRODUCT_IDS.lifetime : null }),
    camera: createFakeCamera(),
    device: createFakeDevice({ type: deviceType }),
    files: createFakeFiles(),
    haptics: createFakeHaptics(),
    notifications: createFakeNotifications({ clock }),
    random: { createId: randomUUID, getBytes: async (count) => new Uint8Array(randomBytes(count)) },
    storage: createMemoryStorage(),
    toast: createFakeToast(),
    watch: createFakeWatch({ clock }),
  };
  return { adapters, context: await createTestContext({ sqlite, clock }) };
}

/**
 * A device with one box of one sample. `statuses` are those of its aliquots, which sit in A1, A2
 * and so on, with the barcodes V1, V2 and so on.
 */
export async function createStockedDevice(statuses, deviceOptions) {
  const device = await createTestDevice(deviceOptions);
  const box = await createTestBox(device.context, { rows: 3, cols: 4, barcode: "BOX-1" });
  const sample = await createTestSample(device.context, { project: "P-12", barcode: "LOT-7" });
  const aliquots = [];
  for (const [index, status] of statuses.entries()) {
    const fields = { box, sample, status, cell: `A${index + 1}`, barcode: `V${index + 1}` };
    aliquots.push(await createTestAliquot(device.context, fields));
  }
  return { ...device, box, sample, aliquots };
}
