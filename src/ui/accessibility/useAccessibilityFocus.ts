import { useEffect, useRef } from 'react';
import { AccessibilityInfo, type HostInstance } from 'react-native';
import { TRANSITION_MS } from '../theme/metrics';

/** Moves a screen reader's focus to the returned ref's element, once its overlay has appeared. */
export function useAccessibilityFocus<Instance extends HostInstance>() {
  const ref = useRef<Instance>(null);

  useEffect(() => {
    const timeoutId = setTimeout(() => {
      if (ref.current) AccessibilityInfo.sendAccessibilityEvent(ref.current, 'focus');
    }, TRANSITION_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return ref;
}
