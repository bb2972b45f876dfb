import { buildDocument } from '../../test/builders';
import { openTestSession } from '../../test/engine/engineHarness';
import { getLoopRange } from '../domain/document';
import { selectBar } from './editor/selectionCommands';
import { loopBars, seekOnRuler, setLoopEnd, setLoopStart } from './rulerCommands';

function openLoopedSession(loopEnabled = true) {
  return openTestSession(
    buildDocument({ audioFiles: [], loopStartBar: 2, loopEndBar: 4, loopEnabled }),
  );
}

it.each([
  ['inside an active loop', 3, true, { kind: 'loopRange' }],
  ['at the end of an active loop', 4, true, null],
  ['inside a loop that is off', 3, false, null],
])('sets the selection for a seek %s', async (_description, barIndex, isEnabled, selectedItem) => {
  const session = await openLoopedSession(isEnabled);

  await seekOnRuler(session, barIndex);

  expect(session.editor.store.getState()).toMatchObject({ selectedBar: barIndex, selectedItem });
});

it('selects a newly looped range', async () => {
  const { editor } = await openLoopedSession(false);

  loopBars(editor, { startBar: 4, endBar: 6 });

  expect(editor.store.getState().selectedItem).toEqual({ kind: 'loopRange' });
});

it.each([
  [0, 4],
  [5, 5],
  [6, 4],
])('changes selectedBar %i to %i for a loop from 4 to 6', async (selectedBar, expectedBar) => {
  const { editor } = await openLoopedSession(false);
  selectBar(editor, selectedBar);

  loopBars(editor, { startBar: 4, endBar: 6 });

  expect(editor.store.getState().selectedBar).toBe(expectedBar);
});

it('moves the loop end behind a later start', async () => {
  const { editor, getDocument } = await openLoopedSession();

  setLoopStart(editor, 8);

  expect(getLoopRange(getDocument().project)).toEqual({ startBar: 8, endBar: 9 });
});

it('moves the loop start before an earlier end', async () => {
  const { editor, getDocument } = await openLoopedSession();

  setLoopEnd(editor, 1);

  expect(getLoopRange(getDocument().project)).toEqual({ startBar: 0, endBar: 1 });
});
