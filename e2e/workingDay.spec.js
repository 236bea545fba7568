import { expect, test } from "./support/fixtures";
import { setUpFirstBox } from "./support/journeys";

const PASSWORD = "minus eighty degrees";
const BARCODES = Array.from({ length: 40 }, (_, index) => `FR-${1000 + index}`);
const ASSAY_BARCODES = BARCODES.slice(0, 10);
const MISPLACED_BARCODE = BARCODES[39];
// The scanner reads a code again once it has been out of view for two seconds.
const RESCAN_DELAY_MS = 2500;

async function logAliquots(app) {
  await app.tapControl("Scan vials");
  await app.tapControl(/^Fill box/);
  await app.tapControl("New sample");
  await app.fillField("Name", "Plasma lot 7");
  await app.tapControl("Save");
  await app.fillField("Volume", "200");
  await app.tapControl("Start scanning");
  await app.tapControl("Allow camera");
  for (const barcode of BARCODES) await app.scanCode(barcode);
  await expect(app.getText("40 added")).toBeVisible({ timeout: 90_000 });
  await app.tapControl("Done");
}

async function runAssay(app) {
  await app.tapTab("Scan");
  await app.tapControl("Check out", "radio");
  for (const barcode of ASSAY_BARCODES) await app.scanCode(barcode);
  await app.tapControl("Check out 10");
  await app.fillField("Holder", "Bench 2");
  await app.tapControl("Check out 10");
  await app.tapControl("Return", "radio");
  await app.page.waitForTimeout(RESCAN_DELAY_MS);
  for (const barcode of ASSAY_BARCODES.slice(0, 8)) await app.scanCode(barcode);
  await app.tapControl("Return 8");

  await app.tapTab("Freezers");
  await expect(app.getText("2 out")).toBeVisible();
  await app.tapControl("Select vials");
  await app.tapCell("A9");
  await app.tapCell("B1");
  await app.tapControl("More actions for the selection");
  await app.tapControl("Mark consumed");
  await app.tapControl("Mark consumed");
  await expect(app.getText("38 of 81")).toBeVisible();
}

async function findMisplacedAliquot(app) {
  await app.tapControl("Back");
  await app.tapControl("Add a box in slot 2");
  await app.fillField("Name", "Overflow");
  await app.tapControl("Save");
  await app.tapControl(/^Overflow, /);
  await app.tapControl("Scan vials");
  await app.tapControl(/^Check box/);
  await app.scanCode(MISPLACED_BARCODE);
  await app.tapControl("Show summary");
  await app.tapControl("Move here: Plasma lot 7, aliquot 40");
  await app.tapControl("Move to A1");
  await expect(app.getText("1 of 1 found")).toBeVisible();
  await app.tapControl("Done");
}

async function upgradeAndMoveRack(app) {
  await app.tapTab("Freezers");
  await app.tapControl("Add freezer");
  await app.tapControl("Buy");
  await app.tapControl("Continue");
  await app.fillField("Name", "ULT-2");
  await app.tapControl("Save");
  await app.tapControl(/^ULT-1, /);
  await app.tapControl(/^Rack B, /);
  await app.tapControl("More actions for Rack B");
  await app.tapControl("Move rack");
  await app.tapControl("ULT-2", "radio");
  await app.tapControl("Move to ULT-2");
}

async function exportArchive(app) {
  await app.tapTab("Settings");
  await app.tapControl(/^Export archive/);
  await app.fillField("Password", PASSWORD);
  await app.fillField("Repeat password", PASSWORD);
  const download = app.page.waitForEvent("download", { timeout: 90_000 });
  await app.tapControl("Export");
  return (await download).path();
}

async function restoreOnEmptyInstall(app, archivePath) {
  await app.page.evaluate(() => globalThis.rimebox.eraseInventory());
  await app.tapControl("Restore an archive");
  const fileChooser = app.page.waitForEvent("filechooser");
  await app.tapControl("Choose file");
  await (await fileChooser).setFiles(archivePath);
  await app.fillField("Password", PASSWORD);
  await app.tapControl("Open archive");
  await app.getField("Type REPLACE to confirm").fill("REPLACE", { timeout: 90_000 });
  await app.tapControl("Replace all");
}

test("a day's work is all there after an export and a restore", async ({ app, page }) => {
  test.slow();
  await app.openApp();
  await setUpFirstBox(app, { freezerName: "ULT-1", rackName: "Rack B", boxName: "Plasma 2026" });
  await logAliquots(app);
  await runAssay(app);
  await findMisplacedAliquot(app);
  await upgradeAndMoveRack(app);

  await restoreOnEmptyInstall(app, await exportArchive(app));

  await app.openBox("ULT-2", "Rack B", "Plasma 2026");
  await expect(app.getText("37 of 81")).toBeVisible();
  await app.tapCell("A1");
  await expect(page.getByLabel(/^(Moved|Returned|Checked out|Created), /)).toHaveCount(4);
});
