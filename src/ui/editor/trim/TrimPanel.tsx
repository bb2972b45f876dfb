import { getTrack } from '../../../domain/document';
import {
  getEndHandleLimits,
  getStartHandleLimits,
  getTrimBeatGrid,
  getTrimmableRange,
  type SnapMode,
} from '../../../domain/trim';
import type { Clip, FrameRange, ProjectDocument } from '../../../domain/types';
import { trackColors } from '../../theme/theme';
import { WaveformPanel } from '../waveformPanel/WaveformPanel';
import { BeatLines } from './BeatLines';
import { BeatRuler } from './BeatRuler';
import { TrimSelection } from './TrimSelection';
import type { TrimDraft } from './useTrimDraft';

const PANEL_HEIGHT = 176;
/** The share of the audible length that is first shown on each side of it. */
const INITIAL_MARGIN_RATIO = 0.1;

interface TrimPanelProps {
  document: ProjectDocument;
  clip: Clip;
  trimDraft: TrimDraft;
  snapMode: SnapMode;
  isPlaying: boolean;
  onRelease: () => void;
}

function getInitialRange({ startFrame, endFrame }: FrameRange, fullRange: FrameRange): FrameRange {
  if (endFrame === startFrame) return fullRange;
  const marginFrames = INITIAL_MARGIN_RATIO * (endFrame - startFrame);
  return { startFrame: startFrame - marginFrames, endFrame: endFrame + marginFrames };
}

export function TrimPanel({
  document,
  clip,
  trimDraft,
  snapMode,
  isPlaying,
  onRelease,
}: TrimPanelProps) {
  const { trim, range, lastMovedEdge, moveEdge } = trimDraft;
  const { startFrame, endFrame } = range;
  const fullRange = getTrimmableRange(document, clip);
  const grid = { ...getTrimBeatGrid(document, clip), beatsPerBar: document.project.beatsPerBar };

  return (
    <WaveformPanel
      audioFile={document.audioFiles[clip.audioFileId]}
      color={trackColors[getTrack(document, clip.trackId).colorIndex]}
      gain={clip.gain}
      height={PANEL_HEIGHT}
      fullRange={fullRange}
      initialRange={getInitialRange(range, fullRange)}
      focusFrames={lastMovedEdge === 'start' ? [startFrame, endFrame] : [endFrame, startFrame]}
      isPlaying={isPlaying}
      renderLines={(viewport) => <BeatLines grid={grid} viewport={viewport} />}
      renderRuler={(viewport) => <BeatRuler grid={grid} viewport={viewport} />}
      renderOverlay={(viewport) => (
        <TrimSelection
          range={range}
          startLimits={getStartHandleLimits(document, clip, trim, snapMode)}
          endLimits={getEndHandleLimits(document, clip, trim, snapMode)}
          grid={grid}
          snapMode={snapMode}
          sampleRate={document.project.sampleRate}
          viewport={viewport}
          onEdgeMove={moveEdge}
          onRelease={onRelease}
        />
      )}
    />
  );
}
