import type { FilePath, FileStore } from '../../src/services/fileStore';

export async function downloadFile(
  fileStore: FileStore,
  path: FilePath,
  mimeType: string,
): Promise<void> {
  const byteCount = await fileStore.getByteCount(path);
  if (byteCount === null) throw new Error(`No file exists at path ${path}`);
  const bytes = await fileStore.readRange(path, 0, byteCount);

  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes.slice()], { type: mimeType }));
  link.download = path.slice(path.lastIndexOf('/') + 1);
  link.click();
  URL.revokeObjectURL(link.href);
}
