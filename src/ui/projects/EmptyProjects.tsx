import { useWindowDimensions, View } from 'react-native';
import { StatusView } from '../components/StatusView';
import { createThemedStyles } from '../theme/createThemedStyles';
import { trackColors } from '../theme/theme';

const CELL_WIDTH = 60;
const CELL_GAP = 4;
/** At font scale 1. A shorter window needs the third row's height for the message. */
const MIN_FULL_HEIGHT = 600;

/** The heights of the waveform's lines, in points. */
const DRUM_HEIGHTS = [46, 30, 17, 11, 8, 6, 24, 16, 10, 7, 6, 40, 26, 15, 10, 7, 32, 21, 13, 9, 7];
const BASS_NOTE_HEIGHTS = [42, 39, 34, 30, 27, 24, 21, 19, 17, 15, 13];
const BASS_HEIGHTS = [...BASS_NOTE_HEIGHTS, ...BASS_NOTE_HEIGHTS, ...BASS_NOTE_HEIGHTS, 11];
const VOICE_HEIGHTS = [20, 34, 40, 30, 22, 17, 24, 34, 26];

export function EmptyProjects() {
  return (
    <StatusView
      figure={<GridIllustration />}
      title="No ideas yet"
      message={'Set a tempo, record a bar,\nthen layer the next one on top.'}
    />
  );
}

function GridIllustration() {
  const styles = useStyles();
  const { height, fontScale } = useWindowDimensions();
  const emptyCell = <View style={styles.cell} />;
  return (
    <View aria-hidden style={styles.grid}>
      <View style={styles.row}>
        <IllustratedClip colorIndex={0} lengthBars={2} lineHeights={DRUM_HEIGHTS} />
        {emptyCell}
        {emptyCell}
      </View>
      <View style={styles.row}>
        {emptyCell}
        <IllustratedClip colorIndex={1} lengthBars={3} lineHeights={BASS_HEIGHTS} />
      </View>
      {height >= MIN_FULL_HEIGHT * fontScale && (
        <View style={styles.row}>
          {emptyCell}
          {emptyCell}
          <IllustratedClip colorIndex={2} lengthBars={1} lineHeights={VOICE_HEIGHTS} />
          {emptyCell}
        </View>
      )}
    </View>
  );
}

interface IllustratedClipProps {
  colorIndex: number;
  lengthBars: number;
  lineHeights: number[];
}

function IllustratedClip({ colorIndex, lengthBars, lineHeights }: IllustratedClipProps) {
  const styles = useStyles();
  const width = lengthBars * (CELL_WIDTH + CELL_GAP) - CELL_GAP;
  return (
    <View style={[styles.cell, styles.clip, { width, backgroundColor: trackColors[colorIndex] }]}>
      {lineHeights.map((height, lineIndex) => (
        <View key={lineIndex} style={[styles.line, { height }]} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  grid: { gap: 6, marginBottom: 22 },
  row: { flexDirection: 'row', gap: CELL_GAP },
  cell: {
    width: CELL_WIDTH,
    height: 58,
    borderRadius: 12,
    backgroundColor: isDark ? colors.surface : colors.cell,
  },
  clip: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 2 },
  line: { width: 3, borderRadius: 1.5, opacity: 0.85, backgroundColor: colors.onTrack },
}));
