import { NavigationContainer } from '@react-navigation/native';
import { act, renderAsync } from '@testing-library/react-native';
import type { PropsWithChildren, ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { OverlayHost } from '../../src/ui/overlays/OverlayHost';
import { TRANSITION_MS } from '../../src/ui/theme/metrics';
import { UiProviders } from '../../src/ui/UiProviders';

const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};

/** Supplies what the phone's entry point puts around `App`. */
export function PhoneSafeArea({ children }: PropsWithChildren) {
  return <SafeAreaProvider initialMetrics={PHONE_METRICS}>{children}</SafeAreaProvider>;
}

/** Resolves once the fonts have loaded and `children` are on screen. */
export async function renderUi(children: ReactNode): Promise<void> {
  await renderAsync(
    <UiProviders>
      <OverlayHost>
        <NavigationContainer>{children}</NavigationContainer>
      </OverlayHost>
    </UiProviders>,
    { wrapper: PhoneSafeArea },
  );
}

/** Advances Jest's fake timers past an overlay's entry or exit animation. */
export async function finishTransition(): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(TRANSITION_MS));
}
