import { useState } from 'react';
import type { ProjectSummary } from '../../domain/types';
import { deleteProject } from '../../engine/projects/deleteProject';
import { countAudioFiles } from '../../engine/projects/projectQueries';
import { useEngine } from '../hooks/useEngine';
import { ConfirmDialog } from '../overlays/ConfirmDialog';

interface DeleteProjectDialogProps {
  project: ProjectSummary;
  onClose: () => void;
}

function describeDeletedContent(audioFileCount: number): string {
  if (audioFileCount === 0) return 'It';
  return audioFileCount === 1 ? 'Its audio file' : `Its ${audioFileCount} audio files`;
}

export function DeleteProjectDialog({ project, onClose }: DeleteProjectDialogProps) {
  const engine = useEngine();
  const [audioFileCount] = useState(() => countAudioFiles(engine, project.id));

  return (
    <ConfirmDialog
      title={`Delete “${project.name}”?`}
      message={`${describeDeletedContent(audioFileCount)} will be removed from this phone. This can't be undone.`}
      confirmLabel="Delete"
      isDestructive
      onConfirm={() => deleteProject(engine, project.id)}
      onClose={onClose}
    />
  );
}
