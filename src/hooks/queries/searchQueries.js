import { keepPreviousData } from "@tanstack/react-query";

import { rethrowAfterDamageCheck } from "@/hooks/queries/queryClient";
import { usePagedServiceQuery, useServiceContext } from "@/hooks/queries/serviceHooks";
import { lookUpBarcode } from "@/services/barcodeService";
import { searchInventory } from "@/services/searchService";

/** Each text and status has its own query key, so a slow result never replaces a newer one. */
export function useInventorySearch({ text, status }, { isEnabled }) {
  return usePagedServiceQuery(
    "search",
    searchInventory,
    { text, status },
    { enabled: isEnabled, placeholderData: keepPreviousData },
  );
}

export function useLookUpBarcode() {
  const context = useServiceContext();
  return (text) => lookUpBarcode(context, { text }).catch(rethrowAfterDamageCheck);
}
