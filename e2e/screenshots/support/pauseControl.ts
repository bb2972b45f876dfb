declare global {
  interface Window {
    setAppPaused(isPaused: boolean): Promise<void>;
    /** Delays each call to the file store. */
    fileStoreDelayMs: number;
  }
}

/**
 * Runs in the page, before the app. A pause stops the audio clocks, the intervals, the file store
 * and the toast's timeout, so that a transient state lasts. Layout and animations continue.
 */
export function installPauseControl(): void {
  const MIN_PAUSED_TIMEOUT_MS = 1000;
  const { setInterval, setTimeout } = window;
  const openContexts = new Set<AudioContext>();
  let isPaused = false;
  let fileStoreQueue = Promise.resolve();

  async function waitUntilResumed(delayMs = 0) {
    if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
    if (isPaused) await waitUntilResumed(50);
  }

  Object.assign(window, {
    fileStoreDelayMs: 0,
    async setAppPaused(isNowPaused: boolean) {
      // The intervals must never run against a stopped clock, which the app treats as a stall.
      isPaused = true;
      for (const context of openContexts) {
        await (isNowPaused ? context.suspend() : context.resume());
      }
      isPaused = isNowPaused;
    },
    setInterval: (callback: () => void, intervalMs: number) =>
      setInterval(() => isPaused || callback(), intervalMs),
    setTimeout: (callback: () => void, delayMs = 0) =>
      delayMs < MIN_PAUSED_TIMEOUT_MS
        ? setTimeout(callback, delayMs)
        : setTimeout(() => waitUntilResumed().then(callback), delayMs),
    AudioContext: class extends AudioContext {
      constructor(options?: AudioContextOptions) {
        super(options);
        openContexts.add(this);
      }
      override close() {
        openContexts.delete(this);
        return super.close();
      }
    },
    Worker: class extends Worker {
      override postMessage(message: unknown) {
        fileStoreQueue = fileStoreQueue
          .then(() => waitUntilResumed(window.fileStoreDelayMs))
          .then(() => super.postMessage(message));
      }
    },
  });
}
