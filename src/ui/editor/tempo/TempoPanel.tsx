import { getTrack } from '../../../domain/document';
import { countPickupBars } from '../../../domain/edits/takeTempoEdits';
import { getBeatFrame } from '../../../domain/marker';
import { getFramesPerBeat } from '../../../domain/timing';
import type { Clip, ProjectDocument } from '../../../domain/types';
import type { TakeAnalysis } from '../../../engine/freeTake/analyzeTake';
import { trackColors } from '../../theme/theme';
import { WaveformPanel } from '../waveformPanel/WaveformPanel';
import { BarLines } from './BarLines';
import { DownbeatMarker } from './DownbeatMarker';
import type { TempoDraft } from './useTempoDraft';

const PANEL_HEIGHT = 144;
const HEADER_HEIGHT = 20;
const INITIAL_BAR_COUNT = 4;

interface TempoPanelProps {
  document: ProjectDocument;
  clip: Clip;
  analysis: TakeAnalysis | null;
  tempoDraft: TempoDraft;
  isPlaying: boolean;
  onMarkerRelease: () => void;
}

export function TempoPanel(props: TempoPanelProps) {
  const { document, clip, analysis } = props;
  const { tempo, downbeatFrame, setDownbeatFrame } = props.tempoDraft;
  const { project } = document;
  const audioFile = document.audioFiles[clip.audioFileId];
  const pickupBarCount = tempo ? countPickupBars(tempo, project) : 0;
  const grid = {
    originFrame: downbeatFrame,
    framesPerBeat: getFramesPerBeat({ ...project, bpm: tempo?.bpm ?? project.bpm }),
    beatsPerBar: project.beatsPerBar,
  };
  const fullRange = { startFrame: 0, endFrame: audioFile.contentEndFrame };
  const firstBarsRange = {
    startFrame: getBeatFrame(-1, grid),
    endFrame: getBeatFrame(INITIAL_BAR_COUNT * project.beatsPerBar - 1, grid),
  };

  return (
    <WaveformPanel
      // Mounts again with the result, which moves the view to the downbeat.
      key={analysis ? 'result' : 'progress'}
      audioFile={audioFile}
      color={trackColors[getTrack(document, clip.trackId).colorIndex]}
      height={PANEL_HEIGHT}
      headerHeight={analysis ? HEADER_HEIGHT : 0}
      fullRange={fullRange}
      initialRange={analysis ? firstBarsRange : fullRange}
      focusFrames={[downbeatFrame]}
      isPlaying={props.isPlaying}
      renderLines={(viewport) =>
        tempo && <BarLines grid={grid} viewport={viewport} pickupBarCount={pickupBarCount} />
      }
      renderOverlay={(viewport) =>
        analysis && (
          <DownbeatMarker
            frame={downbeatFrame}
            barNumber={pickupBarCount + 1}
            audioFile={audioFile}
            snapGrid={{ ...grid, originFrame: analysis.downbeatFrame }}
            canSnap={tempo !== null}
            viewport={viewport}
            onFrameChange={setDownbeatFrame}
            onRelease={props.onMarkerRelease}
          />
        )
      }
    />
  );
}
