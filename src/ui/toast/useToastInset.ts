import { useFocusEffect } from '@react-navigation/native';
import { createContext, useCallback, useContext } from 'react';

export const AddToastInsetContext = createContext<((deltaHeight: number) => void) | null>(null);

/**
 * Keeps toasts above a bottom bar while the calling screen is focused. The heights of all callers
 * add up, and the lowest bar's `height` includes the bottom safe-area inset.
 */
export function useToastInset(height: number): void {
  const addToastInset = useContext(AddToastInsetContext);
  useFocusEffect(
    useCallback(() => {
      addToastInset?.(height);
      return () => addToastInset?.(-height);
    }, [addToastInset, height]),
  );
}
