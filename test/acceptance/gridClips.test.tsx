import { fireEventAsync, screen } from '@testing-library/react-native';
import { buildAudioFile, buildClip, buildDocument } from '../builders';
import { advanceAudioTime, openProject, pressControl, relaunchApp } from '../ui/appHarness';
import { advanceFrames, dragOnGrid, performAccessibilityAction, startDrag } from '../ui/gestures';
import { getPlayheadOffsetBars } from '../ui/gridQueries';

const CLIP_LABEL = 'Take 1, Track 1, bars 1 to 2';

function openProjectWithClip(clipOverrides = {}, projectOverrides = {}) {
  return openProject(buildDocument({ clips: [buildClip(clipOverrides)], ...projectOverrides }));
}

/** Adds Take 2 in bar 4 of Track 1. */
function openProjectWithTwoClips() {
  const secondClip = buildClip({
    id: 'clip-2',
    audioFileId: 'audio-2',
    startBar: 3,
    lengthBars: 1,
  });
  const secondFile = buildAudioFile({ id: 'audio-2', takeNumber: 2, frames: 4800 });
  return openProject(
    buildDocument({ clips: [buildClip(), secondClip], audioFiles: [buildAudioFile(), secondFile] }),
  );
}

describe('Move a clip', () => {
  it('undoes a drag with several snaps in one step', async () => {
    await openProjectWithClip();
    const drag = await startDrag('clip-drag', [0.1, 0.5]);
    await drag.moveTo([2.1, 1.5]);
    await drag.moveTo([4.1, 1.5]);
    await drag.releaseTouch();

    await pressControl('Undo');

    expect(screen.getByLabelText(CLIP_LABEL)).toBeOnTheScreen();
  });

  it('marks the lift and each snap with a haptic effect', async () => {
    const { haptics } = await openProjectWithClip();
    const drag = await startDrag('clip-drag', [0.5, 0.5]);

    for (const bar of [0.7, 1.2, 1.4, 2.4]) await drag.moveTo([bar, 0.5]);

    expect(haptics.playedEffects).toEqual(['lift', 'snap', 'snap']);
  });

  it('leaves the clip in position when the system cancels the touch', async () => {
    await openProjectWithClip();
    const drag = await startDrag('clip-drag', [0.5, 0.5]);
    await drag.moveTo([2.5, 1.5]);

    await drag.cancelTouch();

    expect(screen.getByLabelText(CLIP_LABEL)).toBeVisible();
  });

  it('does not drag an unselected clip without a hold', async () => {
    await openProjectWithClip();

    const drag = await startDrag('selected-clip-drag', [1, 0.5]);

    expect(drag.hasFailed).toBe(true);
  });

  it('marks the clip that a drop would replace', async () => {
    await openProjectWithTwoClips();
    const drag = await startDrag('clip-drag', [0.5, 0.5]);

    await drag.moveTo([2.5, 0.5]);

    expect(screen.getByTestId('replaced-clip')).toBeOnTheScreen();
  });

  it('reports the clip that a drop replaced', async () => {
    await openProjectWithTwoClips();

    await dragOnGrid('clip-drag', [0.5, 0.5], [2.5, 0.5]);

    expect(screen.getByText('Replaced Take 2')).toBeOnTheScreen();
  });

  it('refuses a move past bar 256', async () => {
    await openProjectWithClip({ lengthBars: 255 }, { barCount: 256 });

    await dragOnGrid('clip-drag', [0.5, 0.5], [2.5, 0.5]);

    expect(screen.getByText("A project can't go past bar 256")).toBeOnTheScreen();
    expect(screen.getByLabelText('Take 1, Track 1, bars 1 to 255')).toBeOnTheScreen();
  });

  it('scrolls while the finger rests at the right edge', async () => {
    await openProjectWithClip();
    const drag = await startDrag('clip-drag', [0.2, 0.5]);
    await drag.moveTo([4.2, 0.5]);

    // The delay and the ramp cost 300 ms. One second at 480 points per second covers 8 bars.
    await advanceFrames(1300);
    await drag.releaseTouch();

    expect(screen.getByLabelText('Take 1, Track 1, bars 13 to 14')).toBeOnTheScreen();
  });

  it('is not possible during a take', async () => {
    const services = await openProjectWithClip();
    await pressControl('Record');
    await advanceAudioTime(services, 0.5);

    await startDrag('clip-drag', [0.5, 0.5]);

    expect(screen.getByLabelText(CLIP_LABEL)).toBeDisabled();
    expect(screen.queryByTestId('lifted-clip')).toBeNull();
  });
});

describe('Edge handles', () => {
  it('shorten the clip from its start', async () => {
    await openProjectWithClip();
    await pressControl(CLIP_LABEL);

    await dragOnGrid('clip-resize', [0.1, 0.5], [1.1, 0.5]);

    expect(screen.getByLabelText('Take 1, Track 1, bar 2')).toBeOnTheScreen();
  });

  it('stop at the next clip', async () => {
    await openProjectWithTwoClips();
    await pressControl(CLIP_LABEL);

    await dragOnGrid('clip-resize', [2, 0.5], [4, 0.5]);

    expect(screen.getByLabelText('Take 1, Track 1, bars 1 to 3')).toBeOnTheScreen();
  });

  it('do not scroll the grid past their limit', async () => {
    await openProjectWithTwoClips();
    await pressControl(CLIP_LABEL);
    const drag = await startDrag('clip-resize', [2, 0.5]);

    await drag.moveTo([4.2, 0.5]);
    await advanceFrames(500);

    expect(getPlayheadOffsetBars()).toBe(0);
  });

  it('preview a resize without saving it', async () => {
    const { database } = await openProjectWithClip();
    await pressControl(CLIP_LABEL);
    database.onStatement = jest.fn();
    const drag = await startDrag('clip-resize', [2, 0.5]);

    await drag.moveTo([3, 0.5]);

    expect(screen.getByLabelText('Take 1, Track 1, bars 1 to 3')).toBeOnTheScreen();
    expect(database.onStatement).not.toHaveBeenCalled();
  });

  it('discard the preview when the system cancels the touch', async () => {
    await openProjectWithClip();
    await pressControl(CLIP_LABEL);
    const drag = await startDrag('clip-resize', [2, 0.5]);
    await drag.moveTo([3, 0.5]);

    await drag.cancelTouch();

    expect(screen.getByLabelText(CLIP_LABEL)).toBeOnTheScreen();
  });
});

it.each([
  ['moveEarlier', 'Track 1, bars 2 to 3'],
  ['moveLater', 'Track 1, bars 4 to 5'],
  ['moveDown', 'Track 2, bars 3 to 4'],
  ['startEarlier', 'Track 1, bars 2 to 4'],
  ['startLater', 'Track 1, bar 4'],
  ['endEarlier', 'Track 1, bar 3'],
  ['endLater', 'Track 1, bars 3 to 5'],
])('performs the accessibility action %s on a clip', async (actionName, expectedPosition) => {
  await openProjectWithClip({ startBar: 2, offsetFrames: 96_000 });

  await performAccessibilityAction('Take 1, Track 1, bars 3 to 4', actionName);

  expect(screen.getByLabelText(`Take 1, ${expectedPosition}`)).toBeOnTheScreen();
});

it('splits a clip at the bar line nearest the tap', async () => {
  await openProjectWithClip({ lengthBars: 4 });
  const clip = screen.getByLabelText('Take 1, Track 1, bars 1 to 4');
  await fireEventAsync(clip, 'pressIn', { nativeEvent: { locationX: 170 } });
  await fireEventAsync.press(clip);

  await pressControl('Split');

  expect(screen.getByLabelText('Take 1, Track 1, bar 4')).toBeOnTheScreen();
});

it('scrolls to a duplicate in bars 5 and 6', async () => {
  await openProjectWithClip({ startBar: 2 });
  await pressControl('Take 1, Track 1, bars 3 to 4');

  await pressControl('Duplicate');
  await advanceFrames();

  expect(getPlayheadOffsetBars()).toBe(-2);
});

it('shows the selected cell over a clip', async () => {
  await openProjectWithClip();

  expect(screen.getByTestId('selected-cell')).toBeVisible();
});

it('names a clip whose file is gone "Missing audio"', async () => {
  const services = await openProjectWithClip();
  await services.fileStore.deleteFile('documents/projects/project-1/audio-1.wav');

  await relaunchApp(services);
  await pressControl(/^Idea 1/);

  expect(screen.getByLabelText(CLIP_LABEL)).toHaveTextContent('Missing audio');
});
