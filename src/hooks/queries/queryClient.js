import { MutationCache, QueryCache, QueryClient } from "@tanstack/react-query";

import { useDatabaseStore } from "@/hooks/store/databaseStore";
import { removeAllSheets, resolveDialog } from "@/hooks/store/overlayStore";
import { clearScanLists } from "@/hooks/store/scanListStore";
import { endSelection } from "@/hooks/store/selectionStore";

/** The first element of every query key that reads the database. */
export const INVENTORY_KEY = "inventory";

/** Discards the screens' state that is held outside the navigator and would outlive its restart. */
export function resetScreenState() {
  queryClient.removeQueries({ queryKey: [INVENTORY_KEY] });
  removeAllSheets();
  resolveDialog(false);
  endSelection();
}

/** Switches to the recovery screen if `error` says that the open database is damaged. */
export function handleDatabaseDamage(error) {
  const { database } = useDatabaseStore.getState();
  if (error.code !== "DATABASE_DAMAGED" || !database) return;
  resetScreenState();
  useDatabaseStore.setState({ database: null, error });
  // Recovery opens a new connection, so it does not depend on this one closing.
  database.close().catch(() => {});
}

/** The rejection handler for a service call that bypasses the query and mutation caches. */
export function rethrowAfterDamageCheck(error) {
  handleDatabaseDamage(error);
  throw error;
}

// The data is local: nothing waits for a network, a retry cannot help, and only a write or the
// clock makes a result stale.
export const queryClient = new QueryClient({
  queryCache: new QueryCache({ onError: handleDatabaseDamage }),
  mutationCache: new MutationCache({ onError: handleDatabaseDamage }),
  defaultOptions: {
    queries: { networkMode: "always", retry: false, staleTime: Infinity },
    mutations: { networkMode: "always", retry: false, gcTime: 0 },
  },
});

export function refetchInventory() {
  // A result that no screen shows is dropped, so that the next screen never starts from stale data.
  queryClient.removeQueries({
    queryKey: [INVENTORY_KEY],
    predicate: (query) => query.getObserversCount() === 0,
  });
  return queryClient.invalidateQueries({ queryKey: [INVENTORY_KEY] });
}

/** Resolves when every mounted query shows the write that has just committed. */
export function handleInventoryWrite() {
  useDatabaseStore.setState(({ revision }) => ({ revision: revision + 1 }));
  return refetchInventory();
}

/**
 * Discards everything that refers to the previous inventory, and restarts navigation. `database` is
 * the connection that holds the new one, if that differs.
 */
export function handleInventoryReplacement(database = useDatabaseStore.getState().database) {
  resetScreenState();
  clearScanLists();
  useDatabaseStore.setState(({ revision, generation }) => ({
    database,
    error: null,
    revision: revision + 1,
    generation: generation + 1,
  }));
}
