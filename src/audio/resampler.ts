import { downmixBlock } from './downmix';
import { createPolyphaseFilter } from './polyphaseFilter';

interface ResamplerInput {
  sampleRate: number;
  channels: Float32Array[];
}

interface MonoResampler {
  /** The length of the whole output. */
  frameCount: number;
  /** Keeps no state, so any division into blocks gives the same samples. */
  renderBlock(startFrame: number, frameCount: number): Float32Array;
}

function applyKernel(kernel: Float32Array, input: Float32Array, startIndex: number): number {
  const tapCount = kernel.length;
  let sum = 0;
  for (let tap = 0; tap < tapCount; tap++) sum += kernel[tap] * input[startIndex + tap];
  return sum;
}

export function countResampledFrames(input: ResamplerInput, outputSampleRate: number): number {
  return Math.ceil(((input.channels[0]?.length ?? 0) * outputSampleRate) / input.sampleRate);
}

/** Averages the channels and converts them to `outputSampleRate`, without delay. */
export function createMonoResampler(
  { sampleRate, channels }: ResamplerInput,
  outputSampleRate: number,
): MonoResampler {
  const outputFrameCount = countResampledFrames({ sampleRate, channels }, outputSampleRate);
  if (sampleRate === outputSampleRate) {
    return {
      frameCount: outputFrameCount,
      renderBlock: (startFrame, frameCount) => downmixBlock(channels, startFrame, frameCount),
    };
  }

  const { tapCount, phaseCount, kernels } = createPolyphaseFilter(sampleRate, outputSampleRate);

  function renderBlock(startFrame: number, frameCount: number): Float32Array {
    const inputStartFrame = Math.floor((startFrame * sampleRate) / outputSampleRate);
    const input = downmixBlock(
      channels,
      inputStartFrame - (tapCount / 2 - 1),
      Math.ceil((frameCount * sampleRate) / outputSampleRate) + tapCount,
    );
    const output = new Float32Array(frameCount);
    for (let index = 0; index < frameCount; index++) {
      // An exact integer, in units of 1 / outputSampleRate input frames, so no error accumulates.
      const position = (startFrame + index) * sampleRate - inputStartFrame * outputSampleRate;
      const inputIndex = Math.floor(position / outputSampleRate);
      const remainder = position - inputIndex * outputSampleRate;
      const exactPhase = (remainder * phaseCount) / outputSampleRate;
      const phase = Math.floor(exactPhase);
      let sample = applyKernel(kernels[phase], input, inputIndex);
      // Only an unusual sample rate has more phases than the filter stores.
      if (exactPhase > phase) {
        const nextSample = applyKernel(kernels[phase + 1], input, inputIndex);
        sample += (exactPhase - phase) * (nextSample - sample);
      }
      output[index] = sample;
    }
    return output;
  }

  return { frameCount: outputFrameCount, renderBlock };
}
