import { expect } from "@playwright/test";

/** From the first launch, adds a freezer, a rack and a 9 x 9 box, and opens its map. */
export async function setUpFirstBox(app, { freezerName, rackName, boxName, capture = () => {} }) {
  await app.tapControl("Add freezer");
  await app.fillField("Name", freezerName);
  await app.tapControl("−80 °C", "radio");
  await capture("freezer-form");
  await app.tapControl("Save");
  await app.tapControl(new RegExp(`^${freezerName}, `));
  await capture("freezer-empty");

  await app.tapControl("Add rack");
  await app.fillField("Name", rackName);
  await capture("rack-form");
  await app.tapControl("Save");
  await app.tapControl(new RegExp(`^${rackName}, 0 boxes`));

  await app.tapControl("Add a box in slot 1");
  await app.fillField("Name", boxName);
  await capture("box-form");
  await app.tapControl("Save");
  await app.tapControl(new RegExp(`^${boxName}, Slot 1`));
  await expect(app.getCell("A1")).toBeVisible();
  await capture("box-empty");
}

/** Loads the demo lab and opens its most varied box. */
export async function openDemoBox(app) {
  await app.loadDemoLab();
  await app.openBox("ULT-1", "Rack B", "Plasma 2026");
}
