/** The timing of the simulated audio hardware. A test may change it before a start. */
export interface AudioHardware {
  /** The output clock advances this many frames at a time. */
  outputBurstFrameCount: number;
  /** Captured frames become available this many at a time. */
  inputBurstFrameCount: number;
  /** One callback serves both directions, as on iOS: input bursts start on output bursts. */
  hasSharedBursts: boolean;
  /** From opening the input to its first captured frame. */
  inputStartDelaySeconds: number;
  /** Opening or closing the input pauses the output clock this long, as on iOS. */
  engineRestartSeconds: number;
  /** From an output frame's nominal time to the time at which the microphone captures it. */
  roundTripSeconds: number;
  /** How much of the output the microphone picks up. */
  loopbackGain: number;
  /** Returns the delay of one input callback. */
  getCallbackJitterSeconds(): number;
  /** The sound in the room at `timeSeconds` of the fake clock. */
  getRoomSample(timeSeconds: number): number;
}

/** Punctual hardware with no loopback, in a room with a 220 Hz tone. */
export function createAudioHardware(): AudioHardware {
  return {
    outputBurstFrameCount: 128,
    inputBurstFrameCount: 128,
    hasSharedBursts: false,
    inputStartDelaySeconds: 0.1,
    engineRestartSeconds: 0,
    roundTripSeconds: 0.04,
    loopbackGain: 0,
    getCallbackJitterSeconds: () => 0,
    getRoomSample: (timeSeconds) => 0.25 * Math.sin(2 * Math.PI * 220 * timeSeconds),
  };
}
