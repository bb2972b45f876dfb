import { AppError } from '../domain/errors';
import type { AudioOutput } from '../services/audioOutput';

interface OutputBuffer {
  getChannelData(channelIndex: number): Float32Array;
}

interface BufferSource {
  buffer: OutputBuffer | null;
  connect(destination: unknown): unknown;
  start(timeSeconds: number): void;
  stop(timeSeconds: number): void;
}

/** The subset of Web Audio's `AudioContext` that the output uses. */
export interface OutputContext {
  readonly currentTime: number;
  readonly destination: unknown;
  createBuffer(channelCount: number, frameCount: number, sampleRate: number): OutputBuffer;
  createBufferSource(): BufferSource;
  resume(): Promise<void>;
  close(): Promise<void>;
}

interface AudioOutputOptions {
  createContext(sampleRate: number): OutputContext;
  /** Added to each scheduled frame, for a context that truncates times to whole frames. */
  biasFrames: number;
}

interface ScheduledBlock {
  source: BufferSource;
  startFrame: number;
  endFrame: number;
}

/** react-native-audio-api truncates `time * sampleRate`, which can give the previous frame. */
export const TRUNCATION_BIAS_FRAMES = 0.25;

export function createAudioOutput({ createContext, biasFrames }: AudioOutputOptions): AudioOutput {
  let stream: { context: OutputContext; sampleRate: number } | null = null;
  let blocks: ScheduledBlock[] = [];

  async function openStream(sampleRate: number): Promise<void> {
    try {
      if (stream?.sampleRate !== sampleRate) await closeStream();
      stream ??= { context: createContext(sampleRate), sampleRate };
      await stream.context.resume();
    } catch (cause) {
      await closeStream();
      const message = `failed to open the audio output at sampleRate ${sampleRate}`;
      throw new AppError({ code: 'audioOutputUnavailable' }, message, { cause });
    }
  }

  async function closeStream(): Promise<void> {
    const context = stream?.context;
    stream = null;
    blocks = [];
    await context?.close();
  }

  function getCurrentFrame(): number {
    return stream ? Math.round(stream.context.currentTime * stream.sampleRate) : 0;
  }

  function scheduleBlock(samples: Float32Array, startFrame: number): void {
    if (!stream) throw new Error(`cannot schedule startFrame ${startFrame} on a closed output`);
    if (samples.length === 0) return;
    const { context, sampleRate } = stream;

    // copyToChannel would ignore the offset and length of a subarray.
    const buffer = context.createBuffer(1, samples.length, sampleRate);
    buffer.getChannelData(0).set(samples);
    const source = context.createBufferSource();
    source.buffer = buffer;
    source.connect(context.destination);
    source.start((startFrame + biasFrames) / sampleRate);

    const currentFrame = getCurrentFrame();
    blocks = blocks.filter((block) => block.endFrame > currentFrame);
    blocks.push({ source, startFrame, endFrame: startFrame + samples.length });
  }

  /** A stopped source frees itself. Calling `disconnect` on it would leak it. */
  function cancelFromFrame(frame: number): void {
    if (!stream) return;
    const stopTimeSeconds = (frame + biasFrames) / stream.sampleRate;
    for (const block of blocks) {
      if (block.endFrame <= frame) continue;
      block.source.stop(block.startFrame < frame ? stopTimeSeconds : 0);
      block.endFrame = frame;
    }
    blocks = blocks.filter((block) => block.startFrame < frame);
  }

  return { openStream, closeStream, getCurrentFrame, scheduleBlock, cancelFromFrame };
}
