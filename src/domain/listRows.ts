const rowsByRecord = new WeakMap<object, readonly unknown[]>();

/**
 * `Object.values`, cached for a frozen record. Enumerating 2,000 keys is slow, and the save and
 * several selectors each list the clips after every edit.
 */
export function listRows<Row>(rowsById: Record<string, Row>): readonly Row[] {
  const cachedRows = rowsByRecord.get(rowsById);
  if (cachedRows) return cachedRows as readonly Row[];

  const rows = Object.values(rowsById);
  if (Object.isFrozen(rowsById)) rowsByRecord.set(rowsById, rows);
  return rows;
}
