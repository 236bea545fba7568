import { handleInventoryReplacement } from "@/hooks/queries/queryClient";
import { useDatabaseStore } from "@/hooks/store/databaseStore";
import { openEmptyInventory, openInventory } from "@/services/databaseService";

function storeDatabase(opening) {
  return opening.then(
    (database) => {
      handleInventoryReplacement();
      useDatabaseStore.setState({ database, error: null });
    },
    (error) => useDatabaseStore.setState({ database: null, error }),
  );
}

/** Opens the inventory, and puts the database or the failure into the database store. */
export function connectDatabase(sqlite) {
  return storeDatabase(openInventory(sqlite));
}

/** Sets a damaged database aside and continues with an empty one. */
export function connectEmptyDatabase(sqlite) {
  return storeDatabase(openEmptyInventory(sqlite));
}
