import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { KeepAwake } from '../services/system';
import { createId } from './createId';

export function createKeepAwake(): KeepAwake {
  return {
    acquireLock() {
      const tag = createId();
      void activateKeepAwakeAsync(tag);
      return () => void deactivateKeepAwake(tag);
    },
  };
}
