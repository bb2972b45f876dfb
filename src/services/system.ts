import type { FilePath } from './fileStore';

export interface ShareSheet {
  /** Resolves when the sheet closes, also when the user cancels. */
  shareFile(path: FilePath, mimeType: string): Promise<void>;
}

export type HapticEffect = 'lift' | 'snap' | 'tap';

export interface Haptics {
  playEffect(effect: HapticEffect): void;
}

export interface KeepAwake {
  /** The screen stays on while any lock is held. Returns the function that releases this one. */
  acquireLock(): () => void;
}

export type LifecycleState = 'active' | 'background';

export interface AppLifecycle {
  /** iOS's `inactive` state is not reported. Returns the unsubscribe function. */
  subscribe(listener: (state: LifecycleState) => void): () => void;
}

export interface Clock {
  getMonotonicSeconds(): number;
  getCurrentDate(): Date;
  /** Returns the function that stops the interval. */
  startInterval(callback: () => void, intervalMs: number): () => void;
  waitForMs(durationMs: number): Promise<void>;
  /** Lets input events and rendering run during a long task. */
  yieldToEventLoop(): Promise<void>;
}
