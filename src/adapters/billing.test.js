import { requireNativeModule } from "expo";
import { FREE_ENTITLEMENT, PRODUCT_IDS } from "@/constants/products";
import { createBillingAdapter } from "./billing";

jest.mock("expo", () => ({ requireNativeModule: jest.fn() }));

const { monthly, annual, lifetime } = PRODUCT_IDS;

function createAdapter(methods) {
  requireNativeModule.mockReturnValue({ getPurchases: async () => [], ...methods });
  return createBillingAdapter();
}

test("lists products in display order, whatever the store's order", async () => {
  const billing = createAdapter({
    getProducts: async () => [
      { id: lifetime, price: "€79" },
      { id: annual, price: "€29", trialPeriod: "P1W" },
      { id: monthly, price: "€4", trialPeriod: null },
    ],
  });

  expect(await billing.getProducts()).toEqual([
    { id: monthly, period: "monthly", price: "€4", trialDayCount: null },
    { id: annual, period: "annual", price: "€29", trialDayCount: 7 },
    { id: lifetime, period: "lifetime", price: "€79", trialDayCount: null },
  ]);
});

test.each([
  ["P3D", 3],
  ["P2W", 14],
  ["P1M", 30],
  ["P1W3D", 10],
])("reads trial period %s as %i days", async (trialPeriod, trialDayCount) => {
  const billing = createAdapter({
    getProducts: async () => [{ id: annual, price: "€29", trialPeriod }],
  });

  expect(await billing.getProducts()).toMatchObject([{ trialDayCount }]);
});

test("reports an empty product list as an unreachable store", async () => {
  const billing = createAdapter({ getProducts: async () => [] });

  await expect(billing.getProducts()).rejects.toMatchObject({ code: "STORE_UNREACHABLE" });
});

test.each([
  ["getProducts", "getProducts"],
  ["getEntitlement", "getPurchases"],
  ["purchase", "purchase"],
  ["restore", "syncPurchases"],
  ["openSubscriptionManagement", "openSubscriptionManagement"],
])("%s reports a native failure as an unreachable store", async (method, nativeMethod) => {
  const billing = createAdapter({ [nativeMethod]: () => Promise.reject(new Error("no network")) });

  await expect(billing[method](annual)).rejects.toMatchObject({ code: "STORE_UNREACHABLE" });
});

test("resolves a completed purchase to the store's entitlement", async () => {
  const expiresAt = "2028-01-01T00:00:00Z";
  const billing = createAdapter({
    purchase: async () => "completed",
    getPurchases: async () => [{ productId: annual, expiresAt }],
  });

  expect(await billing.purchase(annual)).toEqual({ isPro: true, productId: annual, expiresAt });
});

test.each([
  ["cancelled", "PURCHASE_CANCELLED"],
  ["declined", "PURCHASE_DECLINED"],
  ["pending", "PURCHASE_PENDING"],
])("rejects a %s purchase with %s", async (outcome, code) => {
  const billing = createAdapter({ purchase: async () => outcome });

  await expect(billing.purchase(annual)).rejects.toMatchObject({ code });
});

test("reports a completed purchase that the store does not list as pending", async () => {
  const billing = createAdapter({ purchase: async () => "completed" });

  await expect(billing.purchase(annual)).rejects.toMatchObject({ code: "PURCHASE_PENDING" });
});

test("prefers the lifetime purchase to a subscription", async () => {
  const billing = createAdapter({
    getPurchases: async () => [{ productId: monthly }, { productId: lifetime }],
  });

  expect(await billing.getEntitlement()).toMatchObject({ productId: lifetime, expiresAt: null });
});

test("grants nothing for an unknown product", async () => {
  const billing = createAdapter({ getPurchases: async () => [{ productId: "other" }] });

  expect(await billing.getEntitlement()).toEqual(FREE_ENTITLEMENT);
});

test("restores the purchases that appear after synchronization", async () => {
  const purchases = [];
  const billing = createAdapter({
    getPurchases: async () => [...purchases],
    syncPurchases: async () => {
      purchases.push({ productId: lifetime });
      return "completed";
    },
  });

  expect(await billing.restore()).toMatchObject({ isPro: true });
});

test("rejects a restore whose sign-in is cancelled", async () => {
  const billing = createAdapter({ syncPurchases: async () => "cancelled" });

  await expect(billing.restore()).rejects.toMatchObject({ code: "PURCHASE_CANCELLED" });
});

test("forwards purchase changes until unsubscribed", () => {
  const nativeListeners = {};
  const billing = createAdapter({
    addListener: (eventName, nativeListener) => {
      nativeListeners[eventName] = nativeListener;
      return { remove: () => delete nativeListeners[eventName] };
    },
  });
  const listener = jest.fn();

  const unsubscribe = billing.subscribe(listener);
  nativeListeners.onPurchasesChanged();
  unsubscribe();

  expect(listener).toHaveBeenCalledTimes(1);
  expect(nativeListeners).toEqual({});
});
