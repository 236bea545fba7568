import { isDevice } from "expo-device";

import { createDeviceAdapters } from "@/adapters/deviceAdapters";

import { createFakeBilling } from "./fakeBilling";
import { createFakeCamera } from "./fakeCamera";
import { createFakeWatch } from "./fakeWatch";

/** A development build: the device's own adapters, but a fake store and watch. */
export function createDevAdapters() {
  const adapters = createDeviceAdapters();
  const { clock } = adapters;
  return {
    ...adapters,
    billing: createFakeBilling({ clock }),
    watch: createFakeWatch({ clock }),
    camera: isDevice ? adapters.camera : createFakeCamera({ permission: "undetermined" }),
  };
}
