import { cleanupAsync } from "@testing-library/react-native/pure";

import { resetAppState } from "./appState";
import { launchApp } from "./user";

/** Ends the app as the end of its process does. What the adapters hold remains. */
export async function terminateApp() {
  await cleanupAsync();
  resetAppState();
}

export async function relaunchApp(adapters) {
  await terminateApp();
  await launchApp(adapters);
}
