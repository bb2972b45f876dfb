import { useEffect, useEffectEvent } from 'react';
import type { StopEvent } from '../../../engine/transport/transportState';
import { useEditorSession } from './useEditorSession';

/** Calls `onStop` for each `stop` event of the transport while the component is mounted. */
export function useTransportStop(onStop: (event: StopEvent) => void): void {
  const { events } = useEditorSession().transport;
  const handleStop = useEffectEvent(onStop);

  useEffect(() => {
    const handleEvent = (event: StopEvent) => handleStop(event);
    events.on('stop', handleEvent);
    return () => events.off('stop', handleEvent);
  }, [events]);
}
