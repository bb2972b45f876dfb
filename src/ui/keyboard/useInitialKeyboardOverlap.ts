import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

/**
 * Returns the height that a keyboard already open on mount covers, until the next keyboard event.
 * `KeyboardAvoidingView` misses that keyboard, because it only listens for events.
 */
export function useInitialKeyboardOverlap(): number {
  const frame = useSafeAreaFrame();
  const [metrics, setMetrics] = useState(Keyboard.isVisible() ? Keyboard.metrics() : undefined);

  useEffect(() => {
    const eventNames = [
      'keyboardWillShow',
      'keyboardDidShow',
      'keyboardWillHide',
      'keyboardDidHide',
    ] as const;
    const subscriptions = eventNames.map((eventName) =>
      Keyboard.addListener(eventName, () => setMetrics(undefined)),
    );
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  return metrics ? Math.max(frame.y + frame.height - metrics.screenY, 0) : 0;
}
