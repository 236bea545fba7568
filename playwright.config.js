const { defineConfig } = require("@playwright/test");

const { findChromium } = require("./e2e/support/findChromium");

const PORT = 8081;

module.exports = defineConfig({
  timeout: 180_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  workers: 2,
  reporter: "list",
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 390, height: 800 },
    timezoneId: "Europe/London",
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: "e2e", testMatch: "e2e/*.spec.js" },
    {
      name: "screenshots",
      testMatch: "e2e/screenshots/*.spec.js",
      timeout: 600_000,
      use: { deviceScaleFactor: 2 },
    },
  ],
  webServer: {
    command: `npm run dev -- --port ${PORT}`,
    // The first request builds the bundle, so the tests start with it ready.
    url: `http://localhost:${PORT}/dev/index.bundle?platform=web&dev=true&hot=false&lazy=true&transform.engine=hermes&transform.routerRoot=app&unstable_transformProfile=hermes-stable`,
    reuseExistingServer: !process.env.CI,
    timeout: 600_000,
  },
});
