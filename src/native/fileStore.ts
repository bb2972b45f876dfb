import type * as FileSystem from 'expo-file-system';

import { clampNumber } from '../domain/clamp';
import type { FileEntry, FilePath, FileStore } from '../services/fileStore';
import { convertPathToUri } from './fileUri';

/** Android buffers each read on the Java heap, which can be smaller than an imported file. */
const MAX_READ_BYTE_COUNT = 4 * 1024 * 1024;

function readInBlocks(handle: FileSystem.FileHandle, byteCount: number): Uint8Array {
  const bytes = new Uint8Array(byteCount);
  for (let byteOffset = 0; byteOffset < byteCount; byteOffset += MAX_READ_BYTE_COUNT) {
    bytes.set(handle.readBytes(Math.min(MAX_READ_BYTE_COUNT, byteCount - byteOffset)), byteOffset);
  }
  return bytes;
}

export function createFileStore({
  Directory,
  File,
  FileMode,
  Paths,
}: typeof FileSystem): FileStore {
  // A File only names a path. Constructing one parses a URL, and audio is read many times a second.
  const filesByPath = new Map<FilePath, FileSystem.File>();

  function getFile(path: FilePath): FileSystem.File {
    const file = filesByPath.get(path) ?? new File(convertPathToUri(path, Paths));
    filesByPath.set(path, file);
    return file;
  }

  function getDirectory(directoryPath: FilePath): FileSystem.Directory {
    return new Directory(convertPathToUri(directoryPath, Paths));
  }

  function listFiles(directoryPath: FilePath): FileEntry[] {
    const directory = getDirectory(directoryPath);
    if (!directory.exists) return [];
    return directory.list().flatMap((child) => {
      const path: FilePath = `${directoryPath}/${child.name}`;
      return child instanceof File ? [{ path, byteCount: child.size }] : listFiles(path);
    });
  }

  return {
    async readRange(path, byteOffset, byteCount) {
      const file = getFile(path);
      if (!file.exists) return new Uint8Array(0);
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = byteOffset;
        if (byteCount <= MAX_READ_BYTE_COUNT) return handle.readBytes(byteCount);
        return readInBlocks(handle, clampNumber(file.size - byteOffset, 0, byteCount));
      } finally {
        handle.close();
      }
    },
    async writeRange(path, byteOffset, bytes) {
      const file = getFile(path);
      if (!file.exists) file.create({ intermediates: true });
      const handle = file.open(FileMode.ReadWrite);
      try {
        handle.offset = byteOffset;
        handle.writeBytes(bytes);
      } finally {
        handle.close();
      }
    },
    async getByteCount(path) {
      const file = getFile(path);
      return file.exists ? file.size : null;
    },
    listFiles: async (directoryPath) => listFiles(directoryPath),
    async copyFile(sourcePath, destinationPath) {
      const destination = getFile(destinationPath);
      destination.parentDirectory.create({ intermediates: true, idempotent: true });
      await getFile(sourcePath).copy(destination, { overwrite: true });
    },
    async deleteFile(path) {
      const file = getFile(path);
      if (file.exists) file.delete();
    },
    async deleteDirectory(directoryPath) {
      const directory = getDirectory(directoryPath);
      if (directory.exists) directory.delete();
    },
    getFreeByteCount: async () => Paths.availableDiskSpace,
  };
}
