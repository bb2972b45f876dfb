import type { AudioFile, FrameRange } from '../../domain/types';
import type { FileStore } from '../../services/fileStore';
import { readAudioSamples } from '../../storage/audioFileReader';

/** One peak per frame, for a waveform that is zoomed in beyond the stored peaks. */
export async function readSampleMagnitudes(
  fileStore: FileStore,
  audioFile: AudioFile,
  range: FrameRange,
): Promise<Float32Array> {
  const samples = await readAudioSamples(fileStore, audioFile, range);
  for (let index = 0; index < samples.length; index++) {
    if (samples[index] < 0) samples[index] = -samples[index];
  }
  return samples;
}
