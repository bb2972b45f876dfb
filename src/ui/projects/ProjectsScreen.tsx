import { useCallback, useState } from 'react';
import type { ProjectSummary } from '../../domain/types';
import { Screen } from '../components/Screen';
import { useEngine } from '../hooks/useEngine';
import { EmptyProjects } from './EmptyProjects';
import { NewProjectBar } from './NewProjectBar';
import { ProjectOverlay, type ProjectOverlayRequest } from './ProjectOverlay';
import { ProjectsMenu } from './ProjectsMenu';
import { SearchableProjects } from './SearchableProjects';
import { useOpenEditor } from './useOpenEditor';
import { useProjects } from './useProjects';

export function ProjectsScreen() {
  const { haptics } = useEngine().services;
  const projects = useProjects();
  const { openProject, openNewProject } = useOpenEditor();
  const [overlayRequest, setOverlayRequest] = useState<ProjectOverlayRequest | null>(null);

  const showActions = useCallback(
    (project: ProjectSummary) => {
      haptics.playEffect('lift');
      setOverlayRequest({ kind: 'actions', project });
    },
    [haptics],
  );

  return (
    <>
      <Screen
        title="Projects"
        trailing={<ProjectsMenu projects={projects} onSelect={setOverlayRequest} />}
        hasBottomBar
      >
        {projects.length === 0 ? (
          <EmptyProjects />
        ) : (
          <SearchableProjects
            projects={projects}
            onOpen={openProject}
            onShowActions={showActions}
          />
        )}
      </Screen>
      {/* Outside `Screen`, so that the keyboard covers it and leaves the space to the results. */}
      <NewProjectBar onCreate={openNewProject} />
      {overlayRequest && <ProjectOverlay request={overlayRequest} onChange={setOverlayRequest} />}
    </>
  );
}
