import { useEffect, useEffectEvent, useRef } from "react";

import { useAdapters } from "@/contexts/AdaptersContext";
import { useFeedback } from "@/hooks/actions/useFeedback";
import { isInForeground, useOnForeground } from "@/hooks/lifecycle/appState";
import { handleDatabaseDamage, handleInventoryWrite } from "@/hooks/queries/queryClient";
import { useServiceContext } from "@/hooks/queries/serviceHooks";
import { useDatabaseStore } from "@/hooks/store/databaseStore";
import { getSuggestedHolder } from "@/hooks/store/settingsStore";
import { syncWatch } from "@/services/watchService";
import { getErrorText, getText } from "@/utils/locale";

function describeRejections(rejections) {
  if (rejections.length > 1) return getText("watch.severalRejected", { count: rejections.length });
  const [{ type, reason, aliquotName }] = rejections;
  return getText(`watch.${reason}`, { action: getText(`watch.action.${type}`), aliquotName });
}

/** Applies the watch's actions and sends it the current state, whenever either may have changed. */
export function useWatchSync() {
  const context = useServiceContext();
  const { watch } = useAdapters();
  const feedback = useFeedback();
  const revision = useDatabaseStore((state) => state.revision);
  const unreportedRejectionsRef = useRef([]);

  // iOS delivers actions in the background too, where nobody would see the toast.
  function reportRejections(rejections) {
    unreportedRejectionsRef.current.push(...rejections);
    if (unreportedRejectionsRef.current.length === 0 || !isInForeground()) return;
    feedback.reportRefusal(describeRejections(unreportedRejectionsRef.current.splice(0)));
  }

  // After a failure the actions stay in the inbox, and the next sync applies them.
  async function runSync() {
    const { appliedCount, rejections, error } = await syncWatch(context, {
      watch,
      holder: getSuggestedHolder(),
    });
    if (appliedCount > 0) handleInventoryWrite();
    if (error) handleDatabaseDamage(error);
    if (error?.code === "STORAGE_FULL") feedback.reportRefusal(getErrorText(error));
    reportRejections(rejections);
  }

  const handleChange = useEffectEvent(runSync);
  useOnForeground(runSync);
  useEffect(() => watch.subscribe(() => handleChange()), [watch]);
  useEffect(() => {
    handleChange();
  }, [revision]);
}
