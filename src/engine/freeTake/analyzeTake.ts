import { estimateTempoInSteps, MAX_TEMPO_ANALYSIS_SECONDS } from '../../audio/estimateTempo';
import { findSoundStartFrame } from '../../audio/soundStart';
import type { TakeTempo } from '../../domain/edits/takeTempoEdits';
import type { AudioFile, Peaks } from '../../domain/types';
import type { FileStore } from '../../services/fileStore';
import { readAudioSamples } from '../../storage/audioFileReader';
import type { EngineContext } from '../context';
import {
  createProgressReporter,
  runStepsWithProgress,
  type ReportProgress,
  type TaskControl,
} from '../longTask';

const BLOCK_FRAME_COUNT = 32_768;
/** The share of the progress that reading the file takes. */
const READ_PROGRESS = 0.15;

export interface TakeAnalysis extends Omit<TakeTempo, 'bpm'> {
  /** Null when the take has no steady pulse. The downbeat is then where the sound starts. */
  bpm: number | null;
}

async function readExcerpt(
  fileStore: FileStore,
  audioFile: AudioFile,
  reportProgress: ReportProgress,
): Promise<Float32Array> {
  const maxFrameCount = MAX_TEMPO_ANALYSIS_SECONDS * audioFile.sampleRate;
  const samples = new Float32Array(Math.min(audioFile.contentEndFrame, maxFrameCount));
  for (let startFrame = 0; startFrame < samples.length; startFrame += BLOCK_FRAME_COUNT) {
    const endFrame = Math.min(startFrame + BLOCK_FRAME_COUNT, samples.length);
    samples.set(await readAudioSamples(fileStore, audioFile, { startFrame, endFrame }), startFrame);
    await reportProgress(endFrame / samples.length);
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
  const samples = await readExcerpt(services.fileStore, audioFile, (progress) =>
    reportProgress(progress * READ_PROGRESS),
  );
  const estimate = await runStepsWithProgress(
    estimateTempoInSteps(samples, audioFile.sampleRate),
    (progress) => reportProgress(READ_PROGRESS + progress * (1 - READ_PROGRESS)),
  );
  const soundStartFrame = findSoundStartFrame(peaks, audioFile.sampleRate);
  return {
    bpm: estimate?.bpm ?? null,
    downbeatFrame: estimate?.downbeatFrame ?? soundStartFrame,
    soundStartFrame,
  };
}
