import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import type { AudioFile, FrameRange } from '../../../domain/types';
import { SHEET_PADDING_X } from '../../overlays/SheetContent';
import { radii } from '../../theme/metrics';
import { AuditionPlayhead } from '../audition/AuditionPlayhead';
import { panelColors } from './panelColors';
import { usePanelViewport } from './usePanelViewport';
import { useViewportGesture } from './useViewportGesture';
import type { Viewport } from './viewport';
import { ViewportWaveform } from './ViewportWaveform';
import { ZoomBar } from './ZoomBar';

const WAVEFORM_MARGIN = 14;

interface WaveformPanelProps {
  audioFile: AudioFile;
  color: string;
  gain?: number;
  height: number;
  /** The room above the waveform that the overlay uses for labels. */
  headerHeight?: number;
  /** All frames that can be scrolled to. */
  fullRange: FrameRange;
  /** Read once, on mount. */
  initialRange: FrameRange;
  /** Zoom in centers the first of these that is visible. */
  focusFrames: number[];
  isPlaying: boolean;
  /** Drawn behind the waveform. */
  renderLines: (viewport: Viewport) => ReactNode;
  renderOverlay: (viewport: Viewport) => ReactNode;
  /** Drawn below the waveform. */
  renderRuler?: (viewport: Viewport) => ReactNode;
}

/** A large waveform of one file that scrolls and zooms, down to single frames. */
export function WaveformPanel(props: WaveformPanelProps) {
  const { audioFile, height, headerHeight = 0, fullRange } = props;
  const width = useSafeAreaFrame().width - 2 * SHEET_PADDING_X;
  const { viewport, actions } = usePanelViewport(props.initialRange, fullRange, width);
  const gesture = useViewportGesture(actions);

  return (
    <View style={styles.container}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={[styles.panel, { height }]}>
          {props.renderLines(viewport)}
          <View style={[styles.waveformArea, { marginTop: headerHeight }]}>
            <ViewportWaveform
              audioFile={audioFile}
              viewport={viewport}
              color={props.color}
              gain={props.gain}
              height={height - headerHeight - 2 * WAVEFORM_MARGIN}
            />
          </View>
          {props.renderOverlay(viewport)}
          {props.isPlaying && <AuditionPlayhead viewport={viewport} color={panelColors.text} />}
        </View>
      </GestureDetector>
      {props.renderRuler?.(viewport)}
      <ZoomBar
        audioFile={audioFile}
        fullRange={fullRange}
        focusFrames={props.focusFrames}
        viewport={viewport}
        actions={actions}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The zoom bar's touch areas already include a margin.
  container: { gap: 4, marginBottom: -8 },
  panel: {
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: panelColors.background,
  },
  waveformArea: { flex: 1 },
});
