import { sumByteCounts } from './sumByteCounts';

/** Bounds each read and write of a file that is copied without decoding. */
const COPY_BLOCK_BYTE_COUNT = 131_072;

export type WriteBlock = (bytes: Uint8Array) => Promise<void>;

/** The content of a file, produced block by block so that it is never whole in memory. */
export interface ByteSource {
  byteCount: number;
  /** Passes the blocks to `writeBlock` in order, and awaits each call. */
  streamBlocks(writeBlock: WriteBlock): Promise<void>;
}

export function createRangedSource(
  byteCount: number,
  readRange: (byteOffset: number, byteCount: number) => Promise<Uint8Array>,
): ByteSource {
  return {
    byteCount,
    async streamBlocks(writeBlock) {
      for (let byteOffset = 0; byteOffset < byteCount; byteOffset += COPY_BLOCK_BYTE_COUNT) {
        const blockByteCount = Math.min(COPY_BLOCK_BYTE_COUNT, byteCount - byteOffset);
        await writeBlock(await readRange(byteOffset, blockByteCount));
      }
    },
  };
}

/** Encodes `text` as UTF-8. */
export function createTextSource(text: string): ByteSource {
  const bytes = new TextEncoder().encode(text);
  return createRangedSource(bytes.length, async (byteOffset, byteCount) =>
    bytes.slice(byteOffset, byteOffset + byteCount),
  );
}

export function concatenateSources(sources: ByteSource[]): ByteSource {
  return {
    byteCount: sumByteCounts(sources),
    async streamBlocks(writeBlock) {
      for (const source of sources) await source.streamBlocks(writeBlock);
    },
  };
}
