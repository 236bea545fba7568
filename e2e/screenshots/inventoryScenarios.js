import { openDemoBox } from "../support/journeys";

export async function showStorage(app, capture) {
  await openDemoBox(app);
  await capture("box");
  await app.tapControl("More actions for Plasma 2026");
  await capture("box-menu");
  await app.tapControl("Move box");
  await app.tapControl(/^Dewar A, .* free slot/, "radio");
  await capture("move-box");
  await app.tapControl("Close");
  await app.tapControl("Select row A");
  await capture("selection");
  await app.tapControl("Move");
  await capture("position-batch");
  await app.tapControl("Change box");
  await capture("position-boxes");
  await app.tapControl("Close");
  await app.tapControl("End selection");
  await app.tapControl("Add aliquots");
  await capture("intake-empty");
  await app.tapControl("Sample: Choose a sample");
  await capture("sample-picker");
  await app.tapControl(/^Serum pool B, /);
  await app.fillField("Volume", "200");
  await app.fillField("Count", "4");
  await capture("intake");
  await app.tapControl("Save");
  await app.tapTab("Freezers");
  await capture("freezers");
  await app.tapControl(/^ULT-1, /);
  await capture("freezer");
  await app.tapControl(/^Rack B, /);
  await capture("rack");
  await app.tapControl("More actions for Rack B");
  await app.tapControl("Move rack");
  await capture("move-rack");
  await app.tapControl("Close");
  await app.tapControl("More actions for Rack B");
  await app.tapControl("Delete rack");
  await capture("delete-refused");
}

export async function showMapGestures(app, capture) {
  await openDemoBox(app);
  await app.liftCell("E6");
  await app.page.mouse.move(...(await app.getCenter(app.getCell("G5"))), { steps: 8 });
  await capture("drag");
  await app.page.mouse.up();
  await app.dragCell("A1", "C1");
  await capture("swap-dialog");
  await app.tapControl("Cancel");
  await app.tapCell("C7");
  await app.tapControl(/^Show on the map/);
  await capture("box-pointed");
  await app.tapTab("Search");
  await app.fillField("Name, barcode, project or place", "compound library", "searchbox");
  await app.tapControl(/^Compound library, .*Slot/);
  await capture("large-box");
  await app.tapControl("Zoom in");
  await capture("large-box-zoomed");
  await app.tapControl("More actions for Compound library");
  await app.tapControl("Show as list");
  await capture("box-list");
}

export async function showCustody(app, capture) {
  await openDemoBox(app);
  await app.tapCell("A2");
  await capture("aliquot");
  await app.tapControl("Edit aliquot");
  await capture("edit-aliquot");
  await app.tapControl("Close");
  await app.tapControl("Check out");
  await app.fillField("Holder", "Bench 2");
  await app.fillField("Purpose", "ELISA");
  await app.tapControl("Tomorrow", "radio");
  await capture("check-out");
  await app.tapControl("Check out");
  await app.tapControl(/^Show on the map/);
  await app.callFake("notifications", "setPermission", "denied");
  await app.tapTab("Due");
  await capture("due");
  await app.tapControl(/^HEK293T P12, aliquot 3, /);
  await capture("aliquot-overdue");
  await app.tapControl("Return");
  await app.fillField("Remaining volume (µL)", "180");
  await capture("return");
  await app.tapControl("Return to B8");
  await app.tapControl("More actions for Aliquot");
  await app.tapControl("Mark consumed");
  await app.tapControl("Mark consumed");
  await app.getControl("Put back").waitFor();
  await capture("aliquot-consumed");
}

export async function showRecords(app, capture) {
  await app.loadDemoLab();
  await app.tapControl("Custody log");
  await capture("custody-log");
  await app.tapControl("Filter");
  await app.tapControl("Deleted", "checkbox");
  await app.tapControl("Returned", "checkbox");
  await capture("log-filter");
  await app.tapControl("Apply");
  await capture("custody-log-filtered");
  await app.tapTab("Freezers");
  await app.tapControl("Samples");
  await capture("samples");
  await app.fillField("Search samples", "HEK293T P12", "searchbox");
  await app.tapControl(/^HEK293T P12, /);
  await capture("sample");
  await app.tapTab("Search");
  await capture("search-recent");
  await app.fillField("Name, barcode, project or place", "zebrafish", "searchbox");
  await capture("search-no-matches");
  await app.fillField("Name, barcode, project or place", "p-12", "searchbox");
  await capture("search");
  await app.tapControl("Select vials");
  await app.tapControl("Select all");
  await capture("search-selection");
  await app.tapControl(/^Check out \d+/);
  await capture("pick-list");
}

export async function showScanning(app, capture) {
  await openDemoBox(app);
  await app.tapControl("Scan vials");
  await app.tapControl(/^Check box/);
  for (const code of ["0364418239", "0364418240", "0364418207", "FR-9001"])
    await app.scanCode(code);
  await capture("check-box");
  await app.tapControl("Show summary");
  await capture("check-box-summary");
  await app.tapControl("Done");
  await app.tapControl("Scan vials");
  await app.tapControl(/^Fill box/);
  await capture("fill-box-setup");
  await app.tapControl("Serum pool B");
  await app.tapControl("Start scanning");
  for (const code of ["FR-9001", "FR-9002"]) await app.scanCode(code);
  await capture("fill-box");
  await app.tapControl("Done");
  await app.tapTab("Scan");
  await capture("scan");
  await app.scanCode("364418207");
  await capture("scan-unknown");
  await app.tapControl("Check out", "radio");
  for (const code of ["0364418243", "0364418215", "0364418201"]) await app.scanCode(code);
  await capture("scan-check-out");
  await app.tapControl("Return", "radio");
  await app.tapControl("Manual entry", "switch");
  for (const code of ["0364418227", "0364418207"]) await app.scanCode(code);
  await capture("scan-return");
}

export async function showPickers(app, capture) {
  await app.loadDemoLab();
  await app.tapTab("Due");
  await app.tapControl(/^HEK293T P12, aliquot 3, /);
  await app.tapControl("Set due date");
  await capture("due-date");
  await app.tapControl(/^Change time/);
  await capture("time-picker");
  await app.tapControl("Cancel");
  await app.tapControl("Close");
  await app.tapControl("Edit aliquot");
  await app.tapControl("Scan barcode");
  await capture("barcode-scan");
}

export async function showLargeInventory(app, capture) {
  const options = { aliquotCount: 20_000, seed: 1 };
  await app.page.evaluate((value) => globalThis.rimebox.loadGeneratedInventory(value), options);
  await capture("large-freezers");
  await app.tapControl(/^ULT-1, /);
  await capture("large-freezer");
  await app.tapTab("Due");
  await capture("large-due");
}
