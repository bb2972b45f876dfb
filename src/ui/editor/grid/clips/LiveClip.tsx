import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { MAX_BAR_COUNT, PEAKS_PER_SECOND } from '../../../../domain/limits';
import type { LiveTake } from '../../../../engine/recording/take';
import type { TransportState } from '../../../../engine/transport/transportState';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { useTheme } from '../../../theme/useTheme';
import { useEditorState, useTransportState } from '../../session/useEditorSession';
import { intersectRanges, shiftRange } from '../geometry/barRanges';
import { getBlockShape, getBlockStyle } from '../geometry/rangeStyles';
import { useAllBarsWidthStyle } from '../viewport/ScrolledBars';
import type { GridView } from '../viewport/useGridView';
import { useGridViewport } from '../viewport/useGridViewport';
import { ClipName } from './ClipName';
import { ClipWaveform } from './ClipWaveform';

/** The waveform is drawn again after this many new peaks. The clip's edge moves on every frame. */
const PEAKS_PER_RENDER = 8;

export function isLiveClipVisible({ status }: TransportState): boolean {
  return status === 'recording' || status === 'savingTake';
}

/** The take in progress, if there is one. */
export function LiveClip({ view }: { view: GridView }) {
  const take = useTransportState((state) => (isLiveClipVisible(state) ? state.liveTake : null));
  return take && <GrowingClip take={take} view={view} />;
}

function GrowingClip({ take, view: { region, scale } }: { take: LiveTake; view: GridView }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const { trackId, barIndex: startBar } = take.cell;
  const trackIndex = useEditorState((state) =>
    state.document.tracks.findIndex(({ id }) => id === trackId),
  );
  const sampleRate = useEditorState((state) => state.document.project.sampleRate);
  const peakCount = useTransportState(
    () => take.peaks.length - (take.peaks.length % PEAKS_PER_RENDER),
  );
  const range = { trackIndex, startBar, endBar: MAX_BAR_COUNT };
  const widthStyle = useGrowingWidthStyle(startBar, getBlockShape(scale.barWidth).marginHorizontal);
  const contentWidthStyle = useAllBarsWidthStyle();

  return (
    <Animated.View style={[getBlockStyle(range, scale), styles.clip, widthStyle]}>
      <Animated.View style={[styles.content, contentWidthStyle]}>
        <ClipWaveform
          peaks={take.peaks}
          clip={{
            lengthBars: MAX_BAR_COUNT,
            offsetFrames: take.getDownbeatFrame(),
            endFrames: (peakCount / PEAKS_PER_SECOND) * sampleRate,
            gain: 1,
          }}
          drawnRange={shiftRange(intersectRanges(range, region), -startBar)}
          scale={scale}
          color={colors.onRecord}
        />
        <ClipName
          name="Recording"
          color="onRecord"
          startBar={startBar}
          lengthBars={MAX_BAR_COUNT}
          barWidth={scale.barWidth}
          isSticky
        />
      </Animated.View>
    </Animated.View>
  );
}

/** Ends at the furthest playhead position, because a loop wraps while its take is being saved. */
function useGrowingWidthStyle(startBar: number, margin: number) {
  const { playheadBar, barWidth } = useGridViewport();
  const endBar = useSharedValue(startBar);
  useAnimatedReaction(
    () => playheadBar.get(),
    (bar) => endBar.set(Math.max(bar, endBar.get())),
  );
  return useAnimatedStyle(() => ({
    width: Math.max(0, (endBar.get() - startBar) * barWidth.get() - margin),
  }));
}

const useStyles = createThemedStyles(({ colors }) => ({
  clip: {
    overflow: 'hidden',
    borderTopRightRadius: 0,
    borderBottomRightRadius: 0,
    backgroundColor: colors.record,
    pointerEvents: 'none',
  },
  content: { flex: 1 },
}));
