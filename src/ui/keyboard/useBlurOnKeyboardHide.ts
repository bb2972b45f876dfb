import { useEffect, type RefObject } from 'react';
import { Keyboard, type TextInput } from 'react-native';

/** For an input that saves on blur. Android's Back hides the keyboard and leaves it focused. */
export function useBlurOnKeyboardHide(inputRef: RefObject<TextInput | null>): void {
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidHide', () => inputRef.current?.blur());
    return () => subscription.remove();
  }, [inputRef]);
}
