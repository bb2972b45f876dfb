import { openTestEditor } from '../../../test/engine/editorHarness';
import { dropClip } from './dropClip';

it('moves the clip to the last track when trackIndex is past it', async () => {
  const { editor, getDocument } = await openTestEditor();

  dropClip(editor, 'clip-1', { trackIndex: 5, startBar: 4 });

  expect(getDocument().clips['clip-1']).toMatchObject({ trackId: 'track-2', startBar: 4 });
});

it('selects a clip that is dropped at its own position', async () => {
  const { editor, getState } = await openTestEditor();

  dropClip(editor, 'clip-1', { trackIndex: 0, startBar: 0 });

  expect(getState().selectedItem).toMatchObject({ kind: 'clip', clipId: 'clip-1' });
});
