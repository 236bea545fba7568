import { useEffect, useEffectEvent } from "react";

import { useAdapters } from "@/contexts/AdaptersContext";
import { useOnForeground } from "@/hooks/lifecycle/appState";
import { refetchPermission } from "@/hooks/queries/permissionQueries";
import { usePlan } from "@/hooks/queries/planQueries";
import { useServiceContext } from "@/hooks/queries/serviceHooks";
import { useDatabaseStore } from "@/hooks/store/databaseStore";
import { useSettingsStore } from "@/hooks/store/settingsStore";
import { reconcileReminders } from "@/services/reminderService";
import { getText } from "@/utils/locale";

// The text can appear on the lock screen, so it names no sample, holder or location.
function describeReminder({ kind, aliquotCount }) {
  return {
    title: getText(`reminder.${kind}`, { count: aliquotCount }),
    body: getText("reminder.body"),
  };
}

/** Keeps the pending notifications in step with the inventory, the plan and the settings. */
export function useReminderSync() {
  const context = useServiceContext();
  const { notifications } = useAdapters();
  const { isPro } = usePlan();
  const revision = useDatabaseStore((state) => state.revision);
  const reminderHour = useSettingsStore((settings) => settings.reminderHour);

  async function syncReminders() {
    await reconcileReminders(context, { notifications, reminderHour, describeReminder });
    // Reconciling prompts for the permission when the first reminder is due to be scheduled.
    refetchPermission("notifications");
  }

  const handleChange = useEffectEvent(syncReminders);
  useOnForeground(syncReminders);
  useEffect(() => {
    handleChange();
  }, [revision, isPro, reminderHour]);
}
