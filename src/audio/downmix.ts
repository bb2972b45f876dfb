/**
 * Averages `channels` over a range of frames. Frames outside a channel count as silence, and so do
 * NaN and infinite samples, which a filter would spread to their neighbors.
 */
export function downmixBlock(
  channels: Float32Array[],
  startFrame: number,
  frameCount: number,
): Float32Array {
  const block = new Float32Array(frameCount);
  const channelCount = channels.length;
  for (const channel of channels) {
    const endFrame = Math.min(startFrame + frameCount, channel.length);
    for (let frame = Math.max(0, startFrame); frame < endFrame; frame++) {
      const sample = channel[frame];
      if (Number.isFinite(sample)) block[frame - startFrame] += sample / channelCount;
    }
  }
  return block;
}
