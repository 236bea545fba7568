import { fireEvent, screen } from "@testing-library/react-native";

import { CalendarModal } from "@/components/input/DatePickers";
import { listSamples } from "@/services/sampleService";

import { createBoxScenario } from "../../../test/app/boxScenario";
import {
  getControl,
  launchApp,
  pressControl,
  runAndSettle,
  typeText,
} from "../../../test/app/user";
import { createTestAliquot, createTestSample } from "../../../test/factories";

async function launchInSamples({ adapters }) {
  await launchApp(adapters);
  await pressControl("Samples");
}

async function launchInSample(scenario) {
  await launchInSamples(scenario);
  await pressControl(/^Plasma lot 7, /);
}

test("groups the samples by project, with those without one last", async () => {
  const scenario = await createBoxScenario();
  await createTestSample(scenario.context, { name: "Serum 10", project: "P-12" });
  await createTestSample(scenario.context, { name: "DNA 1", project: "P-3" });
  await createTestSample(scenario.context, { name: "Serum 2", project: "P-12" });

  await launchInSamples(scenario);

  const texts = screen.getAllByText(/^(P-\d+|No project|Serum \d+|DNA 1|Plasma lot 7)$/);
  expect(texts.map((text) => text.props.children)).toEqual([
    ...["P-3", "DNA 1"],
    ...["P-12", "Serum 2", "Serum 10"],
    ...["No project", "Plasma lot 7"],
  ]);
});

test("a search without matches offers a new sample of that name", async () => {
  await launchInSamples(await createBoxScenario());

  await typeText("Search samples", "Café 血清");
  await pressControl("Add sample");
  await pressControl("Save");

  expect(getControl("Café 血清, 0 vials")).toBeOnTheScreen();
});

test("a collected date picked in the evening keeps its day", async () => {
  const scenario = await createBoxScenario();
  await launchInSample(scenario);
  await pressControl("Edit sample");

  await pressControl(/^Collected: /);
  const calendar = screen.UNSAFE_getByType(CalendarModal);
  await runAndSettle(() => fireEvent(calendar, "confirm", { date: new Date(2026, 11, 8, 19) }));
  await pressControl("Save");

  const { items } = await listSamples(scenario.context, { text: "", order: "recent" });
  expect(items).toMatchObject([{ collectedOn: "2026-12-08" }]);
  expect(screen.getByText("8 December 2026")).toBeOnTheScreen();
});

test("a sample lists where each aliquot is, and sums the known volumes", async () => {
  const scenario = await createBoxScenario({ cells: { A1: "out", A2: "consumed" } });
  const { context, box, sample } = scenario;
  await createTestAliquot(context, { box, sample, cell: "B1", volume: 1.1, volumeUnit: "mL" });
  await createTestAliquot(context, { box, sample, cell: "B2", volume: null });

  await launchInSample(scenario);

  expect(screen.getByLabelText("Volume left: At least 1.3 mL")).toBeOnTheScreen();
  expect(getControl("Aliquot 1 · 200 µL, ULT-1 / Rack B / Plasma 2026, A1, Out")).toBeVisible();
  expect(getControl("Aliquot 2, Consumed")).toBeOnTheScreen();
});

test("a sample with a stored aliquot cannot be deleted", async () => {
  await launchInSample(await createBoxScenario({ cells: { A1: "out" } }));

  await pressControl("Delete sample");

  expect(screen.getByText(/^Plasma lot 7 has 1 aliquot in or out/)).toBeOnTheScreen();
});

test("deleting a sample counts the consumed aliquots that go with it", async () => {
  await launchInSample(await createBoxScenario({ cells: { A1: "consumed", A2: "consumed" } }));

  await pressControl("Delete sample");
  expect(screen.getByText(/^Its 2 consumed aliquots go with it/)).toBeOnTheScreen();
  await pressControl("Delete");

  expect(screen.getByText("No samples yet")).toBeOnTheScreen();
});
