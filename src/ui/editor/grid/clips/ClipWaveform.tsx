import { convertFrameToPeakIndex } from '../../../../audio/peaks';
import { getSecondsPerBar } from '../../../../domain/timing';
import type { BarRange, Clip, Peaks } from '../../../../domain/types';
import { useEditorState } from '../../session/useEditorSession';
import { Waveform } from '../../waveform/Waveform';
import type { GridScale } from '../geometry/dragTargets';
import { listWaveformTiles } from '../geometry/waveformTiles';
import { Tile } from './Tile';

const NAME_HEIGHT = 22;
/** The margins of the clip and the padding below the waveform. */
const VERTICAL_SPACING = 10;

interface ClipWaveformProps {
  peaks: Peaks;
  clip: Pick<Clip, 'lengthBars' | 'offsetFrames' | 'endFrames' | 'gain'>;
  /** In bars from the clip's start. */
  drawnRange: BarRange;
  scale: GridScale;
  color: string;
}

/** The tiles of the audible part of a clip. Their parent spans `clip.lengthBars`. */
export function ClipWaveform({ peaks, clip, drawnRange, scale, color }: ClipWaveformProps) {
  const sampleRate = useEditorState((state) => state.document.project.sampleRate);
  const secondsPerBar = useEditorState((state) => getSecondsPerBar(state.document.project));
  const framesPerBar = secondsPerBar * sampleRate;
  const audioBarCount = (clip.endFrames - clip.offsetFrames) / framesPerBar;
  const audibleBarCount = Math.min(clip.lengthBars, audioBarCount);
  const getPeakIndex = (bar: number) =>
    convertFrameToPeakIndex(clip.offsetFrames + bar * framesPerBar, sampleRate);

  return listWaveformTiles(drawnRange, audibleBarCount, scale.barWidth).map((tile) => (
    <Tile key={tile.startBar} range={tile} lengthBars={clip.lengthBars} top={NAME_HEIGHT}>
      <Waveform
        peaks={peaks}
        startPeakIndex={getPeakIndex(tile.startBar)}
        endPeakIndex={getPeakIndex(tile.endBar)}
        gain={clip.gain}
        width={tile.width}
        height={scale.rowHeight - NAME_HEIGHT - VERTICAL_SPACING}
        color={color}
        isStretched
      />
    </Tile>
  ));
}
