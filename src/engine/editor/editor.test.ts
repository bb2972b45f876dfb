import { sql } from 'drizzle-orm';
import { buildAudioFile, buildClip, buildDocument } from '../../../test/builders';
import { openTestEditor } from '../../../test/engine/editorHarness';
import type { FakeServices } from '../../../test/fakes/fakeServices';
import { matchFailure } from '../../../test/matchFailure';
import { deleteClip, moveClip, setClipGain, splitClip } from '../../domain/edits/clipEdits';
import { setBpm, setLoopRange } from '../../domain/edits/projectEdits';
import { deleteTrack, moveTrack, setTrackVolume } from '../../domain/edits/trackEdits';
import type { ProjectDocument } from '../../domain/types';

type Recipe = (draft: ProjectDocument) => unknown;

const writeFailure = matchFailure({ code: 'databaseWriteFailed' });

function failCommits({ database }: FakeServices) {
  database.failStatements(/^commit$/);
}

describe('saving', () => {
  it('stores an edit at once, with the current time as updatedAt', async () => {
    const { editor, services, loadStoredDocument } = await openTestEditor();

    editor.applyEdit((draft) => setBpm(draft, 97.3));

    const updatedAt = services.clock.getCurrentDate().toISOString();
    expect(loadStoredDocument().project).toMatchObject({ bpm: 97.3, updatedAt });
  });

  it('keeps updatedAt when a project is opened and an edit changes nothing', async () => {
    const document = buildDocument({ bpm: 120 });
    const { editor, loadStoredDocument } = await openTestEditor(document);

    editor.applyEdit((draft) => setBpm(draft, 120));

    expect(loadStoredDocument()).toEqual(document);
  });

  it.each<[string, number, Recipe]>([
    ['a tempo change', 0, (draft) => setBpm(draft, 90)],
    ['a volume change', 1, (draft) => setTrackVolume(draft, 'track-1', 0.5)],
    ['a track move', 2, (draft) => moveTrack(draft, 'track-1', 1)],
    ['a clip move', 1, (draft) => moveClip(draft, 'clip-7', { trackId: 'track-2', barIndex: 0 })],
    ['a split', 2, (draft) => splitClip(draft, 'clip-7', 15, () => 'right')],
    ['a deletion', 1, (draft) => deleteClip(draft, 'clip-7')],
  ])('for %s among 100 clips, writes the project row and %i more', async (_, rowCount, recipe) => {
    const clips = Array.from({ length: 100 }, (_, index) =>
      buildClip({ id: `clip-${index}`, startBar: 2 * index }),
    );
    const { editor, engine } = await openTestEditor(buildDocument({ barCount: 200, clips }));
    const countWrittenRows = () =>
      engine.database.get<{ count: number }>(sql`select total_changes() as count`).count;
    const initialRowCount = countWrittenRows();

    editor.applyEdit(recipe);

    expect(countWrittenRows() - initialRowCount).toBe(1 + rowCount);
  });

  it('stores new audio together with its peaks', async () => {
    const { editor } = await openTestEditor();
    const newAudio = { audioFile: buildAudioFile({ id: 'audio-2' }), peaks: [0.25, 0.5] };

    editor.applyEdit(() => undefined, { newAudio });

    expect(editor.getPeaks('audio-2')).toEqual([0.25, 0.5]);
  });
});

describe('a failure', () => {
  it('of the write changes neither the state, the history nor the database', async () => {
    const { editor, services, getState, loadStoredDocument } = await openTestEditor();
    const initialState = getState();
    failCommits(services);

    expect(() => editor.applyEdit((draft) => deleteTrack(draft, 'track-1'))).toThrow(writeFailure);

    expect(getState()).toBe(initialState);
    expect(loadStoredDocument()).toEqual(initialState.document);
  });

  it('of the write during Undo keeps the step', async () => {
    const { editor, services, getState } = await openTestEditor();
    editor.applyEdit((draft) => setBpm(draft, 90));
    const editedState = getState();
    failCommits(services);

    expect(() => editor.undoEdit()).toThrow(writeFailure);

    expect(getState()).toBe(editedState);
  });

  it('of the recipe discards what it had already changed', async () => {
    const { editor, getState } = await openTestEditor();
    const initialState = getState();

    expect(() =>
      editor.applyEdit((draft) => {
        deleteClip(draft, 'clip-1');
        setBpm(draft, 412);
      }),
    ).toThrow(matchFailure({ code: 'bpmOutOfRange' }));

    expect(getState()).toBe(initialState);
  });
});

describe('a preview', () => {
  const lowerVolume = (draft: ProjectDocument) => setTrackVolume(draft, 'track-1', 0.5);

  it('runs no database statement', async () => {
    const { editor, services } = await openTestEditor();
    const onStatement = jest.spyOn(services.database, 'onStatement');

    editor.previewEdit(lowerVolume);

    expect(onStatement).not.toHaveBeenCalled();
  });

  it('ends with the next edit', async () => {
    const { editor, getState } = await openTestEditor();
    editor.previewEdit(lowerVolume);

    editor.applyEdit(lowerVolume);

    expect(getState().previewDocument).toBeNull();
  });

  it('ends when the save of the next edit fails', async () => {
    const { editor, services, getState } = await openTestEditor();
    editor.previewEdit(lowerVolume);
    failCommits(services);

    expect(() => editor.applyEdit(lowerVolume)).toThrow(writeFailure);

    expect(getState().previewDocument).toBeNull();
  });
});

describe('during a take', () => {
  it.each<[string, Recipe]>([
    ['volume', (draft) => setTrackVolume(draft, 'track-2', 0.5)],
    ['mute', (draft) => (draft.tracks[1].muted = true)],
    ['solo', (draft) => (draft.tracks[1].solo = true)],
    ['the metronome', (draft) => (draft.project.metronomeOn = false)],
    ['the notes', (draft) => (draft.project.notes = 'Am F C G')],
  ])('accepts a change of %s', async (_, recipe) => {
    const { editor, getDocument } = await openTestEditor();
    const initialDocument = getDocument();
    editor.store.setState({ isTakeActive: true });

    editor.applyEdit(recipe);

    expect(getDocument()).not.toEqual(initialDocument);
  });

  describe.each(['applyEdit', 'previewEdit'] as const)('%s', (method) => {
    it.each<[string, Recipe]>([
      ['the tempo', (draft) => setBpm(draft, 90)],
      ['the loop', (draft) => setLoopRange(draft, { startBar: 0, endBar: 1 })],
      ['a clip', (draft) => setClipGain(draft, 'clip-1', 0.5)],
      ['the track list', (draft) => deleteTrack(draft, 'track-2')],
    ])('rejects a change of %s', async (_, recipe) => {
      const { editor } = await openTestEditor();
      editor.store.setState({ isTakeActive: true });

      expect(() => editor[method](recipe)).toThrow(matchFailure({ code: 'editDuringTake' }));
    });
  });
});
