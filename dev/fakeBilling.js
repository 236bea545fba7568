import { addMonths } from "date-fns";
import { FREE_ENTITLEMENT, PRODUCT_IDS } from "@/constants/products";
import { RuleError } from "@/errors/RuleError";

export const SLOW_STORE_DELAY_MS = 4000;

const PRODUCTS = [
  { id: PRODUCT_IDS.monthly, period: "monthly", price: "$3.99", trialDayCount: null },
  { id: PRODUCT_IDS.annual, period: "annual", price: "$29.99", trialDayCount: 7 },
  { id: PRODUCT_IDS.lifetime, period: "lifetime", price: "$79.99", trialDayCount: null },
];
const MONTH_COUNT_BY_PERIOD = { monthly: 1, annual: 12 };

/**
 * An in-memory store. `ownedProductId` is a purchase that the account already holds. Switches:
 * - `slow`: every request takes SLOW_STORE_DELAY_MS
 * - `offline`: every request rejects with STORE_UNREACHABLE
 * - `refuse`, `cancel`, `pending`: a purchase ends as declined, cancelled or pending
 * - `expired`: the account's purchase grants nothing, until the next one is made
 */
export function createFakeBilling({
  clock = { getNow: () => new Date() },
  ownedProductId = null,
} = {}) {
  const listeners = new Set();
  let switches = {
    slow: false,
    offline: false,
    refuse: false,
    cancel: false,
    pending: false,
    expired: false,
  };
  let ownedEntitlement = FREE_ENTITLEMENT;
  let pendingProduct = null;

  function notifyListeners() {
    listeners.forEach((listener) => listener());
  }

  function getProduct(productId) {
    const product = PRODUCTS.find(({ id }) => id === productId);
    if (!product) throw new RuleError("STORE_UNREACHABLE", `store has no product ${productId}`);
    return product;
  }

  function grantProduct({ id, period }) {
    const monthCount = MONTH_COUNT_BY_PERIOD[period];
    const expiresAt = monthCount ? addMonths(clock.getNow(), monthCount).toISOString() : null;
    ownedEntitlement = { isPro: true, productId: id, expiresAt };
    switches = { ...switches, expired: false };
  }

  async function connectToStore() {
    if (switches.slow) await new Promise((resolve) => setTimeout(resolve, SLOW_STORE_DELAY_MS));
    if (switches.offline) throw new RuleError("STORE_UNREACHABLE", "offline switch is on");
  }

  async function getEntitlement() {
    await connectToStore();
    return switches.expired ? FREE_ENTITLEMENT : ownedEntitlement;
  }

  if (ownedProductId) grantProduct(getProduct(ownedProductId));

  return {
    getEntitlement,
    restore: getEntitlement,
    openSubscriptionManagement: connectToStore,

    async getProducts() {
      await connectToStore();
      return PRODUCTS;
    },

    async purchase(productId) {
      await connectToStore();
      const product = getProduct(productId);
      if (switches.cancel) throw new RuleError("PURCHASE_CANCELLED", "cancel switch is on");
      if (switches.refuse) throw new RuleError("PURCHASE_DECLINED", "refuse switch is on");
      if (switches.pending) {
        pendingProduct = product;
        throw new RuleError("PURCHASE_PENDING", "pending switch is on");
      }
      grantProduct(product);
      return ownedEntitlement;
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },

    getSwitches: () => switches,

    setSwitches(changes) {
      const wasExpired = switches.expired;
      switches = { ...switches, ...changes };
      if (switches.expired !== wasExpired) notifyListeners();
    },

    approvePendingPurchase() {
      if (!pendingProduct) return;
      grantProduct(pendingProduct);
      pendingProduct = null;
      notifyListeners();
    },
  };
}
