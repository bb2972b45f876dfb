import type { OutputRoute } from '../../src/domain/types';
import type {
  AudioSession,
  AudioSessionEvent,
  MicrophonePermission,
} from '../../src/services/audioSession';
import { createFakeEventSource } from './fakeEventSource';

interface FakeAudioSession extends AudioSession {
  permission: MicrophonePermission;
  /** The user's answer to the system prompt. */
  promptAnswer: 'granted' | 'denied';
  route: OutputRoute;
  systemSettingsOpenCount: number;
  emitEvent(event: AudioSessionEvent): void;
}

export function createFakeAudioSession(): FakeAudioSession {
  const session: FakeAudioSession = {
    ...createFakeEventSource<AudioSessionEvent>(),
    permission: 'granted',
    promptAnswer: 'granted',
    route: 'speaker',
    systemSettingsOpenCount: 0,
    getMicrophonePermission: async () => session.permission,
    async requestMicrophonePermission() {
      if (session.permission === 'undetermined') session.permission = session.promptAnswer;
      return session.permission;
    },
    async openSystemSettings() {
      session.systemSettingsOpenCount += 1;
    },
    activateSession: () => Promise.resolve(),
    deactivateSession: () => Promise.resolve(),
    getOutputRoute: async () => session.route,
    getPreferredSampleRate: () => 48_000,
  };
  return session;
}
