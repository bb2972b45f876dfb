import { StyleSheet, View } from 'react-native';
import { getAudioFileName } from '../../../../domain/names';
import type { BarRange, Clip } from '../../../../domain/types';
import { trackColors } from '../../../theme/theme';
import { useTheme } from '../../../theme/useTheme';
import { useEditorSession, useEditorState } from '../../session/useEditorSession';
import { shiftRange } from '../geometry/barRanges';
import type { GridScale } from '../geometry/dragTargets';
import { getBlockShape } from '../geometry/rangeStyles';
import { ClipName } from './ClipName';
import { ClipWaveform } from './ClipWaveform';
import { Hatching } from './Hatching';

/** Hexadecimal alpha bytes, appended to a color. */
const SILENCED_FILL_ALPHA = '4D';
const WAVEFORM_ALPHA = 'DD';
/** A narrower clip would truncate "Missing audio". */
const MIN_LONG_LABEL_WIDTH = 96;

interface ClipBodyProps {
  clip: Clip;
  colorIndex: number;
  isAudible: boolean;
  /** The bars of `clip` in which to draw the waveform. */
  mountedRange: BarRange;
  scale: GridScale;
  hasStickyName: boolean;
}

/** Fills its parent with a clip's color, name and waveform. */
export function ClipBody({
  clip,
  colorIndex,
  isAudible,
  mountedRange,
  scale,
  hasStickyName,
}: ClipBodyProps) {
  const { colors } = useTheme();
  const { editor } = useEditorSession();
  const audioFile = useEditorState((state) => state.document.audioFiles[clip.audioFileId]);
  const isMissing = useEditorState((state) => state.missingAudioFileIds.has(clip.audioFileId));
  const { borderRadius, marginHorizontal } = getBlockShape(scale.barWidth);
  const trackColor = trackColors[colorIndex] + (isAudible ? '' : SILENCED_FILL_ALPHA);
  const backgroundColor = isMissing ? colors.surfaceRaised : trackColor;
  const isNarrow = clip.lengthBars * scale.barWidth < MIN_LONG_LABEL_WIDTH;
  const missingLabel = isNarrow ? 'Missing' : 'Missing audio';
  const drawnRange = shiftRange(mountedRange, -clip.startBar);
  // The waveform is inset from the clip's edges as far as they are from the bar lines.
  const waveformBarWidth = scale.barWidth - (4 * marginHorizontal) / clip.lengthBars;

  return (
    <View style={[styles.body, { borderRadius, backgroundColor }]}>
      {isMissing ? (
        <Hatching drawnRange={drawnRange} lengthBars={clip.lengthBars} scale={scale} />
      ) : (
        <View
          style={[styles.waveform, !isAudible && styles.silencedWaveform, { marginHorizontal }]}
        >
          <ClipWaveform
            peaks={editor.getPeaks(clip.audioFileId)}
            clip={clip}
            drawnRange={drawnRange}
            scale={{ ...scale, barWidth: waveformBarWidth }}
            color={colors.onTrack + WAVEFORM_ALPHA}
          />
        </View>
      )}
      <ClipName
        name={isMissing ? missingLabel : getAudioFileName(audioFile)}
        color={isAudible && !isMissing ? 'onTrack' : 'text'}
        startBar={clip.startBar}
        lengthBars={clip.lengthBars}
        barWidth={scale.barWidth}
        isSticky={hasStickyName}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, overflow: 'hidden' },
  waveform: { flex: 1 },
  // Not another color, with which mute and solo would draw every waveform again.
  silencedWaveform: { opacity: 0.63 },
});
