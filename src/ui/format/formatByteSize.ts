import { roundToTenth } from '../../domain/numbers';

/** Uses decimal units, as phones do, with one decimal below 10: "7.7 MB", "412 MB". */
export function formatByteSize(byteCount: number): string {
  const kilobytes = roundSize(byteCount / 1e3);
  if (kilobytes < 1000) return `${kilobytes} KB`;
  const megabytes = roundSize(byteCount / 1e6);
  if (megabytes < 1000) return `${megabytes} MB`;
  return `${roundSize(byteCount / 1e9)} GB`;
}

function roundSize(size: number): number {
  return size < 10 ? roundToTenth(size) : Math.round(size);
}
