import "@expo/metro-runtime";

import { registerRootComponent } from "expo";
import { Platform } from "react-native";

import { App } from "@/App";

import { DevPanel } from "./panel/DevPanel";
import { FakeToastView } from "./FakeToastView";

// Each module imports libraries that load on its own platform only.
const { createDevAdapters } =
  Platform.OS === "web" ? require("./previewAdapters") : require("./phoneAdapters");

const adapters = createDevAdapters();

function DevApp() {
  return (
    <>
      <App adapters={adapters} />
      {adapters.toast.store && <FakeToastView toast={adapters.toast} />}
      <DevPanel adapters={adapters} />
    </>
  );
}

registerRootComponent(DevApp);
