import { buildClip, buildDocument, buildTrack, FRAMES_PER_BAR } from '../../../test/builders';
import { openTestEditor } from '../../../test/engine/editorHarness';
import { matchFailure } from '../../../test/matchFailure';
import { loadProjectSound } from './projectSound';

const clips = [
  buildClip({ startBar: 3 }),
  buildClip({ id: 'clip-2', trackId: 'track-2', startBar: 8 }),
];

it('runs from the first clip to the last, whatever the loop', async () => {
  const { engine } = await openTestEditor(buildDocument({ clips, loopEnabled: true }));

  const { range } = loadProjectSound(engine, 'project-1');

  expect(range).toEqual({ startFrame: 3 * FRAMES_PER_BAR, endFrame: 10 * FRAMES_PER_BAR });
});

it('does not start with the silence of a muted clip', async () => {
  const tracks = [buildTrack({ muted: true }), buildTrack({ order: 1 })];
  const { engine } = await openTestEditor(buildDocument({ clips, tracks }));

  expect(loadProjectSound(engine, 'project-1').range.startFrame).toBe(8 * FRAMES_PER_BAR);
});

it('refuses a project whose only clip has no gain', async () => {
  const { engine } = await openTestEditor(buildDocument({ clips: [buildClip({ gain: 0 })] }));

  expect(() => loadProjectSound(engine, 'project-1')).toThrow(
    matchFailure({ code: 'nothingToPlay' }),
  );
});
