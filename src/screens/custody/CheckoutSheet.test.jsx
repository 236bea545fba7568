import { screen } from "@testing-library/react-native";

import { createBoxScenario, launchInBox } from "../../../test/app/boxScenario";
import { pressCell, pressControl, typeText } from "../../../test/app/user";

async function openCheckoutSheet(cellLabel) {
  await pressCell(cellLabel);
  await pressControl("Check out");
}

async function startWithDefaultHolder() {
  const scenario = await createBoxScenario({ cells: { A1: "in", A2: "in" } });
  await scenario.adapters.storage.setItem("settings", JSON.stringify({ defaultHolder: "Bench 1" }));
  await launchInBox(scenario);
  await openCheckoutSheet("A1");
  return scenario;
}

test("starts with the default holder", async () => {
  await startWithDefaultHolder();

  expect(screen.getByLabelText("Holder")).toHaveDisplayValue("Bench 1");
});

test("prefers the last holder to the default holder", async () => {
  await startWithDefaultHolder();
  await typeText("Holder", "Bench 4");
  await pressControl("Check out");
  await pressControl("Back");

  await openCheckoutSheet("A2");

  expect(screen.getByLabelText("Holder")).toHaveDisplayValue("Bench 4");
});

test("asks for the notification permission with the first due date", async () => {
  const { adapters } = await startWithDefaultHolder();
  expect(await adapters.notifications.getPermission()).toBe("undetermined");

  await pressControl("Tomorrow", "radio");
  await pressControl("Check out");

  expect(await adapters.notifications.getPermission()).toBe("granted");
});

test.each([
  ["the permission is denied", (notifications) => notifications.setPromptAnswer("denied")],
  [
    "scheduling fails",
    (notifications) =>
      jest.spyOn(notifications, "schedule").mockRejectedValue(new Error("alarm refused")),
  ],
])("checks out with a due date although %s", async (_, injectFailure) => {
  const { adapters, readCells, getToastText } = await startWithDefaultHolder();
  injectFailure(adapters.notifications);

  await pressControl("Tomorrow", "radio");
  await pressControl("Check out");

  expect(await readCells()).toMatchObject({ A1: "1 out" });
  expect(getToastText()).toBe("Checked out Plasma lot 7, aliquot 1");
});
