import { TaskCancelledError } from './longTask';

/** Stops waiting for an `operation` that cannot be cancelled. Its late result is ignored. */
export function rejectOnAbort<Result>(
  operation: Promise<Result>,
  signal: AbortSignal,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const handleAbort = () => reject(new TaskCancelledError());
    if (signal.aborted) handleAbort();
    signal.addEventListener('abort', handleAbort);
    operation.finally(() => signal.removeEventListener('abort', handleAbort)).then(resolve, reject);
  });
}
