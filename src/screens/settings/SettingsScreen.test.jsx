import { screen } from "@testing-library/react-native";

import { PRODUCT_IDS } from "@/constants/products";
import { DARK_COLORS, LIGHT_COLORS } from "@/constants/theme";

import { relaunchApp } from "../../../test/app/relaunch";
import { createTestDevice } from "../../../test/app/testDevice";
import { getControl, launchApp, pressControl, pressTab, typeText } from "../../../test/app/user";
import { createTestAliquot } from "../../../test/factories";

async function openSettings(adapters) {
  await launchApp(adapters);
  await pressTab("Settings");
}

test("keeps the preferences over a restart", async () => {
  const { adapters } = await createTestDevice();
  await openSettings(adapters);
  await pressControl("Dark", "radio");
  await pressControl(/^Default holder/);
  await typeText("Holder", "Équipe 2");
  await pressControl("Save");
  await pressControl(/^Reminder time/);
  await pressControl("07:00", "radio");

  await relaunchApp(adapters);
  await pressTab("Settings");

  expect(getControl("Dark", "radio")).toBeChecked();
  expect(getControl("Default holder, Équipe 2")).toBeOnTheScreen();
  expect(getControl("Reminder time, 07:00")).toBeOnTheScreen();
});

test("falls back to the defaults when the stored settings are damaged", async () => {
  const { adapters } = await createTestDevice();
  await adapters.storage.setItem("settings", '{"theme":"da');

  await openSettings(adapters);

  expect(getControl("System", "radio")).toBeChecked();
  expect(getControl("Reminder time, 09:00")).toBeOnTheScreen();
});

test("moves the paid reminders to a new reminder time", async () => {
  const { adapters, context } = await createTestDevice({ isPro: true });
  await createTestAliquot(context, { status: "out", dueAt: "2027-01-12T23:00:00.000Z" });
  await openSettings(adapters);

  await pressControl(/^Reminder time/);
  await pressControl("07:00", "radio");

  expect(adapters.notifications.getScheduled()[0]).toMatchObject({
    date: new Date(2027, 0, 11, 7),
    title: "A vial is due back tomorrow",
  });
});

test("opens Export on the free plan only by way of the Upgrade sheet", async () => {
  const { adapters } = await createTestDevice();
  await openSettings(adapters);

  await pressControl(/^Export archive/);
  expect(screen.getByText("Export and restore are part of Pro.")).toBeOnTheScreen();

  await pressControl("Buy");
  await pressControl("Continue");
  expect(screen.getByText(/^A forgotten password cannot be recovered/)).toBeOnTheScreen();
});

test("restores a subscription that was bought on another device", async () => {
  const { adapters } = await createTestDevice();
  await openSettings(adapters);
  expect(screen.getByText("0 of 30")).toBeOnTheScreen();
  await adapters.billing.purchase(PRODUCT_IDS.monthly);

  await pressControl("Restore purchases");

  expect(screen.getByText("Monthly · paid until 10 February 2027")).toBeOnTheScreen();
  expect(getControl("Manage subscription")).toBeOnTheScreen();
});

test.each([
  ["Light", LIGHT_COLORS],
  ["Dark", DARK_COLORS],
])("applies the %s appearance", async (name, colors) => {
  await openSettings((await createTestDevice()).adapters);

  await pressControl(name, "radio");

  expect(screen.getByRole("heading", { name: "Settings" })).toHaveStyle({ color: colors.text });
});

test.each([
  ["that the inventory is only on the device", /^Your inventory is not in any cloud/],
  ["the privacy statement", /^No account, no analytics/],
  ["the medical notice", /not a medical or diagnostic device/],
  ["the version", /^Rimebox \d+\.\d+\.\d+$/],
])("shows %s", async (_, expectedText) => {
  await openSettings((await createTestDevice()).adapters);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
