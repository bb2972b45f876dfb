import JSZip from 'jszip';

/** Reads a ZIP, and verifies its checksums, with a library that the app does not use. */
export async function parseZip(fileBytes: Uint8Array): Promise<Record<string, Uint8Array>> {
  const zip = await JSZip.loadAsync(fileBytes, { checkCRC32: true });
  const filesByName: Record<string, Uint8Array> = {};
  for (const file of Object.values(zip.files)) {
    filesByName[file.name] = await file.async('uint8array');
  }
  return filesByName;
}

/** Writes a ZIP as a desktop tool does: deflated, with an entry for each directory. */
export function buildZip(
  filesByName: Record<string, Uint8Array | string>,
  options: Omit<JSZip.JSZipGeneratorOptions, 'type'> = {},
): Promise<Uint8Array> {
  const zip = new JSZip();
  for (const [name, content] of Object.entries(filesByName)) zip.file(name, content);
  return zip.generateAsync({ compression: 'DEFLATE', ...options, type: 'uint8array' });
}
