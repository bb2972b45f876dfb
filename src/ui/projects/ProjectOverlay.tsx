import Archive from 'lucide-react-native/icons/archive';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ProjectSummary } from '../../domain/types';
import { renameStoredProject } from '../../engine/projects/renameStoredProject';
import { BackupFlow } from '../backup/BackupFlow';
import { RestoreFlow } from '../backup/RestoreFlow';
import type { ActionItem } from '../components/types';
import { useEngine } from '../hooks/useEngine';
import { ActionSheet } from '../overlays/ActionSheet';
import { RenameDialog } from '../overlays/RenameDialog';
import { DeleteProjectDialog } from './DeleteProjectDialog';
import { DuplicateFlow } from './DuplicateFlow';

export type ProjectOverlayRequest =
  | { kind: 'actions' | 'rename' | 'duplicate' | 'delete'; project: ProjectSummary }
  | { kind: 'backup'; projectIds: string[] }
  | { kind: 'restore' };

interface ProjectOverlayProps {
  request: ProjectOverlayRequest;
  /** Receives the overlay that follows, or null. */
  onChange: (request: ProjectOverlayRequest | null) => void;
}

/** The sheet, dialog or flow that is open over the project list. */
export function ProjectOverlay({ request, onChange }: ProjectOverlayProps) {
  const engine = useEngine();
  const closeOverlay = () => onChange(null);

  function listActions(project: ProjectSummary): ActionItem[] {
    const projectIds = [project.id];
    return [
      { icon: Pencil, label: 'Rename', onPress: () => onChange({ kind: 'rename', project }) },
      { icon: Copy, label: 'Duplicate', onPress: () => onChange({ kind: 'duplicate', project }) },
      { icon: Archive, label: 'Back up', onPress: () => onChange({ kind: 'backup', projectIds }) },
      {
        icon: Trash,
        label: 'Delete',
        isDestructive: true,
        onPress: () => onChange({ kind: 'delete', project }),
      },
    ];
  }

  switch (request.kind) {
    case 'actions':
      return (
        <ActionSheet
          title={request.project.name}
          items={listActions(request.project)}
          onClose={closeOverlay}
        />
      );
    case 'rename':
      return (
        <RenameDialog
          title="Rename project"
          initialName={request.project.name}
          onSubmit={(name) => renameStoredProject(engine, request.project.id, name)}
          onClose={closeOverlay}
        />
      );
    case 'duplicate':
      return <DuplicateFlow project={request.project} onClose={closeOverlay} />;
    case 'backup':
      return <BackupFlow projectIds={request.projectIds} onClose={closeOverlay} />;
    case 'restore':
      return <RestoreFlow onClose={closeOverlay} />;
    case 'delete':
      return <DeleteProjectDialog project={request.project} onClose={closeOverlay} />;
  }
}
