import { View } from 'react-native';
import { convertFrameToPeakIndex } from '../../../audio/peaks';
import { getTakeRange, type TakeListItem } from '../../../domain/takeList';
import { Waveform } from '../../components/Waveform';
import { trackColors } from '../../theme/theme';
import { useTheme } from '../../theme/useTheme';
import { useEditorSession } from '../useEditorSession';
import { AuditionPlayhead } from '../waveformPanel/AuditionPlayhead';

const WIDTH = 102;
const HEIGHT = 34;

export function TakeWaveform({ take, isPlaying }: { take: TakeListItem; isPlaying: boolean }) {
  const { colors } = useTheme();
  const { editor } = useEditorSession();
  const { audioFile, tracks } = take;
  const { startFrame, endFrame } = getTakeRange(audioFile);
  const viewport = { startFrame, framesPerPoint: (endFrame - startFrame) / WIDTH, width: WIDTH };

  return (
    <View>
      <Waveform
        peaks={editor.getPeaks(audioFile.id)}
        startPeakIndex={convertFrameToPeakIndex(startFrame, audioFile.sampleRate)}
        endPeakIndex={convertFrameToPeakIndex(endFrame, audioFile.sampleRate)}
        color={tracks.length > 0 ? trackColors[tracks[0].colorIndex] : colors.textMuted}
        width={WIDTH}
        height={HEIGHT}
      />
      {isPlaying && <AuditionPlayhead viewport={viewport} color={colors.text} />}
    </View>
  );
}
