import { z } from "zod";

import { FREE_ENTITLEMENT } from "@/constants/products";
import { runExclusiveTask } from "@/utils/taskQueue";

const STORAGE_KEY = "entitlement";
const CACHE_LIFETIME_MS = 7 * 24 * 60 * 60 * 1000;
const UNCHECKED_ENTITLEMENT = { ...FREE_ENTITLEMENT, checkedAt: null };

const cachedEntitlementSchema = z.object({
  isPro: z.boolean(),
  productId: z.string().nullable(),
  expiresAt: z.string().nullable(),
  checkedAt: z.iso.datetime(),
});

/**
 * The store's last response is trusted for seven days, and not at all if `checkedAt` is later than
 * `now`. `expiresAt` plays no part: a subscription may have renewed or be in its grace period.
 */
export function hasPaidAccess(entitlement, now) {
  if (!entitlement?.isPro) return false;
  const ageMs = now - new Date(entitlement.checkedAt);
  return ageMs >= 0 && ageMs <= CACHE_LIFETIME_MS;
}

async function readCachedEntitlement(storage) {
  try {
    return cachedEntitlementSchema.parse(JSON.parse(await storage.getItem(STORAGE_KEY)));
  } catch {
    return UNCHECKED_ENTITLEMENT;
  }
}

/** Holds the current `{ isPro, productId, expiresAt, checkedAt }` and keeps its cache. */
export function createEntitlementService({ storage, billing, clock }) {
  const listeners = new Set();
  let entitlement = UNCHECKED_ENTITLEMENT;
  // Orders the store's responses, so that a slow check cannot overwrite a later response.
  let lastSequence = 0;
  let appliedSequence = 0;

  function getNextSequence() {
    lastSequence += 1;
    return lastSequence;
  }

  function setEntitlement(value) {
    entitlement = value;
    listeners.forEach((listener) => listener(entitlement));
  }

  async function saveResponse(response, sequence) {
    if (sequence < appliedSequence) return entitlement;
    appliedSequence = sequence;
    setEntitlement({ ...response, checkedAt: clock.getNow().toISOString() });
    const writeCache = () => storage.setItem(STORAGE_KEY, JSON.stringify(entitlement));
    // A failed write must not fail a paid purchase. The next check writes the cache again.
    await runExclusiveTask(storage, writeCache).catch(() => {});
    return entitlement;
  }

  return {
    isPro: () => hasPaidAccess(entitlement, clock.getNow()),

    /** Reads the cache without asking the store. A missing or damaged cache is the free plan. */
    async loadEntitlement() {
      const cachedEntitlement = await readCachedEntitlement(storage);
      if (appliedSequence === 0) setEntitlement(cachedEntitlement);
      return entitlement;
    },

    /** Asks the store. An unreachable store leaves the entitlement as it is. */
    async refreshEntitlement() {
      const sequence = getNextSequence();
      try {
        return await saveResponse(await billing.getEntitlement(), sequence);
      } catch (error) {
        if (error.code !== "STORE_UNREACHABLE") throw error;
        return entitlement;
      }
    },

    async purchaseProduct(productId) {
      const response = await billing.purchase(productId);
      return saveResponse(response, getNextSequence());
    },

    /** Resolves to an entitlement with `isPro` false when there is nothing to restore. */
    async restorePurchases() {
      const response = await billing.restore();
      return saveResponse(response, getNextSequence());
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
