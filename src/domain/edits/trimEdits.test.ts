import { buildAudioFile, buildClip, buildDocument, FRAMES_PER_BAR } from '../../../test/builders';
import { editDocument } from '../../../test/editDocument';
import { resizeClip, trimClip, type ClipTrim } from './trimEdits';

/** Plays the middle two bars of a four-bar file in bars 4 and 5. */
const CLIP = buildClip({
  startBar: 4,
  lengthBars: 2,
  offsetFrames: FRAMES_PER_BAR,
  endFrames: 3 * FRAMES_PER_BAR,
});
const DOCUMENT = buildDocument({ barCount: 6, clips: [CLIP] });
const DOCUMENT_WITH_NEIGHBORS = buildDocument({
  clips: [buildClip({ id: 'previous', startBar: 2 }), CLIP, buildClip({ id: 'next', startBar: 6 })],
});

describe('resizeClip', () => {
  function resizeToRange(startBar: number, endBar: number, document = DOCUMENT) {
    const result = editDocument(document, (draft) =>
      resizeClip(draft, CLIP.id, { startBar, endBar }),
    );
    return { clip: result.clips[CLIP.id], project: result.project };
  }

  it("keeps the audio's timing when the left edge moves in", () => {
    expect(resizeToRange(5, 6).clip).toEqual({
      ...CLIP,
      startBar: 5,
      lengthBars: 1,
      offsetFrames: 2 * FRAMES_PER_BAR,
    });
  });

  it('ends the audio at the right edge when it moves in', () => {
    expect(resizeToRange(4, 5).clip).toEqual({
      ...CLIP,
      lengthBars: 1,
      endFrames: 2 * FRAMES_PER_BAR,
    });
  });

  it('stops at the first and the last bar that hold audio', () => {
    expect(resizeToRange(0, 16).clip).toMatchObject({
      startBar: 3,
      lengthBars: 4,
      offsetFrames: 0,
      endFrames: 4 * FRAMES_PER_BAR,
    });
  });

  it('stops at its neighbors', () => {
    expect(resizeToRange(0, 16, DOCUMENT_WITH_NEIGHBORS).clip).toEqual(CLIP);
  });

  it('keeps one bar when an edge is dragged past the other', () => {
    expect(resizeToRange(4, 1).clip).toMatchObject({ startBar: 4, lengthBars: 1 });
  });

  it('grows barCount', () => {
    expect(resizeToRange(4, 7).project.barCount).toBe(7);
  });

  it('reveals a pickup of less than a bar after leading silence', () => {
    const document = buildDocument({ clips: [{ ...CLIP, offsetFrames: 24_000 }] });

    expect(resizeToRange(0, 6, document).clip).toMatchObject({
      startBar: 3,
      offsetFrames: -72_000,
    });
  });

  it('adds no bar for post-roll or codec padding', () => {
    const audioFile = buildAudioFile({
      frames: CLIP.endFrames + 2_000,
      contentEndFrame: CLIP.endFrames,
    });
    const document = buildDocument({ audioFiles: [audioFile], clips: [CLIP] });

    expect(resizeToRange(4, 7, document).clip).toEqual(CLIP);
  });

  it('never cuts audio when the right edge moves out at a faster tempo', () => {
    const document = buildDocument({ bpm: 240, clips: [CLIP] });

    expect(resizeToRange(4, 7, document).clip).toEqual({ ...CLIP, lengthBars: 3 });
  });
});

describe('trimClip', () => {
  function applyTrim(trim: Partial<ClipTrim>, document = DOCUMENT) {
    const result = editDocument(document, (draft) =>
      trimClip(draft, CLIP.id, { offsetFrames: CLIP.offsetFrames, ...trim }),
    );
    return result.clips[CLIP.id];
  }

  it('keeps lengthBars when only the start moves', () => {
    expect(applyTrim({ offsetFrames: 250_000 })).toEqual({ ...CLIP, offsetFrames: 250_000 });
  });

  it.each([
    [1.25, 1],
    [2, 1],
    [3.25, 3],
  ])('sets lengthBars for an end at bar %d of the file to %i', (endBar, expectedLengthBars) => {
    expect(applyTrim({ endFrames: endBar * FRAMES_PER_BAR }).lengthBars).toBe(expectedLengthBars);
  });

  it('grows lengthBars when the end moves to an endFrames that lay beyond the bars', () => {
    const document = buildDocument({ clips: [{ ...CLIP, lengthBars: 1 }] });

    expect(applyTrim({ endFrames: CLIP.endFrames }, document).lengthBars).toBe(2);
  });

  it('limits lengthBars at the next clip', () => {
    const clip = applyTrim({ endFrames: 4 * FRAMES_PER_BAR }, DOCUMENT_WITH_NEIGHBORS);

    expect(clip.lengthBars).toBe(2);
  });

  it('rounds the handles to whole frames', () => {
    const clip = applyTrim({ offsetFrames: 22_677.17, endFrames: 68_031.5 });

    expect(clip).toMatchObject({ offsetFrames: 22_677, endFrames: 68_032 });
  });

  it('rejects an empty range', () => {
    expect(() => applyTrim({ endFrames: CLIP.offsetFrames })).toThrow(RangeError);
  });
});
