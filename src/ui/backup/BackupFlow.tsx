import { useEffect, useEffectEvent } from 'react';
import { backUpProjects } from '../../engine/backup/backUpProjects';
import { TaskDialog } from '../components/TaskDialog';
import { useTaskDialog } from '../components/useTaskDialog';
import { useEngine } from '../hooks/useEngine';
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
      const result = await backUpProjects(engine, projectIds, control);
      return result === 'saved' ? `Backed up ${subject}` : "The backup wasn't saved";
    });
  }

  const handleMount = useEffectEvent(startBackup);
  useEffect(() => handleMount(), []);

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
