import { backUpProjects } from '../../engine/backup/backUpProjects';
import { formatNames } from '../format/formatNames';
import { useEngine } from '../hooks/useEngine';
import { useMountEffect } from '../hooks/useMountEffect';
import { TaskDialog } from '../overlays/TaskDialog';
import { useTaskDialog } from '../overlays/useTaskDialog';
import { describeProjects } from './describeProjects';

interface BackupFlowProps {
  /** At least one. */
  projectIds: string[];
  onClose: () => void;
}

/** Writes the backup when it mounts, then asks where to save it. */
export function BackupFlow({ projectIds, onClose }: BackupFlowProps) {
  const engine = useEngine();
  const dialog = useTaskDialog(onClose);
  const subject = describeProjects(engine.projectList, projectIds);

  function startBackup() {
    void dialog.startTask(async (control) => {
      const { status, missingAudioNames } = await backUpProjects(engine, projectIds, control);
      if (status === 'cancelled') return "The backup wasn't saved";
      if (missingAudioNames.length === 0) return `Backed up ${subject}`;
      return `Backed up ${subject}. Missing audio: ${formatNames(missingAudioNames)}.`;
    });
  }

  useMountEffect(startBackup);

  return (
    <TaskDialog
      dialog={dialog}
      title="Backing up"
      subject={subject}
      failureTitle="Couldn't back up"
      retryLabel="Retry"
      onRetry={startBackup}
    />
  );
}
