import { expect, test } from "./support/fixtures";
import { setUpFirstBox } from "./support/journeys";

const BARCODES = ["FR-001", "FR-002", "FR-003"];

async function logAliquots(app) {
  await app.tapCell("A1");
  await app.tapControl("New sample");
  await app.fillField("Name", "Plasma lot 7");
  await app.tapControl("Save");
  await expect(app.getControl("Sample: Plasma lot 7")).toBeVisible();
  await app.fillField("Volume", "200");
  for (const [index, barcode] of BARCODES.entries()) {
    await app.fillField("Barcode", barcode);
    await app.tapControl("Save and next");
    await expect(app.getText(`${index + 1} added`)).toBeVisible();
  }
  await app.tapControl("Close");
}

async function scanAndCheckOut(app) {
  await app.tapTab("Scan");
  await app.tapControl("Allow camera");
  await app.scanCode("FR-002");
  await app.tapControl("Check out");
  await app.fillField("Holder", "Bench 2");
  await app.tapControl("Check out");
  await app.tapControl(/^Show on the map/);
  await expect(app.getCell("A2")).toHaveAccessibleName("A2, checked out, Plasma lot 7 aliquot 2");
}

async function returnToAnotherCell(app) {
  await app.tapCell("A2");
  await app.tapControl("Return");
  await app.tapControl(/^Position: /);
  await app.tapCell("C1");
  await app.tapControl("Use C1");
  await app.fillField("Remaining volume (µL)", "40");
  await app.tapControl("Return to C1");
  await expect(app.getText("In the freezer")).toBeVisible();
}

async function runCoreLoop(app) {
  await app.openApp();
  await expect(app.getText("Add your first freezer")).toBeVisible();
  await setUpFirstBox(app, { freezerName: "ULT-1", rackName: "Rack B", boxName: "Plasma 2026" });
  await logAliquots(app);
  await scanAndCheckOut(app);
  await returnToAnotherCell(app);

  await app.openApp();
  await app.openBox("ULT-1", "Rack B", "Plasma 2026");
  await app.tapCell("C1");
}

test("a new user's first aliquots and their history survive a restart", async ({ app, page }) => {
  await runCoreLoop(app);

  await expect(page.getByLabel(/^Returned, .*A2 → C1, Volume 200 → 40 µL$/)).toBeVisible();
  await expect(page.getByLabel(/^Checked out, .*Holder Bench 2/)).toBeVisible();
  await expect(page.getByLabel(/^Created, /)).toBeVisible();
});

test.describe("on a tablet", () => {
  test.use({ viewport: { width: 1180, height: 820 } });

  test("the core loop ends with freezers, rack and aliquot side by side", async ({ app, page }) => {
    await runCoreLoop(app);

    await expect(app.getControl(/^ULT-1, /)).toHaveAttribute("aria-selected", "true");
    await expect(app.getControl(/^Plasma 2026, Slot 1/)).toHaveAttribute("aria-selected", "true");
    await expect(page.getByLabel(/^Returned, .*Logged on Tablet$/)).toBeVisible();
  });
});
