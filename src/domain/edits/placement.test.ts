import {
  buildAudioFile,
  buildClip,
  buildDocument,
  createIdSequence,
  FRAMES_PER_BAR,
} from '../../../test/builders';
import { matchFailure } from '../../../test/matchFailure';
import { listTrackClips } from '../document';
import type { Clip } from '../types';
import {
  createAudioFileClip,
  hasUncoveredBars,
  placeClip,
  restoreUncoveredBars,
} from './placement';

const EXISTING_CLIP = buildClip({ id: 'existing', startBar: 2, lengthBars: 4 });

function placeNewClip(overrides: Partial<Clip>) {
  const document = buildDocument({ clips: [EXISTING_CLIP] });
  const placement = placeClip(document, buildClip({ id: 'new', ...overrides }));
  return { document, placement };
}

describe('placeClip', () => {
  it('removes the whole of a clip that it overlaps', () => {
    const { document } = placeNewClip({ startBar: 5, lengthBars: 2 });

    expect(Object.keys(document.clips)).toEqual(['new']);
  });

  it('reports the clips that it replaced', () => {
    const { placement } = placeNewClip({ startBar: 1, lengthBars: 2 });

    expect(placement.replacedClips).toEqual([EXISTING_CLIP]);
  });

  it.each([
    ['ends at its start', { startBar: 0, lengthBars: 2 }],
    ['starts at its end', { startBar: 6 }],
    ['is on another track', { startBar: 2, trackId: 'track-2' }],
  ])('keeps a clip when the new one %s', (_description, overrides) => {
    expect(placeNewClip(overrides).document.clips.existing).toEqual(EXISTING_CLIP);
  });

  it('grows barCount up to bar 256', () => {
    expect(placeNewClip({ startBar: 254, lengthBars: 2 }).document.project.barCount).toBe(256);
  });

  it('rejects a clip that passes bar 256', () => {
    expect(() => placeNewClip({ startBar: 255, lengthBars: 2 })).toThrow(
      matchFailure({ code: 'barLimitExceeded' }),
    );
  });
});

describe('Keep the rest', () => {
  it('is offered when a replaced clip extended beyond the new one', () => {
    expect(hasUncoveredBars(placeNewClip({ startBar: 2, lengthBars: 3 }).placement)).toBe(true);
  });

  it('is not offered when the new clip covers the replaced one', () => {
    expect(hasUncoveredBars(placeNewClip({ startBar: 2, lengthBars: 4 }).placement)).toBe(false);
  });

  it('restores the bars on both sides with their audio at its original time', () => {
    const { document, placement } = placeNewClip({ startBar: 3, lengthBars: 1 });

    restoreUncoveredBars(document, placement, createIdSequence());

    expect(listTrackClips(document, 'track-1')).toMatchObject([
      { startBar: 2, lengthBars: 1, offsetFrames: 0 },
      { id: 'new' },
      { startBar: 4, lengthBars: 2, offsetFrames: 2 * FRAMES_PER_BAR },
    ]);
  });
});

describe('createAudioFileClip', () => {
  const audioFile = buildAudioFile({ downbeatFrame: 100_000, contentEndFrame: 268_000 });

  function createClipAtBar(barIndex: number) {
    const cell = { trackId: 'track-1', barIndex };
    return createAudioFileClip(buildDocument(), audioFile, cell, createIdSequence());
  }

  it('plays from the downbeat to the content end, rounded up to whole bars', () => {
    expect(createClipAtBar(3)).toMatchObject({
      startBar: 3,
      lengthBars: 2,
      offsetFrames: 100_000,
      endFrames: 268_000,
    });
  });

  it('cuts the clip at bar 256', () => {
    expect(createClipAtBar(255).lengthBars).toBe(1);
  });
});
