import { roundToTenth } from '../../domain/numbers';

/** Keeps at most one decimal: "96 BPM", "84.5 BPM". */
export function formatBpm(bpm: number): string {
  return `${roundToTenth(bpm)} BPM`;
}
