import type { FilePath } from './fileStore';

export interface PickedFile {
  /** The name that the user sees. It says nothing about the content. */
  name: string;
  /** Null when the file's provider does not report a size. */
  byteCount: number | null;
  /** Copies the file into the cache, passes the copy's path to `readCopy`, then deletes the copy. */
  withLocalCopy<Result>(readCopy: (path: FilePath) => Promise<Result>): Promise<Result>;
}

export interface FilePicker {
  /** Resolves to null when the user cancels. */
  pickFile(fileType: 'audio' | 'zip'): Promise<PickedFile | null>;
  /** Asks where to save a copy of the file, under the same name. */
  saveFile(path: FilePath, mimeType: string): Promise<'saved' | 'cancelled'>;
}
