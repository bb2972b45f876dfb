import { memo } from 'react';
import { listAudibleTracks } from '../../../../domain/document';
import type { ProjectDocument } from '../../../../domain/types';
import { intersectRanges } from '../geometry/barRanges';
import type { ClipBounds } from '../geometry/clipBounds';
import type { GridView } from '../viewport/useGridView';
import { ClipButton } from './ClipButton';

interface ClipsProps extends Pick<ProjectDocument, 'tracks' | 'clips'> {
  view: GridView;
  mountedClips: ClipBounds[];
  draggedClipId: string | undefined;
}

export const Clips = memo(function Clips({
  view,
  tracks,
  clips,
  mountedClips,
  draggedClipId,
}: ClipsProps) {
  const audibleTracks = listAudibleTracks(tracks);

  return mountedClips.map((bounds) => {
    const track = tracks[bounds.trackIndex];
    const mountedRange = intersectRanges(bounds, view.region);
    return (
      <ClipButton
        key={bounds.clipId}
        clip={clips[bounds.clipId]}
        trackIndex={track.order}
        trackName={track.name}
        colorIndex={track.colorIndex}
        isAudible={audibleTracks.includes(track)}
        isLifted={bounds.clipId === draggedClipId}
        mountedStartBar={mountedRange.startBar}
        mountedEndBar={mountedRange.endBar}
        scale={view.scale}
      />
    );
  });
});
