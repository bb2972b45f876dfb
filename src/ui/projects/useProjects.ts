import { useIsFocused } from '@react-navigation/native';
import { useCallback, useDeferredValue, useSyncExternalStore } from 'react';
import type { ProjectSummary } from '../../domain/types';
import { useEngine } from '../hooks/useEngine';

/** Changes that happen while another screen is in front cause one render, when focus returns. */
export function useProjects(): ProjectSummary[] {
  const { projectList } = useEngine();
  const isFocused = useIsFocused();
  const subscribeWhileFocused = useCallback(
    (listener: () => void) => (isFocused ? projectList.subscribe(listener) : () => undefined),
    [isFocused, projectList],
  );
  const projects = useSyncExternalStore(subscribeWhileFocused, projectList.getProjects);
  // A restore can replace every row. A deferred render yields to input between components.
  return useDeferredValue(projects);
}
