import { expect, test } from "./support/fixtures";

test.beforeEach(async ({ app }) => {
  await app.openApp();
  await app.loadDemoLab();
});

test.describe("a 9 x 9 box", () => {
  test.beforeEach(({ app }) => app.openBox("ULT-1", "Rack B", "Plasma 2026"));

  test("one drag moves an aliquot to an empty cell", async ({ app }) => {
    await app.dragCell("A1", "G5");

    await expect(app.getCell("G5")).toHaveAccessibleName("G5, occupied, Plasma lot 7 aliquot 1");
  });

  test("Undo moves a dragged aliquot back", async ({ app }) => {
    await app.dragCell("A1", "G5");
    await app.tapControl("Undo");

    await expect(app.getCell("A1")).toHaveAccessibleName("A1, occupied, Plasma lot 7 aliquot 1");
  });

  test("a drop on an occupied cell swaps the two once confirmed", async ({ app }) => {
    await app.dragCell("A1", "A2");
    await app.tapControl("Swap");

    await expect(app.getCell("A1")).toHaveAccessibleName("A1, occupied, Plasma lot 7 aliquot 2");
    await expect(app.getCell("A2")).toHaveAccessibleName("A2, occupied, Plasma lot 7 aliquot 1");
  });

  test("a drop on a reserved cell is refused", async ({ app }) => {
    await app.dragCell("A1", "A5");

    await expect(app.getText("Reserved for a checked-out aliquot")).toBeVisible();
  });

  test("a column number and a tapped cell add to one selection", async ({ app }) => {
    await app.tapControl("Select column 2");
    await app.tapCell("A1");

    await expect(app.getText("7 selected")).toBeVisible();
  });
});

test.describe("a 26 x 26 box, zoomed in and panned", () => {
  test.beforeEach(async ({ app, page }) => {
    await app.openBox("Bench freezer", "Bottom drawer", "Compound library");
    await app.tapControl("Zoom in");
    await expect
      .poll(async () => (await app.getCell("M13").boundingBox()).width)
      .toBeGreaterThan(25);
    const [x, y] = await app.getCenter(app.getCell("R13"));
    await page.mouse.move(x, y);
    await page.mouse.down();
    await page.mouse.move(x, y - 250, { steps: 5 });
    await page.mouse.up();
  });

  test("a tap opens the aliquot under the pointer", async ({ app, page }) => {
    await page.mouse.click(...(await app.getCenter(app.getCell("V14"))));

    await expect(app.getText("Compound library / V14")).toBeVisible();
  });

  test("a drag ends in the cell under the pointer", async ({ app }) => {
    await app.dragCell("V14", "Y12");

    await expect(app.getCell("Y12")).toHaveAccessibleName(/^Y12, occupied/);
    await expect(app.getCell("V14")).toHaveAccessibleName("V14, empty");
  });
});
