import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { ProjectSummary } from '../../domain/types';
import { Menu } from '../overlays/Menu';
import type { ProjectOverlayRequest } from './ProjectOverlay';

interface ProjectsMenuProps {
  projects: ProjectSummary[];
  onSelect: (request: ProjectOverlayRequest) => void;
}

export function ProjectsMenu({ projects, onSelect }: ProjectsMenuProps) {
  const items = [
    {
      icon: Archive,
      label: 'Back up all',
      isDisabled: projects.length === 0,
      onPress: () => onSelect({ kind: 'backup', projectIds: projects.map(({ id }) => id) }),
    },
    {
      icon: ArchiveRestore,
      label: 'Restore from backup',
      onPress: () => onSelect({ kind: 'restore' }),
    },
  ];
  return <Menu label="More" items={items} />;
}
