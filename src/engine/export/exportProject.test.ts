import {
  buildAudioFile,
  buildClip,
  buildDocument,
  buildTrack,
  FRAMES_PER_BAR,
} from '../../../test/builders';
import {
  createTaskControlSpy,
  startExportHarness,
  trackLargestTransfer,
} from '../../../test/engine/exportHarness';
import { getRampSample } from '../../../test/engine/storeProject';
import { matchFailure } from '../../../test/matchFailure';
import { parseWav } from '../../../test/wav';
import { TaskCancelledError } from '../longTask';

/** Four bars, with a one-bar file in the second bar of each track. */
function buildSong(overrides = {}) {
  return buildDocument({
    barCount: 4,
    audioFiles: [buildAudioFile({ frames: FRAMES_PER_BAR })],
    clips: [
      buildClip({ startBar: 1, lengthBars: 1 }),
      buildClip({ id: 'clip-2', trackId: 'track-2', startBar: 1, lengthBars: 1 }),
    ],
    ...overrides,
  });
}

describe('the mix', () => {
  it.each([
    [16, 1],
    [24, 256],
  ])('holds the sum of the tracks in both channels at %d bits', async (bitDepth, scale) => {
    const { runExport } = await startExportHarness([buildSong()]);
    const expectedSamples = new Int32Array(4 * FRAMES_PER_BAR);
    for (let frame = 0; frame < FRAMES_PER_BAR; frame++) {
      expectedSamples[FRAMES_PER_BAR + frame] = 2 * getRampSample(frame) * scale;
    }

    const { channels } = parseWav((await runExport({ bitDepth })).bytes);

    const mismatchIndexes = channels.map((samples) =>
      samples.findIndex((sample, frame) => sample !== expectedSamples[frame]),
    );
    expect(mismatchIndexes).toEqual([-1, -1]);
  });

  it.each([
    ['wholeSong', 8],
    ['loop', 6],
    ['toLastClip', 4],
  ])('covers the range %s', async (range, expectedSeconds) => {
    const { runExport } = await startExportHarness([buildSong({ loopStartBar: 1 })]);

    const { bytes } = await runExport({ range });

    expect(parseWav(bytes).durationSeconds).toBe(expectedSeconds);
  });

  it('starts a loop export at the loop start', async () => {
    const { runExport } = await startExportHarness([buildSong({ loopStartBar: 1 })]);

    const { channels } = parseWav((await runExport({ range: 'loop' })).bytes);

    expect([...channels[0].subarray(0, 3)]).toEqual([2, 4, 6]);
  });

  it('leaves out a track that is both muted and soloed', async () => {
    const tracks = [buildTrack({ muted: true, solo: true }), buildTrack({ order: 1, solo: true })];
    const { runExport } = await startExportHarness([buildSong({ tracks })], () => 1000);

    const { channels } = parseWav((await runExport()).bytes);

    expect(channels[0][FRAMES_PER_BAR]).toBe(1000);
  });

  it('renders a missing file as silence', async () => {
    const { runExport, services } = await startExportHarness([buildSong()]);
    await services.fileStore.deleteDirectory('documents/projects');

    const { channels } = parseWav((await runExport()).bytes);

    expect(new Set(channels[0])).toEqual(new Set([0]));
  });
});

describe('clipping', () => {
  it('is not reported for a mix that reaches exactly full scale', async () => {
    const { runExport } = await startExportHarness([buildSong()], () => -16_384);

    expect((await runExport()).loweredGain).toBeNull();
  });

  it('limits the samples instead of wrapping them', async () => {
    const { runExport } = await startExportHarness([buildSong()], () => 30_000);

    const { channels } = parseWav((await runExport()).bytes);

    expect(channels[0][FRAMES_PER_BAR]).toBe(32_767);
  });

  it('is avoided by loweredGain, which puts the peak at -1 dBFS', async () => {
    const { runExport } = await startExportHarness([buildSong()], () => 30_000);
    const { loweredGain } = await runExport();

    const { channels } = parseWav((await runExport({ gain: loweredGain })).bytes);

    expect(channels[0][FRAMES_PER_BAR]).toBe(29_205);
  });
});

describe.each(['mix', 'stems', 'dawProject'])('the workflow for %s', (format) => {
  it('reports progress that rises to at most 1', async () => {
    const { runExport, services } = await startExportHarness([buildSong()]);
    const control = createTaskControlSpy(services);

    await runExport({ format, range: 'toLastClip' }, control);

    const { progressValues } = control;
    expect(progressValues).toEqual([...progressValues].sort((first, second) => first - second));
    expect(progressValues.at(-1)).toBeCloseTo(0.998, 2);
  });

  it('leaves no file after a cancellation', async () => {
    const { runExport, services } = await startExportHarness([buildSong()]);

    const result = runExport({ format }, createTaskControlSpy(services, 0.3));

    await expect(result).rejects.toThrow(TaskCancelledError);
    expect(await services.fileStore.listFiles('cache/exports')).toEqual([]);
  });
});

describe('storage', () => {
  // 8 s of 16-bit stereo at 48 kHz, the WAV header, and the 5 MB that are reserved.
  const insufficientStorage = matchFailure({
    code: 'insufficientStorage',
    requiredByteCount: 1_536_000 + 44 + 5_000_000,
  });

  it('keeps only the latest export', async () => {
    const { runExport, services } = await startExportHarness([buildSong()]);
    await runExport({ fileName: 'First' });

    const { path } = await runExport({ fileName: 'Second' });

    expect(await services.fileStore.listFiles('cache/exports')).toMatchObject([{ path }]);
  });

  it('refuses an export that would not fit', async () => {
    const { runExport, services } = await startExportHarness([buildSong()]);
    services.fileStore.freeByteCount = 6_000_000;

    await expect(runExport()).rejects.toThrow(insufficientStorage);
  });

  it('names the cause and cleans up when the storage fills up during the export', async () => {
    const { runExport, services } = await startExportHarness([buildSong()]);
    const control = createTaskControlSpy(services);
    control.onProgress = () => (services.fileStore.freeByteCount = 0);

    await expect(runExport({}, control)).rejects.toThrow(insufficientStorage);
    expect(await services.fileStore.listFiles('cache/exports')).toEqual([]);
  });

  it('writes the largest export, of 1 GB, in blocks under 200 kB', async () => {
    const document = buildSong({ barCount: 256, bpm: 30, beatsPerBar: 7 });
    const { runExport, services } = await startExportHarness([document]);
    let fileByteCount = 0;
    services.fileStore.writeRange = async (_path, byteOffset, bytes) => {
      fileByteCount = byteOffset + bytes.length;
    };
    const getLargestTransfer = trackLargestTransfer(services);

    await runExport({ bitDepth: 24 });

    expect(fileByteCount).toBe(44 + 256 * 14 * 48_000 * 6);
    expect(getLargestTransfer()).toBeLessThan(200_000);
  });
});
