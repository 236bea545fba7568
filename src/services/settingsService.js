import { DEFAULT_SETTINGS, settingsSchema } from "@/validation/settingsSchema";

const SETTINGS_KEY = "settings";

/** Settings that are absent, unreadable or damaged load as their defaults. */
export async function loadSettings(storage) {
  try {
    return settingsSchema.parse(JSON.parse(await storage.getItem(SETTINGS_KEY)));
  } catch {
    return DEFAULT_SETTINGS;
  }
}

export function saveSettings(storage, settings) {
  return storage.setItem(SETTINGS_KEY, JSON.stringify(settings));
}
