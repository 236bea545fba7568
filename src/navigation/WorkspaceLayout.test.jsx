import { fireEvent, screen } from "@testing-library/react-native";

import { listCustodyEvents } from "@/services/custodyLogService";

import { createStockedDevice } from "../../test/app/testDevice";
import {
  getControl,
  launchApp,
  openBox,
  PHONE_WINDOW,
  pressCell,
  pressControl,
  pressTab,
  resizeWindow,
  runAndSettle,
  typeText,
} from "../../test/app/user";

const LANDSCAPE_WINDOW = { width: 1180, height: 820 };
const PORTRAIT_WINDOW = { width: 820, height: 1180 };

async function launchTablet(statuses = ["in"]) {
  const device = await createStockedDevice(statuses, { deviceType: "tablet" });
  await launchApp(device.adapters, { window: LANDSCAPE_WINDOW });
  return device;
}

function listEmptyColumnTitles() {
  return screen.queryAllByText(/^Pick a /).map((title) => title.props.children);
}

function getHeading(name) {
  return screen.getByRole("heading", { name });
}

test("each empty column says what to pick", async () => {
  await launchTablet();
  expect(listEmptyColumnTitles()).toEqual(["Pick a freezer", "Pick a box"]);

  await pressControl(/^ULT-1, /);
  expect(listEmptyColumnTitles()).toEqual(["Pick a rack"]);
  await pressControl(/^Rack B, /);
  expect(listEmptyColumnTitles()).toEqual(["Pick a box"]);
});

test("three columns show the selected freezer, the selected box and its map", async () => {
  await launchTablet();

  await openBox();

  expect(getControl(/^ULT-1, /)).toBeSelected();
  expect(getControl(/^Plasma 2026, /)).toBeSelected();
  expect(getHeading("Plasma 2026")).toBeOnTheScreen();
});

test("deleting the selected rack and freezer empties the columns that showed them", async () => {
  await launchTablet([]);
  await openBox();

  await pressControl("More actions for Rack B");
  await pressControl("Delete rack");
  await pressControl("Delete");
  expect(listEmptyColumnTitles()).toEqual(["Pick a rack"]);
  await pressControl("More actions for ULT-1");
  await pressControl("Delete freezer");
  await pressControl("Delete");

  expect(screen.getByText("Add your first freezer")).toBeOnTheScreen();
});

test("fewer columns keep the open aliquot and the way back", async () => {
  await launchTablet();
  await openBox();
  await pressCell("A1");

  await resizeWindow(PORTRAIT_WINDOW);
  expect(getHeading("Rack B")).toBeOnTheScreen();
  await resizeWindow(PHONE_WINDOW);
  expect(getHeading("Aliquot")).toBeOnTheScreen();
  await pressControl("Back");

  expect(getHeading("Plasma 2026")).toBeOnTheScreen();
});

test("a half-filled form survives split-screen", async () => {
  await launchTablet();
  await openBox();
  await pressCell("B2");
  await typeText("Volume", "75");

  await resizeWindow(PHONE_WINDOW);

  expect(screen.getByLabelText("Volume")).toHaveDisplayValue("75");
});

test("a selection and its half-filled sheet survive split-screen", async () => {
  await launchTablet(["in", "in"]);
  await openBox();
  await pressControl("Select row A");
  await pressControl(/^Check out/);
  await typeText("Purpose", "ELISA");

  await resizeWindow(PHONE_WINDOW);

  expect(screen.getByLabelText("Purpose")).toHaveDisplayValue("ELISA");
  await pressControl("Close");
  await pressControl("Discard");
  expect(getHeading("2 selected")).toBeOnTheScreen();
});

test("a selection ends when another column closes its box", async () => {
  await launchTablet();
  await openBox();
  await pressControl("Select row A");

  await pressControl(/^ULT-1, /);
  await resizeWindow(PHONE_WINDOW);

  // The phone's tab bar is hidden for as long as a selection lasts.
  expect(getControl("Search", "tab")).toBeOnTheScreen();
});

test("Search shows a result beside its list, and marks it", async () => {
  await launchTablet();
  await pressTab("Search");
  await typeText("Name, barcode, project or place", "plasma");

  await pressControl(/^Plasma 2026, /);
  expect(getControl(/^Plasma 2026, .*Slot 1/)).toBeSelected();
  await pressControl(/^Plasma lot 7, aliquot 1, /);

  expect(getControl(/^Plasma lot 7, aliquot 1, /)).toBeSelected();
  expect(getHeading("Aliquot")).toBeOnTheScreen();
});

test("a return from beside the Due list records the tablet as its device", async () => {
  const { context } = await launchTablet(["out"]);
  await pressTab("Due");
  await pressControl(/^Plasma lot 7, aliquot 1, /);
  expect(getControl(/^Plasma lot 7, aliquot 1, /)).toBeSelected();

  await runAndSettle(() => fireEvent.press(screen.getByLabelText("Return")));
  await pressControl("Return to A1");

  const [event] = (await listCustodyEvents(context, {})).items;
  expect(event).toMatchObject({ type: "return", device: "tablet" });
});
