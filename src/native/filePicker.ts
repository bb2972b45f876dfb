import type * as DocumentPicker from '@react-native-documents/picker';

import type { FilePicker } from '../services/filePicker';
import type { FilePath, FileStore } from '../services/fileStore';
import { convertPathToUri, type RootDirectories } from './fileUri';

interface FilePickerOptions {
  picker: typeof DocumentPicker;
  fileStore: FileStore;
  rootDirectories: RootDirectories;
}

/** The picked file's own name can hold characters that are not valid in a path. */
const LOCAL_COPY_NAME = 'picked-file';
/** Cloud storage gives this MIME type to a ZIP that Windows uploaded. iOS ignores MIME types. */
const ALIASES_BY_FILE_TYPE = { audio: [], zip: ['application/x-zip-compressed'] };

export function createFilePicker(options: FilePickerOptions): FilePicker {
  const { picker, fileStore, rootDirectories } = options;

  function convertCancellationToNull(error: unknown): null {
    const isCancellation =
      picker.isErrorWithCode(error) && error.code === picker.errorCodes.OPERATION_CANCELED;
    if (isCancellation) return null;
    throw error;
  }

  /** Returns the directory that the picker created in the cache for this copy alone. */
  async function copyToCache(uri: string): Promise<FilePath> {
    const [copy] = await picker.keepLocalCopy({
      files: [{ uri, fileName: LOCAL_COPY_NAME }],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'error') throw new Error(`failed to copy uri ${uri}: ${copy.copyError}`);
    const [directoryName] = copy.localUri.split('/').slice(-2);
    return `cache/${directoryName}`;
  }

  return {
    async pickFile(fileType) {
      const type = [picker.types[fileType], ...ALIASES_BY_FILE_TYPE[fileType]];
      const files = await picker.pick({ type }).catch(convertCancellationToNull);
      if (!files) return null;
      const [{ uri, name, size }] = files;
      return {
        name: name ?? 'Untitled',
        byteCount: size,
        async withLocalCopy(readCopy) {
          const directoryPath = await copyToCache(uri);
          try {
            return await readCopy(`${directoryPath}/${LOCAL_COPY_NAME}`);
          } finally {
            // A copy that stays in the cache must not turn a finished restore into a failure.
            await Promise.allSettled([fileStore.deleteDirectory(directoryPath)]);
          }
        },
      };
    },
    async saveFile(path, mimeType) {
      const results = await picker
        .saveDocuments({
          sourceUris: [convertPathToUri(path, rootDirectories)],
          fileName: path.slice(path.lastIndexOf('/') + 1),
          mimeType,
          // By default, iOS moves the file.
          copy: true,
        })
        .catch(convertCancellationToNull);
      if (!results) return 'cancelled';
      const [{ error }] = results;
      if (error) throw new Error(`failed to save path ${path}: ${error}`);
      return 'saved';
    },
  };
}
