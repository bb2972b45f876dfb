import { useEffect, useEffectEvent } from 'react';
import { useEngine } from '../../hooks/useEngine';
import { runAction } from '../../messages/runAction';
import { useRootNavigation } from '../../navigation/routes';

/** Calls `saveText` in the cases where an input gets no blur event. It may be called repeatedly. */
export function useSaveOnLeave(saveText: () => void): void {
  const { appLifecycle } = useEngine().services;
  const navigation = useRootNavigation();
  const handleLeave = useEffectEvent(() => runAction(saveText));

  useEffect(() => {
    const unsubscribeFromNavigation = navigation.addListener('beforeRemove', () => handleLeave());
    const unsubscribeFromLifecycle = appLifecycle.subscribe((state) => {
      if (state === 'background') handleLeave();
    });
    return () => {
      unsubscribeFromNavigation();
      unsubscribeFromLifecycle();
      handleLeave();
    };
  }, [appLifecycle, navigation]);
}
