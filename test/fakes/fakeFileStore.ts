import type { FilePath, FileStore } from '../../src/services/fileStore';

interface StoredFile {
  /** Grows by doubling, so that appending stays cheap. */
  buffer: Uint8Array;
  byteCount: number;
}

export interface FakeFileStore extends FileStore {
  /** Follows writes and deletions. A write that needs more rejects. */
  freeByteCount: number;
  readFile(path: FilePath): Uint8Array;
  listPaths(): FilePath[];
}

export function createFakeFileStore(): FakeFileStore {
  const files = new Map<FilePath, StoredFile>();

  const getFile = (path: FilePath) => files.get(path) ?? { buffer: new Uint8Array(), byteCount: 0 };
  const listPathsIn = (directoryPath: FilePath) =>
    [...files.keys()].filter((path) => path.startsWith(`${directoryPath}/`));

  function removeFile(path: FilePath) {
    store.freeByteCount += getFile(path).byteCount;
    files.delete(path);
  }

  function writeBytes(path: FilePath, byteOffset: number, bytes: Uint8Array) {
    const file = getFile(path);
    if (byteOffset > file.byteCount) {
      throw new RangeError(`byteOffset must be at most ${file.byteCount}, received ${byteOffset}`);
    }
    const addedByteCount = Math.max(0, byteOffset + bytes.length - file.byteCount);
    if (addedByteCount > store.freeByteCount) throw new Error(`no space left to write ${path}`);
    store.freeByteCount -= addedByteCount;
    file.byteCount += addedByteCount;
    if (file.byteCount > file.buffer.length) {
      const grownBuffer = new Uint8Array(file.byteCount * 2);
      grownBuffer.set(file.buffer);
      file.buffer = grownBuffer;
    }
    file.buffer.set(bytes, byteOffset);
    files.set(path, file);
  }

  const store: FakeFileStore = {
    freeByteCount: 10_000_000_000,
    readFile: (path) => getFile(path).buffer.slice(0, getFile(path).byteCount),
    listPaths: () => [...files.keys()],
    async readRange(path, byteOffset, byteCount) {
      const file = getFile(path);
      return file.buffer.slice(byteOffset, Math.min(file.byteCount, byteOffset + byteCount));
    },
    writeRange: async (path, byteOffset, bytes) => writeBytes(path, byteOffset, bytes),
    getByteCount: async (path) => files.get(path)?.byteCount ?? null,
    listFiles: async (directoryPath) =>
      listPathsIn(directoryPath).map((path) => ({ path, byteCount: getFile(path).byteCount })),
    async copyFile(sourcePath, destinationPath) {
      if (!files.has(sourcePath)) throw new Error(`sourcePath ${sourcePath} does not exist`);
      writeBytes(destinationPath, 0, store.readFile(sourcePath));
    },
    deleteFile: async (path) => removeFile(path),
    deleteDirectory: async (directoryPath) => listPathsIn(directoryPath).forEach(removeFile),
    getFreeByteCount: async () => store.freeByteCount,
  };
  return store;
}
