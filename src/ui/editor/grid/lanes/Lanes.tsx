import { useMemo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { BarRange } from '../../../../domain/types';
import { clearSelectedItem } from '../../../../engine/editor/selectionCommands';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { useEditorSession, useEditorState } from '../../useEditorSession';
import { ClipDragOverlay } from '../clips/ClipDragOverlay';
import { Clips } from '../clips/Clips';
import { ClipSelection } from '../clips/ClipSelection';
import { LiveClip } from '../clips/LiveClip';
import { listMountedClipBounds } from '../geometry/clipBounds';
import { LANE_INSET } from '../geometry/gridLayout';
import { getRangeStyle } from '../geometry/rangeStyles';
import { useLaneGestures } from '../gestures/useLaneGestures';
import { ScrolledBars } from '../viewport/ScrolledBars';
import type { GridView } from '../viewport/useGridView';
import { Cells } from './Cells';
import { SelectedCell } from './SelectedCell';

export function Lanes({ view, loop }: { view: GridView; loop: BarRange | null }) {
  const { layout, region, scale } = view;
  const styles = useStyles();
  const { editor } = useEditorSession();
  const tracks = useEditorState((state) => state.document.tracks);
  const clips = useEditorState((state) => (state.previewDocument ?? state.document).clips);
  const selectedClipId = useEditorState(({ selectedItem }) =>
    selectedItem?.kind === 'clip' ? selectedItem.clipId : null,
  );
  const mountedClips = useMemo(
    () => listMountedClipBounds({ tracks, clips }, region),
    [tracks, clips, region],
  );
  const { gesture, clipDrag } = useLaneGestures(mountedClips, selectedClipId, layout);
  const dropTarget = clipDrag.target;
  const selectedClip = mountedClips.find(({ clipId }) => clipId === selectedClipId);
  // A drag or a resize past the end shows the bars that it will add.
  const barCount = Math.max(layout.barCount, dropTarget?.endBar ?? 0, selectedClip?.endBar ?? 0);

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.viewport}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={() => clearSelectedItem(editor)}
          style={StyleSheet.absoluteFill}
        />
        <ScrolledBars height={layout.trackCount * layout.rowHeight} canScrollVertically>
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
          {dropTarget && (
            <ClipDragOverlay
              view={view}
              target={dropTarget}
              delta={clipDrag.delta}
              mountedClips={mountedClips}
            />
          )}
        </ScrolledBars>
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  viewport: { flex: 1, marginLeft: LANE_INSET },
  loopShading: {
    top: 0,
    bottom: 0,
    opacity: 0.1,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
}));
