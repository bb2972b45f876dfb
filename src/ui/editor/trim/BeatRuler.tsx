import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { getStepBeats, listBeatLines, type BarGrid } from '../waveformPanel/beatLines';
import type { Viewport } from '../waveformPanel/viewport';
import { formatBeatLabel } from './formatTrim';

const MIN_LABEL_SPACING = 32;
const LABEL_WIDTH = 48;

/** The pre-roll before the file's downbeat has no labels. */
export function BeatRuler({ grid, viewport }: { grid: BarGrid; viewport: Viewport }) {
  const lines = listBeatLines(grid, viewport, getStepBeats(grid, viewport, MIN_LABEL_SPACING));
  return (
    <View aria-hidden style={styles.ruler}>
      {lines
        .filter(({ beatIndex }) => beatIndex >= 0)
        .map(({ beatIndex, x }) => (
          <Text
            key={beatIndex}
            variant="tiny"
            color="textMuted"
            isTabular
            isCentered
            allowFontScaling={false}
            style={[styles.label, { left: x - LABEL_WIDTH / 2 }]}
          >
            {formatBeatLabel(beatIndex, grid.beatsPerBar)}
          </Text>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  ruler: { height: 16 },
  label: { position: 'absolute', top: 2, width: LABEL_WIDTH },
});
