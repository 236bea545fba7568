import { requireOptionalNativeModule } from "expo";

const UNAVAILABLE_WATCH = {
  isAvailable: async () => false,
  publishSnapshot: async () => {},
  listMessages: async () => [],
  sendResult: async () => {},
  acknowledgeMessage: async () => {},
  subscribe: () => () => {},
};

/** Transports the JSON strings of docs/watch.md. The native module exists on iOS only. */
export function createWatchAdapter() {
  const bridge = requireOptionalNativeModule("WatchBridge");
  if (!bridge) return UNAVAILABLE_WATCH;

  return {
    /** Resolves to whether a paired watch has the app. */
    isAvailable: () => bridge.isAvailable(),
    /** Replaces any snapshot that has not been delivered yet. */
    publishSnapshot: (payload) => bridge.publishSnapshot(payload),
    /** Resolves to the unacknowledged `{ id, payload }` messages, oldest first. */
    listMessages: () => bridge.listMessages(),
    sendResult: (payload) => bridge.sendResult(payload),
    acknowledgeMessage: (id) => bridge.acknowledgeMessage(id),
    /** Calls `listener` when a message arrives or the watch's availability changes. */
    subscribe(listener) {
      const subscription = bridge.addListener("onSyncNeeded", () => listener());
      return () => subscription.remove();
    },
  };
}
