import fc from 'fast-check';
import { buildAudioFile, buildClip, buildDocument, FRAMES_PER_BAR } from '../../test/builders';
import { editDocument } from '../../test/editDocument';
import { listPlaybackSegments } from '../audio/segments';
import { trimClip } from './edits/trimEdits';
import {
  getAudibleRange,
  getEndHandleLimits,
  getStartHandleLimits,
  getTrimmableRange,
} from './trim';

const FRAMES_PER_BEAT = FRAMES_PER_BAR / 4;
/** Two bars of a four-bar file, so its `endFrames` lies beyond its bars. */
const CLIP = buildClip();
const DOCUMENT = buildDocument({ clips: [CLIP] });
/** The right half of a split after the end of the audio. */
const SILENT_CLIP = buildClip({ offsetFrames: 5 * FRAMES_PER_BAR });

describe('getAudibleRange', () => {
  it('ends at the last bar of a clip whose endFrames lies beyond it', () => {
    const range = getAudibleRange(DOCUMENT, CLIP, { offsetFrames: 500 });

    expect(range).toEqual({ startFrame: 500, endFrame: 2 * FRAMES_PER_BAR + 500 });
  });

  it('is empty for the silent half of a split', () => {
    const range = getAudibleRange(DOCUMENT, SILENT_CLIP, {
      offsetFrames: SILENT_CLIP.offsetFrames,
    });

    expect(range.endFrame).toBe(range.startFrame);
  });

  it('equals, within one frame, what the mixer plays after trimClip', () => {
    const clip = buildClip({ startBar: 3, lengthBars: 1 });
    const document = buildDocument({
      bpm: 127,
      clips: [clip, buildClip({ id: 'next', startBar: 6, gain: 0 })],
    });
    const trims = fc.record({
      offsetFrames: fc.integer({ min: 0, max: 50_000 }),
      endFrames: fc.option(fc.integer({ min: 51_000, max: 4 * FRAMES_PER_BAR }), {
        nil: undefined,
      }),
    });

    fc.assert(
      fc.property(trims, (trim) => {
        const { startFrame, endFrame } = getAudibleRange(document, clip, trim);

        const result = editDocument(document, (draft) => trimClip(draft, clip.id, trim));
        const [segment] = listPlaybackSegments(result, { startBar: 0, endBar: 16, barOffset: 0 });
        const playedFrameCount = segment.endFrame - segment.startFrame;
        expect(Math.abs(endFrame - startFrame - playedFrameCount)).toBeLessThanOrEqual(1);
      }),
      { seed: 1 },
    );
  });
});

describe('getTrimmableRange', () => {
  it('includes the leading silence of a negative offset', () => {
    expect(getTrimmableRange(DOCUMENT, buildClip({ offsetFrames: -700 })).startFrame).toBe(-700);
  });

  it('excludes the post-roll of a take', () => {
    const document = buildDocument({ audioFiles: [buildAudioFile({ contentEndFrame: 380_000 })] });

    expect(getTrimmableRange(document, buildClip({ endFrames: 90_000 })).endFrame).toBe(380_000);
  });

  it('includes the start of a silent clip', () => {
    expect(getTrimmableRange(DOCUMENT, SILENT_CLIP).endFrame).toBe(5 * FRAMES_PER_BAR);
  });
});

describe('getStartHandleLimits', () => {
  const trim = { offsetFrames: 0, endFrames: FRAMES_PER_BAR + 100 };
  const document = buildDocument({ audioFiles: [buildAudioFile({ downbeatFrame: 100 })] });

  it('stops one beat, counted from downbeatFrame, before the end handle', () => {
    const { maxFrame } = getStartHandleLimits(document, CLIP, trim, 'beats');

    expect(maxFrame).toBe(3 * FRAMES_PER_BEAT + 100);
  });

  it('stops 10 ms before the end handle when free', () => {
    expect(getStartHandleLimits(document, CLIP, trim, 'free').maxFrame).toBe(trim.endFrames - 480);
  });

  it('leads the handle of a silent clip back into the audio', () => {
    const { offsetFrames } = SILENT_CLIP;

    const limits = getStartHandleLimits(DOCUMENT, SILENT_CLIP, { offsetFrames }, 'beats');

    expect(limits).toEqual({ minFrame: 0, maxFrame: 15 * FRAMES_PER_BEAT });
  });
});

describe('getEndHandleLimits', () => {
  it('spans from one beat after the start handle to the end of the audio', () => {
    const limits = getEndHandleLimits(DOCUMENT, CLIP, { offsetFrames: 0 }, 'beats');

    expect(limits).toEqual({ minFrame: FRAMES_PER_BEAT, maxFrame: 4 * FRAMES_PER_BAR });
  });

  it('stops at the next clip', () => {
    const document = buildDocument({ clips: [CLIP, buildClip({ id: 'next', startBar: 3 })] });

    const { maxFrame } = getEndHandleLimits(document, CLIP, { offsetFrames: 0 }, 'beats');

    expect(maxFrame).toBe(3 * FRAMES_PER_BAR);
  });

  it('stays at the end of a file that is shorter than a beat', () => {
    const document = buildDocument({ audioFiles: [buildAudioFile({ frames: 9000 })] });

    const limits = getEndHandleLimits(document, CLIP, { offsetFrames: 0 }, 'beats');

    expect(limits).toEqual({ minFrame: 9000, maxFrame: 9000 });
  });
});
