import { useCallback } from 'react';
import { Keyboard } from 'react-native';
import { createProject } from '../../engine/projects/createProject';
import { useEngine } from '../hooks/useEngine';
import { useRootNavigation } from '../navigation/routes';

interface EditorOptions {
  startsFreeTake?: boolean;
}

/** The screen loses focus with the first call, so the second call of a double tap does nothing. */
export function useOpenEditor() {
  const engine = useEngine();
  const navigation = useRootNavigation();

  const openProject = useCallback(
    (projectId: string, options?: EditorOptions) => {
      if (!navigation.isFocused()) return;
      Keyboard.dismiss();
      navigation.navigate('Editor', { projectId, ...options });
    },
    [navigation],
  );

  function openNewProject(options: EditorOptions) {
    if (navigation.isFocused()) openProject(createProject(engine), options);
  }

  return { openProject, openNewProject };
}
