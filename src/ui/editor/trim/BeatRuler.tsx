import { StyleSheet, View } from 'react-native';
import { getBeatPosition } from '../../../domain/marker';
import { Text } from '../../components/Text';
import { getStepBeats, listBeatLines, type BarGrid } from '../waveformPanel/beatLines';
import { getVisibleRange, type Viewport } from '../waveformPanel/viewport';
import { formatBeatLabel } from './formatTrim';

const CHARACTER_WIDTH = 7;
const MIN_LABEL_GAP = 8;
const LABEL_WIDTH = 48;

/** The pre-roll before the file's downbeat has no labels. */
export function BeatRuler({ grid, viewport }: { grid: BarGrid; viewport: Viewport }) {
  const lastBeatIndex = Math.floor(getBeatPosition(getVisibleRange(viewport).endFrame, grid));
  const longestLabel = formatBeatLabel(lastBeatIndex, grid.beatsPerBar);
  const minSpacing = longestLabel.length * CHARACTER_WIDTH + MIN_LABEL_GAP;
  const lines = listBeatLines(grid, viewport, getStepBeats(grid, viewport, minSpacing));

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
