import { useState } from 'react';
import type { ProjectSummary } from '../../domain/types';
import { deleteProject } from '../../engine/projects/deleteProject';
import { countRecordings } from '../../engine/projects/projectQueries';
import { ConfirmDialog } from '../components/ConfirmDialog';
import { useEngine } from '../hooks/useEngine';

interface DeleteProjectDialogProps {
  project: ProjectSummary;
  onClose: () => void;
}

function describeDeletedContent(recordingCount: number): string {
  if (recordingCount === 0) return 'It';
  return recordingCount === 1 ? 'Its recording' : `Its ${recordingCount} recordings`;
}

export function DeleteProjectDialog({ project, onClose }: DeleteProjectDialogProps) {
  const engine = useEngine();
  const [recordingCount] = useState(() => countRecordings(engine, project.id));

  return (
    <ConfirmDialog
      title={`Delete “${project.name}”?`}
      message={`${describeDeletedContent(recordingCount)} will be removed from this phone. This can't be undone.`}
      confirmLabel="Delete"
      isDestructive
      onConfirm={() => deleteProject(engine, project.id)}
      onClose={onClose}
    />
  );
}
