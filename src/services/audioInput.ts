export interface AudioInputListener {
  /** Receives consecutive mono blocks. `samples` is valid only during the call. */
  onBlock(samples: Float32Array): void;
  /** Receives a failure of the open microphone, or an exception thrown by `onBlock`. */
  onError(error: unknown): void;
}

export interface AudioInput {
  /** Rejects with `microphoneUnavailable` when the microphone is missing or busy. */
  openStream(sampleRate: number, listener: AudioInputListener): Promise<void>;
  /** May discard blocks that have not been delivered. May be called while closed. */
  closeStream(): Promise<void>;
}
