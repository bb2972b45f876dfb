import { EventEmitter } from 'node:events';

import { createFakeAppState } from '../../test/libraries/fakeAppState';
import { createAudioSession } from './audioSession';
import { createClock } from './clock';

/** Like the library on Android, the manager reports no current output and no route change. */
function createFixture() {
  const system = new EventEmitter();
  const availableOutputs = [{ category: 'Built-in Speaker' }];
  const audioManager = {
    setAudioSessionOptions: jest.fn(),
    setAudioSessionActivity: jest.fn(),
    observeAudioInterruptions: jest.fn(),
    requestRecordingPermissions: jest.fn(),
    getDevicesInfo: async () => ({ availableOutputs, currentOutputs: [] }),
    addSystemEventListener(eventName, listener) {
      system.on(eventName, listener);
      return { remove: () => system.off(eventName, listener) };
    },
  };
  const appState = createFakeAppState();
  const session = createAudioSession({ audioManager, appState, clock: createClock() });
  const events = [];
  session.subscribe((event) => events.push(event));
  return { session, events, system, availableOutputs, audioManager, appState };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('configures iOS to record with the speaker or with full-quality Bluetooth', async () => {
  const { session, audioManager } = createFixture();

  await session.activateSession();

  expect(audioManager.setAudioSessionOptions).toHaveBeenCalledWith(
    expect.objectContaining({
      iosCategory: 'playAndRecord',
      iosMode: 'default',
      iosOptions: ['defaultToSpeaker', 'allowBluetoothA2DP'],
    }),
  );
});

it('does not tell other apps on iOS to resume their audio', async () => {
  const { session, audioManager } = createFixture();

  await session.activateSession();

  expect(audioManager.setAudioSessionOptions).toHaveBeenCalledWith(
    expect.objectContaining({ iosNotifyOthersOnDeactivation: false }),
  );
});

it('requests audio focus at every activation and abandons it on deactivation', async () => {
  const { session, audioManager } = createFixture();

  await session.activateSession();
  await session.activateSession();
  await session.deactivateSession();

  expect(audioManager.observeAudioInterruptions.mock.calls).toEqual([[true], [true], [false]]);
});

it('rejects with audioOutputUnavailable when the system refuses activation', async () => {
  const { session, audioManager } = createFixture();
  audioManager.setAudioSessionActivity.mockRejectedValue(new Error('Insufficient priority'));

  const result = session.activateSession();

  await expect(result).rejects.toMatchObject({ failure: { code: 'audioOutputUnavailable' } });
});

it.each([
  ['interruption', { type: 'began' }, ['interruption']],
  ['interruption', { type: 'ended' }, []],
  ['routeChange', { reason: 'OldDeviceUnavailable' }, ['routeChange']],
  ['routeChange', { reason: 'CategoryChange' }, []],
])('maps the system event %s %j to %j', async (eventName, payload, expectedEvents) => {
  const { session, events, system } = createFixture();
  await session.activateSession();

  system.emit(eventName, payload);

  expect(events).toEqual(expectedEvents);
});

it('reports an event once after repeated activation', async () => {
  const { session, events, system } = createFixture();
  await session.activateSession();
  await session.activateSession();

  system.emit('interruption', { type: 'began' });

  expect(events).toEqual(['interruption']);
});

it('reports one route change when headphones appear without a system event', async () => {
  const { session, events, availableOutputs } = createFixture();
  await session.activateSession();

  availableOutputs.push({ category: 'Wired Headphones' });
  await jest.advanceTimersByTimeAsync(1000);

  expect(events).toEqual(['routeChange']);
});

it('reports nothing after deactivation', async () => {
  const { session, events, system, availableOutputs } = createFixture();
  await session.activateSession();
  await session.deactivateSession();

  system.emit('interruption', { type: 'began' });
  availableOutputs.push({ category: 'Wired Headphones' });
  await jest.advanceTimersByTimeAsync(1000);

  expect(events).toEqual([]);
});

it('resolves a permission request only when the app is active again', async () => {
  const { session, audioManager, appState } = createFixture();
  audioManager.requestRecordingPermissions.mockResolvedValue('Granted');
  appState.setState('background');
  setTimeout(() => appState.setState('active'), 100);

  const stateAtResolution = session.requestMicrophonePermission().then(() => appState.currentState);
  await jest.advanceTimersByTimeAsync(100);

  expect(await stateAtResolution).toBe('active');
});

it.each([
  ['Granted', 'granted'],
  ['Denied', 'denied'],
  ['Undetermined', 'denied'],
])('maps the permission request result %s to %s', async (status, expectedPermission) => {
  const { session, audioManager } = createFixture();
  audioManager.requestRecordingPermissions.mockResolvedValue(status);

  expect(await session.requestMicrophonePermission()).toBe(expectedPermission);
});
