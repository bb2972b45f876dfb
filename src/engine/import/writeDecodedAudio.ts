import { listBlocks } from '../../audio/blocks';
import { createMonoResampler } from '../../audio/resampler';
import type { AudioFile, Peaks } from '../../domain/types';
import type { DecodedAudio } from '../../services/audioDecoder';
import type { Services } from '../../services/services';
import { openAudioFileWriter } from '../../storage/audioFileWriter';
import { createProgressReporter, type TaskControl } from '../longTask';

/** Short enough that resampling one block of a 384 kHz file does not delay input on Hermes. */
const BLOCK_FRAME_COUNT = 4096;

/** Stores `audio` as mono at the target's sample rate. A rejection can leave a partial file. */
export async function writeDecodedAudio(
  { clock, fileStore }: Pick<Services, 'clock' | 'fileStore'>,
  audio: DecodedAudio,
  target: Pick<AudioFile, 'path' | 'sampleRate'>,
  control?: TaskControl,
): Promise<{ frameCount: number; peaks: Peaks }> {
  const reportProgress = createProgressReporter(clock, control);
  const { frameCount, renderBlock } = createMonoResampler(audio, target.sampleRate);
  const writer = await openAudioFileWriter(fileStore, target);
  const fileRange = { startFrame: 0, endFrame: frameCount };
  for (const { startFrame, endFrame } of listBlocks(fileRange, BLOCK_FRAME_COUNT)) {
    await writer.appendSamples(renderBlock(startFrame, endFrame - startFrame));
    await reportProgress(endFrame / frameCount);
  }
  await writer.finishFile();
  await reportProgress(1);
  return { frameCount, peaks: writer.peaks };
}
