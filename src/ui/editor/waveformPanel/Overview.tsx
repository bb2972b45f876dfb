import { useMemo } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import { clampNumber } from '../../../domain/clamp';
import type { AudioFile, FrameRange } from '../../../domain/types';
import { getAdjustableProps } from '../../accessibility/accessibilityProps';
import { formatClockTime } from '../../format/formatClockTime';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { MOVE_LABELS } from './moveLabels';
import type { ViewportActions } from './usePanelViewport';
import {
  convertFrameToX,
  convertXToFrame,
  fitViewport,
  getVisibleRange,
  type Viewport,
} from './viewport';
import { ViewportWaveform } from './ViewportWaveform';

const WAVEFORM_HEIGHT = 18;
const MIN_THUMB_WIDTH = 10;

export interface OverviewProps {
  audioFile: AudioFile;
  fullRange: FrameRange;
  viewport: Viewport;
  actions: ViewportActions;
  width: number;
}

/** The whole file, with the visible part marked. A touch moves that part. */
export function Overview({ audioFile, fullRange, viewport, actions, width }: OverviewProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const { startFrame, endFrame } = fullRange;
  const { centerFrame, scrollByPoints } = actions;
  const overview = useMemo(
    () => fitViewport({ startFrame, endFrame }, width),
    [startFrame, endFrame, width],
  );
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .minDistance(0)
        .onBegin((event) => scheduleOnRN(centerFrame, convertXToFrame(event.x, overview)))
        .onUpdate((event) => scheduleOnRN(centerFrame, convertXToFrame(event.x, overview))),
    [centerFrame, overview],
  );

  const visibleRange = getVisibleRange(viewport);
  const [startX, endX] = [visibleRange.startFrame, visibleRange.endFrame].map((frame) =>
    clampNumber(convertFrameToX(frame, overview), 0, width),
  );
  const thumbWidth = Math.max(endX - startX, MIN_THUMB_WIDTH);
  const adjustableProps = getAdjustableProps({
    ...MOVE_LABELS,
    label: 'Visible part',
    valueText: `From ${formatClockTime(visibleRange.startFrame / audioFile.sampleRate)}`,
    onAdjust: (direction) => scrollByPoints((-direction * viewport.width) / 2),
  });

  return (
    <GestureDetector gesture={gesture}>
      <View {...adjustableProps} collapsable={false} style={{ width, height: MIN_TOUCH_SIZE }}>
        <View
          style={[styles.thumb, { left: (startX + endX - thumbWidth) / 2, width: thumbWidth }]}
        />
        <View style={[styles.waveform, { width: convertFrameToX(endFrame, overview) }]}>
          <ViewportWaveform
            audioFile={audioFile}
            viewport={overview}
            color={colors.textMuted}
            height={WAVEFORM_HEIGHT}
          />
        </View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // Clips a take's post-roll, which lies beyond `fullRange`.
  waveform: { flex: 1, overflow: 'hidden' },
  thumb: {
    position: 'absolute',
    top: 8,
    bottom: 8,
    borderWidth: 1.5,
    borderColor: colors.textMuted,
    borderRadius: 7,
    backgroundColor: colors.surfaceRaised,
  },
}));
