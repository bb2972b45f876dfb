import type { Page } from '@playwright/test';
import { encodeSamples } from './instruments';

/** Makes a long task slow enough to show its progress. */
export function setFileStoreDelay(page: Page, delayMs: number): Promise<number> {
  return page.evaluate((value) => (window.fileStoreDelayMs = value), delayMs);
}

export function exhaustStorage(page: Page): Promise<void> {
  return page.workers()[0].evaluate(() => {
    navigator.storage.estimate = async () => ({ quota: 0, usage: 0 });
  });
}

export function failFileAccess(page: Page): Promise<void> {
  return page.workers()[0].evaluate(() => {
    navigator.storage.getDirectory = () => Promise.reject(new Error('injected file store failure'));
  });
}

/** From the next load until the result is disposed, writing a take's peaks column throws. */
export function failTakeSaves(page: Page) {
  return page.addInitScript(() => {
    const { stringify } = JSON;
    JSON.stringify = (value: unknown) => {
      const isPeaks = Array.isArray(value) && typeof value[0] === 'number';
      if (isPeaks) throw new Error('injected database failure');
      return stringify(value);
    };
  });
}

export function failMicrophone(page: Page, errorName: string): Promise<void> {
  return page.evaluate((name) => {
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new DOMException('injected', name));
  }, errorName);
}

/** The microphone plays `samples` in a loop, from their start each time it opens. */
export function setMicrophoneSignal(page: Page, samples: Float32Array): Promise<void> {
  return page.evaluate(async (wavBytes) => {
    const decoder = new OfflineAudioContext({ length: 1, sampleRate: 48_000 });
    const buffer = await decoder.decodeAudioData(wavBytes.slice().buffer);
    Object.assign(AudioContext.prototype, {
      createMediaStreamSource(this: AudioContext) {
        const source = new AudioBufferSourceNode(this, { buffer, loop: true });
        source.start();
        return source;
      },
    });
  }, encodeSamples(samples));
}

/** The loopback input starts `delayMs` late, and is `stepMs` later after each half second. */
export function setLoopbackDelay(page: Page, delayMs: number, stepMs = 0): Promise<void> {
  const delaysSeconds = Array.from({ length: 20 }, (_, index) => (delayMs + index * stepMs) / 1000);
  return page.evaluate((values) => {
    window.DelayNode = class extends DelayNode {
      constructor(context: BaseAudioContext) {
        super(context);
        values.forEach((seconds, index) => this.delayTime.setValueAtTime(seconds, index / 2));
      }
    };
  }, delaysSeconds);
}

/** Sends the app to the background and returns to it. */
export function interruptApp(page: Page): Promise<void> {
  return page.evaluate(() => {
    for (const value of ['hidden', 'visible']) {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }
  });
}
