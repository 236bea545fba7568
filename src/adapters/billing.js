import { requireNativeModule } from "expo";
import { FREE_ENTITLEMENT, PRODUCT_IDS } from "@/constants/products";
import { RuleError } from "@/errors/RuleError";

const DAY_COUNT_BY_DESIGNATOR = { Y: 365, M: 30, W: 7, D: 1 };
const PRODUCT_IDS_BY_PRIORITY = [PRODUCT_IDS.lifetime, PRODUCT_IDS.annual, PRODUCT_IDS.monthly];
const ERROR_CODE_BY_OUTCOME = {
  cancelled: "PURCHASE_CANCELLED",
  declined: "PURCHASE_DECLINED",
  pending: "PURCHASE_PENDING",
};

/** Converts an ISO 8601 duration such as "P1W" to days. */
function getDayCount(duration) {
  return (duration.match(/\d+[YMWD]/g) ?? [])
    .map((part) => parseInt(part, 10) * DAY_COUNT_BY_DESIGNATOR[part.slice(-1)])
    .reduce((total, dayCount) => total + dayCount, 0);
}

function assertCompleted(outcome) {
  if (outcome !== "completed") {
    throw new RuleError(ERROR_CODE_BY_OUTCOME[outcome], `store request ended as ${outcome}`);
  }
}

async function awaitStore(request) {
  try {
    return await request;
  } catch (error) {
    throw new RuleError("STORE_UNREACHABLE", `store request failed: ${error.message}`);
  }
}

/**
 * Wraps modules/store-billing, which has the same interface on both platforms:
 * - `getProducts(ids)` → `[{ id, price, trialPeriod? }]`, with an ISO 8601 `trialPeriod`
 * - `getPurchases()` → `[{ productId, expiresAt? }]`, the purchases that grant access now
 * - `purchase(id)`, `syncPurchases()` → "completed", "cancelled", "declined" or "pending"
 * - the `onPurchasesChanged` event, for a change outside a purchase flow
 *
 * The module rejects only when the store cannot serve the request.
 */
export function createBillingAdapter() {
  const store = requireNativeModule("StoreBilling");

  async function getProducts() {
    const storeProducts = await awaitStore(store.getProducts(Object.values(PRODUCT_IDS)));
    const products = Object.entries(PRODUCT_IDS).flatMap(([period, id]) => {
      const { price, trialPeriod } = storeProducts.find((product) => product.id === id) ?? {};
      const trialDayCount = trialPeriod ? getDayCount(trialPeriod) : null;
      return price ? [{ id, period, price, trialDayCount }] : [];
    });
    if (products.length === 0) {
      throw new RuleError("STORE_UNREACHABLE", "store returned no products");
    }
    return products;
  }

  async function getEntitlement() {
    const purchases = await awaitStore(store.getPurchases());
    const purchase = PRODUCT_IDS_BY_PRIORITY.map((id) =>
      purchases.find(({ productId }) => productId === id),
    ).find(Boolean);
    if (!purchase) return FREE_ENTITLEMENT;
    return { isPro: true, productId: purchase.productId, expiresAt: purchase.expiresAt ?? null };
  }

  async function purchase(productId) {
    assertCompleted(await awaitStore(store.purchase(productId)));
    const entitlement = await getEntitlement();
    if (!entitlement.isPro) {
      throw new RuleError("PURCHASE_PENDING", `store does not list purchase ${productId} yet`);
    }
    return entitlement;
  }

  async function restore() {
    assertCompleted(await awaitStore(store.syncPurchases()));
    return getEntitlement();
  }

  /** Calls `listener`, with no arguments, when the entitlement may have changed. */
  function subscribe(listener) {
    const subscription = store.addListener("onPurchasesChanged", () => listener());
    return () => subscription.remove();
  }

  function openSubscriptionManagement() {
    return awaitStore(store.openSubscriptionManagement());
  }

  return { getProducts, purchase, restore, getEntitlement, subscribe, openSubscriptionManagement };
}
