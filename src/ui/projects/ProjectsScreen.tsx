import { useSyncExternalStore } from 'react';
import { createProject } from '../../engine/projects/createProject';
import { Button } from '../components/Button';
import { Screen } from '../components/Screen';
import { useEngine } from '../hooks/useEngine';
import { runAction } from '../messages/runAction';
import { useRootNavigation } from '../navigation/routes';

export function ProjectsScreen() {
  const engine = useEngine();
  const navigation = useRootNavigation();
  const projects = useSyncExternalStore(
    engine.projectList.subscribe,
    engine.projectList.getProjects,
  );
  const openNewProject = () => navigation.navigate('Editor', { projectId: createProject(engine) });
  return (
    <Screen title="Projects" hasBottomBar>
      {projects.map(({ id, name }) => (
        <Button
          key={id}
          variant="secondary"
          label={name}
          onPress={() => navigation.navigate('Editor', { projectId: id })}
        />
      ))}
      <Button label="New project" onPress={() => runAction(openNewProject)} />
    </Screen>
  );
}
