import { strFromU8 } from 'fflate';
import type { Steps } from '../../audio/steps';
import { AppError } from '../../domain/errors';
import { runStepsWithProgress, type ReportProgress } from '../longTask';
import { DIRECTORY_RECORD_BYTE_COUNT, END_RECORD_BYTE_COUNT } from './zipFormat';

// fflate's streaming Unzip finds entries by searching for signatures, which audio can contain.
// The libraries that read the central directory instead need Node or do not run on Hermes.

const END_RECORD_SIGNATURE = 0x06054b50;
const MAX_COMMENT_BYTE_COUNT = 0xffff;
const DIRECTORY_RECORD_SIGNATURE = 0x02014b50;
const MAX_DIRECTORY_BYTE_COUNT = 32_000_000;
/** The value of a 32-bit field whose real value is in a Zip64 record. */
const ZIP64_MARKER = 0xffffffff;
const ZIP64_LOCATOR_BYTE_COUNT = 20;
const ZIP64_END_RECORD_BYTE_COUNT = 56;
const ZIP64_EXTRA_FIELD_ID = 1;

export interface ZipFile {
  byteCount: number;
  readRange(byteOffset: number, byteCount: number): Promise<Uint8Array>;
}

export interface ZipEntry {
  /** Decoded as Latin-1, with `/` as the separator. */
  name: string;
  isEncrypted: boolean;
  compressionMethod: number;
  crc32: number;
  byteCount: number;
  compressedByteCount: number;
  headerByteOffset: number;
}

function getUint64(view: DataView, byteOffset: number): number {
  return view.getUint32(byteOffset, true) + view.getUint32(byteOffset + 4, true) * 2 ** 32;
}

/** Replaces each `ZIP64_MARKER` in `values` with the next number of the Zip64 extra field. */
function resolveZip64Values(view: DataView, extraOffset: number, values: number[]): number[] {
  if (!values.includes(ZIP64_MARKER)) return values;
  let fieldOffset = extraOffset;
  while (view.getUint16(fieldOffset, true) !== ZIP64_EXTRA_FIELD_ID) {
    fieldOffset += 4 + view.getUint16(fieldOffset + 2, true);
  }
  let valueIndex = 0;
  return values.map((value) =>
    value === ZIP64_MARKER ? getUint64(view, fieldOffset + 4 + 8 * valueIndex++) : value,
  );
}

function* parseDirectory(bytes: Uint8Array): Steps<ZipEntry[]> {
  const view = new DataView(bytes.buffer);
  const entries: ZipEntry[] = [];
  let offset = 0;
  while (offset < bytes.length) {
    if (view.getUint32(offset, true) !== DIRECTORY_RECORD_SIGNATURE) {
      throw new RangeError(`central directory has no record at offset ${offset}`);
    }
    const nameOffset = offset + DIRECTORY_RECORD_BYTE_COUNT;
    const extraOffset = nameOffset + view.getUint16(offset + 28, true);
    const commentOffset = extraOffset + view.getUint16(offset + 30, true);
    const [byteCount, compressedByteCount, headerByteOffset] = resolveZip64Values(
      view,
      extraOffset,
      [offset + 24, offset + 20, offset + 42].map((valueOffset) =>
        view.getUint32(valueOffset, true),
      ),
    );
    entries.push({
      name: strFromU8(bytes.subarray(nameOffset, extraOffset), true).replaceAll('\\', '/'),
      isEncrypted: (view.getUint16(offset + 8, true) & 1) === 1,
      compressionMethod: view.getUint16(offset + 10, true),
      crc32: view.getInt32(offset + 16, true),
      byteCount,
      compressedByteCount,
      headerByteOffset,
    });
    offset = commentOffset + view.getUint16(offset + 32, true);
    yield 0;
  }
  return entries;
}

async function locateDirectory(file: ZipFile): Promise<{ byteOffset: number; byteCount: number }> {
  const tailByteCount = Math.min(
    file.byteCount,
    ZIP64_LOCATOR_BYTE_COUNT + END_RECORD_BYTE_COUNT + MAX_COMMENT_BYTE_COUNT,
  );
  const tailBytes = await file.readRange(file.byteCount - tailByteCount, tailByteCount);
  const tail = new DataView(tailBytes.buffer);
  let offset = tailByteCount - END_RECORD_BYTE_COUNT;
  while (offset >= 0 && tail.getUint32(offset, true) !== END_RECORD_SIGNATURE) offset--;
  if (offset < 0) throw new RangeError(`the last ${tailByteCount} bytes hold no end record`);

  const byteCount = tail.getUint32(offset + 12, true);
  const byteOffset = tail.getUint32(offset + 16, true);
  if (byteOffset !== ZIP64_MARKER && byteCount !== ZIP64_MARKER) return { byteOffset, byteCount };

  const recordOffset = getUint64(tail, offset - ZIP64_LOCATOR_BYTE_COUNT + 8);
  const recordBytes = await file.readRange(recordOffset, ZIP64_END_RECORD_BYTE_COUNT);
  const record = new DataView(recordBytes.buffer);
  return { byteOffset: getUint64(record, 48), byteCount: getUint64(record, 40) };
}

/** Lists the entries in the archive's central directory. */
export async function listZipEntries(
  file: ZipFile,
  reportProgress: ReportProgress,
): Promise<ZipEntry[]> {
  try {
    const { byteOffset, byteCount } = await locateDirectory(file);
    if (byteCount > MAX_DIRECTORY_BYTE_COUNT || byteOffset + byteCount > file.byteCount) {
      throw new RangeError(`cannot read a directory of ${byteCount} bytes at offset ${byteOffset}`);
    }
    const bytes = await file.readRange(byteOffset, byteCount);
    return await runStepsWithProgress(parseDirectory(bytes), reportProgress);
  } catch (cause) {
    // DataView also throws a RangeError, for a field that lies beyond the end of a record.
    if (!(cause instanceof RangeError)) throw cause;
    const hasZipPrefix = 'PK'.startsWith(strFromU8(await file.readRange(0, 2), true));
    throw new AppError(
      { code: hasZipPrefix ? 'backupTruncated' : 'backupUnrecognized' },
      `file of ${file.byteCount} bytes has no valid central directory`,
      { cause },
    );
  }
}
