import { addDays, subMinutes } from "date-fns";

import { PRODUCT_IDS } from "@/constants/products";
import { createEntitlementService, hasPaidAccess } from "@/services/entitlementService";
import { updateFreezer } from "@/services/freezerService";

import { createFakeBilling, SLOW_STORE_DELAY_MS } from "../../dev/fakeBilling";
import { createFakeClock } from "../../dev/fakeClock";
import { createTestFreezer, createTestSample } from "../../test/factories";
import { createMemoryStorage } from "../../test/memoryStorage";
import { createTestContext, TEST_START_TIME } from "../../test/testContext";

let billing, clock, storage, service;

beforeEach(async () => {
  storage = createMemoryStorage();
  clock = createFakeClock(TEST_START_TIME);
  billing = createFakeBilling({ clock });
  await launchService();
});

afterEach(() => jest.useRealTimers());

async function launchService() {
  service = createEntitlementService({ storage, billing, clock });
  await service.loadEntitlement();
}

async function launchOfflineAt(time) {
  billing.setSwitches({ offline: true });
  clock.setNow(time);
  await launchService();
  await service.refreshEntitlement();
}

describe("purchase", () => {
  test("is needed on a fresh install", () => {
    expect(service.isPro()).toBe(false);
  });

  test.each(Object.values(PRODUCT_IDS))("of %s grants paid access", async (productId) => {
    await service.purchaseProduct(productId);

    expect(service.isPro()).toBe(true);
  });

  test("notifies subscribers", async () => {
    const listener = jest.fn();
    service.subscribe(listener);

    await service.purchaseProduct(PRODUCT_IDS.annual);

    expect(listener).toHaveBeenCalledWith(expect.objectContaining({ isPro: true }));
  });

  test.each([
    ["offline", "STORE_UNREACHABLE"],
    ["refuse", "PURCHASE_DECLINED"],
    ["cancel", "PURCHASE_CANCELLED"],
    ["pending", "PURCHASE_PENDING"],
  ])("with the %s switch rejects with %s and grants nothing", async (switchName, code) => {
    billing.setSwitches({ [switchName]: true });

    await expect(service.purchaseProduct(PRODUCT_IDS.annual)).rejects.toMatchObject({ code });
    expect(service.isPro()).toBe(false);
  });

  test("that was pending grants paid access once approved", async () => {
    billing.setSwitches({ pending: true });
    await service.purchaseProduct(PRODUCT_IDS.annual).catch(() => {});
    const refresh = new Promise((resolve) => {
      billing.subscribe(() => resolve(service.refreshEntitlement()));
    });

    billing.approvePendingPurchase();

    expect(await refresh).toMatchObject({ isPro: true });
  });

  test("succeeds when the cache cannot be written", async () => {
    storage.setItem = () => Promise.reject(new Error("disk is full"));

    await service.purchaseProduct(PRODUCT_IDS.annual);

    expect(service.isPro()).toBe(true);
  });

  test("is not undone by an earlier check that answers later", async () => {
    const staleResponse = await billing.getEntitlement();
    let resolveCheck;
    billing.getEntitlement = () => new Promise((resolve) => (resolveCheck = resolve));
    const refresh = service.refreshEntitlement();
    await service.purchaseProduct(PRODUCT_IDS.annual);

    resolveCheck(staleResponse);
    await refresh;

    expect(service.isPro()).toBe(true);
  });
});

describe("restore", () => {
  test("grants the purchase that the account holds", async () => {
    billing = createFakeBilling({ ownedProductId: PRODUCT_IDS.lifetime });
    await launchService();

    await service.restorePurchases();

    expect(service.isPro()).toBe(true);
  });

  test("resolves to the free plan when the account holds none", async () => {
    expect(await service.restorePurchases()).toMatchObject({ isPro: false });
  });
});

describe("cached entitlement", () => {
  beforeEach(() => service.purchaseProduct(PRODUCT_IDS.monthly));

  test("is trusted on day 7 offline", async () => {
    await launchOfflineAt(addDays(TEST_START_TIME, 7));

    expect(service.isPro()).toBe(true);
  });

  test("is not trusted on day 8 offline", async () => {
    await launchOfflineAt(addDays(TEST_START_TIME, 8));

    expect(service.isPro()).toBe(false);
  });

  test("is not trusted when the clock is set back", async () => {
    await launchOfflineAt(subMinutes(TEST_START_TIME, 1));

    expect(service.isPro()).toBe(false);
  });

  test("is renewed when the store answers again", async () => {
    await launchOfflineAt(addDays(TEST_START_TIME, 8));
    billing.setSwitches({ offline: false });

    await service.refreshEntitlement();

    expect(service.isPro()).toBe(true);
  });

  test("stays in use while a slow check runs", async () => {
    jest.useFakeTimers();
    billing.setSwitches({ slow: true, expired: true });
    await launchService();

    service.refreshEntitlement();
    await jest.advanceTimersByTimeAsync(SLOW_STORE_DELAY_MS - 1);
    const wasProDuringCheck = service.isPro();
    await jest.advanceTimersByTimeAsync(1);

    expect([wasProDuringCheck, service.isPro()]).toEqual([true, false]);
  });

  test("stays free offline after the store has reported an expiry", async () => {
    billing.setSwitches({ expired: true });
    await service.refreshEntitlement();

    await launchOfflineAt(TEST_START_TIME);

    expect(service.isPro()).toBe(false);
  });

  test.each(["{", "null", '{"isPro":true}'])("reads damaged text %s as free", async (text) => {
    storage.getItem = async () => text;

    await launchService();

    expect(service.isPro()).toBe(false);
  });

  test("is not revoked by its expiry date alone", async () => {
    const cached = await service.refreshEntitlement();
    const entitlement = { ...cached, expiresAt: "2027-01-01T00:00:00.000Z" };

    expect(hasPaidAccess(entitlement, clock.getNow())).toBe(true);
  });
});

describe("downgrade above the limits", () => {
  let context, freezer;

  beforeEach(async () => {
    await service.purchaseProduct(PRODUCT_IDS.monthly);
    context = { ...(await createTestContext()), isPro: service.isPro };
    await createTestFreezer(context);
    freezer = await createTestFreezer(context, { name: "ULT-2" });
    billing.setSwitches({ expired: true });
    await service.refreshEntitlement();
  });

  test("blocks new records", async () => {
    await expect(createTestSample(context)).rejects.toMatchObject({ code: "PLAN_REQUIRED" });
  });

  test("keeps existing records editable", async () => {
    const result = await updateFreezer(context, { freezerId: freezer.id, name: "Dewar A" });

    expect(result).toMatchObject({ name: "Dewar A" });
  });
});
