import { expect } from "@playwright/test";

const LONG_PRESS_MS = 600;

/** Operates the preview as a person would, and counts the taps. */
export function createAppDriver(page) {
  let tapCount = 0;

  function getControl(name, role = "button") {
    return page.getByRole(role, { name, exact: true }).last();
  }

  function getCell(cellLabel) {
    return getControl(new RegExp(`^${cellLabel}, `));
  }

  async function tapElement(locator) {
    tapCount += 1;
    await locator.click();
  }

  async function getCenter(locator) {
    const { x, y, width, height } = await locator.boundingBox();
    return [x + width / 2, y + height / 2];
  }

  const app = {
    page,
    getControl,
    getCell,
    getCenter,
    getField: (label) => getControl(label, "textbox"),
    getText: (text) => page.getByText(text).filter({ visible: true }).last(),
    getTapCount: () => tapCount,
    resetTapCount() {
      tapCount = 0;
    },

    tapControl: (name, role) => tapElement(getControl(name, role)),
    tapTab: (name) => tapElement(getControl(new RegExp(`^${name}`), "tab")),
    tapCell: (cellLabel) => tapElement(getCell(cellLabel)),

    /** Focusing a field costs a tap, unless it has the focus already. */
    async fillField(label, text, role = "textbox") {
      const field = getControl(label, role);
      if (!(await field.evaluate((input) => input === document.activeElement)))
        await tapElement(field);
      await field.fill(text);
    },

    async liftCell(cellLabel) {
      await getCell(cellLabel).hover();
      await page.mouse.down();
      await page.waitForTimeout(LONG_PRESS_MS);
    },

    async dragCell(sourceLabel, targetLabel) {
      await app.liftCell(sourceLabel);
      await page.mouse.move(...(await getCenter(getCell(targetLabel))), { steps: 8 });
      await page.mouse.up();
    },

    async scanCode(text) {
      await page.waitForFunction(() => globalThis.rimebox.camera.getViewState());
      await page.evaluate((code) => globalThis.rimebox.camera.showCode(code), text);
    },

    /** Calls a method of one of the preview's fake adapters. */
    callFake: (adapterName, methodName, argument) =>
      page.evaluate(
        ([adapter, method, value]) => globalThis.rimebox[adapter][method](value),
        [adapterName, methodName, argument],
      ),

    async openApp(path = "/") {
      await page.goto(path);
      await expect(getControl("Freezers", "tab")).toBeVisible({ timeout: 120_000 });
      await page.addStyleTag({ content: '[data-testid="devPanel"] { display: none }' });
    },

    /** Loads the demo lab on the paid plan, with the camera allowed and the holder remembered. */
    async loadDemoLab() {
      await app.callFake("camera", "setPermission", "granted");
      await page.evaluate(() => globalThis.rimebox.loadDemoInventory());
      await expect(getControl(/^ULT-1, /)).toBeVisible();
    },

    async openBox(freezerName, rackName, boxName) {
      for (const name of [freezerName, rackName, boxName])
        await app.tapControl(new RegExp(`^${name}, `));
      await expect(getCell("A1")).toBeVisible();
    },
  };
  return app;
}
