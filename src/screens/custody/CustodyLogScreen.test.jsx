import { fireEvent, screen } from "@testing-library/react-native";
import { FlashList } from "@shopify/flash-list";

import { deleteAliquots } from "@/services/aliquotService";
import { checkOutAliquots } from "@/services/custodyService";
import { updateSample } from "@/services/sampleService";

import { createBoxScenario } from "../../../test/app/boxScenario";
import { launchApp, pressControl, runAndSettle, typeText } from "../../../test/app/user";
import { createTestBatch } from "../../../test/factories";

const EVENT_TITLE = /^(Created|Checked out|Deleted), .+ aliquot \d+/;

/** Returns "Checked out 2" for each event card, where 2 is the aliquot's number. */
function listEventTitles() {
  return screen
    .queryAllByLabelText(EVENT_TITLE)
    .map((card) => card.props.accessibilityLabel.replace(/, .+? aliquot( \d+).*/, "$1"));
}

async function launchInLog({ adapters }) {
  await launchApp(adapters);
  await pressControl("Custody log");
}

/** Two aliquots created on 10 January, and checked out on the 11th and the 12th, which is today. */
async function startWithThreeDays() {
  const scenario = await createBoxScenario({ cells: { A1: "in", A2: "in" } });
  const { context, aliquots } = scenario;
  jest.setSystemTime(new Date(2027, 0, 11, 23, 30));
  await checkOutAliquots(context, {
    aliquotIds: [aliquots.A1.id],
    holder: "Bench 1",
    purpose: "PCR",
  });
  jest.setSystemTime(new Date(2027, 0, 12, 9));
  await checkOutAliquots(context, { aliquotIds: [aliquots.A2.id], holder: "Bench 3" });
  await launchInLog(scenario);
}

async function applyFilter(name, role) {
  await pressControl("Filter");
  await pressControl(name, role);
  await pressControl("Apply");
}

test("lists the events newest first under their local day", async () => {
  await startWithThreeDays();

  const headings = screen.getAllByText(/^(Today|Yesterday|Sun 10 Jan)$/);

  expect(headings.map((text) => text.props.children)).toEqual(["Today", "Yesterday", "Sun 10 Jan"]);
  expect(listEventTitles()).toEqual(["Checked out 2", "Checked out 1", "Created 2", "Created 1"]);
});

test("filters combine, and each is removed by its chip", async () => {
  await startWithThreeDays();

  await applyFilter("Checked out", "checkbox");
  await applyFilter("Bench 1", "radio");
  expect(listEventTitles()).toEqual(["Checked out 1"]);

  await pressControl("Remove filter Bench 1");
  // The list recycles its views, so their order in the tree is no longer the order on screen.
  expect(listEventTitles().sort()).toEqual(["Checked out 1", "Checked out 2"]);
});

test("the date filter follows local days", async () => {
  await startWithThreeDays();

  await applyFilter("Today", "radio");

  expect(listEventTitles()).toEqual(["Checked out 2"]);
});

test("a search narrows the log, and one without matches can be cleared", async () => {
  await startWithThreeDays();

  await typeText("Search the log", "pcr");
  expect(listEventTitles()).toEqual(["Checked out 1"]);

  await typeText("Search the log", "elisa");
  await pressControl("Clear filters");
  expect(listEventTitles()).toHaveLength(4);
});

test("a deleted aliquot's history is marked, under the name and path that it had", async () => {
  const scenario = await createBoxScenario({ cells: { A1: "in", A2: "in" } });
  await deleteAliquots(scenario.context, { aliquotIds: [scenario.aliquots.A1.id] });
  await updateSample(scenario.context, { sampleId: scenario.sample.id, name: "Renamed" });
  await launchInLog(scenario);

  await pressControl(/^Created, Plasma lot 7 aliquot 1, Deleted vial, .*Plasma 2026 \/ A1/);

  expect(listEventTitles()).toEqual(["Deleted 1", "Created 1"]);
});

test("loads the next page at the end of the list", async () => {
  const scenario = await createBoxScenario({ rows: 12, cols: 12 });
  await createTestBatch(scenario.context, { ...scenario, count: 144 });
  await launchInLog(scenario);
  const getList = () => screen.UNSAFE_getByType(FlashList.type ?? FlashList);
  const countEventRows = () => getList().props.data.filter((row) => row.item).length;
  expect(countEventRows()).toBeLessThan(144);

  await runAndSettle(() => fireEvent(getList(), "endReached"));

  expect(countEventRows()).toBe(144);
});
