import { useState } from 'react';
import type { AudioFile } from '../../../domain/types';
import { analyzeTake, type TakeAnalysis } from '../../../engine/freeTake/analyzeTake';
import { useEngine } from '../../hooks/useEngine';
import { useMountEffect } from '../../hooks/useMountEffect';
import { useTask } from '../../hooks/useTask';
import { showErrorToast } from '../../messages/runAction';
import { useEditorSession } from '../session/useEditorSession';

/** Analyzes the take once, on mount. `analysis` is null until then, and after a failure. */
export function useTakeAnalysis(audioFile: AudioFile, onFailure: () => void) {
  const engine = useEngine();
  const { editor } = useEditorSession();
  const { progress, runTask } = useTask();
  const [analysis, setAnalysis] = useState<TakeAnalysis | null>(null);

  useMountEffect(() => {
    runTask((control) => analyzeTake(engine, audioFile, editor.getPeaks(audioFile.id), control))
      .then(setAnalysis)
      .catch((error: unknown) => {
        showErrorToast(error);
        onFailure();
      });
  });

  return { analysis, progress: progress ?? 0 };
}
