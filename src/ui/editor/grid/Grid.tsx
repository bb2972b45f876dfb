import { memo, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { MAX_BAR_COUNT } from '../../../domain/limits';
import { useEditorState } from '../session/useEditorSession';
import {
  computeGridLayout,
  getMaxScrollY,
  type GridLayout,
  type Size,
} from './geometry/gridLayout';
import { getDefaultBarWidth } from './geometry/zoom';
import { HeaderColumn } from './headers/HeaderColumn';
import { HeaderCorner } from './headers/HeaderCorner';
import { NoTracksMessage } from './NoTracksMessage';
import { Timeline } from './Timeline';
import { useGridView } from './viewport/useGridView';
import { useGridViewportValues, GridViewportProvider } from './viewport/useGridViewport';
import { zoomGrid } from './viewport/zoomGrid';

/** The grid's share of the window until it is measured. It limits the rows of the first render. */
const ESTIMATED_HEIGHT_RATIO = 2 / 3;

/** The ruler, the track headers and the lanes. It fills its parent. */
export const Grid = memo(function Grid() {
  const windowSize = useSafeAreaFrame();
  const [size, setSize] = useState<Size>({
    width: windowSize.width,
    height: windowSize.height * ESTIMATED_HEIGHT_RATIO,
  });
  const [isCollapsed, setIsCollapsed] = useState(false);
  const trackCount = useEditorState((state) => state.document.tracks.length);
  // A take grows the project as far as it needs to.
  const barCount = useEditorState((state) =>
    state.isTakeActive ? MAX_BAR_COUNT : state.document.project.barCount,
  );
  const layout = useMemo(
    () => computeGridLayout(size, { isCollapsed, barCount, trackCount }),
    [size, isCollapsed, barCount, trackCount],
  );
  const viewport = useGridViewportValues(getDefaultBarWidth(layout));

  function toggleHeaders() {
    const nextLayout = computeGridLayout(size, { isCollapsed: !isCollapsed, barCount, trackCount });
    zoomGrid(viewport, getDefaultBarWidth(nextLayout) / getDefaultBarWidth(layout), nextLayout);
    const scrollY = (viewport.scrollY.get() * nextLayout.rowHeight) / layout.rowHeight;
    viewport.scrollY.set(Math.min(scrollY, getMaxScrollY(nextLayout)));
    setIsCollapsed(nextLayout.isCollapsed);
  }

  return (
    <GridViewportProvider value={viewport}>
      <View
        testID="grid"
        style={styles.grid}
        onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      >
        <HeaderCorner layout={layout} onToggle={toggleHeaders} />
        <ScrolledContent layout={layout} />
        {trackCount === 0 && <NoTracksMessage />}
      </View>
    </GridViewportProvider>
  );
});

function ScrolledContent({ layout }: { layout: GridLayout }) {
  const view = useGridView(layout);
  return (
    <>
      <Timeline view={view} />
      <HeaderColumn view={view} />
    </>
  );
}

const styles = StyleSheet.create({ grid: { flex: 1 } });
