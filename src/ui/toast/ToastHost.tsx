import { useReducer, type PropsWithChildren } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { TRANSITION_MS } from '../theme/metrics';
import type { ToastOptions } from './showToast';
import { ToastCard } from './ToastCard';
import { AddToastInsetContext } from './useToastInset';

// The library keeps a hidden toast mounted, where a screen reader could still press its actions.
const toastConfig = {
  card: ({ isVisible, props }: ToastConfigParams<ToastOptions>) =>
    isVisible ? <ToastCard {...props} /> : null,
};

export function ToastHost({ children }: PropsWithChildren) {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const [barsHeight, addToastInset] = useReducer(
    (height: number, deltaHeight: number) => height + deltaHeight,
    0,
  );

  return (
    <AddToastInsetContext value={addToastInset}>
      {children}
      <KeyboardAvoidingView behavior="padding" style={styles.layer}>
        <View style={[styles.area, { marginBottom: Math.max(barsHeight, insets.bottom) }]}>
          <Toast
            config={toastConfig}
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
