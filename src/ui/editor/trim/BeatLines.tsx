import { StyleSheet, View } from 'react-native';
import { getStepBeats, listBeatLines, type BarGrid } from '../waveformPanel/beatLines';
import { panelColors } from '../waveformPanel/panelColors';
import type { Viewport } from '../waveformPanel/viewport';

const MIN_LINE_SPACING = 12;

export function BeatLines({ grid, viewport }: { grid: BarGrid; viewport: Viewport }) {
  const stepBeats = getStepBeats(grid, viewport, MIN_LINE_SPACING);
  return listBeatLines(grid, viewport, stepBeats).map(({ beatIndex, x }) => (
    <View
      key={beatIndex}
      style={[styles.line, beatIndex % grid.beatsPerBar === 0 && styles.barLine, { left: x }]}
    />
  ));
}

const styles = StyleSheet.create({
  line: { position: 'absolute', top: 0, bottom: 0, width: 1, backgroundColor: panelColors.outline },
  barLine: { backgroundColor: panelColors.barLine },
});
