import { useCallback, useEffect } from "react";

import { useAdapters } from "@/contexts/AdaptersContext";
import { useOnForeground } from "@/hooks/lifecycle/appState";
import { useEntitlementStore } from "@/hooks/store/entitlementStore";

/** Asks the store at launch, on return to the foreground, and when it reports a change. */
export function useEntitlementRefresh() {
  const { billing } = useAdapters();
  const entitlementService = useEntitlementStore((state) => state.entitlementService);
  const refreshEntitlement = useCallback(
    () => entitlementService.refreshEntitlement(),
    [entitlementService],
  );

  useOnForeground(refreshEntitlement);
  useEffect(() => {
    refreshEntitlement();
    return billing.subscribe(refreshEntitlement);
  }, [billing, refreshEntitlement]);
}
