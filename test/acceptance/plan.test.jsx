import { screen } from "@testing-library/react-native";
import { addDays } from "date-fns";

import { getRecordCounts } from "@/services/planService";

import { SLOW_STORE_DELAY_MS } from "../../dev/fakeBilling";
import { relaunchApp } from "../app/relaunch";
import { createTestDevice } from "../app/testDevice";
import {
  advanceTime,
  getControl,
  launchApp,
  openBox,
  pressControl,
  pressTab,
  runAndSettle,
  typeText,
} from "../app/user";
import { createTestBox, createTestFreezer, createTestRack, createTestSample } from "../factories";

const MINUTE_MS = 60_000;

async function createDeviceAtFreezerLimit(options) {
  const device = await createTestDevice(options);
  await createTestFreezer(device.context);
  return device;
}

async function openUpgradeSheet(switches) {
  const device = await createDeviceAtFreezerLimit();
  await launchApp(device.adapters);
  device.adapters.billing.setSwitches(switches);
  await pressControl("Add freezer");
  return device;
}

async function createSamples(context, count) {
  for (let number = 1; number <= count; number += 1) {
    await createTestSample(context, { name: `Sample ${number}` });
  }
}

test("acceptance 2: a second freezer on the free plan opens the Upgrade sheet", async () => {
  const { context } = await openUpgradeSheet();

  expect(screen.getByText("The free plan holds 1 freezer.")).toBeOnTheScreen();
  expect(screen.queryByText("New freezer", { includeHiddenElements: true })).toBeNull();
  expect(await getRecordCounts(context)).toMatchObject({ freezer: 1 });
});

test("acceptance 3: a 31st sample on the free plan is blocked with the Upgrade sheet", async () => {
  const { adapters, context } = await createTestDevice();
  await createSamples(context, 30);
  await launchApp(adapters);
  await pressControl("Samples");

  await pressControl("Add sample");

  expect(screen.getByText("The free plan holds 30 samples.")).toBeOnTheScreen();
  expect(await getRecordCounts(context)).toMatchObject({ sample: 30 });
});

describe("at a limit of the free plan", () => {
  test("Add rack opens the Upgrade sheet", async () => {
    const { adapters, context } = await createTestDevice();
    const freezer = await createTestFreezer(context);
    for (const name of ["A", "B", "C"]) await createTestRack(context, { freezer, name });
    await launchApp(adapters);

    await pressControl(/^ULT-1, /);
    await pressControl("Add rack");

    expect(screen.getByText("The free plan holds 3 racks.")).toBeOnTheScreen();
  });

  test("an empty slot opens the Upgrade sheet", async () => {
    const { adapters, context } = await createTestDevice();
    const rack = await createTestRack(context);
    for (const slotIndex of [0, 1, 2, 3, 4]) await createTestBox(context, { rack, slotIndex });
    await launchApp(adapters);

    for (const name of [/^ULT-1, /, /^Rack B, /, "Add a box in slot 6"]) await pressControl(name);

    expect(screen.getByText("The free plan holds 5 boxes.")).toBeOnTheScreen();
  });

  test("New sample in intake opens the Upgrade sheet", async () => {
    const { adapters, context } = await createTestDevice();
    await createTestBox(context, { rows: 1, cols: 1 });
    await createSamples(context, 30);
    await launchApp(adapters);
    await openBox();

    await pressControl("Add aliquots");
    await pressControl("New sample");

    expect(screen.getByText("The free plan holds 30 samples.")).toBeOnTheScreen();
  });
});

describe("Upgrade sheet", () => {
  test("offers three prices, with the trial and the terms of the selected one", async () => {
    await openUpgradeSheet();
    expect(getControl("Monthly, $3.99 a month", "radio")).not.toBeChecked();
    expect(getControl("Annual, $29.99 a year, 7-day free trial", "radio")).toBeChecked();
    expect(screen.getByText(/^Free for 7 days\. Renews at \$29\.99 a year/)).toBeOnTheScreen();

    await pressControl("Lifetime, $79.99 once", "radio");

    expect(screen.getByText("One payment. Nothing renews.")).toBeOnTheScreen();
  });

  test("continues to the blocked form after a purchase", async () => {
    await openUpgradeSheet();

    await pressControl("Buy");
    await pressControl("Continue");

    expect(screen.getByText("New freezer")).toBeOnTheScreen();
  });

  test("keeps a typed form whose save met the limit", async () => {
    const { adapters, context } = await createDeviceAtFreezerLimit({ isPro: true });
    await launchApp(adapters);
    await pressControl("Add freezer");
    await typeText("Name", "ULT-2");
    await runAndSettle(() => adapters.billing.setSwitches({ expired: true }));

    for (const name of ["Save", "Buy", "Continue", "Save"]) await pressControl(name);

    expect(getControl(/^ULT-2, /)).toBeOnTheScreen();
    expect(await getRecordCounts(context)).toMatchObject({ freezer: 2 });
  });

  test.each([
    ["Buy", { refuse: true }, "The store declined the purchase. You were not charged."],
    ["Buy", { cancel: true }, "Cancelled. You were not charged."],
    ["Restore", {}, "This store account has no purchase to restore."],
  ])("explains why %s with switches %j grants nothing", async (name, switches, expectedText) => {
    await openUpgradeSheet(switches);

    await pressControl(name);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(getControl("Buy")).toBeEnabled();
  });

  test("completes a pending purchase once it is approved", async () => {
    const { adapters } = await openUpgradeSheet({ pending: true });
    await pressControl("Buy");
    expect(screen.getByText(/^The purchase is waiting for approval/)).toBeOnTheScreen();

    await runAndSettle(adapters.billing.approvePendingPurchase);

    expect(screen.getByText("You have Rimebox Pro")).toBeOnTheScreen();
  });

  test("says that the store is unreachable, and loads the prices on a retry", async () => {
    const { adapters } = await openUpgradeSheet({ offline: true });
    expect(screen.getByText(/^The app store can't be reached/)).toBeOnTheScreen();
    expect(getControl("Buy")).toBeDisabled();

    adapters.billing.setSwitches({ offline: false });
    await pressControl("Try again");

    expect(getControl("Buy")).toBeEnabled();
  });

  test("shows loading and allows one request at a time while the store is slow", async () => {
    await openUpgradeSheet({ slow: true });
    expect(screen.getByLabelText("Loading")).toBeOnTheScreen();
    await advanceTime(SLOW_STORE_DELAY_MS);

    await pressControl("Buy");

    expect(getControl("Buy")).toBeBusy();
    expect(getControl("Restore")).toBeDisabled();
  });
});

describe("cached entitlement", () => {
  test("opens the paid app without waiting for a slow store", async () => {
    const { adapters } = await createDeviceAtFreezerLimit({ isPro: true });
    await launchApp(adapters);
    jest.spyOn(adapters.billing, "getEntitlement").mockReturnValue(new Promise(() => {}));

    await relaunchApp(adapters);
    await pressControl("Add freezer");

    expect(screen.getByText("New freezer")).toBeOnTheScreen();
  });

  test.each([
    [7, /^New freezer/],
    [8, /^Your purchase could not be checked in the last 7 days/],
  ])("on day %i offline, adding a second freezer shows %s", async (dayNumber, expectedText) => {
    const { adapters } = await createDeviceAtFreezerLimit({ isPro: true });
    await launchApp(adapters);
    adapters.billing.setSwitches({ offline: true });
    jest.setSystemTime(addDays(new Date(), dayNumber) - MINUTE_MS);

    await relaunchApp(adapters);
    await pressControl("Add freezer");

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test("is renewed when the app stays in the foreground past its lifetime", async () => {
    const { adapters } = await createDeviceAtFreezerLimit({ isPro: true });
    await launchApp(adapters);

    jest.setSystemTime(addDays(new Date(), 8));
    await advanceTime(MINUTE_MS);
    await pressControl("Add freezer");

    expect(screen.getByText("New freezer")).toBeOnTheScreen();
  });
});

test("a downgrade above a limit keeps the records and blocks every new one", async () => {
  const { adapters, context } = await createDeviceAtFreezerLimit({ isPro: true });
  await createTestFreezer(context, { name: "ULT-2" });
  await launchApp(adapters);

  await runAndSettle(() => adapters.billing.setSwitches({ expired: true }));
  await pressTab("Settings");
  expect(screen.getByText(/^You are above the free limits/)).toBeOnTheScreen();

  await pressTab("Freezers");
  await pressControl(/^ULT-2, /);
  await pressControl("Add rack");
  expect(screen.getByText("The free plan holds 1 freezer.")).toBeOnTheScreen();
});
