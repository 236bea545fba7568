import { databaseFile, snackbarModule, splashScreenModule } from "./app/nativeModules";

import { render, screen } from "@testing-library/react-native";
import { AppRegistry, Keyboard } from "react-native";

import { createToastAdapter } from "@/adapters/toast";
import { TOAST_STYLE } from "@/constants/theme";

import { getControl, pressControl, typeText, waitUntilSettled } from "./app/user";

// jest-expo mocks the ExpoGo module, which a release build does not have.
jest.mock("expo", () => ({ ...jest.requireActual("expo"), isRunningInExpoGo: () => false }));
jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

function loadRootComponent() {
  const registerComponent = jest.spyOn(AppRegistry, "registerComponent");
  require("../index");
  const [, getComponent] = registerComponent.mock.lastCall;
  return getComponent();
}

test("the release entry launches on the device's adapters and saves a freezer", async () => {
  const RootComponent = loadRootComponent();
  render(<RootComponent />);
  await waitUntilSettled();
  expect(screen.getByText("Add your first freezer")).toBeOnTheScreen();
  expect(splashScreenModule.hide).toHaveBeenCalled();

  await pressControl("Add freezer");
  await typeText("Name", "ULT-1");
  await pressControl("Save");

  expect(getControl(/^ULT-1, /)).toBeOnTheScreen();
  expect(databaseFile.prepare("SELECT id, name FROM freezers").all()).toEqual([
    { id: expect.stringMatching(/^[\da-f-]{36}$/), name: "ULT-1" },
  ]);
});

test("the native toast clears the iOS keyboard by a whole number of points", () => {
  jest.spyOn(Keyboard, "metrics").mockReturnValueOnce({ height: 335.67 });

  createToastAdapter().show({ text: "Saved" });

  const [text, , , , marginBottom] = snackbarModule.show.mock.lastCall;
  expect({ text, marginBottom }).toEqual({
    text: "Saved",
    marginBottom: TOAST_STYLE.bottomMargin + 336,
  });
});
