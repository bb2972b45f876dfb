import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useEditorSession } from '../session/useEditorSession';
import { useTakeStart } from '../session/useTakeStart';

/**
 * Tells a screen reader that the transport has started. A take is announced once, before the input
 * opens, so that no speech begins at its first beat. `useStopToasts` announces the stop.
 */
export function useTransportAnnouncements(): void {
  const { transport } = useEditorSession();

  useTakeStart(() => AccessibilityInfo.announceForAccessibility('Recording'));

  useEffect(
    () =>
      transport.store.subscribe(({ status }, previousState) => {
        const hasPlaybackStarted = status === 'playing' && previousState.status === 'starting';
        if (hasPlaybackStarted) AccessibilityInfo.announceForAccessibility('Playing');
      }),
    [transport],
  );
}
