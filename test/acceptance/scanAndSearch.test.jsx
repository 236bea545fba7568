import { screen } from "@testing-library/react-native";

import { createStockedDevice } from "../app/testDevice";
import { launchApp, pressControl, pressTab, scanCode, typeText } from "../app/user";
import { createTestAliquot, createTestSample } from "../factories";

test("acceptance 8: Create for an unknown code opens intake with the barcode filled in", async () => {
  const { adapters } = await createStockedDevice([]);
  await launchApp(adapters);
  await pressTab("Scan");
  await scanCode(adapters, "FR-9001");

  await pressControl("Create aliquot with this code");

  expect(screen.getByRole("heading", { name: "Add aliquots" })).toBeOnTheScreen();
  expect(screen.getByLabelText("Barcode")).toHaveDisplayValue("FR-9001");
});

test("acceptance 9: searching for p-12 lists every aliquot of project P-12 with its path", async () => {
  const { adapters, context, box } = await createStockedDevice(["in", "out"]);
  const serum = await createTestSample(context, { name: "Serum", project: "P-12" });
  await createTestAliquot(context, { box, sample: serum, cell: "B1" });
  const urine = await createTestSample(context, { name: "Urine", project: "P-13" });
  await createTestAliquot(context, { box, sample: urine, cell: "B2" });
  await launchApp(adapters);
  await pressTab("Search");

  await typeText("Name, barcode, project or place", "p-12");

  const rows = screen.getAllByRole("button", { name: /, aliquot \d/ });
  expect(rows.map((row) => row.props.accessibilityLabel)).toEqual([
    "Plasma lot 7, aliquot 1, ULT-1 / Rack B / Plasma 2026, A1, In",
    "Plasma lot 7, aliquot 2, ULT-1 / Rack B / Plasma 2026, A2, Out",
    "Serum, aliquot 1, ULT-1 / Rack B / Plasma 2026, B1, In",
  ]);
});
