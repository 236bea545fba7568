import { expect, test } from "./support/fixtures";

test.beforeEach(async ({ app, page }) => {
  await page.goto("/");
  await expect(app.getText("Add your first freezer")).toBeVisible({ timeout: 120_000 });
  await app.tapControl("Dev panel");
  await app.tapControl("Demo lab");
  await expect(app.getText("Loaded: Demo lab")).toBeVisible({ timeout: 60_000 });
});

test("the dev panel shows a code to the fake camera", async ({ app, page }) => {
  await page.getByRole("button", { name: "granted" }).first().click();
  await app.tapTab("Scan");
  await expect(app.getControl("Torch", "switch")).toBeVisible();

  await app.tapControl("Show code");

  await expect(app.getText("Plasma 2026 / B8")).toBeVisible();
});

test("a return on the offline fake watch arrives when it reconnects", async ({ app }) => {
  await app.tapControl("watch offline", "switch");
  await app.tapControl("Return HEK293T P12 aliquot 3");
  await expect(app.getText("1 queued")).toBeVisible();

  await app.tapControl("watch offline", "switch");

  await expect(app.getControl("Due", "tab")).toBeVisible();
});
