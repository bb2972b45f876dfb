import { View } from 'react-native';
import { Text } from '../../components/Text';
import { formatCount } from '../../format/formatCount';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii } from '../../theme/metrics';
import { useEditorState, useTransportState } from '../session/useEditorSession';

/** Counts the bars down until a take starts, then the beats of the last bar up from 1. */
export function CountInOverlay({ isNotesPanelOpen }: { isNotesPanelOpen: boolean }) {
  const styles = useStyles();
  const beatsPerBar = useEditorState((state) => state.document.project.beatsPerBar);
  const trackCount = useEditorState((state) => state.document.tracks.length);
  const remainingBeatCount = useTransportState((state) => state.remainingBeatCount);
  if (remainingBeatCount === 0) return null;

  const remainingBarCount = Math.ceil(remainingBeatCount / beatsPerBar);
  const beatNumber = remainingBarCount * beatsPerBar - remainingBeatCount + 1;
  const isLastBar = remainingBarCount === 1;
  const canCoverTracks = isNotesPanelOpen || trackCount > 1;
  const label = isLastBar
    ? `Counting in, beat ${beatNumber} of ${beatsPerBar}`
    : `Recording in ${formatCount(remainingBarCount, 'bar')}`;

  return (
    <View style={styles.layer}>
      <View
        accessible
        role="timer"
        aria-label={label}
        style={[styles.content, canCoverTracks && styles.card]}
      >
        {isLastBar ? (
          <Text
            variant="display"
            isTabular
            allowFontScaling={false}
            style={canCoverTracks ? styles.cardBeatNumber : styles.beatNumber}
          >
            {beatNumber}
          </Text>
        ) : (
          <Text variant="sheetTitle" isTabular style={styles.countdown}>
            {label}
          </Text>
        )}
        <View style={styles.dots}>
          {Array.from({ length: beatsPerBar }, (_, beatIndex) => (
            <View
              key={beatIndex}
              style={[styles.dot, beatIndex < beatNumber && styles.activeDot]}
            />
          ))}
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  layer: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: '12%',
    alignItems: 'center',
    pointerEvents: 'none',
  },
  content: { minWidth: 168, alignItems: 'center', padding: 24, paddingTop: 8 },
  card: {
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: `0 8px 32px ${colors.shadow}`,
  },
  cardBeatNumber: { fontSize: 76, lineHeight: 96, letterSpacing: 0 },
  beatNumber: { fontSize: 128, lineHeight: 148, letterSpacing: 0 },
  countdown: { marginTop: 12, marginBottom: 16 },
  dots: { flexDirection: 'row', gap: 12 },
  dot: { width: 14, height: 14, borderRadius: radii.pill, backgroundColor: colors.outline },
  activeDot: { backgroundColor: colors.record },
}));
