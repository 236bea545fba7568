import { createBillingAdapter } from "@/adapters/billing";
import { createCameraAdapter } from "@/adapters/camera";
import { createClockAdapter } from "@/adapters/clock";
import { createDeviceAdapter } from "@/adapters/device";
import { createFileAdapter } from "@/adapters/files";
import { createHapticsAdapter } from "@/adapters/haptics";
import { createNotificationAdapter } from "@/adapters/notifications";
import { createRandomAdapter } from "@/adapters/random";
import { createSqliteAdapter } from "@/adapters/sqlite";
import { createStorageAdapter } from "@/adapters/storage";
import { createToastAdapter } from "@/adapters/toast";
import { createWatchAdapter } from "@/adapters/watch";
import { getText } from "@/utils/locale";

export function createDeviceAdapters() {
  return {
    billing: createBillingAdapter(),
    camera: createCameraAdapter(),
    clock: createClockAdapter(),
    device: createDeviceAdapter(),
    files: createFileAdapter(),
    haptics: createHapticsAdapter(),
    notifications: createNotificationAdapter({ channelName: getText("reminder.channelName") }),
    random: createRandomAdapter(),
    sqlite: createSqliteAdapter(),
    storage: createStorageAdapter(),
    toast: createToastAdapter(),
    watch: createWatchAdapter(),
  };
}
