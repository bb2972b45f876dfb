import { useEffect, useEffectEvent } from 'react';
import type { StopEvent } from '../../engine/transport/transportState';
import { useEditorSession } from './useEditorSession';

/** Calls `onStop` for each `stop` event of the transport while the component is mounted. */
export function useTransportStop(onStop: (event: StopEvent) => void): void {
  const { events } = useEditorSession().transport;
  const handleStop = useEffectEvent(onStop);

  useEffect(() => {
    const listener = (event: StopEvent) => handleStop(event);
    events.on('stop', listener);
    return () => events.off('stop', listener);
  }, [events]);
}
