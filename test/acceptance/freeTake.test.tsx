import { fireEventAsync, screen } from '@testing-library/react-native';
import { AppError } from '../../src/domain/errors';
import { synthesizeDrumPattern } from '../signals/drumPattern';
import { findPeak } from '../signals/signalMath';
import {
  advanceAudioTime,
  finishTask,
  launchApp,
  pressControl,
  pressMenuItem,
  typeText,
} from '../ui/appHarness';
import { dragMarker, performAccessibilityAction } from '../ui/gestures';
import { finishTransition } from '../ui/renderUi';

/** Two bars of 2.4 s, after a short silence. */
const DRUMS = synthesizeDrumPattern({
  bpm: 100,
  sampleRate: 48_000,
  barCount: 2,
  leadInSeconds: 0.4,
});

async function startFreeTake(durationSeconds: number) {
  const services = await launchApp();
  services.hardware.getRoomSample = (timeSeconds) => DRUMS[(timeSeconds * 48_000 + 0.5) | 0] ?? 0;
  await pressControl('Record now');
  await advanceAudioTime(services, durationSeconds);
  return services;
}

async function endFreeTake(services, controlName = 'Stop recording') {
  await pressControl(controlName);
  await advanceAudioTime(services, 0.4);
  await finishTask(services);
}

/** A take under 2 s is too short to have a pulse. */
async function recordFreeTake(durationSeconds: number) {
  const services = await startFreeTake(durationSeconds);
  await endFreeTake(services);
  return services;
}

it('suggests the tempo of the take', async () => {
  await recordFreeTake(5);

  expect(screen.getByText(/^Sounds like (99\.\d|100(\.\d)?) BPM$/)).toBeOnTheScreen();
});

it('says so when the take has no steady pulse', async () => {
  await recordFreeTake(1);

  expect(screen.getByText('No steady pulse found')).toBeOnTheScreen();
});

it('takes a tapped tempo', async () => {
  const services = await recordFreeTake(1);

  for (let tapCount = 0; tapCount < 3; tapCount++) {
    await pressControl('Tap tempo');
    await advanceAudioTime(services, 0.75);
  }

  expect(screen.getByText('Use 80 BPM')).toBeOnTheScreen();
});

it('adds the click to a playing take as soon as it has a tempo', async () => {
  const services = await startFreeTake(0);
  services.hardware.getRoomSample = () => 0;
  await advanceAudioTime(services, 1);
  await endFreeTake(services);
  await pressControl('Play take');
  await advanceAudioTime(services, 0.1);

  await typeText('Tempo', '240');
  await advanceAudioTime(services, 0.4);

  expect(findPeak(services.audioOutput.renderFrames(0, 2 * 48_000))).toBeGreaterThan(0.1);
});

it('returns to the same tempo after halving and doubling', async () => {
  await recordFreeTake(1);
  await typeText('Tempo', '97,5');
  await pressControl('½×');
  expect(screen.getByText('Use 48.8 BPM')).toBeOnTheScreen();

  await pressControl('2×');

  expect(screen.getByText('Use 97.5 BPM')).toBeOnTheScreen();
});

it('refuses a typed tempo that is out of range', async () => {
  await recordFreeTake(1);

  await typeText('Tempo', '412');

  expect(screen.getByText('Pick a tempo from 30 to 300')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Use tempo' })).toBeDisabled();
});

describe('accepting 240 BPM for 1.3 s of sound', () => {
  async function recordAndTypeTempo() {
    await recordFreeTake(1.7);
    await typeText('Tempo', '240');
  }

  it('sets the tempo and gives the take the bars that it needs, with no warning', async () => {
    await recordAndTypeTempo();

    await pressControl('Use 240 BPM');

    expect(screen.getByLabelText('BPM')).toHaveDisplayValue('240');
    expect(screen.getByLabelText('Take 1, Track 1, bars 1 to 2')).toBeOnTheScreen();
    expect(screen.queryByText(/won't stretch/)).not.toBeOnTheScreen();
  });

  it('is one undo step', async () => {
    await recordAndTypeTempo();
    await pressControl('Use 240 BPM');

    await pressControl('Undo');

    expect(screen.getByLabelText('BPM')).toHaveDisplayValue('120');
    expect(screen.getByLabelText('Take 1, Track 1, bar 1')).toBeOnTheScreen();
  });

  it('adds a bar for the sound before a downbeat that a screen reader moved', async () => {
    await recordAndTypeTempo();

    await performAccessibilityAction('Downbeat', 'increment');
    await pressControl('Use 240 BPM');

    expect(screen.getByLabelText('Take 1, Track 1, bars 1 to 3')).toBeOnTheScreen();
  });

  it('numbers the bar at which a dragged downbeat will be', async () => {
    await recordAndTypeTempo();

    await dragMarker('downbeat-marker', 100);

    expect(screen.getByText('Drag the marker if bar 2 starts somewhere else.')).toBeOnTheScreen();
  });
});

it('keeps the take as it is on Skip', async () => {
  await recordFreeTake(1.7);
  await typeText('Tempo', '240');

  await pressControl('Skip');

  expect(screen.getByLabelText('BPM')).toHaveDisplayValue('120');
  expect(screen.getByLabelText('Take 1, Track 1, bar 1')).toBeOnTheScreen();
});

it('offers a new layer after the tempo sheet', async () => {
  await recordFreeTake(1);
  await pressControl('Skip');

  await pressControl('New layer');

  expect(screen.getByLabelText('Arm Track 2')).toBeChecked();
});

it('opens the tempo sheet again from Find tempo', async () => {
  const services = await recordFreeTake(1);
  await pressControl('Skip');

  await pressMenuItem('Find tempo');
  await finishTask(services);

  expect(screen.getByText('No steady pulse found')).toBeOnTheScreen();
});

it('does not reopen Find tempo when its tempo is undone', async () => {
  const services = await recordFreeTake(1);
  await pressControl('Skip');
  await pressMenuItem('Find tempo');
  await finishTask(services);
  await typeText('Tempo', '240');
  await pressControl('Use 240 BPM');

  await pressControl('Undo');
  await finishTask(services);

  expect(screen.queryByText('No steady pulse found')).not.toBeOnTheScreen();
});

it('stays in the editor when Undo removes the take while the sheet closes', async () => {
  await recordFreeTake(1);
  await typeText('Tempo', '240');
  await fireEventAsync.press(screen.getByText('Skip'));

  await fireEventAsync.press(screen.getByLabelText('Undo', { includeHiddenElements: true }));
  await finishTransition();

  expect(screen.getByLabelText('Track 1, bar 1')).toBeOnTheScreen();
});

it.each(['Stop recording', 'Back'])(
  'leaves no project when %s discards the take',
  async (controlName) => {
    const services = await startFreeTake(0.2);

    await endFreeTake(services, controlName);

    expect(screen.getByText('No ideas yet')).toBeOnTheScreen();
  },
);

it('keeps the project when Back ends a longer take', async () => {
  const services = await startFreeTake(1);

  await endFreeTake(services, 'Back');
  await pressControl('Idea 1');

  expect(screen.getByLabelText('Take 1, Track 1, bar 1')).toBeOnTheScreen();
});

it('leaves no project, and says why, when the microphone cannot open', async () => {
  const services = await launchApp();
  services.audioInput.openStream = () =>
    Promise.reject(new AppError({ code: 'microphoneUnavailable' }, 'input is in use'));

  await endFreeTake(services, 'Record now');

  expect(screen.getByText('No ideas yet')).toBeOnTheScreen();
  expect(screen.getByText(/The microphone isn't available/)).toBeOnTheScreen();
});
