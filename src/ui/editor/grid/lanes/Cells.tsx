import { memo } from 'react';
import type { Track } from '../../../../domain/types';
import { intersectRanges, splitRange, subtractRanges } from '../geometry/barRanges';
import type { ClipBounds } from '../geometry/clipBounds';
import { getBarsPerCell } from '../geometry/zoom';
import type { GridView } from '../viewport/useGridView';
import { EmptyCell } from './EmptyCell';

interface CellsProps {
  view: GridView;
  barCount: number;
  tracks: Track[];
  /** Sorted by `startBar`. */
  clips: ClipBounds[];
}

/** The mounted cells that no clip covers. */
export const Cells = memo(function Cells({ view, barCount, tracks, clips }: CellsProps) {
  const { region, scale } = view;
  const mountedRange = intersectRanges(region, { startBar: 0, endBar: barCount });

  return tracks.slice(region.startTrackIndex, region.endTrackIndex).flatMap((track) => {
    const trackClips = clips.filter(({ trackIndex }) => trackIndex === track.order);
    return subtractRanges(mountedRange, trackClips)
      .flatMap((freeRange) => splitRange(freeRange, getBarsPerCell(scale.barWidth)))
      .map((range) => (
        <EmptyCell
          key={`${track.id}:${range.startBar}`}
          {...range}
          trackIndex={track.order}
          trackId={track.id}
          trackName={track.name}
          scale={scale}
        />
      ));
  });
});
