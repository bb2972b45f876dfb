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

function showErrorToast(error: unknown): void {
  showToast({ message: describeError(error), isError: true });
}
