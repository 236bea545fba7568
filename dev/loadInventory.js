import { COLLECTION_NAMES } from "@/constants/archive";
import { PRODUCT_IDS } from "@/constants/products";
import { RuleError } from "@/errors/RuleError";
import { handleInventoryReplacement } from "@/hooks/queries/queryClient";
import { useDatabaseStore } from "@/hooks/store/databaseStore";
import { useEntitlementStore } from "@/hooks/store/entitlementStore";
import { replaceInventory } from "@/services/restoreService";
import { createServiceContext } from "@/services/serviceContext";

import { loadDemoLab } from "./demoLab";
import { generateInventory } from "./generateInventory";

const LARGE_ALIQUOT_COUNT = 50_000;
const EMPTY_INVENTORY = Object.fromEntries(COLLECTION_NAMES.map((name) => [name, []]));

/** Replaces the running app's inventory with whatever `populate(context)` writes. */
async function replaceRunningInventory(adapters, populate) {
  const { database } = useDatabaseStore.getState();
  // One outer transaction, since the preview is slow to commit the demo lab's several hundred.
  await database.runTransaction(async (transaction) => {
    const runTask = (task) => task(transaction);
    const nestedDatabase = { runQuery: runTask, runTransaction: runTask };
    const context = createServiceContext({ database: nestedDatabase, adapters, isPro: () => true });
    await replaceInventory(context, { inventory: EMPTY_INVENTORY });
    await populate?.(context);
  });
  handleInventoryReplacement(database);
}

// Both inventories exceed the free limits, so loading one also buys the plan in the fake store.
function purchaseLifetimePlan() {
  return useEntitlementStore.getState().entitlementService.purchaseProduct(PRODUCT_IDS.lifetime);
}

export async function loadDemoInventory(adapters) {
  await replaceRunningInventory(adapters, loadDemoLab);
  await purchaseLifetimePlan();
}

/** `options` is the `{ aliquotCount, seed }` of `generateInventory`. */
export async function loadGeneratedInventory(adapters, options) {
  await replaceRunningInventory(adapters, (context) => generateInventory(context, options));
  await purchaseLifetimePlan();
}

export function loadLargeInventory(adapters) {
  return loadGeneratedInventory(adapters, {
    aliquotCount: LARGE_ALIQUOT_COUNT,
    seed: Date.now() % 2 ** 31,
  });
}

export function eraseInventory(adapters) {
  return replaceRunningInventory(adapters);
}

/** Shows the recovery screen for `code`, without touching the database file. */
export function simulateDatabaseError(code) {
  useDatabaseStore.setState({ database: null, error: new RuleError(code, `simulated ${code}`) });
}
