import type { OutputRoute } from '../domain/types';

export type MicrophonePermission = 'granted' | 'denied' | 'undetermined';

/** `interruption` is a call or the loss of audio focus. */
export type AudioSessionEvent = 'interruption' | 'routeChange';

export interface AudioSession {
  /** Android reports a permanent denial as `undetermined`. */
  getMicrophonePermission(): Promise<MicrophonePermission>;
  /** Shows the system prompt. Resolves when the app is in the foreground again. */
  requestMicrophonePermission(): Promise<'granted' | 'denied'>;
  openSystemSettings(): Promise<void>;
  /** Requests audio focus. Called at every start. Rejects with `audioOutputUnavailable`. */
  activateSession(): Promise<void>;
  deactivateSession(): Promise<void>;
  getOutputRoute(): Promise<OutputRoute>;
  getPreferredSampleRate(): number;
  /** Events are delivered only while the session is active. Returns the unsubscribe function. */
  subscribe(listener: (event: AudioSessionEvent) => void): () => void;
}
