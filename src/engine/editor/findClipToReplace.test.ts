import { buildClip, buildDocument } from '../../../test/builders';
import { findClipToReplace } from './findClipToReplace';

const clip = buildClip({ startBar: 2, lengthBars: 2 });
const document = buildDocument({ clips: [clip], loopEnabled: true });

it('finds the clip that covers the selected cell', () => {
  const state = { document, armedTrackId: 'track-1', selectedBar: 3 };

  expect(findClipToReplace(state, null)).toBe(clip);
});

it('finds nothing in an empty cell', () => {
  const state = { document, armedTrackId: 'track-2', selectedBar: 3 };

  expect(findClipToReplace(state, null)).toBeUndefined();
});

it('finds a clip anywhere in the loop during looped playback', () => {
  const state = { document, armedTrackId: 'track-1', selectedBar: 8 };

  expect(findClipToReplace(state, 1)).toBe(clip);
});

it('finds the clip at the next bar during playback without a loop', () => {
  const state = {
    document: buildDocument({ clips: [clip] }),
    armedTrackId: 'track-1',
    selectedBar: 0,
  };

  expect(findClipToReplace(state, 3)).toBe(clip);
});

it('ignores the selected cell during playback without a loop', () => {
  const state = {
    document: buildDocument({ clips: [clip] }),
    armedTrackId: 'track-1',
    selectedBar: 2,
  };

  expect(findClipToReplace(state, 4)).toBeUndefined();
});
