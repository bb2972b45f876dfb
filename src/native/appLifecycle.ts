import type { AppState } from 'react-native';

import type { AppLifecycle } from '../services/system';

export function createAppLifecycle(appState: Pick<AppState, 'addEventListener'>): AppLifecycle {
  return {
    subscribe(listener) {
      const subscription = appState.addEventListener('change', (state) => {
        if (state === 'active' || state === 'background') listener(state);
      });
      return () => subscription.remove();
    },
  };
}
