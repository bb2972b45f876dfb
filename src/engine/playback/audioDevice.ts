import { Mutex } from 'async-mutex';
import type { AudioSessionEvent } from '../../services/audioSession';
import type { Services } from '../../services/services';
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
  /** Serializes the starts and stops of all clients. */
  runExclusive<Result>(operation: () => Promise<Result> | Result): Promise<Result>;
  /** Call inside `runExclusive`. Interrupts the current client first. */
  acquireOutput(client: AudioClient, sampleRate: number): Promise<void>;
  /** Call inside `runExclusive`. Does nothing unless `client` is the current client. */
  releaseOutput(client: AudioClient): void;
}

export function createAudioDevice(
  { appLifecycle, audioOutput, audioSession, clock, keepAwake }: Services,
  reportError: (error: unknown) => void,
): AudioDevice {
  const mutex = new Mutex();
  let lease: { client: AudioClient; disposers: (() => void)[] } | null = null;
  let leaseCount = 0;

  /** Queues `operation`, and skips it if another lease has started in the meantime. */
  function queueForLease(leaseNumber: number, operation: () => Promise<void>) {
    mutex
      .runExclusive(() => (leaseNumber === leaseCount ? operation() : undefined))
      .catch(reportError);
  }

  async function closeOutput() {
    await audioOutput.close();
    await audioSession.deactivate();
  }

  function interruptClient(reason: InterruptionReason) {
    queueForLease(leaseCount, async () => {
      await lease?.client.onInterrupt(reason);
      await closeOutput();
    });
  }

  function startTicks(client: AudioClient) {
    const hasStalled = createStallDetector();
    return clock.startInterval(() => {
      if (hasStalled(audioOutput.getCurrentFrame())) interruptClient('clockStalled');
      client.onTick();
    }, TICK_INTERVAL_MS);
  }

  function releaseOutput(client: AudioClient) {
    if (lease?.client !== client) return;
    lease.disposers.forEach((dispose) => dispose());
    lease = null;
    keepAwake.setEnabled(false);
    const leaseNumber = leaseCount;
    void clock.waitForMs(IDLE_TIMEOUT_MS).then(() => queueForLease(leaseNumber, closeOutput));
  }

  async function acquireOutput(client: AudioClient, sampleRate: number) {
    await lease?.client.onInterrupt('preempted');
    const disposers = [
      audioSession.subscribe(interruptClient),
      appLifecycle.subscribe((state) => {
        if (state === 'background') interruptClient('background');
      }),
    ];
    lease = { client, disposers };
    leaseCount += 1;
    try {
      await audioSession.activate();
      await audioOutput.open(sampleRate);
    } catch (error) {
      releaseOutput(client);
      throw error;
    }
    disposers.push(startTicks(client));
    keepAwake.setEnabled(true);
  }

  return {
    runExclusive: (operation) => mutex.runExclusive(operation),
    acquireOutput,
    releaseOutput,
  };
}
