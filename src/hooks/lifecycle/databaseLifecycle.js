import { handleInventoryReplacement } from "@/hooks/queries/queryClient";
import { useDatabaseStore } from "@/hooks/store/databaseStore";
import { updateSettings } from "@/hooks/store/settingsStore";
import { openEmptyInventory, openInventory } from "@/services/databaseService";

function storeDatabase(opening) {
  return opening.then(handleInventoryReplacement, (error) =>
    useDatabaseStore.setState({ database: null, error }),
  );
}

/** Opens the inventory, and puts the database or the failure into the database store. */
export function connectDatabase(sqlite) {
  return storeDatabase(openInventory(sqlite));
}

/** Sets a damaged database aside and continues with an empty one. */
export async function connectEmptyDatabase(sqlite) {
  await storeDatabase(openEmptyInventory(sqlite));
  if (useDatabaseStore.getState().database) updateSettings({ lastExportedAt: null });
}
