import { truncateToBarLine } from '../../domain/timing';
import type { ProjectTiming } from '../../domain/types';

const MAX_PADDING_SECONDS = 0.05;
const MAX_PADDING_SOURCE_FRAMES = 3200;

/**
 * Lossy codecs pad the audio to whole packets, so a file that ends just after a bar line is taken
 * to end at it. `frameCount` and the result are at the project's sample rate.
 */
export function findContentEndFrame(
  frameCount: number,
  sourceSampleRate: number,
  timing: ProjectTiming,
): number {
  const maxPaddingFrameCount = Math.max(
    Math.round(MAX_PADDING_SECONDS * timing.sampleRate),
    Math.ceil((MAX_PADDING_SOURCE_FRAMES * timing.sampleRate) / sourceSampleRate),
  );
  return truncateToBarLine(frameCount, maxPaddingFrameCount, timing);
}
