import type { Steps } from '../steps';

const TARGET_SAMPLE_RATE = 8000;
const OUTPUT_FRAMES_PER_SLICE = 16_000;

export interface MonoSignal {
  samples: Float32Array;
  sampleRate: number;
}

/**
 * Reduces the sample rate to about 8 kHz by an integer factor. The averaging filter is weak on
 * purpose: cymbals alias into the output, where their onsets remain detectable.
 */
export function* decimateSignal(signal: MonoSignal): Steps<MonoSignal> {
  const factor = Math.max(1, Math.round(signal.sampleRate / TARGET_SAMPLE_RATE));
  const output = new Float32Array(Math.floor(signal.samples.length / factor));
  for (let startFrame = 0; startFrame < output.length; startFrame += OUTPUT_FRAMES_PER_SLICE) {
    const outputSlice = output.subarray(startFrame, startFrame + OUTPUT_FRAMES_PER_SLICE);
    writeGroupMeans(signal.samples.subarray(startFrame * factor), factor, outputSlice);
    yield startFrame / output.length;
  }
  return { samples: output, sampleRate: signal.sampleRate / factor };
}

function writeGroupMeans(input: Float32Array, groupSize: number, output: Float32Array): void {
  const groupCount = output.length;
  let inputIndex = 0;
  for (let groupIndex = 0; groupIndex < groupCount; groupIndex++) {
    const endIndex = inputIndex + groupSize;
    let sum = 0;
    for (; inputIndex < endIndex; inputIndex++) sum += input[inputIndex];
    output[groupIndex] = sum / groupSize;
  }
}
