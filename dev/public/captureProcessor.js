const BLOCK_FRAMES = 1024;
const RENDER_QUANTUM_FRAMES = 128;

/** Posts its input to the main thread in consecutive blocks of `BLOCK_FRAMES`. */
class CaptureProcessor extends AudioWorkletProcessor {
  block = new Float32Array(BLOCK_FRAMES);
  frameCount = 0;

  process([channels]) {
    // An input whose sources are idle has no channels, which counts as silence.
    this.block.set(channels[0] ?? [], this.frameCount);
    this.frameCount += RENDER_QUANTUM_FRAMES;
    if (this.frameCount === BLOCK_FRAMES) {
      this.port.postMessage(this.block);
      this.block.fill(0);
      this.frameCount = 0;
    }
    return true;
  }
}

registerProcessor('capture', CaptureProcessor);
