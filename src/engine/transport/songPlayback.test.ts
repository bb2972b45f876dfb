import { buildSong, playToSeconds } from '../../../test/engine/playbackHarness';
import { findLargestStep, findPeak } from '../../../test/signals/signalMath';
import { deleteClip, moveClip, setClipGain } from '../../domain/edits/clipEdits';
import { setBeatsPerBar, setBpm, setLoopRange } from '../../domain/edits/projectEdits';
import { addTrack, setTrackVolume } from '../../domain/edits/trackEdits';
import { trimClip } from '../../domain/edits/trimEdits';
import type { ProjectDocument } from '../../domain/types';
import type { Editor } from '../editor/editor';
import { selectBar } from '../editor/selectionCommands';
import { toggleTrackFlag } from '../editor/trackCommands';

type RunEdit = (editor: Editor) => unknown;

/** The steepest fade in these tests changes by 125 per frame, and a cut by 1,500 or more. */
const MAX_FADE_STEP = 130;

function createEdit(recipe: (draft: ProjectDocument) => unknown): RunEdit {
  return (editor) => editor.applyEdit(recipe);
}

function createLoopEdit(startBar: number, endBar: number) {
  return createEdit((draft) => setLoopRange(draft, { startBar, endBar }));
}

function previewVolume(editor: Editor, volume: number) {
  editor.previewEdit((draft) => setTrackVolume(draft, 'track-1', volume));
}

const muteTrack: RunEdit = (editor) => toggleTrackFlag(editor, 'track-1', 'muted');

interface EditCase {
  name: string;
  /** Runs at the start of playback. */
  runEarlierEdit?: RunEdit;
  /** Runs at 1 s, in the middle of the first bar. */
  runEdit: RunEdit;
  /** At 4.2 s. Without an edit it would be 4.2. */
  expectedFileSeconds: number;
}

describe.each<EditCase>([
  { name: 'mute', runEdit: muteTrack, expectedFileSeconds: 0 },
  {
    name: 'solo of another track',
    runEdit: (editor) => toggleTrackFlag(editor, 'track-2', 'solo'),
    expectedFileSeconds: 0,
  },
  {
    name: 'a volume preview',
    runEdit: (editor) => previewVolume(editor, 0.5),
    expectedFileSeconds: 2.1,
  },
  {
    name: 'a gain change',
    runEdit: createEdit((draft) => setClipGain(draft, 'clip-1', 1.5)),
    expectedFileSeconds: 6.3,
  },
  {
    name: 'a move by one bar',
    runEdit: createEdit((draft) => moveClip(draft, 'clip-1', { trackId: 'track-2', barIndex: 1 })),
    expectedFileSeconds: 2.2,
  },
  {
    name: 'a trim of 1 s',
    runEdit: createEdit((draft) =>
      trimClip(draft, 'clip-1', { offsetFrames: 48_000, endFrames: 384_000 }),
    ),
    expectedFileSeconds: 5.2,
  },
  {
    name: 'a deletion',
    runEdit: createEdit((draft) => deleteClip(draft, 'clip-1')),
    expectedFileSeconds: 0,
  },
  // Both halve the bar, whose middle is then 0.5 s into the file.
  {
    name: 'a tempo change',
    runEdit: createEdit((draft) => setBpm(draft, 240)),
    expectedFileSeconds: 3.7,
  },
  {
    name: 'a time signature change',
    runEdit: createEdit((draft) => setBeatsPerBar(draft, 2)),
    expectedFileSeconds: 3.7,
  },
  { name: 'turning the loop on', runEdit: createLoopEdit(0, 1), expectedFileSeconds: 0.2 },
  {
    name: 'turning the loop off',
    runEarlierEdit: createLoopEdit(0, 1),
    runEdit: createEdit((draft) => (draft.project.loopEnabled = false)),
    expectedFileSeconds: 4.2,
  },
  {
    name: 'moving the loop',
    runEarlierEdit: createLoopEdit(0, 1),
    runEdit: createLoopEdit(1, 2),
    expectedFileSeconds: 2.2,
  },
  {
    name: 'Undo',
    runEarlierEdit: muteTrack,
    runEdit: (editor) => editor.undoEdit(),
    expectedFileSeconds: 4.2,
  },
])('$name during playback', ({ runEarlierEdit, runEdit, expectedFileSeconds }) => {
  it('is heard without a stop, a gap or a click', async () => {
    const session = await playToSeconds(0);
    runEarlierEdit?.(session.editor);
    await session.advanceToSeconds(1);

    runEdit(session.editor);
    await session.advanceToSeconds(4.2);

    expect(session.getFileSecondsAt(4.2)).toBe(expectedFileSeconds);
    expect(session.stopEvents).toEqual([]);
    expect(session.countGaps()).toBe(0);
    expect(findLargestStep(session.renderSeconds(0.9, 4.2))).toBeLessThan(MAX_FADE_STEP);
  });
});

it('continues from the same song position when the loop is turned off in a later pass', async () => {
  const document = buildSong({ loopEnabled: true, loopEndBar: 1 });
  const { editor, advanceToSeconds, getFileSecondsAt } = await playToSeconds(3, document);

  editor.applyEdit((draft) => (draft.project.loopEnabled = false));
  await advanceToSeconds(5);

  expect(getFileSecondsAt(5)).toBe(3);
});

it('enters a loop that is set behind the playhead at the next bar line', async () => {
  const { editor, advanceToSeconds, getFileSecondsAt } = await playToSeconds(3);

  createLoopEdit(0, 1)(editor);
  await advanceToSeconds(4);

  expect([3.99, 4.01].map(getFileSecondsAt)).toEqual([3.99, 0.01]);
});

it('starts the clicks when the metronome is turned on', async () => {
  const { editor, advanceToSeconds, renderSeconds } = await playToSeconds(
    0.8,
    buildSong({ clips: [] }),
  );

  editor.applyEdit((draft) => (draft.project.metronomeOn = true));
  await advanceToSeconds(1);

  expect(findPeak(renderSeconds(1, 1.03))).toBeGreaterThan(10_000);
});

it('changes no output sample for an edit that leaves the mix as it is', async () => {
  const { editor, advanceToSeconds, renderSeconds } = await playToSeconds(1);
  const expectedSamples = renderSeconds(1, 2);

  editor.applyEdit((draft) => addTrack(draft, editor.createId));
  await advanceToSeconds(2);

  expect(
    findPeak(renderSeconds(1, 2).map((sample, index) => sample - expectedSamples[index])),
  ).toBe(0);
});

it.each([128, 960])(
  'mutes the output within 80 ms with bursts of %i frames',
  async (burstFrameCount) => {
    const { editor, services, advanceToSeconds, renderSeconds } = await playToSeconds(1);
    services.hardware.outputBurstFrameCount = burstFrameCount;

    muteTrack(editor);
    await advanceToSeconds(2);

    expect(findPeak(renderSeconds(1.08, 2))).toBe(0);
  },
);

it.each<[string, RunEdit]>([
  ['typing in the notes', createEdit((draft) => (draft.project.notes = 'Am'))],
  ['a selection', (editor) => selectBar(editor, 3)],
])('keeps the whole lookahead after %s', async (_, runEdit) => {
  const { editor, advanceToSeconds, getFileSecondsAt } = await playToSeconds(1);

  runEdit(editor);
  await advanceToSeconds(1.02);

  expect(getFileSecondsAt(2.6)).toBe(2.6);
});

describe('a slider drag from volume 1 to 0.5, with 120 events in a second', () => {
  async function playAndDragSlider() {
    const session = await playToSeconds(1);
    const cancelFromFrame = jest.spyOn(session.services.audioOutput, 'cancelFromFrame');
    for (let eventCount = 1; eventCount <= 120; eventCount++) {
      previewVolume(session.editor, 1 - eventCount / 240);
      await session.advanceToSeconds(1 + eventCount / 120);
    }
    return { ...session, remixCount: cancelFromFrame.mock.calls.length };
  }

  it('remixes 15 to 20 times', async () => {
    const { remixCount } = await playAndDragSlider();

    expect(remixCount).toBeGreaterThanOrEqual(15);
    expect(remixCount).toBeLessThanOrEqual(20);
  });

  it('leaves no gap', async () => {
    expect((await playAndDragSlider()).countGaps()).toBe(0);
  });

  it('plays its last value', async () => {
    const { advanceToSeconds, renderFrames } = await playAndDragSlider();

    await advanceToSeconds(2.1);

    expect([...renderFrames(2.1 * 48_000, 1)]).toEqual([6_300 * 0.5]);
  });

  it('does not return to the earlier volume when it is released', async () => {
    const { editor, advanceToSeconds, renderSeconds } = await playAndDragSlider();
    await advanceToSeconds(2.5);

    editor.applyEdit((draft) => setTrackVolume(draft, 'track-1', 0.5));
    await advanceToSeconds(3);

    expect(findLargestStep(renderSeconds(2.5, 3))).toBeLessThan(1);
  });
});
