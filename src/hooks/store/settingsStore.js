import { create } from "zustand";

import { DEFAULT_SETTINGS } from "@/validation/settingsSchema";

const MAX_RECENT_BOX_COUNT = 6;

export const useSettingsStore = create(() => DEFAULT_SETTINGS);

export function updateSettings(changes) {
  useSettingsStore.setState(changes);
}

export function getSuggestedHolder() {
  const { lastHolder, defaultHolder } = useSettingsStore.getState();
  return lastHolder ?? defaultHolder;
}

export function addRecentBox(boxId) {
  const { recentBoxIds } = useSettingsStore.getState();
  if (recentBoxIds[0] === boxId) return;
  const otherIds = recentBoxIds.filter((id) => id !== boxId);
  updateSettings({ recentBoxIds: [boxId, ...otherIds].slice(0, MAX_RECENT_BOX_COUNT) });
}
