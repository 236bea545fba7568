import { fireEvent, screen } from "@testing-library/react-native";

import { refetchInventory } from "@/hooks/queries/queryClient";
import { listDueAliquots } from "@/services/aliquotService";
import { checkOutAliquots } from "@/services/custodyService";

import { blockDatabase } from "../../../test/app/storageFaults";
import { createStockedDevice } from "../../../test/app/testDevice";
import {
  advanceTime,
  getControl,
  getLastAnnouncement,
  launchApp,
  pressControl,
  pressTab,
  runAndSettle,
  typeText,
} from "../../../test/app/user";
import {
  createTestAliquot,
  createTestBatch,
  createTestBox,
  createTestSample,
} from "../../../test/factories";

const HOUR_MS = 3_600_000;

async function openSearch({ adapters }) {
  await launchApp(adapters);
  await pressTab("Search");
}

function typeQuery(text) {
  return typeText("Name, barcode, project or place", text);
}

function listResultTitles() {
  return screen.queryAllByText(/, aliquot \d+$/).map((title) => title.props.children);
}

async function createPlasmaAndSerum() {
  const device = await createStockedDevice(["in"]);
  const sample = await createTestSample(device.context, { name: "Serum" });
  await createTestAliquot(device.context, { box: device.box, sample, cell: "B1" });
  return device;
}

test("shows recent aliquots until something is typed, and again once it is cleared", async () => {
  await openSearch(await createPlasmaAndSerum());

  await typeQuery("ser");
  expect(listResultTitles()).toEqual(["Serum, aliquot 1"]);
  expect(getLastAnnouncement()).toBe("1 aliquot");
  await pressControl("Clear search");

  expect(screen.getByText("Recent aliquots")).toBeOnTheScreen();
  expect(listResultTitles()).toHaveLength(2);
});

test("a slow result does not replace the result to newer text", async () => {
  await openSearch(await createPlasmaAndSerum());
  await typeQuery("serum");
  const resumeDatabase = blockDatabase();
  await typeQuery("lot 7");
  await typeQuery("serum");

  await runAndSettle(resumeDatabase);

  expect(listResultTitles()).toEqual(["Serum, aliquot 1"]);
});

test("a cleared search's result does not come back while the next one loads", async () => {
  await openSearch(await createPlasmaAndSerum());
  await typeQuery("zebrafish");
  await pressControl("Clear search");
  blockDatabase();

  await typeQuery("serum");

  expect(screen.queryByText("No matches")).not.toBeOnTheScreen();
});

test("each filter lists the aliquots of its status", async () => {
  const device = await createStockedDevice(["in", "out", "consumed"]);
  const { context, box, sample } = device;
  const dueAt = new Date(Date.now() + HOUR_MS).toISOString();
  await createTestAliquot(context, { box, sample, cell: "B1", status: "out", dueAt });
  await advanceTime(2 * HOUR_MS);
  await openSearch(device);
  const numbersByFilter = { In: [1], Out: [2, 4], Overdue: [4], Consumed: [3] };

  for (const [filter, numbers] of Object.entries(numbersByFilter)) {
    await pressControl(filter, "radio");
    expect(listResultTitles()).toEqual(numbers.map((number) => `Plasma lot 7, aliquot ${number}`));
  }
});

test("loads the next page at the end of the list", async () => {
  const device = await createStockedDevice([]);
  const rack = { id: device.box.rackId };
  const box = await createTestBox(device.context, { rack, name: "Large", slotIndex: 1, rows: 13 });
  await createTestBatch(device.context, { box, sample: device.sample, count: 110 });
  await openSearch(device);
  await pressControl("In", "radio");
  const heading = screen.getByText(/^\d+\+ aliquots$/);

  await runAndSettle(() => fireEvent(heading, "endReached"));

  expect(screen.getByText("110 aliquots")).toBeOnTheScreen();
});

test("announces that nothing matches", async () => {
  await openSearch(await createStockedDevice(["in"]));

  await typeQuery("zebrafish");

  expect(getLastAnnouncement()).toBe("No matches");
});

test("the scan button of No matches opens the scanner in Look up", async () => {
  await launchApp((await createStockedDevice(["in"])).adapters);
  await pressTab("Scan");
  await pressControl("Return", "radio");
  await pressTab("Search");
  await typeQuery("zebrafish");
  await pressControl("Scan a code");

  expect(getControl("Look up", "radio")).toBeChecked();
});

test("an open search shows a freezer's new name", async () => {
  await openSearch(await createStockedDevice(["in"]));
  await typeQuery("p-12");
  await pressTab("Freezers");
  await pressControl(/^ULT-1, /);
  await pressControl("More actions for ULT-1");
  await pressControl("Edit freezer");
  await typeText("Name", "Annex");
  await pressControl("Save");

  await pressTab("Search");

  expect(screen.getByText("Annex / Rack B / Plasma 2026")).toBeOnTheScreen();
});

test("selected results are listed in freezer order and checked out together", async () => {
  const device = await createStockedDevice([]);
  const { context, sample } = device;
  const rack = { id: device.box.rackId };
  const lastBox = await createTestBox(context, { rack, name: "Archive", slotIndex: 5 });
  await createTestAliquot(context, { box: lastBox, sample, cell: "A1" });
  await createTestAliquot(context, { box: device.box, sample, cell: "C1" });
  await createTestAliquot(context, { box: lastBox, sample, cell: "A2" });
  await createTestAliquot(context, { box: device.box, sample, cell: "A4" });
  await openSearch(device);
  await typeQuery("p-12");
  await pressControl("Select vials");
  await pressControl("Select all");

  await pressControl("Check out 4");
  const numbers = listResultTitles().map((title) => Number(title.at(-1)));
  await typeText("Holder", "Bench 4");
  await pressControl("Check out 4");

  expect(numbers).toEqual([4, 2, 1, 3]);
  expect((await listDueAliquots(context, {})).items).toHaveLength(4);
});

test("a selected aliquot that was checked out meanwhile is left out of the check-out", async () => {
  const device = await createStockedDevice(["in", "in"]);
  await openSearch(device);
  await pressControl("Select vials");
  await pressControl("Select all");

  await checkOutAliquots(device.context, {
    aliquotIds: [device.aliquots[0].id],
    holder: "Bench 1",
  });
  await runAndSettle(refetchInventory);

  expect(getControl("Check out 1")).toBeEnabled();
});
