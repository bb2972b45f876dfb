import type { FileEntry, FilePath, FileStore } from '../../src/services/fileStore';

/** Chromium reserves at least 1 MB of the storage quota for each written file until it closes. */
const MAX_OPEN_FILE_COUNT = 100;

function convertNotFoundToNull(error: unknown): null {
  if (error instanceof DOMException && error.name === 'NotFoundError') return null;
  throw error;
}

async function resolvePath(path: FilePath, options?: { create: boolean }) {
  const segments = path.split('/');
  let parent = await navigator.storage.getDirectory();
  for (const segment of segments.slice(0, -1)) {
    parent = await parent.getDirectoryHandle(segment, options);
  }
  return { parent, name: segments[segments.length - 1] };
}

/** Must run in a worker, because only workers can write to a file in place. */
export function createOpfsFileStore(): FileStore {
  const handlesByPath = new Map<FilePath, FileSystemSyncAccessHandle>();

  function closeFile(path: FilePath) {
    handlesByPath.get(path)?.close();
    handlesByPath.delete(path);
  }

  async function openFile(path: FilePath, options?: { create: boolean }) {
    const cachedHandle = handlesByPath.get(path);
    if (cachedHandle) return cachedHandle;
    const { parent, name } = await resolvePath(path, options);
    const file = await parent.getFileHandle(name, options);
    // This mode takes a shared lock. After a reload, the previous worker can still hold its own.
    const handle = await file.createSyncAccessHandle({ mode: 'readwrite-unsafe' });
    handlesByPath.set(path, handle);
    const [oldestPath] = handlesByPath.keys();
    if (handlesByPath.size > MAX_OPEN_FILE_COUNT) closeFile(oldestPath);
    return handle;
  }

  async function readRange(path: FilePath, byteOffset: number, byteCount: number) {
    const handle = await openFile(path).catch(convertNotFoundToNull);
    const remainingByteCount = Math.max(0, (handle?.getSize() ?? 0) - byteOffset);
    const bytes = new Uint8Array(Math.min(byteCount, remainingByteCount));
    if (bytes.length > 0) handle?.read(bytes, { at: byteOffset });
    return bytes;
  }

  async function writeRange(path: FilePath, byteOffset: number, bytes: Uint8Array) {
    const handle = await openFile(path, { create: true });
    handle.write(bytes, { at: byteOffset });
  }

  async function getByteCount(path: FilePath) {
    return (await openFile(path)).getSize();
  }

  async function listFiles(directoryPath: FilePath): Promise<FileEntry[]> {
    const { parent, name } = await resolvePath(directoryPath);
    const directory = await parent.getDirectoryHandle(name);
    const entries: FileEntry[] = [];
    for await (const child of directory.values()) {
      const path: FilePath = `${directoryPath}/${child.name}`;
      if (child.kind === 'directory') entries.push(...(await listFiles(path)));
      else entries.push({ path, byteCount: await getByteCount(path) });
    }
    return entries;
  }

  async function deleteEntry(path: FilePath) {
    for (const openPath of handlesByPath.keys()) {
      if (openPath === path || openPath.startsWith(`${path}/`)) closeFile(openPath);
    }
    await resolvePath(path)
      .then(({ parent, name }) => parent.removeEntry(name, { recursive: true }))
      .catch(convertNotFoundToNull);
  }

  return {
    readRange,
    writeRange,
    getByteCount: (path) => getByteCount(path).catch(convertNotFoundToNull),
    listFiles: async (path) => (await listFiles(path).catch(convertNotFoundToNull)) ?? [],
    async copyFile(sourcePath, destinationPath) {
      const bytes = await readRange(sourcePath, 0, await getByteCount(sourcePath));
      await deleteEntry(destinationPath);
      await writeRange(destinationPath, 0, bytes);
    },
    deleteFile: deleteEntry,
    deleteDirectory: deleteEntry,
    async getFreeByteCount() {
      const { quota = 0, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },
  };
}
