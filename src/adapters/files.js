import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { RuleError } from "@/errors/RuleError";

const EXPORT_DIRECTORY_NAME = "Exports";
// The cache subdirectory into which expo-document-picker copies on both platforms.
const PICKER_DIRECTORY_NAME = "DocumentPicker";
const SHARE_OPTIONS = { mimeType: "application/octet-stream", UTI: "public.data" };

function deleteCacheDirectory(directoryName) {
  const directory = new Directory(Paths.cache, directoryName);
  if (directory.exists) directory.delete();
}

function rethrowAsStorageError(error) {
  throw new RuleError("STORAGE_FAILED", error.message);
}

function writeExportFile(fileName, bytes) {
  const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, fileName);
  try {
    file.create({ intermediates: true, overwrite: true });
    file.write(bytes);
    // Android writes with one FileChannel.write call, which can stop short without an error.
    if (file.size !== bytes.length) throw new Error(`wrote ${file.size} of ${bytes.length} bytes`);
    return file;
  } catch (error) {
    // iOS localizes the error message, so the free space identifies a full disk.
    const code = Paths.availableDiskSpace < bytes.length ? "STORAGE_FULL" : "STORAGE_FAILED";
    if (file.exists) file.delete();
    throw new RuleError(code, error.message);
  }
}

async function readAndDeleteFile(file) {
  try {
    return await file.bytes();
  } finally {
    if (file.exists) file.delete();
  }
}

export function createFileAdapter() {
  return {
    /**
     * Resolves when the share sheet closes, shared or not. The receiving app may read the file
     * later, so it stays until `deleteTemporaryFiles`.
     */
    async shareFile({ fileName, bytes }) {
      const file = writeExportFile(fileName, bytes);
      await shareAsync(file.uri, SHARE_OPTIONS).catch(rethrowAsStorageError);
    },

    /** Returns null if the user cancels. `readBytes` deletes the picker's copy, so it works once. */
    async pickFile() {
      deleteCacheDirectory(PICKER_DIRECTORY_NAME);
      const options = { type: "*/*", copyToCacheDirectory: true };
      const result = await getDocumentAsync(options).catch(rethrowAsStorageError);
      if (result.canceled) return null;
      const [{ name, uri }] = result.assets;
      const file = new File(uri);
      // The copy's size is exact; an Android document provider may report none.
      return {
        name,
        size: file.size,
        readBytes: () => readAndDeleteFile(file).catch(rethrowAsStorageError),
      };
    },

    /** Deletes exported archives and unread picked files. Call it at launch. */
    async deleteTemporaryFiles() {
      deleteCacheDirectory(EXPORT_DIRECTORY_NAME);
      deleteCacheDirectory(PICKER_DIRECTORY_NAME);
    },
  };
}
