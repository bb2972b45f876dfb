import { useState } from 'react';
import { restoreBackup } from '../../engine/backup/restoreBackup';
import type { PickedFile } from '../../services/filePicker';
import { useEngine } from '../hooks/useEngine';
import { useMountEffect } from '../hooks/useMountEffect';
import { TaskDialog } from '../overlays/TaskDialog';
import { useTaskDialog } from '../overlays/useTaskDialog';
import { describeProjects } from './describeProjects';

/** Opens the file picker when it mounts, and restores the picked backup. */
export function RestoreFlow({ onClose }: { onClose: () => void }) {
  const engine = useEngine();
  const dialog = useTaskDialog(onClose);
  const [fileName, setFileName] = useState('');

  function restoreFile(file: PickedFile | null) {
    if (!file) return dialog.overlay.close();
    setFileName(file.name);
    void dialog.startTask(async (control) => {
      const projectIds = await restoreBackup(engine, file, control);
      return `Restored ${describeProjects(engine.projectList, projectIds)}`;
    });
  }

  function pickBackup() {
    engine.services.filePicker.pickFile('zip').then(restoreFile, dialog.showFailure);
  }

  useMountEffect(pickBackup);

  return (
    <TaskDialog
      dialog={dialog}
      title="Restoring"
      subject={fileName}
      failureTitle="Couldn't restore"
      retryLabel="Pick a file"
      onRetry={pickBackup}
    />
  );
}
