import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { OutputRoute } from '../../domain/types';
import { useEngine } from '../hooks/useEngine';

/** The audio session reports route changes only while it is active. */
const POLL_INTERVAL_MS = 1000;

/** Follows the output route while the screen is focused. Null until the first result. */
export function useOutputRoute(): OutputRoute | null {
  const { services, reportError } = useEngine();
  const [route, setRoute] = useState<OutputRoute | null>(null);

  useFocusEffect(
    useCallback(() => {
      function refreshRoute() {
        services.audioSession.getOutputRoute().then(setRoute, reportError);
      }

      refreshRoute();
      const stopPolling = services.clock.startInterval(refreshRoute, POLL_INTERVAL_MS);
      const unsubscribe = services.appLifecycle.subscribe(refreshRoute);
      return () => {
        stopPolling();
        unsubscribe();
      };
    }, [services, reportError]),
  );

  return route;
}
