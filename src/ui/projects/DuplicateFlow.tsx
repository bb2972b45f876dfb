import { useEffect, useEffectEvent, useState } from 'react';
import type { ProjectSummary } from '../../domain/types';
import { duplicateProject } from '../../engine/projects/duplicateProject';
import { Button } from '../components/Button';
import { Dialog } from '../components/Dialog';
import { ProgressBar } from '../components/ProgressBar';
import { useOverlay } from '../components/useOverlay';
import { useEngine } from '../hooks/useEngine';
import { useTask } from '../hooks/useTask';
import { showErrorToast } from '../messages/runAction';
import { showToast } from '../toast/showToast';

/** Most copies finish sooner, and a dialog would only flash. */
const DIALOG_DELAY_MS = 300;

interface DuplicateFlowProps {
  project: ProjectSummary;
  onClose: () => void;
}

/** Duplicates `project` when it mounts. */
export function DuplicateFlow({ project, onClose }: DuplicateFlowProps) {
  const engine = useEngine();
  const overlay = useOverlay(onClose);
  const { progress, runTask, cancelTask } = useTask();
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  const startDuplication = useEffectEvent(() => {
    runTask((control) => duplicateProject(engine, project.id, control))
      .then((copy) => showToast({ message: `Created “${copy.name}”` }), showErrorToast)
      .finally(overlay.close);
  });
  useEffect(() => startDuplication(), []);

  useEffect(() => {
    if (overlay.isClosing) return cancelTask();
    const timeoutId = setTimeout(() => setIsDialogVisible(true), DIALOG_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [cancelTask, overlay.isClosing]);

  if (!isDialogVisible) return null;
  return (
    <Dialog
      overlay={overlay}
      title={`Duplicating “${project.name}”`}
      canBackdropDismiss={false}
      footer={<Button variant="secondary" label="Cancel" onPress={overlay.close} />}
    >
      <ProgressBar label="Duplicating" progress={progress ?? 1} />
    </Dialog>
  );
}
