import { buildAudioFile, buildClip, buildDocument } from '../../../test/builders';
import { listClipRanges } from '../../../test/editDocument';
import { openTestEditor } from '../../../test/engine/editorHarness';
import { deleteTrack } from '../../domain/edits/trackEdits';
import {
  copyClip,
  discardCopiedClip,
  duplicateClipRight,
  pasteAtSelectedCell,
  placeAtSelectedCell,
} from './clipCommands';
import { selectBar, selectCell } from './selectionCommands';

it('pastes the copied clip at the selected cell', async () => {
  const { editor, getDocument } = await openTestEditor();
  copyClip(editor, 'clip-1');
  selectCell(editor, { trackId: 'track-2', barIndex: 4 });

  pasteAtSelectedCell(editor);

  expect(listClipRanges(getDocument(), 'track-2')).toEqual([[4, 6]]);
});

it('pastes a clip whose track was deleted after the copy', async () => {
  const { editor, getDocument } = await openTestEditor();
  copyClip(editor, 'clip-1');
  editor.applyEdit((draft) => deleteTrack(draft, 'track-1'));

  pasteAtSelectedCell(editor);

  expect(listClipRanges(getDocument(), 'track-2')).toEqual([[0, 2]]);
});

it('pastes nothing after the copy is discarded', async () => {
  const { editor, getDocument } = await openTestEditor();
  copyClip(editor, 'clip-1');
  discardCopiedClip(editor);

  pasteAtSelectedCell(editor);

  expect(Object.keys(getDocument().clips)).toEqual(['clip-1']);
});

it.each([
  { barIndex: 1, expectedReplacements: [[buildClip()]] },
  { barIndex: 2, expectedReplacements: [] },
])(
  'emits clipsReplaced only when a paste overlaps: bar $barIndex',
  async ({ barIndex, expectedReplacements }) => {
    const { editor } = await openTestEditor();
    const replacements: unknown[] = [];
    editor.events.on('clipsReplaced', ({ replacedClips }) => replacements.push(replacedClips));
    copyClip(editor, 'clip-1');
    selectBar(editor, barIndex);

    pasteAtSelectedCell(editor);

    expect(replacements).toEqual(expectedReplacements);
  },
);

it('selects the copy that Duplicate-right makes', async () => {
  const { editor, getState, getDocument } = await openTestEditor();

  duplicateClipRight(editor, 'clip-1');

  const [, copyId] = Object.keys(getDocument().clips);
  expect(getState().selectedItem).toMatchObject({ kind: 'clip', clipId: copyId });
});

it('adds a track for a file that is placed in a project without one', async () => {
  const { editor, getDocument } = await openTestEditor(buildDocument({ tracks: [] }));

  placeAtSelectedCell(editor, buildAudioFile());

  expect(listClipRanges(getDocument(), getDocument().tracks[0].id)).toEqual([[0, 4]]);
});
