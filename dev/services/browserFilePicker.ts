import type { CreateId } from '../../src/domain/types';
import type { FilePicker, PickedFile } from '../../src/services/filePicker';
import type { FilePath, FileStore } from '../../src/services/fileStore';
import { downloadFile } from './downloadFile';

const ACCEPT_BY_FILE_TYPE = { audio: 'audio/*', zip: '.zip' };

function showFileDialog(accept: string): Promise<File | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = accept;
    input.onchange = () => resolve(input.files?.item(0) ?? null);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

export function createBrowserFilePicker(fileStore: FileStore, createId: CreateId): FilePicker {
  /** In blocks, because a phone copies the file off the JavaScript thread. */
  async function copyFile(file: File, path: FilePath): Promise<void> {
    let byteOffset = 0;
    for await (const bytes of file.stream()) {
      await fileStore.writeRange(path, byteOffset, bytes);
      byteOffset += bytes.length;
    }
  }

  function createPickedFile(file: File): PickedFile {
    return {
      name: file.name,
      byteCount: file.size,
      async withLocalCopy(readCopy) {
        const path: FilePath = `cache/${createId()}`;
        try {
          await copyFile(file, path);
          return await readCopy(path);
        } finally {
          await fileStore.deleteFile(path);
        }
      },
    };
  }

  return {
    async pickFile(fileType) {
      const file = await showFileDialog(ACCEPT_BY_FILE_TYPE[fileType]);
      return file && createPickedFile(file);
    },
    async saveFile(path, mimeType) {
      await downloadFile(fileStore, path, mimeType);
      return 'saved';
    },
  };
}
