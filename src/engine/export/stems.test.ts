import {
  buildAudioFile,
  buildClip,
  buildDocument,
  buildTrack,
  buildTracks,
} from '../../../test/builders';
import { startExportHarness } from '../../../test/engine/exportHarness';
import { parseWav } from '../../../test/wav';
import { parseZip } from '../../../test/zip';

/** 2 bars of 3/4 at 97.3 BPM and 44.1 kHz: 163,165 frames, an odd number. */
const FRAME_COUNT = 163_165;

const document = buildDocument({
  barCount: 2,
  loopEndBar: 2,
  bpm: 97.3,
  beatsPerBar: 3,
  sampleRate: 44_100,
  tracks: [
    buildTrack({ name: 'Vocal', volume: 0.37 }),
    buildTrack({ order: 1, name: 'Muted', muted: true }),
    buildTrack({ order: 2, name: 'Empty' }),
    buildTrack({ order: 3, name: 'Hi/lo 🎸', volume: 1.41 }),
  ],
  audioFiles: [buildAudioFile({ sampleRate: 44_100, frames: 170_000 })],
  clips: [
    buildClip({ offsetFrames: 123 }),
    buildClip({ id: 'clip-2', trackId: 'track-2' }),
    buildClip({ id: 'clip-3', trackId: 'track-4', startBar: 1, lengthBars: 1, gain: 0.83 }),
  ],
});

it('holds one file for each audible track that has clips', async () => {
  const { runExport } = await startExportHarness([document]);

  const files = await parseZip((await runExport({ format: 'stems' })).bytes);

  expect(Object.keys(files)).toEqual(['01 Vocal 97.3bpm.wav', '02 Hi-lo 🎸 97.3bpm.wav']);
});

it('writes mono files of the same length', async () => {
  const { runExport } = await startExportHarness([document]);

  const files = await parseZip((await runExport({ format: 'stems' })).bytes);

  const channels = Object.values(files).flatMap((bytes) => parseWav(bytes).channels);
  expect(channels.map((samples) => samples.length)).toEqual([FRAME_COUNT, FRAME_COUNT]);
});

it.each([16, 24])('sums to the mix within one LSB per track at %d bits', async (bitDepth) => {
  const { runExport } = await startExportHarness([document]);
  const [mix] = parseWav((await runExport({ bitDepth })).bytes).channels;

  const files = await parseZip((await runExport({ format: 'stems', bitDepth })).bytes);

  const [vocal, guitar] = Object.values(files).map((bytes) => parseWav(bytes).channels[0]);
  const errors = new Set(
    mix.map((sample, frame) => Math.abs(vocal[frame] + guitar[frame] - sample)),
  );
  expect(Math.max(...errors)).toBeLessThanOrEqual(2);
});

it('pads a 24-bit data chunk of odd size, as RIFF requires', async () => {
  const { runExport } = await startExportHarness([document]);

  const files = await parseZip((await runExport({ format: 'stems', bitDepth: 24 })).bytes);

  expect(Object.values(files)[0].length).toBe(44 + 3 * FRAME_COUNT + 1);
});

it('reports a stem that its volume clips', async () => {
  const { runExport } = await startExportHarness([document], () => 32_000);

  const { loweredGain } = await runExport({ format: 'stems' });

  expect(loweredGain).toBeCloseTo(29_205 / (32_000 * 1.41 * 0.83), 4);
});

it('refuses an archive over 4 GB before writing it', async () => {
  const tracks = buildTracks(8);
  const clips = tracks.map((track) => buildClip({ id: `clip-${track.order}`, trackId: track.id }));
  const longDocument = buildDocument({ barCount: 256, bpm: 30, beatsPerBar: 7, tracks, clips });
  const { runExport, services } = await startExportHarness([longDocument]);
  const writeRange = jest.spyOn(services.fileStore, 'writeRange');

  const result = runExport({ format: 'stems', bitDepth: 24 });

  await expect(result).rejects.toMatchObject({ failure: { code: 'archiveTooLarge' } });
  expect(writeRange).not.toHaveBeenCalled();
});
