import fc from 'fast-check';
import {
  buildAudioFile,
  buildClip,
  buildDocument,
  buildTrack,
  createIdSequence,
  FRAMES_PER_BAR,
} from '../../test/builders';
import { editDocument } from '../../test/editDocument';
import { getRampSample, type GetFileSample } from '../../test/engine/storeProject';
import { splitClip } from '../domain/edits/clipEdits';
import { convertBarToFrame, countFramesInBars } from '../domain/timing';
import type { Clip, ProjectDocument, Track } from '../domain/types';
import { mixSegments, type ReadFrames } from './mixer';
import { listPlaybackSegments } from './segments';

/** A 2 ms fade is 96 frames long, so it changes this value by 100 per frame. */
const getConstantSample = () => 9_600;

/** Returns 16-bit values. */
async function mixFrames(
  document: ProjectDocument,
  startFrame: number,
  frameCount: number,
  getSample: GetFileSample = getConstantSample,
) {
  const readFrames: ReadFrames = async (audioFile, range) =>
    new Int16Array(range.endFrame - range.startFrame).map((_, index) => {
      const frame = range.startFrame + index;
      return frame < audioFile.frames ? getSample(frame, audioFile) : 0;
    });
  const segments = listPlaybackSegments(document, { startBar: 0, endBar: 256, barOffset: 0 });
  const mix = await mixSegments(
    segments,
    { startFrame, endFrame: startFrame + frameCount },
    readFrames,
  );
  return Array.from(mix, (sample) => sample * 0x8000);
}

function buildClipDocument(overrides: Partial<Clip>) {
  return buildDocument({ clips: [buildClip(overrides)] });
}

describe('clip playback', () => {
  it('starts a clip in bar 256 at 127 BPM on its exact frame', async () => {
    const clips = [buildClip({ startBar: 255, lengthBars: 1 })];
    const document = buildDocument({ bpm: 127, barCount: 256, clips });
    // 255 bars × 4 beats × 60 / 127 s × 48,000 Hz = 23,130,708.66 frames.
    const expectedStartFrame = 23_130_709;

    expect(await mixFrames(document, expectedStartFrame - 1, 3, getRampSample)).toEqual([0, 1, 2]);
  });

  it('starts one beat into the audio when the start is trimmed by one beat', async () => {
    const document = buildClipDocument({ offsetFrames: 24_000 });

    expect(await mixFrames(document, 100, 1, getRampSample)).toEqual([getRampSample(24_100)]);
  });

  it('plays a negative offset as leading silence', async () => {
    const document = buildClipDocument({ offsetFrames: -500 });

    expect(await mixFrames(document, 498, 4, getRampSample)).toEqual([0, 0, 1, 2]);
  });

  it('plays nothing from a clip that starts after the end of its audio', async () => {
    const document = buildClipDocument({ offsetFrames: 5_000, endFrames: 1_000 });

    expect(await mixFrames(document, 0, 2)).toEqual([0, 0]);
  });
});

describe('edge fades', () => {
  it('fades in over 2 ms where the start cuts into the file', async () => {
    const expectedFade = Array.from({ length: 96 }, (_, index) => 100 * (index + 1));

    const samples = await mixFrames(buildClipDocument({ offsetFrames: 500 }), 0, 97);

    expect(samples).toEqual([...expectedFade, 9_600]);
  });

  it('continues a fade in a block that starts inside it', async () => {
    expect(await mixFrames(buildClipDocument({ offsetFrames: 500 }), 50, 2)).toEqual([
      5_100, 5_200,
    ]);
  });

  it('fades out at a trimmed end', async () => {
    expect(await mixFrames(buildClipDocument({ endFrames: 1_000 }), 998, 3)).toEqual([200, 100, 0]);
  });

  it('fades out after lengthBars when the audio runs longer', async () => {
    const document = buildClipDocument({ lengthBars: 1 });

    expect(await mixFrames(document, FRAMES_PER_BAR - 2, 3)).toEqual([200, 100, 0]);
  });

  it("does not fade the file's own start", async () => {
    expect(await mixFrames(buildClipDocument({ offsetFrames: 0 }), 0, 1)).toEqual([9_600]);
  });

  it("does not fade the file's own end", async () => {
    const document = buildClipDocument({ lengthBars: 5 });

    expect(await mixFrames(document, 4 * FRAMES_PER_BAR - 1, 2)).toEqual([9_600, 0]);
  });

  it.each([
    ['continues the audio', { offsetFrames: FRAMES_PER_BAR }, [9_600, 9_600]],
    ['continues it within one frame', { offsetFrames: FRAMES_PER_BAR + 1 }, [9_600, 9_600]],
    ['continues it at half the gain', { offsetFrames: FRAMES_PER_BAR, gain: 0.5 }, [9_600, 4_800]],
    ['skips two frames', { offsetFrames: FRAMES_PER_BAR + 2 }, [100, 100]],
    ['plays another file', { offsetFrames: FRAMES_PER_BAR, audioFileId: 'audio-2' }, [100, 100]],
  ])(
    'fades only a cut between adjacent clips: the second %s',
    async (_, overrides, expectedSamples) => {
      const document = buildDocument({
        audioFiles: [buildAudioFile(), buildAudioFile({ id: 'audio-2' })],
        clips: [buildClip({ lengthBars: 1 }), buildClip({ id: 'next', startBar: 1, ...overrides })],
      });

      expect(await mixFrames(document, FRAMES_PER_BAR - 1, 2)).toEqual(expectedSamples);
    },
  );
});

describe('mixing a clip of 9,600 with a clip of 9,600 at gain 0.25', () => {
  it.each<[string, Partial<Track>, Partial<Track>, number]>([
    ['sums the tracks', {}, {}, 12_000],
    ['multiplies clip gain by track volume', {}, { volume: 1.5 }, 13_200],
    ['leaves out a track at volume 0', {}, { volume: 0 }, 9_600],
    ['leaves out a muted track', { muted: true }, {}, 2_400],
    ['plays only the soloed track', {}, { solo: true }, 2_400],
    ['plays every soloed track', { solo: true }, { solo: true }, 12_000],
    ['lets mute win over solo', { solo: true, muted: true }, {}, 0],
  ])('%s', async (_, firstTrack, secondTrack, expectedSample) => {
    const document = buildDocument({
      tracks: [buildTrack(firstTrack), buildTrack({ order: 1, ...secondTrack })],
      clips: [buildClip(), buildClip({ id: 'clip-2', trackId: 'track-2', gain: 0.25 })],
    });

    expect(await mixFrames(document, 0, 1)).toEqual([expectedSample]);
  });
});

describe('splitting a clip', () => {
  /** Rounding and fades act near bar lines, so most positions are close to one. */
  const positionArbitrary = fc.record({
    barCount: fc.integer({ min: 0, max: 4 }),
    frameCount: fc.oneof(fc.integer({ min: -2, max: 2 }), fc.integer({ min: -120, max: 120 })),
  });
  const documentArbitrary = fc
    .record({
      timing: fc.record({
        bpm: fc.constantFrom(67, 97.3, 127),
        beatsPerBar: fc.constantFrom(3, 4, 7),
        sampleRate: fc.constantFrom(44_100, 48_000),
      }),
      startBar: fc.integer({ min: 0, max: 252 }),
      fileStart: positionArbitrary,
      fileEnd: positionArbitrary,
      trimEnd: positionArbitrary,
    })
    .map(({ timing, startBar, fileStart, fileEnd, trimEnd }) => {
      const countFrames = (barCount: number) =>
        countFramesInBars({ startBar, endBar: startBar + barCount }, timing);
      const offsetFrames = fileStart.frameCount - countFrames(fileStart.barCount - 3);
      const frames = Math.max(
        1,
        offsetFrames + countFrames(fileEnd.barCount + 1) + fileEnd.frameCount,
      );
      const endFrames = Math.min(
        frames,
        offsetFrames + countFrames(trimEnd.barCount + 1) + trimEnd.frameCount,
      );
      return buildDocument({
        ...timing,
        audioFiles: [buildAudioFile({ frames, sampleRate: timing.sampleRate })],
        clips: [buildClip({ startBar, lengthBars: 4, offsetFrames, endFrames, gain: 0.7 })],
      });
    });

  async function mixAroundBarLines(document: ProjectDocument, startBar: number) {
    const barFrames = [0, 1, 2, 3, 4].map((index) =>
      convertBarToFrame(startBar + index, document.project),
    );
    const windows = barFrames.map((frame) => mixFrames(document, frame - 250, 500, getRampSample));
    return (await Promise.all(windows)).flat();
  }

  it('changes no sample', async () => {
    const property = fc.asyncProperty(
      documentArbitrary,
      fc.integer({ min: 1, max: 3 }),
      async (document, leftBarCount) => {
        const { id, startBar } = document.clips['clip-1'];
        const expectedSamples = await mixAroundBarLines(document, startBar);

        const splitDocument = editDocument(document, (draft) =>
          splitClip(draft, id, startBar + leftBarCount, createIdSequence()),
        );

        const samples = await mixAroundBarLines(splitDocument, startBar);
        expect(samples.filter((sample, index) => sample !== expectedSamples[index])).toEqual([]);
      },
    );

    await fc.assert(property, { seed: 1, numRuns: 300 });
  });
});
