import { useState } from 'react';
import { TaskCancelledError, type TaskControl } from '../../engine/longTask';
import { useOverlay } from '../components/useOverlay';
import { useTask } from '../hooks/useTask';
import { showToast } from '../toast/showToast';

type TaskDialogState =
  { status: 'hidden' | 'running' | 'cancelling' } | { status: 'failed'; error: unknown };

export type TaskDialogController = ReturnType<typeof useTaskDialog>;

/** The state of a `TaskDialog`. */
export function useTaskDialog(onClose: () => void) {
  const overlay = useOverlay(onClose);
  const { progress, runTask, cancelTask } = useTask();
  const [state, setState] = useState<TaskDialogState>({ status: 'hidden' });

  // The progress bar keeps its last value while the dialog closes.
  const [lastProgress, setLastProgress] = useState(0);
  if (progress !== null && progress !== lastProgress) setLastProgress(progress);

  function showFailure(error: unknown) {
    setState({ status: 'failed', error });
  }

  /** The dialog stays until the task has cleaned up. */
  function requestCancellation() {
    setState({ status: 'cancelling' });
    cancelTask();
  }

  /** `task` resolves to the message of the toast that follows the dialog. Never rejects. */
  async function startTask(task: (control: TaskControl) => Promise<string>) {
    setState({ status: 'running' });
    try {
      const message = await runTask(task);
      setLastProgress(1);
      overlay.closeAndRun(() => showToast({ message }));
    } catch (error) {
      if (error instanceof TaskCancelledError) overlay.close();
      else showFailure(error);
    }
  }

  return { overlay, state, progress: lastProgress, startTask, requestCancellation, showFailure };
}
