import { StyleSheet, View } from 'react-native';
import { getFramesPerBeat } from '../../../domain/timing';
import type { SnapMode } from '../../../domain/trim';
import type { ProjectTiming } from '../../../domain/types';
import { Text } from '../../components/Text';
import { PlayButton } from '../../controls/PlayButton';
import { SegmentedControl } from '../../controls/SegmentedControl';
import { formatSeconds } from '../../format/formatSeconds';
import { formatBarsAndBeats } from './formatTrim';

const SNAP_OPTIONS = [
  { value: 'beats', label: 'Beats' },
  { value: 'free', label: 'Free' },
] as const;

interface TrimControlsProps {
  /** The audible length. */
  frameCount: number;
  timing: ProjectTiming;
  isPlaying: boolean;
  onPlayPress: () => void;
  snapMode: SnapMode;
  onSnapModeChange: (snapMode: SnapMode) => void;
}

export function TrimControls(props: TrimControlsProps) {
  const { frameCount, timing, snapMode } = props;
  const isSilent = frameCount === 0;
  const length = formatBarsAndBeats(frameCount / getFramesPerBeat(timing), timing.beatsPerBar);
  const duration = formatSeconds(frameCount / timing.sampleRate, snapMode === 'free' ? 3 : 2);

  return (
    <View style={styles.row}>
      <PlayButton
        subject="trimmed clip"
        size={52}
        isPlaying={props.isPlaying}
        isDisabled={isSilent}
        onPress={props.onPlayPress}
      />
      <View accessible style={styles.length}>
        <Text variant="button" isTabular numberOfLines={2} style={styles.lengthText}>
          {isSilent ? 'Silent clip' : length}
        </Text>
        <Text variant="caption" color="textMuted" isTabular>
          {isSilent ? 'Drag its start left' : duration}
        </Text>
      </View>
      <SegmentedControl
        label="Snap"
        isLabelHidden
        options={SNAP_OPTIONS}
        value={snapMode}
        onValueChange={props.onSnapModeChange}
        style={styles.snapControl}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Holds a length on two lines, so that the sheet keeps its height during a drag.
  row: { flexDirection: 'row', alignItems: 'center', minHeight: 58, marginVertical: -3 },
  length: { flex: 1, marginLeft: 12, marginRight: 4 },
  snapControl: { width: '39%' },
  lengthText: { lineHeight: 20, letterSpacing: -0.3 },
});
