import { StyleSheet, View } from 'react-native';
import type { GridLayout } from './geometry/gridLayout';
import { useLoopDrag } from './gestures/useLoopDrag';
import { Lanes } from './lanes/Lanes';
import { Playhead } from './Playhead';
import { Ruler } from './ruler/Ruler';
import { useActiveLoop } from './useActiveLoop';
import type { GridView } from './viewport/useGridView';
import { usePlayheadFollow } from './viewport/usePlayheadFollow';
import { useScrollLimits } from './viewport/useScrollLimits';
import { useSelectionReveal } from './viewport/useSelectionReveal';

/** The ruler, the lanes and the playhead, to the right of the track headers. */
export function Timeline({ view }: { view: GridView }) {
  const activeLoop = useActiveLoop();
  const loopDrag = useLoopDrag(activeLoop, view.layout);
  const drawnLoop = loopDrag.target ?? activeLoop;

  return (
    <View style={[styles.timeline, { marginLeft: view.layout.headerWidth }]}>
      <Ruler view={view} loop={drawnLoop} loopGesture={loopDrag.gesture} />
      <Lanes view={view} loop={drawnLoop} />
      <Playhead layout={view.layout} />
      <AutomaticScrolling layout={view.layout} />
    </View>
  );
}

/** A component of its own, so that the state which these hooks select does not render the lanes. */
function AutomaticScrolling({ layout }: { layout: GridLayout }) {
  usePlayheadFollow(layout);
  useScrollLimits(layout);
  useSelectionReveal(layout);
  return null;
}

const styles = StyleSheet.create({ timeline: { flex: 1, overflow: 'hidden' } });
