import { mixBlock } from '../audio/mixBlock';
import type { AudioFile, FrameRange } from '../domain/types';
import type { FileStore } from '../services/fileStore';
import { getFrameByteOffset, STORED_BYTES_PER_FRAME } from './audioFileFormat';
import { resolveAudioFilePath } from './audioFilePaths';

/** Frames past the end of the file, and all frames of a missing file, are silent. */
export async function readAudioFrames(
  fileStore: FileStore,
  { path }: Pick<AudioFile, 'path'>,
  range: FrameRange,
): Promise<Int16Array> {
  const frameCount = range.endFrame - range.startFrame;
  const byteCount = frameCount * STORED_BYTES_PER_FRAME;
  const byteOffset = getFrameByteOffset(range.startFrame);
  const bytes = await fileStore.readRange(resolveAudioFilePath(path), byteOffset, byteCount);
  if (bytes.length === byteCount) return new Int16Array(bytes.buffer, 0, frameCount);

  const paddedBytes = new Uint8Array(byteCount);
  paddedBytes.set(bytes);
  return new Int16Array(paddedBytes.buffer);
}

/** Reads as `readAudioFrames` does, with full scale at ±1. */
export async function readAudioSamples(
  fileStore: FileStore,
  audioFile: Pick<AudioFile, 'path'>,
  range: FrameRange,
): Promise<Float32Array> {
  const samples = await readAudioFrames(fileStore, audioFile, range);
  return mixBlock([{ samples, gain: 1 }], samples.length);
}
