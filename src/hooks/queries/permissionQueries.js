import { useQuery } from "@tanstack/react-query";

import { useAdapters } from "@/contexts/AdaptersContext";
import { useOnForeground } from "@/hooks/lifecycle/appState";
import { queryClient } from "@/hooks/queries/queryClient";

function buildPermissionKey(adapterName) {
  return ["permission", adapterName];
}

/**
 * Tracks the permission of the "camera" or "notifications" adapter. It is read again on return to
 * the foreground, since the user may have changed it in the system's settings.
 */
export function usePermission(adapterName) {
  const adapter = useAdapters()[adapterName];
  const queryKey = buildPermissionKey(adapterName);
  const query = useQuery({ queryKey, queryFn: () => adapter.getPermission(), staleTime: 0 });
  useOnForeground(() => query.refetch({ cancelRefetch: false }));

  async function requestPermission() {
    // A request that fails leaves the permission unusable, which the UI treats as a denial.
    queryClient.setQueryData(queryKey, await adapter.requestPermission().catch(() => "denied"));
  }

  return { permission: query.isError ? "denied" : query.data, requestPermission };
}

export function refetchPermission(adapterName) {
  return queryClient.invalidateQueries({ queryKey: buildPermissionKey(adapterName) });
}
