export function sumByteCounts(items: { byteCount: number }[]): number {
  return items.reduce((sum, item) => sum + item.byteCount, 0);
}
