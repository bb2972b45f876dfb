import { openTestEditor } from '../../../test/engine/editorHarness';
import { duplicateClip, setClipGain } from '../../domain/edits/clipEdits';
import { isLatestPlacement } from './isLatestPlacement';

async function openWithPlacement() {
  const { editor } = await openTestEditor();
  const placement = editor.applyEdit((draft) => duplicateClip(draft, 'clip-1', editor.createId));
  return { editor, placement };
}

it('is true directly after the placement', async () => {
  const { editor, placement } = await openWithPlacement();

  expect(isLatestPlacement(editor, placement)).toBe(true);
});

it('is false after a later edit of the same clip', async () => {
  const { editor, placement } = await openWithPlacement();

  editor.applyEdit((draft) => setClipGain(draft, placement.clip.id, 0.5));

  expect(isLatestPlacement(editor, placement)).toBe(false);
});
