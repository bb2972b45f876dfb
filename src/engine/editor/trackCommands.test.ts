import { buildClip, buildDocument, buildTrack } from '../../../test/builders';
import { openTestEditor } from '../../../test/engine/editorHarness';
import { selectBar } from './selectionCommands';
import { addArmedTrack, armNewLayer, toggleTrackFlag } from './trackCommands';

const TAKE = buildClip({ startBar: 2, lengthBars: 2 });

it('arms an added track and keeps the selected bar', async () => {
  const { editor, getState, getDocument } = await openTestEditor();
  selectBar(editor, 5);

  addArmedTrack(editor);

  expect(getState()).toMatchObject({ armedTrackId: getDocument().tracks[2].id, selectedBar: 5 });
});

it("arms a track that is free at the take's bars for a new layer", async () => {
  const clips = [TAKE, buildClip({ id: 'earlier', trackId: 'track-2' })];
  const { editor, getState } = await openTestEditor(buildDocument({ clips }));

  armNewLayer(editor, TAKE);

  expect(getState()).toMatchObject({ armedTrackId: 'track-2', selectedBar: 2 });
});

it.each([
  ['occupied', { clips: [TAKE, buildClip({ id: 'other', trackId: 'track-2', startBar: 3 })] }],
  ['muted', { clips: [TAKE], tracks: [buildTrack(), buildTrack({ order: 1, muted: true })] }],
])('adds a track for a new layer when the other one is %s', async (_, overrides) => {
  const { editor, getState, getDocument } = await openTestEditor(buildDocument(overrides));

  armNewLayer(editor, TAKE);

  expect(getState().armedTrackId).toBe(getDocument().tracks[2].id);
});

it.each(['muted', 'solo'] as const)('toggles %s on one track', async (flag) => {
  const { editor, getDocument } = await openTestEditor();

  toggleTrackFlag(editor, 'track-2', flag);

  expect(getDocument().tracks.map((track) => track[flag])).toEqual([false, true]);
});
