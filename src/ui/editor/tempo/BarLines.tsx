import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { getBarStepBeats, listBeatLines, type BarGrid } from '../waveformPanel/beatLines';
import { panelColors } from '../waveformPanel/panelColors';
import type { Viewport } from '../waveformPanel/viewport';

const MIN_BAR_SPACING = 36;

interface BarLinesProps {
  /** Its origin is the downbeat marker. */
  grid: BarGrid;
  viewport: Viewport;
  pickupBarCount: number;
}

/** Numbers the bars as the project will. There are none in the room noise before bar 1. */
export function BarLines({ grid, viewport, pickupBarCount }: BarLinesProps) {
  const lines = listBeatLines(grid, viewport, getBarStepBeats(grid, viewport, MIN_BAR_SPACING));
  return lines
    .map(({ beatIndex, x }) => ({ barIndex: beatIndex / grid.beatsPerBar + pickupBarCount, x }))
    .filter(({ barIndex }) => barIndex >= 0)
    .map(({ barIndex, x }) => (
      <View key={barIndex} aria-hidden style={[styles.bar, { left: x }]}>
        <Text variant="caption" weight="semibold" allowFontScaling={false} style={styles.number}>
          {barIndex + 1}
        </Text>
      </View>
    ));
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: MIN_BAR_SPACING,
    paddingTop: 5,
    paddingLeft: 7,
    borderLeftWidth: 1,
    borderColor: panelColors.barLine,
  },
  number: { color: panelColors.textMuted },
});
