import { listBlocks } from '../../audio/blocks';
import { encodePcm } from '../../audio/pcm';
import type { PlaybackSegment } from '../../audio/segments';
import {
  createWavHeader,
  getBytesPerFrame,
  getWavByteCount,
  type WavFormat,
} from '../../audio/wav';
import { convertBarToFrame } from '../../domain/timing';
import type { BarRange, ProjectTiming } from '../../domain/types';
import type { FileStore } from '../../services/fileStore';
import type { ByteSource, WriteBlock } from '../files/byteSource';
import { createSegmentSource } from '../playback/blockSources';

/** Short enough that mixing one block of 32 tracks does not delay input on Hermes. */
const BLOCK_FRAME_COUNT = 32_768;

interface WavRendererOptions {
  timing: ProjectTiming;
  format: WavFormat;
  /** Linear. Scales every file equally. */
  gain: number;
}

/** Renders the WAV files of one export. */
export interface WavRenderer {
  createWavSource(segments: PlaybackSegment[], range: BarRange): ByteSource;
  /** The largest magnitude beyond ±1 in the files streamed so far, or 0 when none has clipped. */
  getClippedPeak(): number;
}

export function createWavRenderer(
  fileStore: FileStore,
  { timing, format, gain }: WavRendererOptions,
): WavRenderer {
  let clippedPeak = 0;

  function createWavSource(segments: PlaybackSegment[], range: BarRange): ByteSource {
    const startFrame = convertBarToFrame(range.startBar, timing);
    const endFrame = convertBarToFrame(range.endBar, timing);
    const frameCount = endFrame - startFrame;

    async function streamBlocks(writeBlock: WriteBlock) {
      const scaledSegments = segments.map((segment) => ({ ...segment, gain: segment.gain * gain }));
      const renderBlock = createSegmentSource(fileStore, scaledSegments);
      await writeBlock(createWavHeader(format, frameCount));
      for (const block of listBlocks({ startFrame, endFrame }, BLOCK_FRAME_COUNT)) {
        const pcm = encodePcm(await renderBlock(block), format);
        clippedPeak = Math.max(clippedPeak, pcm.clippedPeak);
        await writeBlock(pcm.bytes);
      }
      const hasPadByte = (frameCount * getBytesPerFrame(format)) % 2 === 1;
      if (hasPadByte) await writeBlock(new Uint8Array(1));
    }

    return { byteCount: getWavByteCount(format, frameCount), streamBlocks };
  }

  return { createWavSource, getClippedPeak: () => clippedPeak };
}
