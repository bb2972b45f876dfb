import { listBlocks } from '../../audio/blocks';
import { FULL_SCALE_16_BIT } from '../../audio/pcm';
import { createPeakAccumulator } from '../../audio/peaks';
import type { AudioFile, Peaks } from '../../domain/types';
import type { FileStore } from '../../services/fileStore';
import { readAudioFrames } from '../../storage/audioFileReader';
import type { ReportProgress } from '../longTask';

/** Reads the stored file one second at a time. */
export async function computePeaks(
  fileStore: FileStore,
  audioFile: AudioFile,
  reportProgress: ReportProgress,
): Promise<Peaks> {
  const accumulator = createPeakAccumulator(audioFile.sampleRate, FULL_SCALE_16_BIT);
  const fileRange = { startFrame: 0, endFrame: audioFile.frames };
  for (const block of listBlocks(fileRange, audioFile.sampleRate)) {
    accumulator.addSamples(await readAudioFrames(fileStore, audioFile, block));
    await reportProgress(block.endFrame / audioFile.frames);
  }
  return accumulator.peaks;
}
