import { buildClip, buildDocument, createIdSequence, FRAMES_PER_BAR } from '../../../test/builders';
import { editDocument } from '../../../test/editDocument';
import { matchFailure } from '../../../test/matchFailure';
import { listTrackClips } from '../document';
import type { ProjectDocument } from '../types';
import { deleteBars, duplicateBars, insertEmptyBars } from './barEdits';

const DOCUMENT = buildDocument({
  barCount: 6,
  clips: [
    buildClip({ lengthBars: 4 }),
    buildClip({ id: 'later', trackId: 'track-2', startBar: 4 }),
  ],
});

/** One string per track. A digit is the bar of the file that a cell plays, and a dot is empty. */
function formatGrid(document: ProjectDocument) {
  return document.tracks.map((track) => {
    const cells = new Array(document.project.barCount).fill('.');
    for (const clip of listTrackClips(document, track.id)) {
      for (let index = 0; index < clip.lengthBars; index++) {
        cells[clip.startBar + index] = clip.offsetFrames / FRAMES_PER_BAR + index;
      }
    }
    return cells.join('');
  });
}

function applyBarEdit(
  editBars: typeof deleteBars,
  startBar: number,
  endBar: number,
  document = DOCUMENT,
) {
  return editDocument(document, (draft) =>
    editBars(draft, { startBar, endBar }, createIdSequence()),
  );
}

it('duplicates a range directly after it and shifts later clips on every track', () => {
  expect(formatGrid(applyBarEdit(duplicateBars, 1, 3))).toEqual(['012123..', '......01']);
});

it('duplicates a range that ends at the last bar', () => {
  expect(formatGrid(applyBarEdit(duplicateBars, 3, 6))).toEqual(['0123..3..', '....01.01']);
});

it('inserts empty bars and splits the clip that crosses their start', () => {
  expect(formatGrid(applyBarEdit(insertEmptyBars, 1, 3))).toEqual(['0..123..', '......01']);
});

it('deletes a range and closes the gap on every track', () => {
  expect(formatGrid(applyBarEdit(deleteBars, 1, 3))).toEqual(['03..', '..01']);
});

it('leaves one empty bar when all bars are deleted', () => {
  expect(formatGrid(applyBarEdit(deleteBars, 0, 6))).toEqual(['.', '.']);
});

it('drops empty bars that an insertion shifts past bar 256', () => {
  const document = buildDocument({ barCount: 255, clips: [buildClip()] });

  expect(applyBarEdit(insertEmptyBars, 0, 4, document).project.barCount).toBe(256);
});

it.each([insertEmptyBars, duplicateBars])(
  'rejects %p when a clip would pass bar 256',
  (editBars) => {
    const document = buildDocument({ barCount: 256, clips: [buildClip({ startBar: 254 })] });

    expect(() => applyBarEdit(editBars, 0, 1, document)).toThrow(
      matchFailure({ code: 'barLimitExceeded' }),
    );
  },
);
