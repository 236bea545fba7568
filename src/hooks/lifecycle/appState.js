import { useEffect, useEffectEvent, useSyncExternalStore } from "react";
import { AppState } from "react-native";

function subscribeToAppState(listener) {
  const subscription = AppState.addEventListener("change", listener);
  return () => subscription.remove();
}

export function isInForeground() {
  return AppState.currentState !== "background";
}

export function useIsInForeground() {
  return useSyncExternalStore(subscribeToAppState, isInForeground);
}

/** Calls `callback` each time the app returns to the foreground. */
export function useOnForeground(callback) {
  const handleForeground = useEffectEvent(callback);
  useEffect(() => subscribeToAppState((state) => state === "active" && handleForeground()), []);
}
