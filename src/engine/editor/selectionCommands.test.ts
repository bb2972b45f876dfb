import { buildDocument, buildTracks } from '../../../test/builders';
import { openTestEditor } from '../../../test/engine/editorHarness';
import { deleteClip } from '../../domain/edits/clipEdits';
import { setBarCount } from '../../domain/edits/projectEdits';
import { deleteTrack } from '../../domain/edits/trackEdits';
import { armTrack, selectBar, selectCell, selectClip, selectLoopRange } from './selectionCommands';

it('opens with the first bar of the first track selected', async () => {
  const { getState } = await openTestEditor();

  expect(getState()).toMatchObject({ armedTrackId: 'track-1', selectedBar: 0 });
});

it('selects a cell in place of the selected clip', async () => {
  const { editor, getState } = await openTestEditor();
  selectClip(editor, 'clip-1', 0.5);

  selectCell(editor, { trackId: 'track-2', barIndex: 4 });

  expect(getState()).toMatchObject({ armedTrackId: 'track-2', selectedBar: 4, selectedItem: null });
});

it('arms nothing when a clip is selected', async () => {
  const { editor, getState } = await openTestEditor();
  armTrack(editor, 'track-2');

  selectClip(editor, 'clip-1', 0.5);

  expect(getState().armedTrackId).toBe('track-2');
});

it('deselects a clip that is deleted', async () => {
  const { editor, getState } = await openTestEditor();
  selectClip(editor, 'clip-1', 0.5);

  editor.applyEdit((draft) => deleteClip(draft, 'clip-1'));

  expect(getState().selectedItem).toBeNull();
});

it('deselects the loop range when the loop is turned off', async () => {
  const { editor, getState } = await openTestEditor(buildDocument({ loopEnabled: true }));
  selectLoopRange(editor);

  editor.applyEdit((draft) => (draft.project.loopEnabled = false));

  expect(getState().selectedItem).toBeNull();
});

it('keeps the selected bar within a reduced barCount', async () => {
  const { editor, getState } = await openTestEditor();
  selectBar(editor, 12);

  editor.applyEdit((draft) => setBarCount(draft, 8));

  expect(getState().selectedBar).toBe(7);
});

it.each([
  [2, 'track-2'],
  [1, null],
])('after the armed one of %i tracks is deleted, arms %s', async (trackCount, expectedTrackId) => {
  const { editor, getState } = await openTestEditor(
    buildDocument({ tracks: buildTracks(trackCount) }),
  );

  editor.applyEdit((draft) => deleteTrack(draft, 'track-1'));

  expect(getState().armedTrackId).toBe(expectedTrackId);
});
