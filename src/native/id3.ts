const HEADER_BYTES = 10;
const FOOTER_BYTES = 10;
const FOOTER_FLAG = 0x10;

/** Returns a view of `fileBytes` that starts after all leading ID3v2 tags. */
export function skipId3Tags(fileBytes: Uint8Array): Uint8Array {
  let bytes = fileBytes;
  while (String.fromCharCode(...bytes.subarray(0, 3)) === 'ID3') {
    // The size is a synchsafe integer, with 7 bits per byte.
    const bodyByteCount = bytes.subarray(6, 10).reduce((size, byte) => size * 128 + byte, 0);
    const footerByteCount = bytes[5] & FOOTER_FLAG ? FOOTER_BYTES : 0;
    bytes = bytes.subarray(HEADER_BYTES + bodyByteCount + footerByteCount);
  }
  return bytes;
}
