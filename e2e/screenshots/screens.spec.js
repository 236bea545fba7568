import { test } from "../support/fixtures";
import {
  showCustody,
  showLargeInventory,
  showMapGestures,
  showPickers,
  showRecords,
  showScanning,
  showStorage,
} from "./inventoryScenarios";
import { showFirstLaunch, showRecovery, showSettings } from "./setupScenarios";

const SETTLE_MS = 600;

/** Each scenario starts on a fresh install and calls `capture(name)` at every state worth a look. */
const SCENARIOS = {
  "first launch": showFirstLaunch,
  storage: showStorage,
  "map gestures": showMapGestures,
  custody: showCustody,
  records: showRecords,
  scanning: showScanning,
  pickers: showPickers,
  "large inventory": showLargeInventory,
  settings: showSettings,
  recovery: showRecovery,
};

const DISPLAYS = [
  { name: "phone", viewport: { width: 390, height: 800 } },
  { name: "narrow", viewport: { width: 320, height: 640 } },
  { name: "large-text", viewport: { width: 320, height: 640 }, fontScale: 2 },
  { name: "tablet", viewport: { width: 1180, height: 820 } },
  { name: "tablet-portrait", viewport: { width: 820, height: 1180 } },
];

for (const { name: displayName, viewport, fontScale = 1 } of DISPLAYS) {
  test.describe(`[${displayName}]`, () => {
    test.use({ viewport });
    // At large text sizes the box is a list, which has no gestures.
    const scenarios = Object.entries(SCENARIOS).filter(
      ([name]) => fontScale === 1 || name !== "map gestures",
    );

    for (const [scenarioName, runScenario] of scenarios) {
      test(scenarioName, async ({ app, page }) => {
        async function capture(name, { settleMs = SETTLE_MS } = {}) {
          await app.callFake("toast", "dismissToast");
          for (const colorScheme of ["dark", "light"]) {
            await page.emulateMedia({ colorScheme });
            await page.waitForTimeout(settleMs);
            await page.screenshot({
              path: `screenshots/${displayName}/${colorScheme}/${name}.png`,
            });
          }
        }
        await app.openApp(`/?fontScale=${fontScale}`);
        await runScenario(app, capture);
      });
    }
  });
}
