function pickFile() {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement("input"), { type: "file" });
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const [file] = input.files;
      const readBytes = async () => new Uint8Array(await file.arrayBuffer());
      resolve({ name: file.name, size: file.size, readBytes });
    };
    input.click();
  });
}

async function shareFile({ fileName, bytes }) {
  const href = URL.createObjectURL(new Blob([bytes]));
  Object.assign(document.createElement("a"), { href, download: fileName }).click();
}

/** The `files` adapter of the preview: a download for the share sheet, a file input for the picker. */
export function createBrowserFiles() {
  return { pickFile, shareFile, deleteTemporaryFiles: async () => {} };
}
