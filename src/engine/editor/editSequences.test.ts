import { isDeepStrictEqual } from 'node:util';
import fc from 'fast-check';
import { buildClip, buildDocument, buildTracks } from '../../../test/builders';
import { listClipRanges } from '../../../test/editDocument';
import { openTestEditor } from '../../../test/engine/editorHarness';
import {
  actionArbitrary,
  runRandomAction,
  type RandomAction,
} from '../../../test/engine/randomEdits';
import type { ProjectDocument } from '../../domain/types';

type TestEditor = Awaited<ReturnType<typeof openTestEditor>>;

const INITIAL_DOCUMENT = buildDocument({
  bpm: 97.3,
  tracks: buildTracks(4),
  clips: Array.from({ length: 12 }, (_, index) =>
    buildClip({
      id: `clip-${index}`,
      trackId: `track-${(index % 4) + 1}`,
      startBar: index,
      lengthBars: 3,
    }),
  ),
});

/** The longer sequences exceed the 50 steps of the history. */
function assertForRandomSequences(
  assertSequence: (testEditor: TestEditor, actions: RandomAction[]) => void,
) {
  const actionsArbitrary = fc.noBias(fc.array(actionArbitrary, { maxLength: 150, size: 'max' }));
  const property = fc.asyncProperty(actionsArbitrary, async (actions) =>
    assertSequence(await openTestEditor(INITIAL_DOCUMENT), actions),
  );
  return fc.assert(property, { seed: 1, numRuns: 10 });
}

function getUndoableContent({ project, tracks, clips }: ProjectDocument) {
  const { name, bpm, beatsPerBar, barCount } = project;
  return { name, bpm, beatsPerBar, barCount, tracks, clips };
}

function expectAscending(values: number[]) {
  expect(values).toEqual([...values].sort((first, second) => first - second));
}

it('keeps every clip at least one bar long, within barCount and clear of its neighbors', () =>
  assertForRandomSequences(({ editor, getDocument }, actions) => {
    for (const action of actions) {
      runRandomAction(editor, action);

      const document = getDocument();
      for (const track of document.tracks) {
        const barLines = listClipRanges(document, track.id).flatMap(([startBar, endBar]) => [
          startBar,
          startBar + 1,
          endBar,
        ]);
        expectAscending([0, ...barLines, document.project.barCount, 256]);
      }
    }
  }));

it('keeps the loop at least one bar long and within barCount', () =>
  assertForRandomSequences(({ editor, getDocument }, actions) => {
    for (const action of actions) {
      runRandomAction(editor, action);

      const { loopStartBar, loopEndBar, barCount } = getDocument().project;
      expectAscending([0, loopStartBar, loopStartBar + 1, loopEndBar, barCount]);
    }
  }));

it('keeps the database equal to the state', () =>
  assertForRandomSequences(({ editor, getDocument, loadStoredDocument }, actions) => {
    for (const action of actions) {
      runRandomAction(editor, action);

      expect(loadStoredDocument()).toEqual(getDocument());
    }
  }));

it('restores each earlier document with Undo, up to 50 steps, and each later one with Redo', () =>
  assertForRandomSequences(({ editor, getDocument }, actions) => {
    let snapshots = [getUndoableContent(getDocument())];
    let snapshotIndex = 0;

    function recordSnapshot() {
      const content = getUndoableContent(getDocument());
      if (isDeepStrictEqual(content, snapshots[snapshotIndex])) return;
      snapshots = [...snapshots.slice(0, snapshotIndex + 1).slice(-50), content];
      snapshotIndex = snapshots.length - 1;
    }

    for (const action of actions) {
      if (action.name === 'undo') snapshotIndex = Math.max(snapshotIndex - 1, 0);
      if (action.name === 'redo') snapshotIndex = Math.min(snapshotIndex + 1, snapshots.length - 1);
      const isEdit = action.name !== 'undo' && action.name !== 'redo';
      const unsubscribe = editor.store.subscribe(() => isEdit && recordSnapshot());
      runRandomAction(editor, action);
      unsubscribe();
      expect(getUndoableContent(getDocument())).toEqual(snapshots[snapshotIndex]);
    }
    for (const expectedContent of snapshots.slice(0, snapshotIndex).reverse()) {
      editor.undoEdit();
      expect(getUndoableContent(getDocument())).toEqual(expectedContent);
    }
  }));
