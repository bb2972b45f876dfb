import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { clampNumber } from '../../../domain/clamp';
import type { BeatGrid } from '../../../domain/marker';
import type { AudioFile } from '../../../domain/types';
import { getAdjustableProps } from '../../accessibility/accessibilityProps';
import { Text } from '../../components/Text';
import { formatSeconds } from '../../format/formatSeconds';
import { MIN_TOUCH_SIZE, radii } from '../../theme/metrics';
import { MOVE_LABELS } from '../waveformPanel/moveLabels';
import { panelColors } from '../waveformPanel/panelColors';
import { useMarkerDrag } from '../waveformPanel/useMarkerDrag';
import { convertFrameToX, isFrameVisible, type Viewport } from '../waveformPanel/viewport';

const FLAG_SIZE = 28;
/** Small, so that the marker can also rest between two beats. */
const SNAP_DISTANCE = 4;

interface DownbeatMarkerProps {
  frame: number;
  barNumber: number;
  audioFile: AudioFile;
  snapGrid: BeatGrid;
  canSnap: boolean;
  viewport: Viewport;
  onFrameChange: (frame: number) => void;
  onRelease: () => void;
}

/** Outside the viewport its flag stays at the edge, so it can be dragged to any part of the take. */
export function DownbeatMarker({
  barNumber,
  audioFile,
  snapGrid,
  canSnap,
  ...options
}: DownbeatMarkerProps) {
  const { frame, viewport } = options;
  const { gesture, animatedFrame, isDragging, stepMarker } = useMarkerDrag({
    ...options,
    testId: 'downbeat-marker',
    limits: { minFrame: 0, maxFrame: audioFile.contentEndFrame - 1 },
    grid: snapGrid,
    snapDistance: canSnap ? SNAP_DISTANCE : 0,
  });
  const positionStyle = useAnimatedStyle(() => {
    const x = convertFrameToX(animatedFrame.get(), viewport);
    return { transform: [{ translateX: clampNumber(x, 0, viewport.width) }] };
  });
  const isFlagFlipped = convertFrameToX(frame, viewport) > viewport.width - FLAG_SIZE;
  const adjustableProps = getAdjustableProps({
    ...MOVE_LABELS,
    label: 'Downbeat',
    valueText: `Bar ${barNumber} at ${formatSeconds(frame / audioFile.sampleRate, 2)}`,
    onAdjust: stepMarker,
  });

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View {...adjustableProps} style={[styles.touchArea, positionStyle]}>
        {isFrameVisible(frame, viewport) && <View style={styles.line} />}
        <View
          style={[
            styles.flag,
            isFlagFlipped ? styles.leftFlag : styles.rightFlag,
            isDragging && styles.activeFlag,
          ]}
        >
          <Text variant="caption" weight="bold" color="onAccent" allowFontScaling={false}>
            {barNumber}
          </Text>
        </View>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  touchArea: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -MIN_TOUCH_SIZE,
    width: 2 * MIN_TOUCH_SIZE,
  },
  line: { flex: 1, alignSelf: 'center', width: 2, backgroundColor: panelColors.accent },
  flag: {
    position: 'absolute',
    width: FLAG_SIZE,
    height: FLAG_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: panelColors.accent,
  },
  leftFlag: { right: MIN_TOUCH_SIZE, borderBottomLeftRadius: radii.clip },
  rightFlag: { left: MIN_TOUCH_SIZE, borderBottomRightRadius: radii.clip },
  activeFlag: { width: FLAG_SIZE + 6, height: FLAG_SIZE + 6 },
});
