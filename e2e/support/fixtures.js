import { expect, test as baseTest } from "@playwright/test";

import { createAppDriver } from "./appDriver";

const LOCAL_PROTOCOLS = ["blob:", "data:"];

function isLocalUrl(url) {
  const { protocol, hostname } = new URL(url);
  return LOCAL_PROTOCOLS.includes(protocol) || hostname === "localhost";
}

/** `app` drives the preview. A console warning or a request that leaves localhost fails the test. */
export const test = baseTest.extend({
  app: async ({ page }, runTest) => {
    const problems = [];
    page.on("pageerror", (error) => problems.push(error.stack));
    page.on("console", (message) => {
      if (["error", "warning"].includes(message.type())) problems.push(message.text());
    });
    page.on("request", (request) => {
      if (!isLocalUrl(request.url())) problems.push(`request to ${request.url()}`);
    });
    // A file saved during a run must not reload the page, so Metro's sockets stay unconnected.
    await page.routeWebSocket(/\/(hot|message)$/, () => {});
    await runTest(createAppDriver(page));
    expect.soft([...new Set(problems)]).toEqual([]);
  },
});

export { expect };
