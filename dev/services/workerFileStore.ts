import { wrap } from 'comlink';

import type { FileStore } from '../../src/services/fileStore';

export function createWorkerFileStore(): FileStore {
  const worker = wrap<FileStore>(new Worker(new URL('./fileStoreWorker', window.location.href)));

  // A plain object, because React inspects props and each access to the proxy is a remote call.
  return {
    readRange: (path, byteOffset, byteCount) => worker.readRange(path, byteOffset, byteCount),
    // Posting a subarray would copy its whole buffer.
    writeRange: (path, byteOffset, bytes) => worker.writeRange(path, byteOffset, bytes.slice()),
    getByteCount: (path) => worker.getByteCount(path),
    listFiles: (directoryPath) => worker.listFiles(directoryPath),
    copyFile: (sourcePath, destinationPath) => worker.copyFile(sourcePath, destinationPath),
    deleteFile: (path) => worker.deleteFile(path),
    deleteDirectory: (directoryPath) => worker.deleteDirectory(directoryPath),
    getFreeByteCount: () => worker.getFreeByteCount(),
  };
}
