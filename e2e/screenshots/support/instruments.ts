import { synthesizeDrumPattern } from '../../../test/signals/drumPattern';
import { addSignal } from '../../../test/signals/signalMath';
import { synthesizeSineWave } from '../../../test/signals/sineWave';
import { encodeWav } from '../../../test/wav';

export const SAMPLE_RATE = 48_000;

type Note = [beatCount: number, frequencyHz: number, gain: number];

interface Phrase {
  notes: Note[];
  /** `progress` runs from 0 to 1 over one note. */
  getEnvelope(progress: number): number;
}

const PHRASES = {
  bass: {
    notes: [
      [2, 110, 0.7],
      [2, 110, 0.55],
      [2, 87, 0.66],
      [2, 98, 0.5],
    ],
    getEnvelope: (progress) => Math.exp(-3 * progress),
  },
  guitar: {
    notes: [
      [1, 220, 0.7],
      [0.5, 262, 0.4],
      [1, 330, 0.58],
      [0.5, 262, 0.32],
      [1, 196, 0.5],
    ],
    getEnvelope: (progress) => Math.exp(-1.8 * progress) * (0.9 + 0.1 * Math.cos(40 * progress)),
  },
  vocal: {
    notes: [
      [1.5, 330, 0.3],
      [2.5, 440, 0.72],
      [1, 392, 0.16],
      [2, 349, 0.46],
      [1, 330, 0.03],
    ],
    getEnvelope: (progress) =>
      (0.04 + Math.sin(Math.PI * progress ** 0.7) ** 2) * (0.86 + 0.1 * Math.cos(30 * progress)),
  },
} satisfies Record<string, Phrase>;

export type Instrument = 'drums' | keyof typeof PHRASES;

function synthesizePhrase({ notes, getEnvelope }: Phrase, bpm: number, barCount: number) {
  const secondsPerBeat = 60 / bpm;
  const samples = new Float32Array(Math.round(4 * barCount * secondsPerBeat * SAMPLE_RATE));
  for (let noteIndex = 0, startFrame = 0; startFrame < samples.length; noteIndex++) {
    const [beatCount, frequencyHz, gain] = notes[noteIndex % notes.length];
    const tone = synthesizeSineWave(frequencyHz, SAMPLE_RATE, beatCount * secondsPerBeat);
    const note = tone.map((sample, frame) => sample * getEnvelope(frame / tone.length));
    addSignal(samples, note, startFrame, gain);
    startFrame += note.length;
  }
  return samples;
}

/** In 4/4. */
export function synthesizeBars(instrument: Instrument, bpm: number, barCount: number) {
  return instrument === 'drums'
    ? synthesizeDrumPattern({ bpm, barCount, sampleRate: SAMPLE_RATE })
    : synthesizePhrase(PHRASES[instrument], bpm, barCount);
}

export function encodeSamples(samples: Float32Array): Uint8Array {
  return encodeWav([new Int16Array(samples.map((sample) => sample * 32_767))], SAMPLE_RATE);
}
