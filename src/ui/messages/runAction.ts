import { TaskCancelledError } from '../../engine/longTask';
import { showToast } from '../toast/showToast';
import { describeError } from './describeError';

/** Runs a synchronous or asynchronous `action` at once, and shows its failure in a toast. */
export function runAction(action: () => unknown): void {
  try {
    Promise.resolve(action()).catch(showErrorToast);
  } catch (error) {
    showErrorToast(error);
  }
}

/** A task that the user cancelled is not a failure. */
export function showErrorToast(error: unknown): void {
  if (error instanceof TaskCancelledError) return;
  showToast({ message: describeError(error), isError: true });
}
