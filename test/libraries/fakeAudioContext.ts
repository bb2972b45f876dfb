import type { OutputContext } from '../../src/native/audioOutput';

interface SourceState {
  samples: Float32Array;
  startFrame: number;
  stopFrame: number;
}

/** Like react-native-audio-api, truncates times to frames and needs `resume` before a source. */
export function createFakeAudioContext(sampleRate: number) {
  const sources: SourceState[] = [];
  const convertTimeToFrame = (timeSeconds: number) => Math.trunc(timeSeconds * sampleRate);

  function createBufferSource(): ReturnType<OutputContext['createBufferSource']> {
    const state: SourceState = { samples: new Float32Array(), startFrame: 0, stopFrame: Infinity };
    return {
      buffer: null,
      connect: () => sources.push(state),
      start(timeSeconds) {
        if (context.state !== 'running') throw new Error(`Context state is ${context.state}`);
        if (this.buffer) state.samples = this.buffer.getChannelData(0);
        state.startFrame = convertTimeToFrame(timeSeconds);
      },
      stop(timeSeconds) {
        state.stopFrame = convertTimeToFrame(timeSeconds);
      },
    };
  }

  function renderFrames(frameCount: number): Float32Array {
    const output = new Float32Array(frameCount);
    for (const { samples, startFrame, stopFrame } of sources) {
      const endFrame = Math.min(startFrame + samples.length, stopFrame, frameCount);
      for (let frame = startFrame; frame < endFrame; frame++) {
        output[frame] += samples[frame - startFrame];
      }
    }
    return output;
  }

  const context = {
    state: 'suspended',
    currentTime: 0,
    destination: {},
    createBuffer(_channelCount: number, frameCount: number) {
      const samples = new Float32Array(frameCount);
      return { getChannelData: () => samples };
    },
    createBufferSource,
    async resume() {
      context.state = 'running';
    },
    async close() {
      context.state = 'closed';
    },
    renderFrames,
  };
  return context;
}
