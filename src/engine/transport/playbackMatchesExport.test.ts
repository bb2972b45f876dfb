import { buildAudioFile, buildClip, buildTracks } from '../../../test/builders';
import { buildSong, playToSeconds } from '../../../test/engine/playbackHarness';
import { getRampSample } from '../../../test/engine/storeProject';
import { findPeak } from '../../../test/signals/signalMath';
import { parseWav } from '../../../test/wav';
import { exportProject } from '../export/exportProject';

/** Five audible tracks with trims, leading silence and gains. Their sum clips in places. */
const TRACKS = buildTracks(6).map((track) => ({
  ...track,
  volume: 0.6 + 0.17 * track.order,
  muted: track.order === 5,
}));
const CLIPS = [
  { startBar: 0, lengthBars: 3 },
  { startBar: 0, offsetFrames: -7_001, gain: 1.5 },
  { startBar: 1, offsetFrames: 12_345, endFrames: 99_999, gain: 0.37 },
  { startBar: 1, lengthBars: 1, gain: 1.41 },
  { startBar: 1, offsetFrames: 500, gain: 1.5 },
  { startBar: 0 },
].map((overrides, index) =>
  buildClip({ id: `clip-${index}`, trackId: TRACKS[index].id, ...overrides }),
);

it.each([
  { bpm: 127, beatsPerBar: 4, sampleRate: 48_000 },
  { bpm: 97.3, beatsPerBar: 3, sampleRate: 44_100 },
])('plays the exported samples within 1 LSB at $bpm BPM and $sampleRate Hz', async (timing) => {
  const audioFiles = [buildAudioFile({ sampleRate: timing.sampleRate })];
  const document = buildSong({ ...timing, barCount: 3, tracks: TRACKS, clips: CLIPS, audioFiles });
  const { services, renderFrames } = await playToSeconds(6, document, getRampSample);

  const { path } = await exportProject(services, {
    document,
    fileName: 'mix',
    format: 'mix',
    range: 'wholeSong',
    bitDepth: 16,
    gain: 1,
    trackColors: [],
  });

  const [exportedSamples] = parseWav(services.fileStore.readFile(path)).channels;
  const playedSamples = renderFrames(0, exportedSamples.length);
  expect(findPeak(playedSamples)).toBe(32_768);
  expect(
    findPeak(playedSamples.map((sample, frame) => sample - exportedSamples[frame])),
  ).toBeLessThanOrEqual(1);
});
