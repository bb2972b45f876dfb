import type { Clock } from '../services/system';

function waitForMs(durationMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

export function createClock(): Clock {
  return {
    getMonotonicSeconds: () => performance.now() / 1000,
    getCurrentDate: () => new Date(),
    startInterval(callback, intervalMs) {
      const intervalId = setInterval(callback, intervalMs);
      return () => clearInterval(intervalId);
    },
    waitForMs,
    // React Native's setImmediate is a microtask, so it would not let events run.
    yieldToEventLoop: () => waitForMs(0),
  };
}
