export interface DecodedAudio {
  /** The file's own sample rate. */
  sampleRate: number;
  /** One array per channel, all of one length. Samples may exceed ±1. */
  channels: Float32Array[];
}

/** The content of `fileBytes` decides the format. Both methods reject when it is not readable. */
export interface AudioDecoder {
  /** Does not decode the samples. The result is an estimate for ADTS AAC. */
  getDurationSeconds(fileBytes: Uint8Array): Promise<number>;
  /** Removes the encoder delay and padding that an MP3 file declares. */
  decodeFile(fileBytes: Uint8Array): Promise<DecodedAudio>;
}
