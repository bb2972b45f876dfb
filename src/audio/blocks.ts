import type { FrameRange } from '../domain/types';

/** Splits `range` into consecutive blocks. The last one may be shorter. */
export function listBlocks(range: FrameRange, blockFrameCount: number): FrameRange[] {
  const blocks: FrameRange[] = [];
  for (let frame = range.startFrame; frame < range.endFrame; frame += blockFrameCount) {
    blocks.push({ startFrame: frame, endFrame: Math.min(frame + blockFrameCount, range.endFrame) });
  }
  return blocks;
}
