export function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10;
}

/**
 * Parses a number as typed or pasted: with a decimal point or comma, either minus sign, and
 * optionally followed by `unit`. Returns NaN for any other text.
 */
export function parseDecimal(text: string, unit: 'bpm' | 'ms' | 'bars'): number {
  const normalizedText = text.normalize('NFKC').trim().replace(',', '.').replace(/[−–]/, '-');
  const match = new RegExp(`^([+-]?(?:\\d+\\.?\\d*|\\.\\d+))\\s*(?:${unit})?$`, 'i').exec(
    normalizedText,
  );
  return match ? Number(match[1]) : NaN;
}
