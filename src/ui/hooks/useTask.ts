import { useCallback, useEffect, useRef, useState } from 'react';
import { TaskCancelledError, type TaskControl } from '../../engine/longTask';
import { useEngine } from './useEngine';

/** Runs one long task at a time. Starting another, or unmounting, cancels it. */
export function useTask() {
  const { clock } = useEngine().services;
  /** Null while no task runs. */
  const [progress, setProgress] = useState<number | null>(null);
  const controllerRef = useRef<AbortController>(null);

  const cancelTask = useCallback(() => controllerRef.current?.abort(), []);
  useEffect(() => cancelTask, [cancelTask]);

  /** Settles as `task` does, so it rejects with `TaskCancelledError` after a cancellation. */
  const runTask = useCallback(
    async <Result>(task: (control: TaskControl) => Promise<Result>): Promise<Result> => {
      cancelTask();
      const controller = new AbortController();
      controllerRef.current = controller;
      function updateProgress(value: number | null) {
        if (controllerRef.current === controller) setProgress(value);
      }

      updateProgress(0);
      try {
        // The first render of the progress and the first slice of work must not block input together.
        await clock.yieldToEventLoop();
        if (controller.signal.aborted) throw new TaskCancelledError();
        return await task({ signal: controller.signal, onProgress: updateProgress });
      } finally {
        updateProgress(null);
      }
    },
    [cancelTask, clock],
  );

  return { progress, runTask, cancelTask };
}
