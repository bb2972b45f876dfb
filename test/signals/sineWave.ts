/** A full-scale sine wave that starts at phase 0. */
export function synthesizeSineWave(
  frequencyHz: number,
  sampleRate: number,
  seconds: number,
): Float32Array {
  const radiansPerFrame = (2 * Math.PI * frequencyHz) / sampleRate;
  return new Float32Array(Math.round(seconds * sampleRate)).map((_, frame) =>
    Math.sin(radiansPerFrame * frame),
  );
}
