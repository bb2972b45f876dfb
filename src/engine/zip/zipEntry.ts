import { buf as updateCrc32 } from 'crc-32';
import { Inflate } from 'fflate';
import { concatenateBlocks } from '../../audio/blocks';
import { AppError, type Failure } from '../../domain/errors';
import { createRangedSource, type ByteSource, type WriteBlock } from '../files/byteSource';
import type { ZipEntry, ZipFile } from './zipDirectory';
import { DEFLATE_METHOD, LOCAL_HEADER_BYTE_COUNT, STORED_METHOD } from './zipFormat';

/** Silence inflates by a factor of 1,000, so only a small input bounds the output of one call. */
const INFLATE_INPUT_BYTE_COUNT = 256;
const MIN_INFLATED_BLOCK_BYTE_COUNT = 32_768;

class CorruptEntryError extends Error {}

async function streamInflated(deflatedSource: ByteSource, writeBlock: WriteBlock): Promise<void> {
  const blocks: Uint8Array[] = [];
  let bufferedByteCount = 0;
  const inflate = new Inflate((block) => {
    blocks.push(block);
    bufferedByteCount += block.length;
  });

  async function flushBlocks() {
    await writeBlock(concatenateBlocks(blocks.splice(0), Uint8Array));
    bufferedByteCount = 0;
  }

  function inflateBytes(bytes: Uint8Array, isFinal: boolean) {
    try {
      inflate.push(bytes, isFinal);
    } catch (cause) {
      throw new CorruptEntryError('deflate stream is invalid', { cause });
    }
  }

  await deflatedSource.streamBlocks(async (bytes) => {
    for (let offset = 0; offset < bytes.length; offset += INFLATE_INPUT_BYTE_COUNT) {
      inflateBytes(bytes.subarray(offset, offset + INFLATE_INPUT_BYTE_COUNT), false);
      if (bufferedByteCount >= MIN_INFLATED_BLOCK_BYTE_COUNT) await flushBlocks();
    }
  });
  inflateBytes(new Uint8Array(0), true);
  await flushBlocks();
}

async function openCompressedData(file: ZipFile, entry: ZipEntry): Promise<ByteSource> {
  const nameByteOffset = entry.headerByteOffset + LOCAL_HEADER_BYTE_COUNT;
  if (nameByteOffset + entry.compressedByteCount > file.byteCount) {
    throw new CorruptEntryError(`data ends beyond the archive's ${file.byteCount} bytes`);
  }
  const headerBytes = await file.readRange(entry.headerByteOffset, LOCAL_HEADER_BYTE_COUNT);
  const header = new DataView(headerBytes.buffer);
  const extraByteOffset = nameByteOffset + header.getUint16(26, true);
  const dataByteOffset = extraByteOffset + header.getUint16(28, true);
  return createRangedSource(entry.compressedByteCount, (byteOffset, byteCount) =>
    file.readRange(dataByteOffset + byteOffset, byteCount),
  );
}

async function streamEntry(file: ZipFile, entry: ZipEntry, writeBlock: WriteBlock): Promise<void> {
  let byteCount = 0;
  let crc32 = 0;

  async function verifyAndWriteBlock(bytes: Uint8Array) {
    byteCount += bytes.length;
    if (byteCount > entry.byteCount) {
      throw new CorruptEntryError(`data exceeds the declared ${entry.byteCount} bytes`);
    }
    crc32 = updateCrc32(bytes, crc32);
    await writeBlock(bytes);
  }

  const data = await openCompressedData(file, entry);
  if (entry.compressionMethod === DEFLATE_METHOD) await streamInflated(data, verifyAndWriteBlock);
  else await data.streamBlocks(verifyAndWriteBlock);

  if (byteCount !== entry.byteCount || crc32 !== entry.crc32) {
    throw new CorruptEntryError(
      `expected ${entry.byteCount} bytes with CRC-32 ${entry.crc32}, received ${byteCount} with ${crc32}`,
    );
  }
}

/** Streaming the result rejects with `corruptionFailure` when its size or checksum is wrong. */
export function openZipEntry(
  file: ZipFile,
  entry: ZipEntry,
  corruptionFailure: Failure,
): ByteSource {
  const { name, compressionMethod, isEncrypted } = entry;
  if (isEncrypted || ![STORED_METHOD, DEFLATE_METHOD].includes(compressionMethod)) {
    throw new AppError(
      { code: 'archiveUnsupported' },
      `entry ${name} has compressionMethod ${compressionMethod} and isEncrypted ${isEncrypted}`,
    );
  }
  return {
    byteCount: entry.byteCount,
    streamBlocks: (writeBlock) =>
      streamEntry(file, entry, writeBlock).catch((cause: unknown) => {
        if (!(cause instanceof CorruptEntryError)) throw cause;
        throw new AppError(corruptionFailure, `entry ${name}: ${cause.message}`, { cause });
      }),
  };
}
