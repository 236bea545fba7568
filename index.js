import { registerRootComponent } from "expo";

import { createDeviceAdapters } from "@/adapters/deviceAdapters";
import { App } from "@/App";

const adapters = createDeviceAdapters();

function ReleaseApp() {
  return <App adapters={adapters} />;
}

registerRootComponent(ReleaseApp);
