import { View } from 'react-native';
import type { BarRange } from '../../../../domain/types';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { useEditorState } from '../../session/useEditorSession';
import { Clips } from '../clips/Clips';
import { ClipSelection } from '../clips/ClipSelection';
import { LiveClip } from '../clips/LiveClip';
import { listMountedClipBounds, type ClipBounds } from '../geometry/clipBounds';
import { getRangeStyle } from '../geometry/rangeStyles';
import { useDerivedEditorState } from '../useDerivedEditorState';
import type { GridView } from '../viewport/useGridView';
import { Cells } from './Cells';
import { SelectedCell } from './SelectedCell';

interface LaneContentProps {
  view: GridView;
  loop: BarRange | null;
  selectedClipId: string | null;
  /** Null unless a clip is being dragged. */
  dropTarget: ClipBounds | null;
}

/** Draws the previewed clips. A preview renders only this, and leaves the gestures untouched. */
export function LaneContent({ view, loop, selectedClipId, dropTarget }: LaneContentProps) {
  const { layout, region, scale } = view;
  const styles = useStyles();
  const tracks = useEditorState((state) => state.document.tracks);
  const clips = useEditorState((state) => (state.previewDocument ?? state.document).clips);
  const mountedClips = useDerivedEditorState((state) =>
    listMountedClipBounds(state.previewDocument ?? state.document, region),
  );
  const selectedClip = mountedClips.find(({ clipId }) => clipId === selectedClipId);
  // A drag or a resize past the end shows the bars that it will add.
  const barCount = Math.max(layout.barCount, dropTarget?.endBar ?? 0, selectedClip?.endBar ?? 0);

  return (
    <>
      <Cells view={view} barCount={barCount} tracks={tracks} clips={mountedClips} />
      {loop && <View style={[getRangeStyle(loop), styles.loopShading]} />}
      <Clips
        view={view}
        tracks={tracks}
        clips={clips}
        mountedClips={mountedClips}
        draggedClipId={dropTarget?.clipId}
      />
      {!dropTarget && <SelectedCell scale={scale} clips={mountedClips} />}
      {!dropTarget && selectedClip && <ClipSelection bounds={selectedClip} scale={scale} />}
      <LiveClip view={view} />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  loopShading: {
    top: 0,
    bottom: 0,
    opacity: 0.1,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
}));
