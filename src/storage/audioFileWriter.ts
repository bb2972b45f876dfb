import { encodePcm } from '../audio/pcm';
import { createPeakAccumulator } from '../audio/peaks';
import { createWavHeader } from '../audio/wav';
import type { AudioFile, Peaks } from '../domain/types';
import type { FileStore } from '../services/fileStore';
import { getFrameByteOffset, STORED_PCM_FORMAT } from './audioFileFormat';
import { resolveAudioFilePath } from './audioFilePaths';

type AudioFileTarget = Pick<AudioFile, 'path' | 'sampleRate'>;

export interface AudioFileWriter {
  /** Grows as samples are appended. */
  peaks: Peaks;
  /**
   * Encodes `samples` at once and queues their write. After one write has failed, every later
   * call rejects without writing, so the file never has a hole.
   */
  appendSamples(samples: Float32Array): Promise<void>;
  /** Waits for the queue, then writes the count of the written frames to the header and returns it. */
  finishFile(): Promise<number>;
}

export function writeAudioFileHeader(
  fileStore: FileStore,
  { path, sampleRate }: AudioFileTarget,
  frameCount: number,
): Promise<void> {
  const header = createWavHeader({ ...STORED_PCM_FORMAT, sampleRate }, frameCount);
  return fileStore.writeRange(resolveAudioFilePath(path), 0, header);
}

export async function openAudioFileWriter(
  fileStore: FileStore,
  target: AudioFileTarget,
): Promise<AudioFileWriter> {
  const filePath = resolveAudioFilePath(target.path);
  const peakAccumulator = createPeakAccumulator(target.sampleRate);
  let writtenFrameCount = 0;
  let lastWrite = Promise.resolve();
  await writeAudioFileHeader(fileStore, target, 0);

  return {
    peaks: peakAccumulator.peaks,
    appendSamples(samples) {
      const frameCount = samples.length;
      const { bytes } = encodePcm(samples, STORED_PCM_FORMAT);
      peakAccumulator.addSamples(samples);
      lastWrite = lastWrite.then(async () => {
        await fileStore.writeRange(filePath, getFrameByteOffset(writtenFrameCount), bytes);
        writtenFrameCount += frameCount;
      });
      return lastWrite;
    },
    async finishFile() {
      await Promise.allSettled([lastWrite]);
      await writeAudioFileHeader(fileStore, target, writtenFrameCount);
      return writtenFrameCount;
    },
  };
}
