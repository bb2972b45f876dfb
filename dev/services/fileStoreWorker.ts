import { Mutex } from 'async-mutex';
import { expose, transfer } from 'comlink';

import type { FileStore } from '../../src/services/fileStore';
import { createOpfsFileStore } from './opfsFileStore';

const fileStore = createOpfsFileStore();
const mutex = new Mutex();

/** Operations complete in the order of their calls, as the phone's synchronous ones do. */
function serializeCalls<Arguments extends unknown[], Result>(
  operation: (...parameters: Arguments) => Promise<Result>,
) {
  return (...parameters: Arguments) => mutex.runExclusive(() => operation(...parameters));
}

expose({
  readRange: serializeCalls(async (path, byteOffset, byteCount) => {
    const bytes = await fileStore.readRange(path, byteOffset, byteCount);
    return transfer(bytes, [bytes.buffer]);
  }),
  writeRange: serializeCalls(fileStore.writeRange),
  getByteCount: serializeCalls(fileStore.getByteCount),
  listFiles: serializeCalls(fileStore.listFiles),
  copyFile: serializeCalls(fileStore.copyFile),
  deleteFile: serializeCalls(fileStore.deleteFile),
  deleteDirectory: serializeCalls(fileStore.deleteDirectory),
  getFreeByteCount: fileStore.getFreeByteCount,
} satisfies FileStore);
