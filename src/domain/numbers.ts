export function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10;
}

/** Arabic and Persian keypads type their own digits, whose low four bits are their value. */
function convertToAscii(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) & 0xf))
    .replace(/[,\u066b]/, '.')
    .replace(/[−–]/, '-');
}

/**
 * Parses a number as typed or pasted: with a decimal point or comma, either minus sign, and
 * optionally followed by `unit`. Returns NaN for any other text.
 */
export function parseDecimal(text: string, unit: 'bpm' | 'ms' | 'bars'): number {
  const pattern = new RegExp(`^([+-]?(?:\\d+\\.?\\d*|\\.\\d+))\\s*(?:${unit})?$`, 'i');
  const match = pattern.exec(convertToAscii(text).trim());
  return match ? Number(match[1]) : NaN;
}
