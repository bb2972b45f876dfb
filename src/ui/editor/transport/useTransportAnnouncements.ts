import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useEditorSession } from '../useEditorSession';

/**
 * Tells a screen reader that the transport has started. A take is announced once, before the input
 * opens, so that no speech begins at its first beat. `useStopToasts` announces the stop.
 */
export function useTransportAnnouncements(): void {
  const { editor, transport } = useEditorSession();

  useEffect(
    () =>
      editor.store.subscribe((state, previousState) => {
        const hasTakeStarted = state.isTakeActive && !previousState.isTakeActive;
        if (hasTakeStarted) AccessibilityInfo.announceForAccessibility('Recording');
      }),
    [editor],
  );

  useEffect(
    () =>
      transport.store.subscribe(({ status }, previousState) => {
        const hasPlaybackStarted = status === 'playing' && previousState.status === 'starting';
        if (hasPlaybackStarted) AccessibilityInfo.announceForAccessibility('Playing');
      }),
    [transport],
  );
}
