import { buildAudioFile, buildClip } from '../../../test/builders';
import { openTestEditor } from '../../../test/engine/editorHarness';
import { deleteClip, moveClip, shiftAudioFile } from '../../domain/edits/clipEdits';
import { placeClip } from '../../domain/edits/placement';
import { setBarCount, setBpm, setLoopRange } from '../../domain/edits/projectEdits';
import { moveTrack } from '../../domain/edits/trackEdits';
import { trimClip } from '../../domain/edits/trimEdits';
import type { Editor } from './editor';
import { selectBar } from './selectionCommands';

function applyBpm(editor: Editor, bpm: number, undoGroupKey?: string) {
  editor.applyEdit((draft) => setBpm(draft, bpm), { undoGroupKey });
}

it('returns a moved clip to its original cell', async () => {
  const { editor, getDocument } = await openTestEditor();
  editor.applyEdit((draft) => moveClip(draft, 'clip-1', { trackId: 'track-2', barIndex: 4 }));

  editor.undoEdit();

  expect(getDocument().clips).toEqual({ 'clip-1': buildClip() });
});

it('undoes at most 50 steps', async () => {
  const { editor, getDocument } = await openTestEditor();
  for (let bpm = 201; bpm <= 260; bpm++) applyBpm(editor, bpm);

  for (let undoCount = 0; undoCount < 60; undoCount++) editor.undoEdit();

  expect(getDocument().project.bpm).toBe(210);
});

it('undoes one series of taps as one step', async () => {
  const { editor, getDocument } = await openTestEditor();
  applyBpm(editor, 80, 'series-1');
  for (const bpm of [90, 91, 92]) applyBpm(editor, bpm, 'series-2');

  editor.undoEdit();

  expect(getDocument().project.bpm).toBe(80);
});

it('drops the redo steps after a new edit', async () => {
  const { editor, getDocument } = await openTestEditor();
  applyBpm(editor, 90);
  editor.undoEdit();
  applyBpm(editor, 100);

  editor.redoEdit();

  expect(getDocument().project.bpm).toBe(100);
});

it.each<[string, (editor: Editor) => unknown]>([
  ['a selection', (editor) => selectBar(editor, 3)],
  ['an edit that changes nothing', (editor) => applyBpm(editor, 120)],
  [
    'a move of the first track up',
    (editor) => editor.applyEdit((draft) => moveTrack(draft, 'track-1', -1)),
  ],
  ['a toggle', (editor) => editor.applyEdit((draft) => (draft.project.countInOn = false))],
])('keeps the redo steps after %s', async (_, runAction) => {
  const { editor, getDocument } = await openTestEditor();
  applyBpm(editor, 90);
  editor.undoEdit();
  runAction(editor);

  editor.redoEdit();

  expect(getDocument().project.bpm).toBe(90);
});

it('leaves the loop range, the three toggles and the notes out of Undo', async () => {
  const { editor, getDocument } = await openTestEditor();
  const changes = {
    loopStartBar: 2,
    loopEndBar: 6,
    loopEnabled: true,
    metronomeOn: false,
    countInOn: false,
    notes: 'Am F',
  };
  applyBpm(editor, 90);
  editor.applyEdit((draft) => void Object.assign(draft.project, changes));

  editor.undoEdit();

  expect(getDocument().project).toMatchObject({ ...changes, bpm: 120 });
});

it('clamps the loop when Undo removes its bars', async () => {
  const { editor, getDocument } = await openTestEditor();
  editor.applyEdit((draft) => setBarCount(draft, 32));
  editor.applyEdit((draft) => setLoopRange(draft, { startBar: 20, endBar: 24 }));

  editor.undoEdit();

  expect(getDocument().project).toMatchObject({ barCount: 16, loopStartBar: 15, loopEndBar: 16 });
});

it('keeps the audio file of an undone take', async () => {
  const { editor, loadStoredDocument } = await openTestEditor();
  const newAudio = { audioFile: buildAudioFile({ id: 'audio-2' }), peaks: [] };
  const clip = buildClip({ id: 'take', audioFileId: 'audio-2' });
  editor.applyEdit((draft) => placeClip(draft, clip), { newAudio });

  editor.undoEdit();

  expect(Object.keys(loadStoredDocument().audioFiles)).toEqual(['audio-1', 'audio-2']);
});

it('does not revert an edit that is marked as not undoable', async () => {
  const { editor, getDocument } = await openTestEditor();
  editor.applyEdit((draft) => setBpm(draft, 90), { isUndoable: false });

  editor.undoEdit();

  expect(getDocument().project.bpm).toBe(90);
});

describe('after a latency correction of 300 frames', () => {
  function correctLatency(editor: Editor) {
    editor.applyEdit((draft) => shiftAudioFile(draft, 'audio-1', 300), { isUndoable: false });
  }

  it('restores every earlier version of a clip with the correction', async () => {
    const { editor, getDocument } = await openTestEditor();
    editor.applyEdit((draft) =>
      trimClip(draft, 'clip-1', { offsetFrames: 1_000, endFrames: 9_000 }),
    );
    editor.applyEdit((draft) => deleteClip(draft, 'clip-1'));
    correctLatency(editor);

    const restoredOffsetFrames = [1, 2].map(() => {
      editor.undoEdit();
      return getDocument().clips['clip-1'].offsetFrames;
    });

    expect(restoredOffsetFrames).toEqual([1_300, 300]);
  });

  it('redoes a placement with the correction', async () => {
    const { editor, getDocument } = await openTestEditor();
    editor.applyEdit((draft) => placeClip(draft, buildClip({ id: 'take', startBar: 4 })));
    editor.undoEdit();
    correctLatency(editor);

    editor.redoEdit();

    expect(getDocument().clips.take.offsetFrames).toBe(300);
  });
});
