import { useEffect, useState } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

export const DOUBLE_TAP_TIMEOUT_MS = 500;

/** Invisibly takes the touches in its area for `DOUBLE_TAP_TIMEOUT_MS` after it mounts. */
export function TouchBlocker({ style }: { style: StyleProp<ViewStyle> }) {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsActive(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return isActive && <View collapsable={false} testID="touch-blocker" style={style} />;
}
