import { useCallback, useReducer, useState, type PropsWithChildren } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { TRANSITION_MS } from '../theme/metrics';
import { getToastStack, type ToastOptions } from './showToast';
import { ToastCard } from './ToastCard';
import { CoverToastContext } from './useToastCover';
import { AddToastInsetContext } from './useToastInset';

export function ToastHost({ children }: PropsWithChildren) {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const [barsHeight, addToastInset] = useReducer(
    (height: number, deltaHeight: number) => height + deltaHeight,
    0,
  );
  /** One entry per open overlay. */
  const [covers, setCovers] = useState<{ toasts: readonly ToastOptions[] }[]>([]);

  const coverToast = useCallback(() => {
    const cover = { toasts: getToastStack() };
    setCovers((current) => [...current, cover]);
    return () => setCovers((current) => current.filter((other) => other !== cover));
  }, []);

  // The library keeps a hidden toast mounted, where a screen reader could still press its actions.
  function renderCard({ isVisible, props: toast }: ToastConfigParams<ToastOptions>) {
    const isCovered = !toast.isAlwaysOnTop && covers.some(({ toasts }) => toasts.includes(toast));
    return isVisible && !isCovered ? <ToastCard {...toast} /> : null;
  }

  return (
    <AddToastInsetContext value={addToastInset}>
      <CoverToastContext value={coverToast}>{children}</CoverToastContext>
      <KeyboardAvoidingView behavior="padding" style={styles.layer}>
        <View style={[styles.area, { marginBottom: Math.max(barsHeight, insets.bottom) }]}>
          <Toast
            config={{ card: renderCard }}
            type="card"
            position="bottom"
            bottomOffset={10}
            avoidKeyboard={false}
            animationConfig={{ type: 'timing', duration: isMotionReduced ? 0 : TRANSITION_MS }}
          />
        </View>
      </KeyboardAvoidingView>
    </AddToastInsetContext>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  area: { flex: 1, pointerEvents: 'box-none' },
});
