import { screen } from "@testing-library/react-native";

import { createBoxScenario, startInBox } from "../../../test/app/boxScenario";
import { getControl, launchApp, pressControl, pressTab } from "../../../test/app/user";

test("shows a freezer's name, temperature, rack count and fill", async () => {
  const { adapters } = await createBoxScenario({ cells: { A1: "in", A2: "in", A3: "out" } });

  await launchApp(adapters);

  expect(getControl("ULT-1, −80 °C, 1 rack, 33% full, 1 out")).toBeOnTheScreen();
});

test("a freezer shows each rack with its box and slot counts", async () => {
  await launchApp((await createBoxScenario()).adapters);

  await pressControl(/^ULT-1, /);

  expect(getControl("Rack B, 1 box · 3 slots")).toBeOnTheScreen();
});

test("reopens a recent box in one tap", async () => {
  await startInBox();
  await pressTab("Freezers");

  await pressControl("Recent box ULT-1 / Rack B / Plasma 2026");

  expect(screen.getByRole("heading", { name: "Plasma 2026" })).toBeOnTheScreen();
});

test("shows a change that was made while it was out of view", async () => {
  await startInBox({ cells: { A1: "out" } });
  await pressControl("Select row A");
  await pressControl("Return 1");

  await pressTab("Freezers");

  expect(getControl("ULT-1, −80 °C, 1 rack, 11% full")).toBeOnTheScreen();
});
