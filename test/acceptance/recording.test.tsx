import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, DeviceEventEmitter, Platform } from 'react-native';
import { AppError } from '../../src/domain/errors';
import { openDatabase } from '../../src/storage/database';
import { loadDocument } from '../../src/storage/documentRepository';
import { buildClip, buildDocument } from '../builders';
import { advanceAudioTime, openProject, pressControl } from '../ui/appHarness';
import { finishTransition } from '../ui/renderUi';

/** Long enough for the input to open, and for a stopped take to be saved. */
const INPUT_DELAY_SECONDS = 0.3;

function openEmptyProject(overrides = {}) {
  return openProject(buildDocument({ audioFiles: [], countInOn: false, ...overrides }));
}

function openProjectWithClip(overrides = {}) {
  return openProject(buildDocument({ clips: [buildClip()], countInOn: false, ...overrides }));
}

async function startTake(services, durationSeconds = 0.6) {
  await pressControl('Record');
  await advanceAudioTime(services, durationSeconds);
}

async function recordTake(services, durationSeconds = 0.6) {
  await startTake(services, durationSeconds);
  await pressControl('Stop recording');
  await advanceAudioTime(services, INPUT_DELAY_SECONDS);
}

function failClipWrites({ database }) {
  return database.failStatements(/insert into "clips"/);
}

async function openPermissionScreen(promptAnswer) {
  const services = await openEmptyProject();
  Object.assign(services.audioSession, { permission: 'undetermined', promptAnswer });
  await pressControl('Record');
  return services;
}

async function returnFromSettings(services, permission) {
  services.audioSession.permission = permission;
  await act(async () => services.appLifecycle.emitEvent('active'));
  await finishTransition();
}

describe('Permission denied', () => {
  it('keeps offering the settings when a permanent denial reads as undetermined', async () => {
    const services = await openPermissionScreen('denied');
    await pressControl('Allow microphone');

    await returnFromSettings(services, 'undetermined');

    expect(screen.getByText('Open settings')).toBeOnTheScreen();
  });

  it('records once the permission has been granted in the settings', async () => {
    const services = await openPermissionScreen('denied');
    await pressControl('Allow microphone');

    await returnFromSettings(services, 'granted');

    expect(screen.getByLabelText('Stop recording')).toBeOnTheScreen();
  });

  it('still plays after Not now', async () => {
    const services = await openPermissionScreen('denied');
    await pressControl('Not now');

    await pressControl('Play');
    await advanceAudioTime(services, 1.3);

    expect(screen.getByLabelText('Position: bar 1, beat 3, 0:01')).toBeOnTheScreen();
  });
});

describe('Record a clip', () => {
  it('starts without another tap once the system prompt is accepted', async () => {
    const services = await openPermissionScreen('granted');

    await pressControl('Allow microphone');

    expect(services.audioInput.isOpen()).toBe(true);
  });

  it('names a busy microphone', async () => {
    const services = await openEmptyProject();
    const error = new AppError({ code: 'microphoneUnavailable' }, 'the input is busy');
    jest.spyOn(services.audioInput, 'openStream').mockRejectedValueOnce(error);

    await startTake(services);

    expect(screen.getByText(/^The microphone isn't available/)).toBeOnTheScreen();
  });

  it('shows the beat of the count-in', async () => {
    await startTake(await openEmptyProject({ countInOn: true }), 1.4);

    expect(screen.getByLabelText('Counting in, beat 3 of 4')).toHaveTextContent('3');
  });

  it('counts the bars down to the loop start during playback', async () => {
    const services = await openEmptyProject({ loopEnabled: true, loopEndBar: 3 });
    await pressControl('Play');

    await startTake(services);

    expect(screen.getByText('Recording in 3 bars')).toBeOnTheScreen();
  });

  it('records the next take on a free track after New layer', async () => {
    const services = await openEmptyProject();
    await recordTake(services);

    await pressControl('New layer');
    await recordTake(services);

    expect(screen.getByLabelText('Take 2, Track 2, bar 1')).toBeOnTheScreen();
  });

  it('warns beside Record when the selected cell holds a clip', async () => {
    await openProjectWithClip();

    expect(screen.getByText('Replaces Take 1')).toBeOnTheScreen();
  });

  it('restores the bars of a replaced clip that the take did not cover', async () => {
    await recordTake(await openProjectWithClip());

    await pressControl('Keep the rest');

    expect(screen.getByLabelText('Take 1, Track 1, bar 2')).toBeOnTheScreen();
  });

  it('leaves only the metronome enabled among the tempo and edit controls', async () => {
    await startTake(await openEmptyProject());

    for (const label of ['BPM', 'Tap tempo', 'Count-in', 'Loop', 'Return to start']) {
      expect(screen.getByLabelText(label)).toBeDisabled();
    }
    expect(screen.getByLabelText('Metronome')).toBeEnabled();
  });

  it('speaks to a screen reader before and after the take, but not at its first beat', async () => {
    const services = await openEmptyProject({ countInOn: true, beatsPerBar: 2 });
    const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

    await recordTake(services, 1.6);

    expect(announce.mock.calls).toEqual([['Recording'], ['Take 1 saved. New layer button']]);
  });
});

describe('a take that ends without Stop', () => {
  it.each([
    ['by a call', (services) => services.audioSession.emitEvent('interruption')],
    ['because the headphones', (services) => services.audioSession.emitEvent('routeChange')],
    ['when you left the app', (services) => services.appLifecycle.emitEvent('background')],
    ['because the microphone', (services) => services.audioInput.emitError()],
  ])('is saved with the message "Stopped %s"', async (cause, interruptTake) => {
    const services = await openEmptyProject();
    await startTake(services);

    await act(async () => interruptTake(services));
    await advanceAudioTime(services, INPUT_DELAY_SECONDS);

    expect(screen.getByText(`Take 1 saved. Stopped ${cause}`, { exact: false })).toBeOnTheScreen();
  });

  it('is saved when the editor unmounts', async () => {
    const services = await openEmptyProject();
    await startTake(services);

    await screen.unmountAsync();
    await services.clock.advanceTime(INPUT_DELAY_SECONDS);

    const { clips } = loadDocument(await openDatabase(services.database), 'project-1');
    expect(Object.values(clips)).toMatchObject([{ startBar: 0, lengthBars: 1 }]);
  });
});

describe('Back during a take', () => {
  async function pressBackDuringTake() {
    const services = await openEmptyProject();
    await startTake(services);
    if (Platform.OS === 'ios') await pressControl('Back');
    else await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
    return services;
  }

  it('keeps the editor open while the take is being saved', async () => {
    await pressBackDuringTake();

    expect(screen.getByText('Saving…')).toBeOnTheScreen();
  });

  it('reports the saved take over the project list, without New layer', async () => {
    const services = await pressBackDuringTake();

    await advanceAudioTime(services, INPUT_DELAY_SECONDS);

    expect(screen.getByText('New project')).toBeOnTheScreen();
    expect(screen.getByText('Take 1 saved')).toBeOnTheScreen();
    expect(screen.queryByText('New layer')).toBeNull();
  });
});

describe('a take that cannot be saved', () => {
  it('reaches the grid on Retry', async () => {
    const services = await openEmptyProject();
    const removeFault = failClipWrites(services);
    await recordTake(services);
    removeFault();

    await pressControl('Retry');

    expect(screen.getByLabelText('Take 1, Track 1, bar 1')).toBeOnTheScreen();
  });

  it('keeps the editor open after Back', async () => {
    const services = await openEmptyProject();
    failClipWrites(services);
    await startTake(services);

    await pressControl('Back');
    await advanceAudioTime(services, INPUT_DELAY_SECONDS);

    expect(screen.getByText('Retry')).toBeOnTheScreen();
  });
});

describe('calibration in the editor', () => {
  it('reports a latency measured from the count-in beside New layer', async () => {
    const services = await openEmptyProject({ countInOn: true });
    Object.assign(services.hardware, { loopbackGain: 0.5, roundTripSeconds: 0.085 });
    services.hardware.getRoomSample = () => 0;

    await recordTake(services, 2.6);

    expect(screen.getByText(/Speaker timing calibrated \(8[4-6] ms\)/)).toBeOnTheScreen();
    expect(screen.getByText('New layer')).toBeOnTheScreen();
  });

  it('is offered before the first overdub on an unmeasured route', async () => {
    await openProjectWithClip();

    await pressControl('Arm Track 2');

    expect(screen.getByText('Calibrate')).toBeOnTheScreen();
  });

  it('opens from the offer', async () => {
    await openProjectWithClip();
    await pressControl('Arm Track 2');

    await pressControl('Calibrate');

    expect(screen.queryByLabelText('Record')).toBeNull();
    expect(screen.getByLabelText('Close')).toBeOnTheScreen();
  });

  it('is not offered again after an overdub that started during playback', async () => {
    const services = await openProjectWithClip();
    await pressControl('Arm Track 2');
    await pressControl('Play');

    await recordTake(services);

    expect(screen.queryByText('Calibrate')).toBeNull();
  });
});
