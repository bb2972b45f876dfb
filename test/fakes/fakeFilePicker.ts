import type { FilePicker } from '../../src/services/filePicker';
import type { FilePath } from '../../src/services/fileStore';
import type { ShareSheet } from '../../src/services/system';
import type { FakeFileStore } from './fakeFileStore';

const LOCAL_COPY_PATH = 'cache/picked/copy';

/** A file outside the app. */
interface ExternalFile {
  name: string;
  bytes: Uint8Array;
}

interface FakeFilePicker extends FilePicker {
  /** What the user picks next. Null cancels the picker. */
  nextFile: ExternalFile | null;
  isSaveCancelled: boolean;
  savedFiles: ExternalFile[];
}

function readExternalFile(fileStore: FakeFileStore, path: FilePath): ExternalFile {
  return { name: path.slice(path.lastIndexOf('/') + 1), bytes: fileStore.readFile(path) };
}

export function createFakeFilePicker(fileStore: FakeFileStore): FakeFilePicker {
  const picker: FakeFilePicker = {
    nextFile: null,
    isSaveCancelled: false,
    savedFiles: [],
    async pickFile() {
      if (!picker.nextFile) return null;
      const { name, bytes } = picker.nextFile;
      return {
        name,
        byteCount: bytes.length,
        async withLocalCopy(readCopy) {
          await fileStore.writeRange(LOCAL_COPY_PATH, 0, bytes);
          return readCopy(LOCAL_COPY_PATH).finally(() => fileStore.deleteFile(LOCAL_COPY_PATH));
        },
      };
    },
    async saveFile(path) {
      if (picker.isSaveCancelled) return 'cancelled';
      picker.savedFiles.push(readExternalFile(fileStore, path));
      return 'saved';
    },
  };
  return picker;
}

export function createFakeShareSheet(
  fileStore: FakeFileStore,
): ShareSheet & { sharedFiles: ExternalFile[] } {
  const sharedFiles: ExternalFile[] = [];
  return {
    sharedFiles,
    async shareFile(path) {
      sharedFiles.push(readExternalFile(fileStore, path));
    },
  };
}
