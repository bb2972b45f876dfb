import type { Steps } from '../audio/steps';
import type { Clock } from '../services/system';

const MAX_SLICE_SECONDS = 0.04;

export interface TaskControl {
  signal: AbortSignal;
  /** Receives values from 0 to 1. */
  onProgress(progress: number): void;
}

export class TaskCancelledError extends Error {
  constructor() {
    super('task was cancelled through its AbortSignal');
    this.name = 'TaskCancelledError';
  }
}

/** Rejects with `TaskCancelledError` once the task has been cancelled. */
export type ReportProgress = (progress: number) => Promise<void>;

/** A long task awaits the result after each block of work, which keeps the screen responsive. */
export function createProgressReporter(clock: Clock, control?: TaskControl): ReportProgress {
  let sliceStartSeconds = clock.getMonotonicSeconds();
  return async (progress) => {
    if (clock.getMonotonicSeconds() - sliceStartSeconds >= MAX_SLICE_SECONDS) {
      control?.onProgress(progress);
      await clock.yieldToEventLoop();
      sliceStartSeconds = clock.getMonotonicSeconds();
    }
    if (control?.signal.aborted) throw new TaskCancelledError();
  };
}

export async function runStepsWithProgress<Result>(
  steps: Steps<Result>,
  reportProgress: ReportProgress,
): Promise<Result> {
  let step = steps.next();
  while (!step.done) {
    await reportProgress(step.value);
    step = steps.next();
  }
  return step.value;
}
