import type { Instrument } from './instruments';

export interface SongTake {
  instrument: Instrument;
  barCount: number;
  /** Makes it an import. */
  fileName?: string;
  isMissing?: boolean;
}

interface SongTrack {
  name: string;
  clips: [takeIndex: number, startBar: number][];
  volume?: number;
  muted?: boolean;
}

export interface Song {
  name: string;
  bpm: number;
  barCount: number;
  notes?: string;
  takes: SongTake[];
  tracks: SongTrack[];
}

/** 60 characters, the limit. */
export const LONG_NAME = 'The long way home past the harbor (second bridge, slow take)';

export const KITCHEN_CHORUS: Song = {
  name: 'Kitchen chorus',
  bpm: 96,
  barCount: 16,
  notes:
    'Capo 2 · Am F C G\nSteam on the window\nSpoon on a glass\nHumming the hours\nWatching them pass',
  takes: [
    { instrument: 'drums', barCount: 2 },
    { instrument: 'bass', barCount: 4 },
    { instrument: 'guitar', barCount: 2 },
    { instrument: 'vocal', barCount: 2 },
    { instrument: 'vocal', barCount: 3 },
    { instrument: 'guitar', barCount: 3, fileName: 'lead-guitar.m4a' },
  ],
  tracks: [
    { name: 'Beatbox', clips: [0, 2, 4, 6].map((startBar) => [0, startBar]) },
    { name: 'Bass hum', volume: 0.8, clips: [0, 4].map((startBar) => [1, startBar]) },
    {
      name: 'Guitar',
      volume: 0.9,
      clips: [
        [2, 1],
        [5, 4],
      ],
    },
    { name: 'Vocal', volume: 1.15, clips: [[4, 5]] },
  ],
};

function buildSketch(name: string, bpm: number, startBarsByTrack: number[][]): Song {
  return {
    name,
    bpm,
    barCount: 8 * startBarsByTrack.length,
    takes: [{ instrument: 'guitar', barCount: 2 }],
    tracks: startBarsByTrack.map((startBars, trackIndex) => ({
      name: `Track ${trackIndex + 1}`,
      clips: startBars.map((startBar) => [0, startBar]),
    })),
  };
}

export const SKETCHES = [
  buildSketch('Night bus riff', 132, [
    [0, 2, 4, 6],
    [2, 6],
  ]),
  buildSketch('Porch lullaby', 84.5, [[0, 2, 4], [0, 4], [3]]),
  buildSketch('Idea 7', 120, [[0]]),
  buildSketch('Stairwell harmonies', 70, [[0, 2, 4, 6], [2, 4, 6], [4, 6], [6]]),
];

/** 32 tracks of 256 bars. */
export const LARGE_SONG = buildSketch(
  'Choir',
  120,
  Array.from({ length: 32 }, (_, trackIndex) =>
    Array.from({ length: 8 }, (_, clipIndex) => (trackIndex % 3) + 4 * clipIndex),
  ),
);

/** Long names, a five-character tempo, a muted track and a missing file. */
export const EDGE_CASE_SONG: Song = {
  name: LONG_NAME,
  bpm: 127.5,
  barCount: 256,
  takes: [
    { instrument: 'guitar', barCount: 4, fileName: `${LONG_NAME}.wav` },
    { instrument: 'bass', barCount: 3 },
    { instrument: 'vocal', barCount: 3, isMissing: true },
  ],
  tracks: [
    { name: LONG_NAME, clips: [[0, 0]] },
    { name: 'Bass', muted: true, clips: [[1, 1]] },
    { name: 'Vocal', clips: [[2, 0]] },
  ],
};
