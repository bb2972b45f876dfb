/**
 * The first segment names the root directory. The system may empty `cache`, but never
 * `documents`. The other segments are plain text, not percent-encoded.
 */
export type FilePath = `documents/${string}` | `cache/${string}`;

export interface FileEntry {
  path: FilePath;
  byteCount: number;
}

export interface FileStore {
  /**
   * Returns fewer than `byteCount` bytes at the end of the file, and none when the file does not
   * exist. The result starts at offset 0 of a buffer that the caller owns.
   */
  readRange(path: FilePath, byteOffset: number, byteCount: number): Promise<Uint8Array>;
  /** Creates the file and its directories as needed. `byteOffset` is at most the file's size. */
  writeRange(path: FilePath, byteOffset: number, bytes: Uint8Array): Promise<void>;
  /** Returns null when the file does not exist. */
  getByteCount(path: FilePath): Promise<number | null>;
  /** Lists the files at every depth. Returns none when the directory does not exist. */
  listFiles(directoryPath: FilePath): Promise<FileEntry[]>;
  /** Creates the directories of `destinationPath` as needed. */
  copyFile(sourcePath: FilePath, destinationPath: FilePath): Promise<void>;
  /** Does nothing when the file does not exist. */
  deleteFile(path: FilePath): Promise<void>;
  /** Deletes the directory with its content. Does nothing when it does not exist. */
  deleteDirectory(directoryPath: FilePath): Promise<void>;
  getFreeByteCount(): Promise<number>;
}
