import { setImmediate } from 'node:timers/promises';
import type { Clock } from '../../src/services/system';

const START_DATE_MS = Date.parse('2027-01-08T12:00:00.000Z');

export interface FakeClock extends Clock {
  /** Runs `callback` on the simulated JavaScript thread, at `dueSeconds` or after a stall. */
  scheduleTask(dueSeconds: number, callback: () => void): void;
  /** Runs the tasks that become due, and lets their promises settle after each one. */
  advanceTime(durationSeconds: number): Promise<void>;
  /** Advances time until `promise` has settled, and returns it. */
  advanceUntilSettled<Result>(promise: Promise<Result>): Promise<Result>;
  /** Lets time pass without running a task, as a blocked JavaScript thread does. */
  stallThread(durationSeconds: number): void;
  /** `getFireSeconds` returns when a timer that is due at `dueSeconds` fires. Initially on time. */
  setTimerModel(getFireSeconds: (dueSeconds: number) => number): void;
  /** Holds back timers, but not input callbacks, as Android does in the background. */
  suspendTimers(): void;
  resumeTimers(): void;
  /** Drops every task, as the end of the process does. */
  clearTasks(): void;
}

/** Virtual time, independent of Jest's timers. */
export function createFakeClock(): FakeClock {
  let nowSeconds = 0;
  let tasks: { dueSeconds: number; callback: () => void }[] = [];
  let getTimerFireSeconds = (dueSeconds: number) => dueSeconds;
  /** Null unless timers are suspended. */
  let overdueTimers: (() => void)[] | null = null;

  function scheduleTask(dueSeconds: number, callback: () => void) {
    tasks.push({ dueSeconds, callback });
    tasks.sort((first, second) => first.dueSeconds - second.dueSeconds);
  }

  function scheduleTimer(durationMs: number, callback: () => void) {
    scheduleTask(getTimerFireSeconds(nowSeconds + durationMs / 1000), () => {
      if (overdueTimers) overdueTimers.push(callback);
      else callback();
    });
  }

  function startInterval(callback: () => void, intervalMs: number) {
    let isActive = true;
    function scheduleNextCall() {
      scheduleTimer(intervalMs, () => {
        if (!isActive) return;
        scheduleNextCall();
        callback();
      });
    }
    scheduleNextCall();
    return () => {
      isActive = false;
    };
  }

  async function advanceTime(durationSeconds: number) {
    const endSeconds = nowSeconds + durationSeconds;
    await setImmediate();
    while (tasks.length > 0 && tasks[0].dueSeconds <= endSeconds) {
      const [task] = tasks.splice(0, 1);
      nowSeconds = Math.max(nowSeconds, task.dueSeconds);
      task.callback();
      await setImmediate();
    }
    nowSeconds = Math.max(nowSeconds, endSeconds);
  }

  async function advanceUntilSettled<Result>(promise: Promise<Result>) {
    let isSettled = false;
    void Promise.allSettled([promise]).then(() => (isSettled = true));
    await setImmediate();
    while (!isSettled) await advanceTime(0.005);
    return promise;
  }

  return {
    getMonotonicSeconds: () => nowSeconds,
    getCurrentDate: () => new Date(START_DATE_MS + nowSeconds * 1000),
    startInterval,
    waitForMs: (durationMs) => new Promise((resolve) => scheduleTimer(durationMs, resolve)),
    yieldToEventLoop: () => Promise.resolve(),
    scheduleTask,
    advanceTime,
    advanceUntilSettled,
    stallThread(durationSeconds) {
      nowSeconds += durationSeconds;
    },
    setTimerModel(getFireSeconds) {
      getTimerFireSeconds = getFireSeconds;
    },
    suspendTimers() {
      overdueTimers ??= [];
    },
    resumeTimers() {
      overdueTimers?.forEach((callback) => scheduleTask(nowSeconds, callback));
      overdueTimers = null;
    },
    clearTasks() {
      tasks = [];
      overdueTimers = null;
    },
  };
}
