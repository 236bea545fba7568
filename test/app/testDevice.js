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
import { createNodeSqlite } from "../nodeSqlite";
import { createTestContext } from "../testContext";

function createMemoryStorage() {
  const items = new Map();
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, text) => void items.set(key, text),
  };
}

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
