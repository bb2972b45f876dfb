import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { KeepAwake } from '../services/system';

const KEEP_AWAKE_TAG = 'transport';

export function createKeepAwake(): KeepAwake {
  return {
    setEnabled(isEnabled) {
      if (isEnabled) void activateKeepAwakeAsync(KEEP_AWAKE_TAG);
      else void deactivateKeepAwake(KEEP_AWAKE_TAG);
    },
  };
}
