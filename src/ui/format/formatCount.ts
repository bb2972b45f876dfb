/** `noun` is singular and has a regular plural: "1 bar", "16 bars". */
export function formatCount(count: number, noun: string): string {
  return count === 1 ? `1 ${noun}` : `${count} ${noun}s`;
}
