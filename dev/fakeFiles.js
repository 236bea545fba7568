function createPickedFile({ name, bytes }) {
  let isDeleted = false;
  return {
    name,
    size: bytes.length,
    async readBytes() {
      if (isDeleted) throw new Error(`picked file "${name}" was deleted by its first read`);
      isDeleted = true;
      return bytes;
    },
  };
}

/** The `files` adapter in memory. The picker is cancelled unless a next file has been set. */
export function createFakeFiles() {
  const sharedFiles = [];
  let nextPickedFile = null;
  return {
    async shareFile({ fileName, bytes }) {
      sharedFiles.push({ fileName, bytes });
    },
    async pickFile() {
      const pickedFile = nextPickedFile && createPickedFile(nextPickedFile);
      nextPickedFile = null;
      return pickedFile;
    },
    // A shared file belongs to its receiver, so the fake holds nothing temporary.
    async deleteTemporaryFiles() {},

    getSharedFiles: () => [...sharedFiles],
    setNextPickedFile(file) {
      nextPickedFile = file;
    },
  };
}
