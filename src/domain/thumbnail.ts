import { clampNumber } from './clamp';
import type { BarRange } from './types';

export const MAX_THUMBNAIL_ROW_COUNT = 4;
const MIN_COLUMN_COUNT = 4;
const MAX_COLUMN_COUNT = 16;

export interface ThumbnailClip extends BarRange {
  trackId: string;
  colorIndex: number;
}

export interface ThumbnailRow {
  trackId: string;
  colorIndex: number;
  blocks: { startColumn: number; endColumn: number }[];
}

export interface Thumbnail {
  columnCount: number;
  rows: ThumbnailRow[];
}

/**
 * `sortedClips` are in the order of their tracks and then of `startBar`. Clips too close to draw
 * apart merge, so a row has at most `MAX_COLUMN_COUNT` blocks.
 */
export function buildThumbnail(sortedClips: ThumbnailClip[]): Thumbnail {
  const usedBarCount = Math.max(0, ...sortedClips.map((clip) => clip.endBar));
  const columnCount = clampNumber(usedBarCount, MIN_COLUMN_COUNT, MAX_COLUMN_COUNT);
  const barsPerColumn = Math.max(1, usedBarCount / columnCount);

  const rowsByTrackId = new Map<string, ThumbnailRow>();
  for (const { trackId, colorIndex, startBar, endBar } of sortedClips) {
    const row = rowsByTrackId.get(trackId) ?? { trackId, colorIndex, blocks: [] };
    rowsByTrackId.set(trackId, row);

    const startColumn = Math.floor(startBar / barsPerColumn);
    const endColumn = Math.ceil(endBar / barsPerColumn);
    const lastBlock = row.blocks.at(-1);
    const isOverlapping = startColumn < (lastBlock?.endColumn ?? 0);
    const isAdjacent = startColumn === lastBlock?.endColumn;
    const isShorterThanColumn = endBar - startBar < barsPerColumn;
    if (lastBlock && (isOverlapping || (isAdjacent && isShorterThanColumn))) {
      lastBlock.endColumn = endColumn;
    } else {
      row.blocks.push({ startColumn, endColumn });
    }
  }
  return { columnCount, rows: [...rowsByTrackId.values()] };
}
