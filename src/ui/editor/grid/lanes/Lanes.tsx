import { Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { BarRange } from '../../../../domain/types';
import { clearSelectedItem } from '../../../../engine/editor/selectionCommands';
import { useEditorSession, useEditorState } from '../../session/useEditorSession';
import { ClipDragOverlay } from '../clips/ClipDragOverlay';
import { listMountedClipBounds } from '../geometry/clipBounds';
import { LANE_INSET } from '../geometry/gridLayout';
import { useLaneGestures } from '../gestures/useLaneGestures';
import { usePressGuard } from '../gestures/usePressGuard';
import { useDerivedEditorState } from '../useDerivedEditorState';
import { ScrolledBars } from '../viewport/ScrolledBars';
import type { GridView } from '../viewport/useGridView';
import { LaneContent } from './LaneContent';

/** The area under the ruler, which receives the gestures for the cells and the clips. */
export function Lanes({ view, loop }: { view: GridView; loop: BarRange | null }) {
  const { layout, region } = view;
  const { editor } = useEditorSession();
  const guardPress = usePressGuard();
  const selectedClipId = useEditorState(({ selectedItem }) =>
    selectedItem?.kind === 'clip' ? selectedItem.clipId : null,
  );
  const mountedClips = useDerivedEditorState(({ document }) =>
    listMountedClipBounds(document, region),
  );
  const { gesture, clipDrag } = useLaneGestures(mountedClips, selectedClipId, layout);

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.viewport}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={() => guardPress(() => clearSelectedItem(editor))}
          style={StyleSheet.absoluteFill}
        />
        <ScrolledBars height={layout.trackCount * layout.rowHeight} canScrollVertically>
          <LaneContent
            view={view}
            loop={loop}
            selectedClipId={selectedClipId}
            dropTarget={clipDrag.target}
          />
          {clipDrag.target && (
            <ClipDragOverlay
              view={view}
              target={clipDrag.target}
              delta={clipDrag.delta}
              mountedClips={mountedClips}
            />
          )}
        </ScrolledBars>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ viewport: { flex: 1, marginLeft: LANE_INSET } });
