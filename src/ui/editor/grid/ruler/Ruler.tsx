import { View } from 'react-native';
import { GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import type { BarRange } from '../../../../domain/types';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { intersectRanges, splitRange } from '../geometry/barRanges';
import { LANE_INSET, RULER_HEIGHT } from '../geometry/gridLayout';
import { getBarsPerCell } from '../geometry/zoom';
import { MIN_DRAG_DISTANCE } from '../gestures/useSnappingDrag';
import { ScrolledBars } from '../viewport/ScrolledBars';
import type { GridView } from '../viewport/useGridView';
import { LoopRange } from './LoopRange';
import { RulerCell } from './RulerCell';
import { VisibleBarsControl } from './VisibleBarsControl';

interface RulerProps {
  view: GridView;
  loop: BarRange | null;
  loopGesture: PanGesture;
}

export function Ruler({ view: { layout, region, scale }, loop, loopGesture }: RulerProps) {
  const styles = useStyles();
  const mountedRange = intersectRanges(region, { startBar: 0, endBar: layout.barCount });
  const cells = splitRange(mountedRange, getBarsPerCell(scale.barWidth));

  return (
    <View style={styles.ruler}>
      <VisibleBarsControl layout={layout} />
      <GestureDetector gesture={loopGesture.minDistance(MIN_DRAG_DISTANCE).withTestId('loop-drag')}>
        <View collapsable={false} style={styles.viewport}>
          <ScrolledBars height={RULER_HEIGHT} canScrollVertically={false}>
            {cells.map((cell) => (
              <RulerCell key={cell.startBar} {...cell} barWidth={scale.barWidth} />
            ))}
            {loop && <LoopRange loop={loop} cells={cells} barWidth={scale.barWidth} />}
          </ScrolledBars>
        </View>
      </GestureDetector>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // The lanes scroll underneath.
  ruler: { zIndex: 1, height: RULER_HEIGHT, backgroundColor: colors.background },
  viewport: { flex: 1, marginLeft: LANE_INSET },
}));
