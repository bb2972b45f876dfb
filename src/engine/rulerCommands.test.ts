import { buildDocument } from '../../test/builders';
import { openTestSession } from '../../test/engine/engineHarness';
import { getLoopRange } from '../domain/document';
import { seekOnRuler, setLoopEnd, setLoopStart } from './rulerCommands';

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
