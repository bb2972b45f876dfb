import { Mutex } from 'async-mutex';
import type { AudioSessionEvent } from '../../services/audioSession';
import type { Services } from '../../services/services';
import { createDeferred } from '../deferred';
import { createStallDetector, TICK_INTERVAL_MS } from './stallDetector';

/** The output stays open this long after a stop: its last fade plays, and a restart is instant. */
const IDLE_TIMEOUT_MS = 2000;

/** `preempted` means that another client of this app has started. */
export type InterruptionReason = AudioSessionEvent | 'background' | 'clockStalled' | 'preempted';

export interface AudioClient {
  onTick(): void;
  /** Runs inside `runExclusive`. Must stop the client and call `releaseOutput`. */
  onInterrupt(reason: InterruptionReason): Promise<void> | void;
}

/** Gives the audio session and the output to one client at a time. */
export interface AudioDevice {
  /** Serializes the starts and stops of all clients, in the order of their calls. */
  runExclusive<Result>(operation: () => Promise<Result> | Result): Promise<Result>;
  /** Call inside `runExclusive`. Interrupts the current client first. */
  acquireOutput(client: AudioClient, sampleRate: number): Promise<void>;
  /** Call inside `runExclusive`. Does nothing unless `client` is the current client. */
  releaseOutput(client: AudioClient): void;
  /**
   * Resolves as soon as the system interrupts, before `onInterrupt` can run. A wait inside
   * `runExclusive` must race it: the input may have ended, and Android stops timers in the background.
   */
  waitForInterruption(): Promise<InterruptionReason>;
}

export function createAudioDevice(
  { appLifecycle, audioOutput, audioSession, clock, keepAwake }: Services,
  reportError: (error: unknown) => void,
): AudioDevice {
  const mutex = new Mutex();
  let lease: { client: AudioClient; stopTicks(): void; releaseWakeLock(): void } | null = null;
  let leaseCount = 0;
  let interruption = createDeferred<InterruptionReason>();
  /** Null while the output is closed. */
  let unsubscribeFromSystem: (() => void) | null = null;

  function queueOperation(operation: () => Promise<void>) {
    mutex.runExclusive(operation).catch(reportError);
  }

  function handleInterruption(reason: InterruptionReason) {
    interruption.resolve(reason);
    queueOperation(async () => {
      try {
        await lease?.client.onInterrupt(reason);
      } finally {
        interruption = createDeferred();
        await closeOutput();
      }
    });
  }

  function subscribeToSystem() {
    const unsubscribeFromSession = audioSession.subscribe(handleInterruption);
    const unsubscribeFromLifecycle = appLifecycle.subscribe((state) => {
      if (state === 'background') handleInterruption('background');
    });
    return () => {
      unsubscribeFromSession();
      unsubscribeFromLifecycle();
    };
  }

  async function openOutput(sampleRate: number) {
    unsubscribeFromSystem ??= subscribeToSystem();
    try {
      await audioSession.activateSession();
      await audioOutput.openStream(sampleRate);
    } catch (error) {
      await Promise.allSettled([closeOutput()]);
      throw error;
    }
  }

  async function closeOutput() {
    if (!unsubscribeFromSystem) return;
    unsubscribeFromSystem();
    unsubscribeFromSystem = null;
    await audioOutput.closeStream();
    await audioSession.deactivateSession();
  }

  async function acquireOutput(client: AudioClient, sampleRate: number) {
    await lease?.client.onInterrupt('preempted');
    await openOutput(sampleRate);
    const hasStalled = createStallDetector();
    const stopTicks = clock.startInterval(() => {
      if (hasStalled(audioOutput.getCurrentFrame())) handleInterruption('clockStalled');
      client.onTick();
    }, TICK_INTERVAL_MS);
    lease = { client, stopTicks, releaseWakeLock: keepAwake.acquireLock() };
    leaseCount += 1;
  }

  function releaseOutput(client: AudioClient) {
    if (lease?.client !== client) return;
    lease.stopTicks();
    lease.releaseWakeLock();
    lease = null;

    const leaseCountAtRelease = leaseCount;
    async function closeOutputIfIdle() {
      if (leaseCount === leaseCountAtRelease) await closeOutput();
    }
    void clock.waitForMs(IDLE_TIMEOUT_MS).then(() => queueOperation(closeOutputIfIdle));
  }

  return {
    runExclusive: (operation) => mutex.runExclusive(operation),
    acquireOutput,
    releaseOutput,
    waitForInterruption: () => interruption.promise,
  };
}
