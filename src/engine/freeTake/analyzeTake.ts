import { listBlocks } from '../../audio/blocks';
import { findSoundStartFrame } from '../../audio/soundStart';
import { estimateTempoInSteps, MAX_TEMPO_ANALYSIS_SECONDS } from '../../audio/estimateTempo';
import { clampNumber } from '../../domain/clamp';
import type { TakeTempo } from '../../domain/edits/takeTempoEdits';
import type { AudioFile, FrameRange, Peaks } from '../../domain/types';
import type { FileStore } from '../../services/fileStore';
import { readAudioSamples } from '../../storage/audioFileReader';
import type { EngineContext } from '../context';
import {
  createProgressReporter,
  runStepsWithProgress,
  type ReportProgress,
  type TaskControl,
} from '../longTask';

const LEAD_IN_SECONDS = 1;
const BLOCK_FRAME_COUNT = 32_768;
/** The share of the progress that reading the file takes. */
const READ_PROGRESS = 0.15;

export interface TakeAnalysis extends Omit<TakeTempo, 'bpm'> {
  /** Null when the take has no steady pulse. The downbeat is then where the sound starts. */
  bpm: number | null;
}

/** The audio that the estimate uses. It starts just before the sound, which may come late. */
function getExcerptRange(audioFile: AudioFile, soundStartFrame: number): FrameRange {
  const { sampleRate, contentEndFrame } = audioFile;
  const startFrame = clampNumber(
    soundStartFrame - LEAD_IN_SECONDS * sampleRate,
    0,
    contentEndFrame,
  );
  const endFrame = Math.min(startFrame + MAX_TEMPO_ANALYSIS_SECONDS * sampleRate, contentEndFrame);
  return { startFrame, endFrame };
}

async function readSamplesInBlocks(
  fileStore: FileStore,
  audioFile: AudioFile,
  range: FrameRange,
  reportProgress: ReportProgress,
): Promise<Float32Array> {
  const samples = new Float32Array(range.endFrame - range.startFrame);
  for (const block of listBlocks(range, BLOCK_FRAME_COUNT)) {
    const startIndex = block.startFrame - range.startFrame;
    await reportProgress(startIndex / samples.length);
    samples.set(await readAudioSamples(fileStore, audioFile, block), startIndex);
  }
  return samples;
}

export async function analyzeTake(
  { services }: EngineContext,
  audioFile: AudioFile,
  peaks: Peaks,
  control?: TaskControl,
): Promise<TakeAnalysis> {
  const reportProgress = createProgressReporter(services.clock, control);
  const soundStartFrame = findSoundStartFrame(peaks, audioFile.sampleRate);
  const range = getExcerptRange(audioFile, soundStartFrame);
  const samples = await readSamplesInBlocks(services.fileStore, audioFile, range, (progress) =>
    reportProgress(progress * READ_PROGRESS),
  );
  const estimate = await runStepsWithProgress(
    estimateTempoInSteps(samples, audioFile.sampleRate),
    (progress) => reportProgress(READ_PROGRESS + progress * (1 - READ_PROGRESS)),
  );
  if (!estimate) return { bpm: null, downbeatFrame: soundStartFrame, soundStartFrame };
  return {
    bpm: estimate.bpm,
    downbeatFrame: range.startFrame + estimate.downbeatFrame,
    soundStartFrame,
  };
}
