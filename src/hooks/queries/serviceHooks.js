import { useInfiniteQuery, useMutation, useQuery } from "@tanstack/react-query";
import { useContext, useMemo } from "react";

import { useAdapters } from "@/contexts/AdaptersContext";
import { LiveQueriesContext } from "@/contexts/LiveQueriesContext";
import { handleInventoryWrite, INVENTORY_KEY } from "@/hooks/queries/queryClient";
import { useDatabaseStore } from "@/hooks/store/databaseStore";
import { useEntitlementStore } from "@/hooks/store/entitlementStore";
import { createServiceContext } from "@/services/serviceContext";

export function useServiceContext() {
  const adapters = useAdapters();
  const database = useDatabaseStore((state) => state.database);
  return useMemo(() => {
    const isPro = () => useEntitlementStore.getState().entitlementService.isPro();
    return createServiceContext({ database, adapters, isPro });
  }, [adapters, database]);
}

/** Reads through `service(context, input)`. `queryName` and `input` make up the query key. */
export function useServiceQuery(queryName, service, input, { enabled = true, ...options } = {}) {
  const context = useServiceContext();
  const isLive = useContext(LiveQueriesContext);
  return useQuery({
    queryKey: [INVENTORY_KEY, queryName, input],
    queryFn: () => service(context, input),
    enabled: enabled && isLive,
    ...options,
  });
}

function flattenPages({ pages }) {
  return { ...pages[0], items: pages.flatMap((page) => page.items) };
}

/** Reads a paged service. `data` is the first page with the `items` of every loaded page. */
export function usePagedServiceQuery(
  queryName,
  service,
  input,
  { enabled = true, ...options } = {},
) {
  const context = useServiceContext();
  const isLive = useContext(LiveQueriesContext);
  return useInfiniteQuery({
    queryKey: [INVENTORY_KEY, queryName, input],
    queryFn: ({ pageParam }) => service(context, { ...input, cursor: pageParam }),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
    enabled: enabled && isLive,
    ...options,
  });
}

/** Returns an async function that writes through `service(context, input)`. */
export function useServiceMutation(service) {
  const context = useServiceContext();
  const mutation = useMutation({
    mutationFn: (input) => service(context, input),
    onSuccess: handleInventoryWrite,
  });
  return mutation.mutateAsync;
}
