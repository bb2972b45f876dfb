import { act, fireEventAsync, screen } from '@testing-library/react-native';
import appConfig from '../../app.json';
import { showToast } from '../../src/ui/toast/showToast';
import { buildAudioFile, buildClip, buildDocument } from '../builders';
import {
  advanceAudioTime,
  launchAppWithProjects,
  pressControl,
  relaunchApp,
  submitText,
  typeText,
} from '../ui/appHarness';

const CALIBRATION_SECONDS = 7;

async function openSettings(documents = []) {
  const services = await launchAppWithProjects(documents);
  await pressControl('Settings');
  return services;
}

async function returnToAppWithRoute(services, route) {
  services.audioSession.route = route;
  await act(async () => services.appLifecycle.emitEvent('active'));
}

const getLatencyField = () => screen.getByLabelText('Latency offset');

describe('Latency offset', () => {
  it('starts as an estimate', async () => {
    await openSettings();

    expect(getLatencyField()).toHaveDisplayValue('40');
    expect(screen.getByText('Phone speaker (estimate)')).toBeOnTheScreen();
  });

  it('keeps a typed value after a relaunch', async () => {
    const services = await openSettings();

    await submitText('Latency offset', '−25');
    await relaunchApp(services);
    await pressControl('Settings');

    expect(getLatencyField()).toHaveDisplayValue('-25');
    expect(screen.getByText('Phone speaker')).toBeOnTheScreen();
  });

  it('states the range for a value outside it', async () => {
    await openSettings();

    await submitText('Latency offset', '250');

    expect(screen.getByText('Pick an offset from -200 to 200 ms')).toBeOnTheScreen();
  });

  it('shows the value in use again at the visit after a refusal', async () => {
    await openSettings();
    await submitText('Latency offset', '');

    await pressControl('Projects');
    await pressControl('Settings');

    expect(getLatencyField()).toHaveDisplayValue('40');
  });

  it('does not carry typed text to another route', async () => {
    const services = await openSettings();
    await typeText('Latency offset', '12');

    await returnToAppWithRoute(services, 'bluetooth');
    await fireEventAsync(getLatencyField(), 'blur');

    expect(getLatencyField()).toHaveDisplayValue('200');
    expect(screen.getByText('Bluetooth (estimate)')).toBeOnTheScreen();
  });

  it('steps the value of a route that connects while the screen is open', async () => {
    const services = await openSettings();
    services.audioSession.route = 'bluetooth';
    await advanceAudioTime(services, 1);

    await pressControl('Increase Latency offset');

    expect(getLatencyField()).toHaveDisplayValue('201');
  });
});

describe('Calibrate', () => {
  async function startCalibration(hardware = {}) {
    const services = await openSettings();
    const loopback = { loopbackGain: 0.3, roundTripSeconds: 0.085, getRoomSample: () => 0 };
    Object.assign(services.hardware, loopback, hardware);
    await pressControl('Calibrate');
    await pressControl('Start');
    return services;
  }

  it('hides an earlier toast, which would cover Start', async () => {
    await openSettings();
    await act(async () => showToast({ message: 'Saved' }));

    await pressControl('Calibrate');

    expect(screen.queryByText('Saved')).toBeNull();
  });

  it('asks to hold headphones against the microphone', async () => {
    const services = await openSettings();
    services.audioSession.route = 'wired';

    await pressControl('Calibrate');

    expect(screen.getByText('Hold one earpiece against the microphone.')).toBeOnTheScreen();
  });

  it('asks for the microphone first', async () => {
    const services = await openSettings();
    services.audioSession.permission = 'undetermined';
    await pressControl('Calibrate');

    await pressControl('Start');

    expect(screen.getByText('Allow microphone')).toBeOnTheScreen();
  });

  it('counts the clicks as they play', async () => {
    const services = await startCalibration();

    await advanceAudioTime(services, 1.5);

    expect(screen.getByText('2 of 8 clicks played')).toBeOnTheScreen();
  });

  it('stores the round trip that the user accepts', async () => {
    const services = await startCalibration();
    await advanceAudioTime(services, CALIBRATION_SECONDS);

    await pressControl('Use 85 ms');

    expect(getLatencyField()).toHaveDisplayValue('85');
  });

  it.each([
    { title: "Couldn't hear the clicks", hardware: { loopbackGain: 0 } },
    { title: "The clicks didn't agree", hardware: { roundTripSeconds: 0.8 } },
    { title: 'The delay is too long', hardware: { roundTripSeconds: 0.3 } },
  ])('keeps the old value after "$title"', async ({ title, hardware }) => {
    const services = await startCalibration(hardware);
    await advanceAudioTime(services, CALIBRATION_SECONDS);
    await screen.findByText(title);

    await pressControl('Close');

    expect(getLatencyField()).toHaveDisplayValue('40');
  });

  it('explains an interruption', async () => {
    const services = await startCalibration();
    await advanceAudioTime(services, 0.5);

    await act(async () => services.audioSession.emitEvent('interruption'));
    await advanceAudioTime(services, 0.1);

    expect(screen.getByText('The clicks were interrupted')).toBeOnTheScreen();
  });

  it('releases the microphone when the screen closes', async () => {
    const services = await startCalibration();
    await advanceAudioTime(services, 0.5);

    await pressControl('Close');
    await advanceAudioTime(services, 0.2);

    expect(services.audioInput.isOpen()).toBe(false);
  });
});

it('plays a click at the new metronome volume', async () => {
  const services = await openSettings();

  await fireEventAsync(screen.getByLabelText('Metronome volume'), 'accessibilityAction', {
    nativeEvent: { actionName: 'decrement' },
  });
  await advanceAudioTime(services, 0.5);

  // The click peaks at 0.8, and the volume is now 0.6.
  const samples = services.audioOutput.renderFrames(0, 24_000);
  expect(Math.max(...samples.map(Math.abs))).toBeCloseTo(0.48, 3);
});

describe('New projects', () => {
  async function createProject() {
    await pressControl('Projects');
    await pressControl('New project');
  }

  it('start at the default BPM', async () => {
    await openSettings();
    await submitText('Default BPM', '97,5');

    await createProject();

    expect(screen.getByLabelText('BPM')).toHaveDisplayValue('97.5');
  });

  it('start without a count-in when it is switched off', async () => {
    await openSettings();
    await pressControl('Count-in');

    await createProject();

    expect(screen.getByLabelText('Count-in')).not.toBeChecked();
  });
});

describe('Delete unused audio', () => {
  /** The used file has 100 KB, and the unused ones 20 KB each. */
  const document = buildDocument({
    clips: [buildClip()],
    audioFiles: [
      buildAudioFile({ id: 'audio-1', frames: 50_000 }),
      buildAudioFile({ id: 'audio-2', frames: 10_000 }),
      buildAudioFile({ id: 'audio-3', frames: 10_000 }),
    ],
  });

  it('asks first, with the count and the size', async () => {
    const services = await openSettings([document]);

    await pressControl('Delete unused audio');

    expect(screen.getByText('Delete 2 unused takes?')).toBeOnTheScreen();
    expect(screen.getByText(/40 KB.*leave the Takes list/)).toBeOnTheScreen();
    expect(services.fileStore.listPaths()).toHaveLength(3);
  });

  it('leaves the audio that clips use', async () => {
    await openSettings([document]);
    await pressControl('Delete unused audio');

    await pressControl('Delete');

    expect(screen.getByText('100 KB used')).toBeOnTheScreen();
    expect(screen.getByText('No unused audio')).toBeOnTheScreen();
  });
});

describe('About', () => {
  it('shows the version of the app config', async () => {
    await openSettings();

    await pressControl('About');

    expect(screen.getByText(`Version ${appConfig.expo.version}`)).toBeOnTheScreen();
  });

  it('shows FFmpeg with the text of its license', async () => {
    await openSettings();
    await pressControl('About');

    await pressControl('GNU LGPL 2.1');

    expect(screen.getByText('FFmpeg')).toBeOnTheScreen();
    expect(screen.getByText('GNU LESSER GENERAL PUBLIC LICENSE')).toBeOnTheScreen();
  });
});
