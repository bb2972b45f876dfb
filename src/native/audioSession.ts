import type { AppState } from 'react-native';
import type { AudioManager } from 'react-native-audio-api';

import { AppError } from '../domain/errors';
import type { OutputRoute } from '../domain/types';
import type { AudioSession, AudioSessionEvent } from '../services/audioSession';
import type { Clock } from '../services/system';
import { inferOutputRoute } from './inferOutputRoute';

interface AudioSessionOptions {
  audioManager: typeof AudioManager;
  appState: AppState;
  clock: Clock;
  openSystemSettings: () => Promise<void>;
}

const ROUTE_POLL_INTERVAL_MS = 250;
/** Activating the session and starting the recorder cause route changes with other reasons. */
const DEVICE_CHANGE_REASONS = new Set(['NewDeviceAvailable', 'OldDeviceUnavailable']);
const PERMISSION_BY_STATUS = {
  Granted: 'granted',
  Denied: 'denied',
  Undetermined: 'undetermined',
} as const;

function waitUntilActive(appState: AppState): Promise<void> {
  if (appState.currentState === 'active') return Promise.resolve();
  return new Promise((resolve) => {
    const subscription = appState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      subscription.remove();
      resolve();
    });
  });
}

export function createAudioSession(options: AudioSessionOptions): AudioSession {
  const { audioManager, appState, clock } = options;
  const listeners = new Set<(event: AudioSessionEvent) => void>();
  let stopObserving: (() => void) | null = null;

  async function getOutputRoute(): Promise<OutputRoute> {
    const { availableOutputs } = await audioManager.getDevicesInfo();
    return inferOutputRoute(availableOutputs);
  }

  /** Returns the function that stops observing. */
  function observeEvents(initialRoute: OutputRoute): () => void {
    let previousRoute = initialRoute;
    let isObserving = true;

    function emitEvent(event: AudioSessionEvent): void {
      if (isObserving) listeners.forEach((listener) => listener(event));
    }

    const interruptions = audioManager.addSystemEventListener('interruption', ({ type }) => {
      if (type === 'began') emitEvent('interruption');
    });
    const routeChanges = audioManager.addSystemEventListener('routeChange', ({ reason }) => {
      if (DEVICE_CHANGE_REASONS.has(reason)) emitEvent('routeChange');
    });
    // Android emits no route change. On iOS, polling detects an output chosen in Control Center.
    const stopPolling = clock.startInterval(async () => {
      const route = await getOutputRoute();
      if (route !== previousRoute) emitEvent('routeChange');
      previousRoute = route;
    }, ROUTE_POLL_INTERVAL_MS);

    return () => {
      isObserving = false;
      interruptions.remove();
      routeChanges.remove();
      stopPolling();
    };
  }

  async function activateSession(): Promise<void> {
    try {
      audioManager.setAudioSessionOptions({
        iosCategory: 'playAndRecord',
        iosMode: 'default',
        // allowBluetoothHFP would reduce both directions to telephone quality.
        iosOptions: ['defaultToSpeaker', 'allowBluetoothA2DP'],
        // By default, another app's music would resume between takes.
        iosNotifyOthersOnDeactivation: false,
      });
      // On Android, this call is the audio focus request.
      audioManager.observeAudioInterruptions(true);
      await audioManager.setAudioSessionActivity(true);
    } catch (cause) {
      const message = 'failed to activate the audio session';
      throw new AppError({ code: 'audioOutputUnavailable' }, message, { cause });
    }
    const route = await getOutputRoute();
    stopObserving?.();
    stopObserving = observeEvents(route);
  }

  async function deactivateSession(): Promise<void> {
    stopObserving?.();
    stopObserving = null;
    audioManager.observeAudioInterruptions(false);
    await audioManager.setAudioSessionActivity(false);
  }

  return {
    async getMicrophonePermission() {
      return PERMISSION_BY_STATUS[await audioManager.checkRecordingPermissions()];
    },
    async requestMicrophonePermission() {
      const status = await audioManager.requestRecordingPermissions();
      // Android reports `background` while its dialog is open, which would stop a take.
      await waitUntilActive(appState);
      return status === 'Granted' ? 'granted' : 'denied';
    },
    openSystemSettings: options.openSystemSettings,
    activateSession,
    deactivateSession,
    getOutputRoute,
    getPreferredSampleRate: () => audioManager.getDevicePreferredSampleRate(),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
