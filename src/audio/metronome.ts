import { convertBarToFrame, getFramesPerBeat } from '../domain/timing';
import type { FrameRange, ProjectTiming } from '../domain/types';
import { synthesizeClick } from './click';

export interface Beat {
  frame: number;
  /** True on the first beat of a bar. */
  isAccent: boolean;
}

/** Lists the beats that start in `range`. Frame 0 is a bar line, and `range` may precede it. */
export function listBeats(range: FrameRange, timing: ProjectTiming): Beat[] {
  const beats: Beat[] = [];
  for (let beatIndex = Math.floor(range.startFrame / getFramesPerBeat(timing)); ; beatIndex++) {
    const frame = convertBarToFrame(beatIndex / timing.beatsPerBar, timing);
    if (frame >= range.endFrame) return beats;
    if (frame >= range.startFrame) {
      beats.push({ frame, isAccent: beatIndex % timing.beatsPerBar === 0 });
    }
  }
}

export interface Metronome {
  /** Adds the part of each beat's click that lies in `samples`, which start at `startFrame`. */
  addClicks(samples: Float32Array, startFrame: number, beats: Beat[], volume: number): void;
}

export function createMetronome(sampleRate: number): Metronome {
  const accentClick = synthesizeClick(sampleRate, true);
  const plainClick = synthesizeClick(sampleRate, false);
  return {
    addClicks(samples, startFrame, beats, volume) {
      for (const beat of beats) {
        const click = beat.isAccent ? accentClick : plainClick;
        const clickStartIndex = beat.frame - startFrame;
        const endIndex = Math.min(samples.length, clickStartIndex + click.length);
        for (let index = Math.max(0, clickStartIndex); index < endIndex; index++) {
          samples[index] += click[index - clickStartIndex] * volume;
        }
      }
    },
  };
}
