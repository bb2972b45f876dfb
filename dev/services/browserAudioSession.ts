import type { AudioSession } from '../../src/services/audioSession';
import { openMicrophoneTrack } from './microphoneInput';

export function createBrowserAudioSession({ isLoopback }: { isLoopback: boolean }): AudioSession {
  let isPermissionGranted = isLoopback;

  return {
    async getMicrophonePermission() {
      if (isPermissionGranted) return 'granted';
      const { state } = await navigator.permissions.query({ name: 'microphone' });
      return state === 'prompt' ? 'undetermined' : state;
    },
    async requestMicrophonePermission() {
      try {
        if (!isPermissionGranted) (await openMicrophoneTrack()).stop();
      } catch (error) {
        // The input reports any other failure, such as a missing microphone, when it opens.
        if (error instanceof DOMException && error.name === 'NotAllowedError') return 'denied';
      }
      isPermissionGranted = true;
      return 'granted';
    },
    async openSystemSettings() {
      window.alert("Allow the microphone in your browser's site settings.");
    },
    // A browser has no audio focus and does not report its output route.
    activateSession: async () => {},
    deactivateSession: async () => {},
    subscribe: () => () => {},
    getOutputRoute: async () => 'speaker',
    getPreferredSampleRate: () => 48000,
  };
}
