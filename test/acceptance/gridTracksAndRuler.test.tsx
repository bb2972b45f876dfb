import { fireEventAsync, screen } from '@testing-library/react-native';
import { buildAudioFile, buildClip, buildDocument, buildTracks } from '../builders';
import type { FakeServices } from '../fakes/fakeServices';
import {
  advanceAudioTime,
  getPlayedSample,
  openProject,
  pressControl,
  pressRowAction,
} from '../ui/appHarness';
import { advanceFrames, dragOnGrid, performAccessibilityAction, startDrag } from '../ui/gestures';
import { getPlayheadOffsetBars } from '../ui/gridQueries';

const CLIP_LABEL = 'Take 1, Track 1, bars 1 to 2';

function openEmptyProject(overrides = {}) {
  return openProject(buildDocument({ audioFiles: [], metronomeOn: false, ...overrides }));
}

async function advancePlayback(services: FakeServices, durationSeconds: number) {
  await advanceAudioTime(services, durationSeconds);
  await advanceFrames(400);
}

function listTrackNames() {
  return screen
    .getAllByRole('radio', { name: /^Arm / })
    .map((button) => button.props.accessibilityLabel.replace('Arm ', ''));
}

describe('Loop playback', () => {
  it('keeps the range when the finger rests on the last visible bar line', async () => {
    await openEmptyProject();
    const drag = await startDrag('loop-drag', [2, 0]);
    await drag.moveTo([4, 0]);

    await advanceFrames(1000);
    await drag.releaseTouch();

    expect(screen.getByText('Bars 3–4')).toBeOnTheScreen();
  });

  it('moves only the end that is dragged', async () => {
    await openEmptyProject({ loopEnabled: true, loopStartBar: 2, loopEndBar: 4 });

    await dragOnGrid('loop-drag', [2.1, 0], [1.1, 0]);

    expect(screen.getByText('Bars 2–4')).toBeOnTheScreen();
  });

  it('sets the range through accessibility actions', async () => {
    await openEmptyProject();

    await performAccessibilityAction('Ruler, bar 2', 'startLoop');
    await performAccessibilityAction('Ruler, bar 3', 'endLoop');

    expect(screen.getByText('Bars 2–3')).toBeOnTheScreen();
  });

  it('hides the range when the loop is switched off', async () => {
    await openEmptyProject({ loopEnabled: true });
    const loopRange = screen.getByTestId('loop-range', { includeHiddenElements: true });

    await pressControl('Loop');

    expect(loopRange).not.toBeOnTheScreen();
  });
});

describe('Playhead', () => {
  it('moves to a tapped cell, whose track is armed', async () => {
    await openEmptyProject();

    await pressControl('Track 2, bar 3');

    expect(getPlayheadOffsetBars()).toBe(2);
    expect(screen.getByLabelText('Arm Track 2')).toBeChecked();
  });

  it('is followed when it leaves the viewport', async () => {
    const services = await openEmptyProject();
    await pressControl('Ruler, bar 4');
    await pressControl('Play');

    await advancePlayback(services, 3);

    expect(getPlayheadOffsetBars()).toBeCloseTo(0.5, 0);
  });

  it('is not followed after the user has scrolled', async () => {
    const services = await openEmptyProject();
    await pressControl('Play');
    await advancePlayback(services, 0.5);

    await performAccessibilityAction('Visible bars', 'increment');
    await advancePlayback(services, 0.5);

    expect(getPlayheadOffsetBars()).toBeCloseTo(0.5 - 4, 0);
  });

  it('is followed again from the next start', async () => {
    const services = await openEmptyProject();
    await performAccessibilityAction('Visible bars', 'increment');

    await pressControl('Play');
    await advancePlayback(services, 1);

    expect(getPlayheadOffsetBars()).toBeCloseTo(0.5, 0);
  });

  it('is back in view after Stop', async () => {
    const services = await openEmptyProject();
    await pressControl('Play');
    await advancePlayback(services, 10);

    await pressControl('Stop');
    await advancePlayback(services, 0.1);

    expect(getPlayheadOffsetBars()).toBe(0);
  });

  it('is back in view after Return to start, also when bar 1 was selected', async () => {
    await openEmptyProject();
    await performAccessibilityAction('Visible bars', 'increment');

    await pressControl('Return to start');
    await advanceFrames();

    expect(getPlayheadOffsetBars()).toBe(0);
  });
});

describe('Track actions', () => {
  const openProjectWithClip = () =>
    openEmptyProject({ clips: [buildClip()], audioFiles: [buildAudioFile({ frames: 4800 })] });

  it('adds an armed track and scrolls to it', async () => {
    await openEmptyProject({ tracks: buildTracks(20) });

    await pressControl('Add track');

    expect(screen.getByLabelText('Arm Track 21')).toBeChecked();
  });

  it.each(['Arm', 'Mute', 'Solo'])('open after a long press on %s', async (verb) => {
    await openEmptyProject();

    await fireEventAsync(screen.getByLabelText(`${verb} Track 1`), 'longPress');

    expect(screen.getByText('Rename')).toBeOnTheScreen();
  });

  it('renames a track', async () => {
    await openEmptyProject();
    await pressRowAction('Track 2', 'Rename');

    await fireEventAsync.changeText(screen.getByDisplayValue('Track 2'), ' Vocal ');
    await pressControl('Save');

    expect(listTrackNames()).toEqual(['Track 1', 'Vocal']);
  });

  it.each([
    ['Move up', ['Track 2', 'Track 1', 'Track 3']],
    ['Move down', ['Track 1', 'Track 3', 'Track 2']],
  ])('reorders the tracks on %s', async (actionLabel, expectedNames) => {
    await openEmptyProject({ tracks: buildTracks(3) });

    await pressRowAction('Track 2', actionLabel);

    expect(listTrackNames()).toEqual(expectedNames);
  });

  it('clears the clips of a track', async () => {
    await openProjectWithClip();

    await pressRowAction('Track 1', 'Clear');

    expect(screen.getByLabelText('Track 1, bar 1')).toBeOnTheScreen();
    expect(screen.getByText('Cleared Track 1')).toBeOnTheScreen();
  });

  it.each(['Clear', 'Delete'])("reverts %s with the toast's Undo", async (actionLabel) => {
    await openProjectWithClip();
    await pressRowAction('Track 1', actionLabel);

    await fireEventAsync.press(screen.getByText('Undo'));

    expect(screen.getByLabelText(CLIP_LABEL)).toBeOnTheScreen();
  });

  it('leaves an empty grid with + Track after the last track is deleted', async () => {
    await openEmptyProject({ tracks: buildTracks(1) });

    await pressRowAction('Track 1', 'Delete');

    expect(screen.getByText('No tracks')).toBeOnTheScreen();
    expect(screen.queryByText(/^Tap Record/)).toBeNull();
    expect(screen.getByLabelText('Add track')).toBeEnabled();
  });

  it.each(['Mute Track 1', 'Solo Track 1'])('switches %s on', async (label) => {
    await openEmptyProject();

    await pressControl(label);

    expect(screen.getByLabelText(label)).toBeChecked();
  });

  it('changes the volume', async () => {
    await openEmptyProject();

    await performAccessibilityAction('Track 1 volume', 'increment');

    expect(screen.getByLabelText('Track 1 volume')).toHaveAccessibilityValue({ now: 110 });
  });

  it('plays the saved volume after the headers collapse during a slider drag', async () => {
    const document = buildDocument({ clips: [buildClip()], metronomeOn: false });
    const services = await openProject(document, () => 1000);
    await fireEventAsync(screen.getByLabelText('Track 1 volume'), 'valueChange', 0.5);
    await pressControl('Collapse track headers');

    await pressControl('Play');
    await advanceAudioTime(services, 0.5);

    expect(getPlayedSample(services, 4800)).toBe(1000);
  });

  it('keeps only the arm button in a collapsed header', async () => {
    await openEmptyProject();

    await pressControl('Collapse track headers');

    expect(screen.getByLabelText('Arm Track 1')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Track 1 volume')).toBeNull();
  });

  it('keeps only the mix enabled during a take', async () => {
    const services = await openEmptyProject();

    await pressControl('Record');
    await advanceAudioTime(services, 0.5);

    for (const label of ['Add track', 'Arm Track 2', 'Track 2', 'Track 2, bar 5', 'Ruler, bar 2']) {
      expect(screen.getByLabelText(label)).toBeDisabled();
    }
    for (const label of ['Mute Track 2', 'Solo Track 2', 'Track 2 volume']) {
      expect(screen.getByLabelText(label)).toBeEnabled();
    }
  });
});
