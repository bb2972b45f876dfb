import { StyleSheet, View } from 'react-native';
import type { AudioFile } from '../../../domain/types';
import { WAVEFORM_COLUMN_SPACING } from '../waveform/buildWaveformPath';
import { useNormalizationGain } from '../waveform/useNormalizationGain';
import { Waveform } from '../waveform/Waveform';
import { useDetailPeaks } from './useDetailPeaks';
import { convertFrameToX, type Viewport } from './viewport';

interface ViewportWaveformProps {
  audioFile: AudioFile;
  viewport: Viewport;
  color: string;
  gain?: number;
  height: number;
}

/** Draws only the visible part of the file, centered vertically in its parent. */
export function ViewportWaveform({
  audioFile,
  viewport,
  gain = 1,
  ...waveformProps
}: ViewportWaveformProps) {
  const detail = useDetailPeaks(audioFile, viewport);
  const normalizationGain = useNormalizationGain(audioFile.id);
  // Starting on a multiple of the spacing keeps each column's height while the view scrolls.
  const spacingFrames = WAVEFORM_COLUMN_SPACING * viewport.framesPerPoint;
  const startFrame = Math.floor(viewport.startFrame / spacingFrames) * spacingFrames;
  const width = viewport.width + 2 * WAVEFORM_COLUMN_SPACING;
  const endFrame = startFrame + width * viewport.framesPerPoint;

  return (
    <View style={[styles.layer, { left: convertFrameToX(startFrame, viewport) }]}>
      <Waveform
        {...waveformProps}
        peaks={detail.peaks}
        startPeakIndex={(startFrame - detail.startFrame) / detail.framesPerPeak}
        endPeakIndex={(endFrame - detail.startFrame) / detail.framesPerPeak}
        gain={gain * normalizationGain}
        width={width}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
