/** A shallow comparison that worklets can call. */
export function areFieldsEqual<Fields extends object>(first: Fields, second: Fields): boolean {
  'worklet';
  for (const key in first) {
    if (first[key] !== second[key]) return false;
  }
  return true;
}
