import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { convertFrameToPeakIndex } from '../../../audio/peaks';
import { clampNumber } from '../../../domain/clamp';
import { getTakeRange, type TakeListItem } from '../../../domain/takeList';
import { trackColors } from '../../theme/theme';
import { useTheme } from '../../theme/useTheme';
import { AuditionPlayhead } from '../audition/AuditionPlayhead';
import { useEditorSession } from '../session/useEditorSession';
import { useNormalizationGain } from '../waveform/useNormalizationGain';
import { Waveform } from '../waveform/Waveform';

/** The width of a row's margins, buttons and labels. The waveform takes what is left. */
const RESERVED_WIDTH = 296;
const MIN_WIDTH = 48;
const MAX_WIDTH = 120;
const HEIGHT = 34;

export function TakeWaveform({ take, isPlaying }: { take: TakeListItem; isPlaying: boolean }) {
  const { colors } = useTheme();
  const { editor } = useEditorSession();
  const width = clampNumber(useSafeAreaFrame().width - RESERVED_WIDTH, MIN_WIDTH, MAX_WIDTH);
  const { audioFile, tracks } = take;
  const gain = useNormalizationGain(audioFile.id);
  const { startFrame, endFrame } = getTakeRange(audioFile);
  const viewport = { startFrame, framesPerPoint: (endFrame - startFrame) / width, width };

  return (
    <View>
      <Waveform
        peaks={editor.getPeaks(audioFile.id)}
        startPeakIndex={convertFrameToPeakIndex(startFrame, audioFile.sampleRate)}
        endPeakIndex={convertFrameToPeakIndex(endFrame, audioFile.sampleRate)}
        color={tracks.length > 0 ? trackColors[tracks[0].colorIndex] : colors.textMuted}
        gain={gain}
        width={width}
        height={HEIGHT}
      />
      {isPlaying && <AuditionPlayhead viewport={viewport} color={colors.text} />}
    </View>
  );
}
