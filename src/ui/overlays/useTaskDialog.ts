import { useState } from 'react';
import { TaskCancelledError, type TaskControl } from '../../engine/longTask';
import { useTask } from '../hooks/useTask';
import { showToast } from '../toast/showToast';
import { useOverlay } from './useOverlay';

type TaskDialogState =
  { status: 'hidden' | 'running' | 'cancelling' | 'done' } | { status: 'failed'; error: unknown };

export type TaskDialogController = ReturnType<typeof useTaskDialog>;

export function useTaskDialog(onClose: () => void) {
  const overlay = useOverlay(onClose);
  const { progress, runTask, cancelTask } = useTask();
  const [state, setState] = useState<TaskDialogState>({ status: 'hidden' });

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
      setState({ status: 'done' });
      overlay.closeAndRun(() => showToast({ message }));
    } catch (error) {
      if (error instanceof TaskCancelledError) overlay.close();
      else showFailure(error);
    }
  }

  return { overlay, state, progress, startTask, requestCancellation, showFailure };
}
