import { useAdapters } from "@/contexts/AdaptersContext";
import { handleInventoryReplacement, rethrowAfterDamageCheck } from "@/hooks/queries/queryClient";
import { useServiceContext, useServiceQuery } from "@/hooks/queries/serviceHooks";
import { useDatabaseStore } from "@/hooks/store/databaseStore";
import { updateSettings } from "@/hooks/store/settingsStore";
import { openEmptyInventory } from "@/services/databaseService";
import { exportArchive } from "@/services/exportService";
import {
  getInventoryCounts,
  openArchive,
  readArchiveFile,
  replaceInventory,
} from "@/services/restoreService";

/** Has no data while the database is damaged. */
export function useInventoryCounts() {
  const enabled = useDatabaseStore((state) => state.database !== null);
  return useServiceQuery("inventoryCounts", getInventoryCounts, undefined, { enabled });
}

// These calls bypass the mutation cache, which would keep the password and the plaintext.

export function useExport() {
  const context = useServiceContext();
  const { files, random } = useAdapters();
  return {
    createArchive: (options) =>
      exportArchive(context, { ...options, getRandomBytes: random.getBytes }).catch(
        rethrowAfterDamageCheck,
      ),
    async shareArchive(archive) {
      await files.shareFile(archive);
      updateSettings({ lastExportedAt: archive.exportedAt });
    },
  };
}

export function useRestore() {
  const context = useServiceContext();
  const { files, sqlite } = useAdapters();

  async function replaceOpenInventory(inventory) {
    await replaceInventory(context, { inventory }).catch(rethrowAfterDamageCheck);
    handleInventoryReplacement();
  }

  async function replaceDamagedInventory(inventory) {
    const populateDatabase = (database) =>
      replaceInventory({ ...context, database }, { inventory });
    handleInventoryReplacement(await openEmptyInventory(sqlite, populateDatabase));
  }

  return {
    /** Resolves to `{ name, bytes }`, or to null if the user cancels the picker. */
    async pickArchive() {
      const pickedFile = await files.pickFile();
      return pickedFile && { name: pickedFile.name, bytes: await readArchiveFile(pickedFile) };
    },
    unlockArchive: (options) => openArchive(context, options),
    async replaceAll({ inventory, exportedAt }) {
      if (context.database) await replaceOpenInventory(inventory);
      else await replaceDamagedInventory(inventory);
      // The archive is the latest export of the inventory that the device now holds.
      updateSettings({ lastExportedAt: exportedAt });
    },
  };
}
