import { screen } from "@testing-library/react-native";

import { createStockedDevice } from "../../../test/app/testDevice";
import { launchApp, pressControl, resizeWindow, typeText } from "../../../test/app/user";

test.each([
  ["Custody log", "Search the log"],
  ["Samples", "Search samples"],
])("%s keeps its search text through a rotation", async (screenName, fieldLabel) => {
  const { adapters } = await createStockedDevice(["in"], { deviceType: "tablet" });
  await launchApp(adapters, { window: { width: 1180, height: 820 } });
  await pressControl(screenName);
  await typeText(fieldLabel, "plasma");

  await resizeWindow({ width: 820, height: 1180 });

  expect(screen.getByLabelText(fieldLabel)).toHaveDisplayValue("plasma");
});
