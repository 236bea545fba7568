import { useQuery } from "@tanstack/react-query";

import { useAdapters } from "@/contexts/AdaptersContext";
import { useServiceQuery } from "@/hooks/queries/serviceHooks";
import { useNow } from "@/hooks/store/clockStore";
import { useEntitlementStore } from "@/hooks/store/entitlementStore";
import { hasPaidAccess } from "@/services/entitlementService";
import { getRecordCounts } from "@/services/planService";

/** `isUnverified` means that the store last said "paid", but too long ago to be trusted. */
export function usePlan() {
  const { clock } = useAdapters();
  const { entitlement, entitlementService } = useEntitlementStore();
  // Renders again on each tick, so that the cache's lifetime can end while a screen is open.
  useNow();
  const isPro = hasPaidAccess(entitlement, clock.getNow());
  return {
    isPro,
    isUnverified: entitlement.isPro && !isPro,
    entitlement,
    purchaseProduct: entitlementService.purchaseProduct,
    restorePurchases: entitlementService.restorePurchases,
  };
}

export function useProducts() {
  const { billing } = useAdapters();
  return useQuery({ queryKey: ["products"], queryFn: () => billing.getProducts(), gcTime: 0 });
}

export function useRecordCounts() {
  return useServiceQuery("recordCounts", getRecordCounts);
}
