import type { BarRange } from '../../../../domain/types';
import { WAVEFORM_COLUMN_SPACING } from '../../waveform/buildWaveformPath';
import { getBarsPerTile } from './zoom';

/** Its bars are fractional and count from the clip's start. */
interface WaveformTile extends BarRange {
  /** A whole number of waveform columns, in points, so that adjacent tiles join evenly. */
  width: number;
}

/** Lists the tiles of a clip's first `audibleBarCount` bars that overlap `mountedRange`. */
export function listWaveformTiles(
  mountedRange: BarRange,
  audibleBarCount: number,
  barWidth: number,
): WaveformTile[] {
  const barsPerTile = getBarsPerTile(barWidth);
  const columnsPerBar =
    Math.floor((barsPerTile * barWidth) / WAVEFORM_COLUMN_SPACING) / barsPerTile;
  const firstBar = Math.floor(mountedRange.startBar / barsPerTile) * barsPerTile;

  const tiles: WaveformTile[] = [];
  for (let startBar = firstBar; startBar < mountedRange.endBar; startBar += barsPerTile) {
    const barCount = Math.min(barsPerTile, audibleBarCount - startBar);
    const columnCount = Math.floor(barCount * columnsPerBar);
    if (columnCount < 1) break;
    const endBar = startBar + columnCount / columnsPerBar;
    tiles.push({ startBar, endBar, width: columnCount * WAVEFORM_COLUMN_SPACING });
  }
  return tiles;
}
