import type { ProjectSummary } from '../../domain/types';
import { duplicateProject } from '../../engine/projects/duplicateProject';
import { useEngine } from '../hooks/useEngine';
import { useMountEffect } from '../hooks/useMountEffect';
import { TaskDialog } from '../overlays/TaskDialog';
import { useTaskDialog } from '../overlays/useTaskDialog';

interface DuplicateFlowProps {
  project: ProjectSummary;
  onClose: () => void;
}

/** Duplicates `project` when it mounts. */
export function DuplicateFlow({ project, onClose }: DuplicateFlowProps) {
  const engine = useEngine();
  const dialog = useTaskDialog(onClose);

  function startDuplication() {
    void dialog.startTask(async (control) => {
      const copy = await duplicateProject(engine, project.id, control);
      return `Created “${copy.name}”`;
    });
  }

  useMountEffect(startDuplication);

  return (
    <TaskDialog
      dialog={dialog}
      title="Duplicating"
      subject={`“${project.name}”`}
      failureTitle="Couldn't duplicate"
      retryLabel="Retry"
      onRetry={startDuplication}
    />
  );
}
