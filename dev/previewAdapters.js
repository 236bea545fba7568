import { Dimensions } from "react-native";

import { createClockAdapter } from "@/adapters/clock";
import { createRandomAdapter } from "@/adapters/random";
import { createSqliteAdapter } from "@/adapters/sqlite";
import { createStorageAdapter } from "@/adapters/storage";

import { createBrowserFiles } from "./browserFiles";
import { createFakeBilling } from "./fakeBilling";
import { createFakeCamera } from "./fakeCamera";
import { createFakeDevice } from "./fakeDevice";
import { createFakeHaptics } from "./fakeHaptics";
import { createFakeNotifications } from "./fakeNotifications";
import { createFakeToast } from "./fakeToast";
import { createFakeWatch } from "./fakeWatch";
import {
  eraseInventory,
  loadDemoInventory,
  loadGeneratedInventory,
  simulateDatabaseError,
} from "./loadInventory";
import { applyFontScale } from "./previewFontScale";
import { installPreviewShims } from "./previewShims";

const TABLET_MIN_SIDE = 600;

/** The browser preview: real SQLite and storage, and fakes for the rest. */
export function createDevAdapters() {
  installPreviewShims();
  applyFontScale(Number(new URLSearchParams(window.location.search).get("fontScale") ?? 1));
  const clock = createClockAdapter();
  const { width, height } = Dimensions.get("window");
  const adapters = {
    clock,
    random: createRandomAdapter(),
    sqlite: createSqliteAdapter(),
    storage: createStorageAdapter(),
    billing: createFakeBilling({ clock }),
    camera: createFakeCamera({ permission: "undetermined" }),
    device: createFakeDevice({
      type: Math.min(width, height) >= TABLET_MIN_SIDE ? "tablet" : "phone",
    }),
    files: createBrowserFiles(),
    haptics: createFakeHaptics(),
    notifications: createFakeNotifications({ clock }),
    toast: createFakeToast(),
    watch: createFakeWatch({ clock }),
  };
  // The browser tests and the benchmark drive the fakes through this, as a person does through the dev panel.
  globalThis.rimebox = {
    ...adapters,
    eraseInventory: () => eraseInventory(adapters),
    loadDemoInventory: () => loadDemoInventory(adapters),
    loadGeneratedInventory: (options) => loadGeneratedInventory(adapters, options),
    simulateDatabaseError,
  };
  return adapters;
}
