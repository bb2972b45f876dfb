import { buf as updateCrc32 } from 'crc-32';
import { strToU8, Zip, type ZipInputFile } from 'fflate';
import { AppError } from '../../domain/errors';
import { MAX_ARCHIVE_BYTES } from '../../domain/limits';
import type { ByteSource, WriteBlock } from '../files/byteSource';
import {
  DATA_DESCRIPTOR_BYTE_COUNT,
  DIRECTORY_RECORD_BYTE_COUNT,
  END_RECORD_BYTE_COUNT,
  LOCAL_HEADER_BYTE_COUNT,
  STORED_METHOD,
} from './zipFormat';

const ENTRY_OVERHEAD_BYTE_COUNT =
  LOCAL_HEADER_BYTE_COUNT + DATA_DESCRIPTOR_BYTE_COUNT + DIRECTORY_RECORD_BYTE_COUNT;

export interface ZipEntrySource {
  name: string;
  source: ByteSource;
}

function getEntryByteCount({ name, source }: ZipEntrySource): number {
  return ENTRY_OVERHEAD_BYTE_COUNT + 2 * strToU8(name).length + source.byteCount;
}

async function streamZip(entries: ZipEntrySource[], writeBlock: WriteBlock): Promise<void> {
  const pendingBlocks: Uint8Array[] = [];
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    pendingBlocks.push(bytes);
  });

  async function flushBlocks() {
    for (const bytes of pendingBlocks.splice(0)) await writeBlock(bytes);
  }

  for (const { name, source } of entries) {
    // Not fflate's ZipPassThrough, whose checksum takes three times as long on Hermes.
    const file: ZipInputFile = { filename: name, compression: STORED_METHOD, size: 0, crc: 0 };
    zip.add(file);
    await source.streamBlocks((bytes) => {
      file.size += bytes.length;
      file.crc = updateCrc32(bytes, file.crc);
      file.ondata?.(null, bytes as Uint8Array<ArrayBuffer>, false);
      return flushBlocks();
    });
    file.ondata?.(null, new Uint8Array(0), true);
  }
  zip.end();
  await flushBlocks();
}

/** Entries are stored: deflate shrinks recorded audio little, and is slow on Hermes. */
export function createZipSource(entries: ZipEntrySource[]): ByteSource {
  const byteCount = entries.reduce(
    (sum, entry) => sum + getEntryByteCount(entry),
    END_RECORD_BYTE_COUNT,
  );
  if (byteCount > MAX_ARCHIVE_BYTES) {
    throw new AppError(
      { code: 'archiveTooLarge', byteCount },
      `archive byteCount must be at most ${MAX_ARCHIVE_BYTES}, received ${byteCount}`,
    );
  }
  return { byteCount, streamBlocks: (writeBlock) => streamZip(entries, writeBlock) };
}
