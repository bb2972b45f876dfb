/** The output renders this many frames at a time. Blocks start and are cancelled on multiples. */
export const RENDER_QUANTUM_FRAMES = 128;

export interface AudioOutput {
  /**
   * Resolves when the output clock runs at `sampleRate`. May be called while open.
   * Rejects with `audioOutputUnavailable`.
   */
  openStream(sampleRate: number): Promise<void>;
  /** Discards all scheduled blocks. The next `openStream` starts a new clock. May be called while closed. */
  closeStream(): Promise<void>;
  /** The first frame not yet rendered. It advances in hardware bursts and leads the sound. */
  getCurrentFrame(): number;
  /**
   * Copies mono `samples`, hard-clipped to ±1, to play from `startFrame`, which must be a future
   * multiple of `RENDER_QUANTUM_FRAMES`.
   */
  scheduleBlock(samples: Float32Array, startFrame: number): void;
  /** Silences all scheduled audio from `frame`, a future multiple of `RENDER_QUANTUM_FRAMES`. */
  cancelFromFrame(frame: number): void;
}
