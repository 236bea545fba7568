// The part of expo-file-system that the adapters use, in memory. `disk` is for the test.

export const disk = {
  files: new Map(),
  availableByteCount: Infinity,
  reset() {
    disk.files.clear();
    disk.availableByteCount = Infinity;
  },
};

export const Paths = {
  cache: "cache",
  document: "document",
  get availableDiskSpace() {
    return disk.availableByteCount;
  },
};

export class File {
  constructor(...segments) {
    this.uri = segments.join("/");
  }

  get exists() {
    return disk.files.has(this.uri);
  }

  get size() {
    return disk.files.get(this.uri)?.length ?? 0;
  }

  create() {
    disk.files.set(this.uri, new Uint8Array());
  }

  /** Stops short on a full disk without an error, as Android can. */
  write(bytes) {
    disk.files.set(this.uri, bytes.slice(0, disk.availableByteCount));
  }

  async bytes() {
    return disk.files.get(this.uri);
  }

  rename(fileName) {
    const uri = this.uri.replace(/[^/]+$/, fileName);
    disk.files.set(uri, disk.files.get(this.uri));
    this.delete();
    this.uri = uri;
  }

  delete() {
    if (!disk.files.delete(this.uri)) throw new Error(`file ${this.uri} does not exist`);
  }
}

export class Directory {
  constructor(...segments) {
    this.uri = `${segments.join("/")}/`;
  }

  get exists() {
    return [...disk.files.keys()].some((uri) => uri.startsWith(this.uri));
  }

  delete() {
    if (!this.exists) throw new Error(`directory ${this.uri} does not exist`);
    for (const uri of disk.files.keys()) {
      if (uri.startsWith(this.uri)) disk.files.delete(uri);
    }
  }
}
