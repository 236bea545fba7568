import { useCallback, useEffect } from "react";

import { useAdapters } from "@/contexts/AdaptersContext";
import { useOnForeground } from "@/hooks/lifecycle/appState";
import { usePlan } from "@/hooks/queries/planQueries";
import { useNow } from "@/hooks/store/clockStore";
import { useEntitlementStore } from "@/hooks/store/entitlementStore";

/** Asks the store at launch, on return to the foreground, and when it reports a change. */
export function useEntitlementRefresh() {
  const { billing } = useAdapters();
  const entitlementService = useEntitlementStore((state) => state.entitlementService);
  const { isUnverified } = usePlan();
  const now = useNow();
  const refreshEntitlement = useCallback(
    () => entitlementService.refreshEntitlement(),
    [entitlementService],
  );

  useOnForeground(refreshEntitlement);
  useEffect(() => {
    refreshEntitlement();
    return billing.subscribe(refreshEntitlement);
  }, [billing, refreshEntitlement]);
  // A bench tablet can stay in the foreground for longer than the cache's lifetime.
  useEffect(() => {
    if (isUnverified) refreshEntitlement();
  }, [isUnverified, now, refreshEntitlement]);
}
