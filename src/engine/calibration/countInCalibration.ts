import { measureLatencyInSteps, type LatencyMeasurement } from '../../audio/latency/measureLatency';
import { listBeats } from '../../audio/metronome';
import { shiftClipAudio } from '../../domain/clip';
import { shiftAudioFile } from '../../domain/edits/clipEdits';
import { getLatencyRange, getRouteLatency } from '../../domain/latency';
import { convertBarToFrame, convertMsToFrames } from '../../domain/timing';
import type { AudioFile, Clip, OutputRoute, ProjectTiming } from '../../domain/types';
import { readAudioSamples } from '../../storage/audioFileReader';
import type { EngineContext } from '../context';
import type { Editor } from '../editor/editor';
import { createProgressReporter, runStepsWithProgress } from '../longTask';

const MIN_AGREEING_CLICK_COUNT = 3;
/** The search starts this far before each beat, and so ends this far before the next. */
const SEARCH_MARGIN_MS = 20;

/** The conditions under which a take was recorded. */
export interface TakeConditions {
  audioFileId: string;
  timing: ProjectTiming;
  hasCountIn: boolean;
  route: OutputRoute;
  latencyMs: number;
}

export interface CountInCalibration {
  latencyMs: number;
  /** Corrects a clip that has been held outside the document since before the measurement. */
  correctClip(clip: Clip): Clip;
}

async function measureCountIn(
  { services, audioDevice }: EngineContext,
  audioFile: AudioFile,
  { timing, latencyMs }: TakeConditions,
): Promise<LatencyMeasurement> {
  const { sampleRate } = timing;
  const validRangeMs = getLatencyRange('speaker');
  const barLineFrame = audioFile.downbeatFrame - convertMsToFrames(latencyMs, sampleRate);
  const beats = listBeats({ startFrame: convertBarToFrame(-1, timing), endFrame: 0 }, timing);
  const maximumMs = Math.min(60_000 / timing.bpm - SEARCH_MARGIN_MS, validRangeMs.maximumMs);
  const endFrame = barLineFrame + convertMsToFrames(maximumMs, sampleRate);
  const steps = measureLatencyInSteps({
    samples: await readAudioSamples(services.fileStore, audioFile, { startFrame: 0, endFrame }),
    sampleRate,
    clicks: beats.map((beat) => ({ ...beat, frame: barLineFrame + beat.frame })),
    searchRangeMs: { minimumMs: -SEARCH_MARGIN_MS, maximumMs },
    validRangeMs,
    minAgreeingClickCount: MIN_AGREEING_CLICK_COUNT,
  });
  const reportProgress = createProgressReporter(services.clock);
  return runStepsWithProgress(steps, async (progress) => {
    await Promise.race([reportProgress(progress), audioDevice.waitForInterruption()]);
  });
}

/** Moves `takes` to `latencyMs` in the document, in its undo history and in the copied clip. */
function correctTakes(
  editor: Editor,
  takes: TakeConditions[],
  latencyMs: number,
): CountInCalibration {
  const { document, copiedClip } = editor.store.getState();
  const shifts = takes.map((take) => ({
    audioFile: document.audioFiles[take.audioFileId],
    frameCount: convertMsToFrames(latencyMs - take.latencyMs, take.timing.sampleRate),
  }));

  function correctClip(clip: Clip): Clip {
    const shift = shifts.find(({ audioFile }) => audioFile.id === clip.audioFileId);
    return shift ? shiftClipAudio(clip, shift.frameCount, shift.audioFile) : clip;
  }

  editor.applyEdit(
    (draft) => {
      for (const shift of shifts) shiftAudioFile(draft, shift.audioFile.id, shift.frameCount);
    },
    { isUndoable: false },
  );
  if (copiedClip) editor.store.setState({ copiedClip: correctClip(copiedClip) });
  return { latencyMs, correctClip };
}

/**
 * While the speaker's latency is only an estimate, measures it from the count-in that the
 * microphone picked up, stores it, and corrects the saved ones among `takes`, which come from one
 * run of the transport. Returns null when it measures nothing.
 */
export async function calibrateFromCountIn(
  context: EngineContext,
  editor: Editor,
  takes: TakeConditions[],
): Promise<CountInCalibration | null> {
  const { audioFiles } = editor.store.getState().document;
  const savedTakes = takes.filter(
    (take) => take.route === 'speaker' && take.audioFileId in audioFiles,
  );
  const countInTake = savedTakes.find((take) => take.hasCountIn);
  const { isEstimate } = getRouteLatency(context.settings.store.getState(), 'speaker');
  if (!countInTake || !isEstimate) return null;

  const measurement = await measureCountIn(
    context,
    audioFiles[countInTake.audioFileId],
    countInTake,
  );
  if (measurement.status !== 'measured') return null;

  const calibration = correctTakes(editor, savedTakes, measurement.latencyMs);
  context.settings.setRouteLatency('speaker', measurement.latencyMs);
  return calibration;
}
