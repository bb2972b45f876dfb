import type { FrameRange } from '../domain/types';

/** Splits `range` into consecutive blocks. The last one may be shorter. */
export function listBlocks(range: FrameRange, blockFrameCount: number): FrameRange[] {
  const blocks: FrameRange[] = [];
  for (let frame = range.startFrame; frame < range.endFrame; frame += blockFrameCount) {
    blocks.push({ startFrame: frame, endFrame: Math.min(frame + blockFrameCount, range.endFrame) });
  }
  return blocks;
}

export function concatenateBlocks<Block extends Float32Array | Uint8Array>(
  blocks: Block[],
  BlockType: new (length: number) => Block,
): Block {
  const result = new BlockType(blocks.reduce((sum, block) => sum + block.length, 0));
  let startIndex = 0;
  for (const block of blocks) {
    result.set(block, startIndex);
    startIndex += block.length;
  }
  return result;
}
