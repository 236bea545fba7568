import { expect, test } from "./support/fixtures";

// Each test starts on the job's screen with the holder remembered. Typing and scanning are not
// taps, but focusing a field is. docs/performance.md lists the budgets.

// Ten aliquots of "Plasma 2026" that are in, at B1 to B7 and B9 to C2.
const STORED_BARCODES = [0, 1, 2, 3, 4, 5, 6, 8, 9, 10].map((index) => `0${364418200 + index}`);
const NEW_BARCODES = Array.from({ length: 10 }, (_, index) => `FR-90${index}`);

async function scanCodes(app, barcodes) {
  for (const barcode of barcodes) await app.scanCode(barcode);
}

async function openPlasmaBox(app) {
  await app.openBox("ULT-1", "Rack B", "Plasma 2026");
  app.resetTapCount();
}

async function checkOutByScanning(app) {
  await app.tapTab("Scan");
  app.resetTapCount();
  await app.tapControl("Check out", "radio");
  await scanCodes(app, STORED_BARCODES);
  await app.tapControl("Check out 10");
  await app.tapControl("Check out 10");
  await expect(app.getText("Checked out 10 vials")).toBeVisible();
}

test.beforeEach(async ({ app, page }) => {
  await page.addInitScript(() => localStorage.setItem("settings", '{ "lastHolder": "Bench 2" }'));
  await app.openApp();
  await app.loadDemoLab();
});

test("finding an aliquot's cell from its label takes 1 tap", async ({ app }) => {
  await app.tapTab("Scan");
  await app.scanCode("0364418207");

  await expect(app.getText("Plasma 2026 / B8")).toBeVisible();
  expect(app.getTapCount()).toBe(1);
});

test("checking out one aliquot, due tomorrow, takes 4 taps", async ({ app }) => {
  await openPlasmaBox(app);

  await app.tapCell("B3");
  await app.tapControl("Check out");
  await app.tapControl("Tomorrow", "radio");
  await app.tapControl("Check out");

  await expect(app.getText(/^Out with Bench 2/)).toBeVisible();
  expect(app.getTapCount()).toBe(4);
});

test("returning one aliquot from Due takes 2 taps", async ({ app }) => {
  await app.tapTab("Due");
  app.resetTapCount();

  await app.tapControl("Return HEK293T P12, aliquot 3");
  await app.tapControl("Return to B8");

  await expect(app.getText("Returned HEK293T P12, aliquot 3")).toBeVisible();
  expect(app.getTapCount()).toBe(2);
});

test("checking out 10 scanned aliquots takes 3 taps", async ({ app }) => {
  await checkOutByScanning(app);

  expect(app.getTapCount()).toBe(3);
});

test("returning 10 scanned aliquots takes 2 taps", async ({ app, page }) => {
  await checkOutByScanning(app);
  // The scanner reads a code again once it has been out of view for two seconds.
  await page.waitForTimeout(2500);
  app.resetTapCount();

  await app.tapControl("Return", "radio");
  await scanCodes(app, STORED_BARCODES);
  await app.tapControl("Return 10");

  await expect(app.getText("Returned 10 vials")).toBeVisible();
  expect(app.getTapCount()).toBe(2);
});

test("logging 10 barcoded aliquots with their volume takes 4 taps", async ({ app }) => {
  await openPlasmaBox(app);

  await app.tapControl("Scan vials");
  await app.tapControl(/^Fill box/);
  await app.tapControl("Serum pool B");
  await app.fillField("Volume", "200");
  await app.tapControl("Start scanning");
  await scanCodes(app, NEW_BARCODES);

  await expect(app.getText("10 added")).toBeVisible();
  expect(app.getTapCount()).toBe(4);
});

test("logging 10 unlabelled aliquots with their volume takes 5 taps", async ({ app }) => {
  await openPlasmaBox(app);

  await app.tapControl("Add aliquots");
  await app.tapControl("Serum pool B");
  await app.fillField("Volume", "200");
  await app.fillField("Count", "10");
  await app.tapControl("Save");

  await expect(app.getText("55 of 81")).toBeVisible();
  expect(app.getTapCount()).toBe(5);
});

test("moving a box to another freezer takes 4 taps", async ({ app }) => {
  await openPlasmaBox(app);

  await app.tapControl("More actions for Plasma 2026");
  await app.tapControl("Move box");
  await app.tapControl(/^Dewar A, Tower 1, /, "radio");
  await app.tapControl(/^Move to Dewar A/);

  await expect(app.getText(/^Moved Plasma 2026 to Dewar A/)).toBeVisible();
  expect(app.getTapCount()).toBe(4);
});
