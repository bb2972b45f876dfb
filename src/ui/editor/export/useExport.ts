import { useState } from 'react';
import type { ExportOptions } from '../../../engine/export/exportOptions';
import { exportProject, type ExportResult } from '../../../engine/export/exportProject';
import { TaskCancelledError } from '../../../engine/longTask';
import { useEngine } from '../../hooks/useEngine';
import { useTask } from '../../hooks/useTask';
import { trackColors } from '../../theme/theme';
import { useEditorSession } from '../session/useEditorSession';

export type ExportState =
  | { status: 'idle' }
  | { status: 'rendering'; progress: number }
  | { status: 'clipped'; result: ExportResult; loweredGain: number }
  | { status: 'failed'; error: unknown; gain: number };

const IDLE_STATE: ExportState = { status: 'idle' };

/** `onExported` receives a result that did not clip. */
export function useExport(onExported: (result: ExportResult) => void) {
  const { services } = useEngine();
  const { editor } = useEditorSession();
  const { progress, runTask, cancelTask } = useTask();
  const [settledState, setSettledState] = useState<ExportState>(IDLE_STATE);

  async function startExport(options: ExportOptions, gain = 1) {
    const request = { ...options, document: editor.store.getState().document, gain, trackColors };
    try {
      const result = await runTask((control) => exportProject(services, request, control));
      const { loweredGain } = result;
      if (loweredGain !== null) return setSettledState({ status: 'clipped', result, loweredGain });
      // The full progress bar stays while the sheet closes.
      setSettledState({ status: 'rendering', progress: 1 });
      onExported(result);
    } catch (error) {
      const isCancelled = error instanceof TaskCancelledError;
      setSettledState(isCancelled ? IDLE_STATE : { status: 'failed', error, gain });
    }
  }

  const state: ExportState = progress === null ? settledState : { status: 'rendering', progress };
  return {
    state,
    startExport,
    cancelExport: cancelTask,
    resetExport: () => setSettledState(IDLE_STATE),
  };
}
