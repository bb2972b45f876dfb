import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Consumes Android's Back. The caller that was mounted or enabled last receives it. */
export function useBackPress(onBackPress: () => void, isEnabled = true): void {
  const handleBackPress = useEffectEvent(onBackPress);

  useEffect(() => {
    if (Platform.OS !== 'android' || !isEnabled) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBackPress();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}
