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
    // Waits for the next display frame. setImmediate is a microtask in React Native, and a chain
    // of idle callbacks would block the timers on iOS.
    yieldToEventLoop: () => waitForMs(0),
  };
}
