import { PERCUSSION_MODELS, synthesizePercussion } from './percussion';
import { addSignal } from './signalMath';
import { synthesizeWhiteNoise } from './whiteNoise';

const BEATS_PER_BAR = 4;
const DRUMS = ['kick', 'snare', 'hiHat'] as const;
const GAIN_BY_DRUM = { kick: 0.7, snare: 0.5, hiHat: 0.15 };

type Drum = (typeof DRUMS)[number];

interface DrumHit {
  drum: Drum;
  timeSeconds: number;
}

/** The zero-based beat positions at which each drum is hit. */
type BeatsByDrum = Partial<Record<Drum, number[]>>;

interface DrumPatternOptions {
  bpm: number;
  sampleRate: number;
  barCount?: number;
  /** The time of the first downbeat. */
  leadInSeconds?: number;
  bar?: BeatsByDrum;
  /** Negative beat positions, played once within the lead-in. */
  pickup?: BeatsByDrum;
}

const BACKBEAT_BAR: BeatsByDrum = {
  kick: [0, 2],
  snare: [1, 3],
  hiHat: [0, 0.5, 1, 1.5, 2, 2.5, 3, 3.5],
};

/** A mono drum loop in 4/4. The default is 16 bars of a rock backbeat. */
export function synthesizeDrumPattern({
  bpm,
  sampleRate,
  barCount = 16,
  leadInSeconds = 0,
  bar = BACKBEAT_BAR,
  pickup = {},
}: DrumPatternOptions): Float32Array {
  const convertBeatToSeconds = (beat: number) => leadInSeconds + (beat * 60) / bpm;
  const listHits = (beatsByDrum: BeatsByDrum, startBeat: number) =>
    DRUMS.flatMap((drum) =>
      (beatsByDrum[drum] ?? []).map((beat) => ({
        drum,
        timeSeconds: convertBeatToSeconds(startBeat + beat),
      })),
    );

  const hits = listHits(pickup, 0);
  for (let barIndex = 0; barIndex < barCount; barIndex++) {
    hits.push(...listHits(bar, barIndex * BEATS_PER_BAR));
  }
  return synthesizeDrumHits(hits, sampleRate, convertBeatToSeconds(barCount * BEATS_PER_BAR));
}

export function synthesizeDrumHits(
  hits: DrumHit[],
  sampleRate: number,
  seconds: number,
): Float32Array {
  const samplesByDrum = {
    kick: synthesizePercussion(PERCUSSION_MODELS.kick, sampleRate),
    snare: synthesizeNoiseBurst(0.04, sampleRate),
    hiHat: synthesizeNoiseBurst(0.01, sampleRate),
  };
  const samples = new Float32Array(Math.round(seconds * sampleRate));
  for (const { drum, timeSeconds } of hits) {
    const startFrame = Math.round(timeSeconds * sampleRate);
    addSignal(samples, samplesByDrum[drum], startFrame, GAIN_BY_DRUM[drum]);
  }
  return samples;
}

/** Unfiltered, so that it is valid at every sample rate. */
function synthesizeNoiseBurst(decaySeconds: number, sampleRate: number): Float32Array {
  const decayFrames = decaySeconds * sampleRate;
  const noise = synthesizeWhiteNoise(Math.round(6 * decayFrames), 0.5);
  return noise.map((sample, frame) => sample * Math.exp(-frame / decayFrames));
}
