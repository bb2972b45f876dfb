import type { FilePath, FileStore } from '../../src/services/fileStore';

/** Copying a large file at once would block input, which a phone's share sheet does not. */
const BLOCK_BYTE_COUNT = 1_000_000;

export async function downloadFile(
  fileStore: FileStore,
  path: FilePath,
  mimeType: string,
): Promise<void> {
  const byteCount = await fileStore.getByteCount(path);
  if (byteCount === null) throw new Error(`no file exists at path ${path}`);
  const blocks: Blob[] = [];
  for (let byteOffset = 0; byteOffset < byteCount; byteOffset += BLOCK_BYTE_COUNT) {
    const bytes = await fileStore.readRange(path, byteOffset, BLOCK_BYTE_COUNT);
    blocks.push(new Blob([bytes.slice()]));
  }

  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob(blocks, { type: mimeType }));
  link.download = path.slice(path.lastIndexOf('/') + 1);
  link.click();
  URL.revokeObjectURL(link.href);
}
