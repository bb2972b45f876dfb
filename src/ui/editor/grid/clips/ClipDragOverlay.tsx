import { View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { MAX_BAR_COUNT } from '../../../../domain/limits';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { trackColors } from '../../../theme/theme';
import { useEditorState } from '../../session/useEditorSession';
import { doRangesOverlap, intersectRanges, shiftRange } from '../geometry/barRanges';
import { getClipBounds, type ClipBounds, type LaneRange } from '../geometry/clipBounds';
import type { GridPoint } from '../geometry/dragTargets';
import { getBlockStyle } from '../geometry/rangeStyles';
import type { GridView } from '../viewport/useGridView';
import { ClipBody } from './ClipBody';
import { LiftedClip } from './LiftedClip';

interface ClipDragOverlayProps {
  view: GridView;
  target: ClipBounds;
  delta: SharedValue<GridPoint>;
  mountedClips: ClipBounds[];
}

/** Shows a dragged clip's origin, its target and the clips that it will replace. */
export function ClipDragOverlay({ view, target, delta, mountedClips }: ClipDragOverlayProps) {
  const { region, scale } = view;
  const styles = useStyles();
  const { tracks, clips } = useEditorState((state) => state.document);
  // A second finger can press Undo during the drag.
  if (!(target.clipId in clips) || target.trackIndex >= tracks.length) return null;

  const clip = clips[target.clipId];
  const origin = getClipBounds(clip, tracks);
  const originColor = trackColors[tracks[origin.trackIndex].colorIndex];
  const replacedClips = mountedClips.filter(
    (bounds) =>
      bounds.clipId !== clip.id &&
      bounds.trackIndex === target.trackIndex &&
      doRangesOverlap(bounds, target),
  );
  const isRefused = target.endBar > MAX_BAR_COUNT;
  // iOS draws a dashed border into a bitmap of the view's size, so the outlines are cut.
  const getBorderStyle = (range: LaneRange) => [
    getBlockStyle({ ...range, ...intersectRanges(range, region) }, scale),
    styles.outline,
  ];

  return (
    <>
      <View style={[getBorderStyle(origin), styles.origin, { borderColor: originColor }]} />
      {replacedClips.map((bounds) => (
        <View
          key={bounds.clipId}
          testID="replaced-clip"
          style={[getBorderStyle(bounds), styles.replaced]}
        />
      ))}
      <View style={[getBorderStyle(target), isRefused ? styles.refused : styles.target]} />
      <LiftedClip origin={origin} delta={delta} scale={scale}>
        <ClipBody
          clip={clip}
          colorIndex={tracks[target.trackIndex].colorIndex}
          isAudible
          mountedRange={intersectRanges(
            origin,
            shiftRange(region, origin.startBar - target.startBar),
          )}
          scale={scale}
          hasStickyName={false}
        />
      </LiftedClip>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  outline: { borderWidth: 2, pointerEvents: 'none' },
  origin: { borderWidth: 1.5, borderStyle: 'dashed', backgroundColor: colors.cellAlternate },
  replaced: { borderColor: colors.record, backgroundColor: `${colors.background}B3` },
  target: { borderColor: colors.accentText, backgroundColor: colors.accentTint },
  refused: { borderColor: colors.record, backgroundColor: colors.recordTint },
}));
