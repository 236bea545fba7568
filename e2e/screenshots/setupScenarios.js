import { setUpFirstBox } from "../support/journeys";

const PASSWORD = "minus eighty degrees";
const LONG_NAME = "Liquid nitrogen vapour-phase store, second floor annexe";

export async function showFirstLaunch(app, capture) {
  await capture("first-launch");
  for (const tab of ["Search", "Due", "Settings", "Scan"]) {
    await app.tapTab(tab);
    await capture(`empty-${tab.toLowerCase()}`);
  }
  await app.callFake("camera", "setPromptAnswer", "denied");
  await app.tapControl("Allow camera");
  await capture("scan-denied");
  await app.tapTab("Freezers");
  await app.tapControl("Add freezer");
  await app.fillField("Set temperature (°C)", "20");
  await app.tapControl("Save");
  await capture("freezer-form-errors");
  await app.tapControl("Close");
  await capture("discard-dialog");
  await app.tapControl("Discard");
  await setUpFirstBox(app, {
    freezerName: LONG_NAME,
    rackName: LONG_NAME,
    boxName: LONG_NAME,
    capture,
  });
  await app.tapCell("A1");
  await app.tapControl("New sample");
  await app.fillField("Name", `${LONG_NAME}, ${LONG_NAME}`);
  await capture("sample-form");
  await app.tapControl("Collected: Not set");
  await capture("date-picker");
  await app.tapControl("OK");
  await app.tapControl("Save");
  await app.getControl(/^Sample: Liquid/).waitFor();
  await app.tapControl("Save");
  await app.getControl("Scan vials").waitFor();
  await app.tapCell("A1");
  await capture("aliquot-long-names");
  await app.openApp(app.page.url());
  await capture("freezers-long-names");
  await app.tapControl("Add freezer");
  await capture("upgrade");
  await app.callFake("billing", "setSwitches", { refuse: true });
  await app.tapControl("Buy");
  await capture("upgrade-declined");
  await app.callFake("billing", "setSwitches", { refuse: false });
  await app.tapControl("Buy");
  await capture("upgrade-success");
}

export async function showSettings(app, capture) {
  await app.loadDemoLab();
  await app.tapTab("Settings");
  await capture("settings");
  await app.getText(/^Rimebox \d/).scrollIntoViewIfNeeded();
  await capture("settings-end");
  await app.tapControl(/^Reminder time/);
  await capture("reminder-time");
  await app.tapControl("Close");
  await app.tapControl(/^Export archive/);
  await app.fillField("Password", PASSWORD);
  await app.fillField("Repeat password", PASSWORD);
  await capture("export");
  const download = app.page.waitForEvent("download");
  await app.tapControl("Export");
  await capture("export-progress", { settleMs: 0 });
  const archivePath = await (await download).path();
  await capture("export-done");
  await app.tapControl("Done");
  await app.tapControl("Restore archive");
  await capture("restore");
  const fileChooser = app.page.waitForEvent("filechooser");
  await app.tapControl("Choose file");
  await (await fileChooser).setFiles(archivePath);
  await app.fillField("Password", "wrong password");
  await app.tapControl("Open archive");
  await app.getText("Password incorrect or file damaged").waitFor();
  await capture("restore-wrong-password");
  await app.fillField("Password", PASSWORD);
  await app.tapControl("Open archive");
  await app.fillField("Type REPLACE to confirm", "REPLACE");
  await capture("restore-preview");
}

export async function showRecovery(app, capture) {
  for (const code of ["DATABASE_DAMAGED", "DATABASE_NEWER", "STORAGE_FULL"]) {
    await app.page.evaluate(
      (errorCode) => globalThis.rimebox.simulateDatabaseError(errorCode),
      code,
    );
    await capture(`recovery-${code.toLowerCase()}`);
  }
}
