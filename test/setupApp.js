import "react-native-gesture-handler/jestSetup";

import { cleanupAsync } from "@testing-library/react-native/pure";
import { setUpTests } from "react-native-reanimated";

import { resetAppState } from "./app/appState";
import { TEST_START_TIME } from "./testContext";

jest.mock("@gorhom/bottom-sheet", () => jest.requireActual("./app/bottomSheetMock"));
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

// FlashList renders the rows that fit its measured size, and nothing is measured under Jest.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const measureList = () => ({ x: 0, y: 0, width: 390, height: 2000 });
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: measureList,
    measureFirstChildLayout: measureList,
    measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 60 }),
  };
});

setUpTests();

let consoleSpies;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(TEST_START_TIME) });
  consoleSpies = ["error", "warn"].map((method) =>
    jest.spyOn(console, method).mockImplementation(),
  );
});

// A warning from React or a library fails the test that caused it.
afterEach(async () => {
  await cleanupAsync();
  resetAppState();
  jest.clearAllTimers();
  const consoleCalls = consoleSpies.flatMap((spy) => spy.mock.calls);
  consoleSpies.forEach((spy) => spy.mockRestore());
  expect(consoleCalls).toEqual([]);
});
