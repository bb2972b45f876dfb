import { useEffect, useState } from 'react';
import { startEngine, type Engine } from '../../engine/engine';
import type { Services } from '../../services/services';
import { showErrorToast } from '../messages/runAction';

type EngineStartup = { status: 'loading' | 'failed' } | { status: 'ready'; engine: Engine };

export function useEngineStartup(services: Services) {
  const [startup, setStartup] = useState<EngineStartup>({ status: 'loading' });
  const isLoading = startup.status === 'loading';

  useEffect(() => {
    if (!isLoading) return;
    startEngine(services, showErrorToast).then(
      (engine) => setStartup({ status: 'ready', engine }),
      (error: unknown) => {
        console.error('startEngine failed', error);
        setStartup({ status: 'failed' });
      },
    );
  }, [isLoading, services]);

  return { startup, retryStartup: () => setStartup({ status: 'loading' }) };
}
