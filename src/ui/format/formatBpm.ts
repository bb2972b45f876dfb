/** Keeps at most one decimal: "96 BPM", "84.5 BPM". */
export function formatBpm(bpm: number): string {
  return `${Math.round(bpm * 10) / 10} BPM`;
}
