import { useEffect } from "react";

import { useAdapters } from "@/contexts/AdaptersContext";
import { useSettingsStore } from "@/hooks/store/settingsStore";
import { saveSettings } from "@/services/settingsService";
import { getText } from "@/utils/locale";

export function useSettingsPersistence() {
  const { storage, toast } = useAdapters();
  useEffect(
    () =>
      useSettingsStore.subscribe((settings) =>
        saveSettings(storage, settings).catch(() =>
          toast.show({ text: getText("settings.saveFailed") }),
        ),
      ),
    [storage, toast],
  );
}
