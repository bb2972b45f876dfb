import * as SplashScreen from 'expo-splash-screen';
import { ErrorBoundary } from 'react-error-boundary';
import type { Services } from './services/services';
import { EngineProvider } from './ui/hooks/useEngine';
import { RootNavigator } from './ui/navigation/RootNavigator';
import { OverlayHost } from './ui/overlays/OverlayHost';
import { MicrophoneAccessHost } from './ui/permission/MicrophoneAccessHost';
import { DatabaseErrorScreen, RenderErrorScreen } from './ui/startup/ErrorScreens';
import { LoadingScreen } from './ui/startup/LoadingScreen';
import { TakeRecoveryDialog } from './ui/startup/TakeRecoveryDialog';
import { useEngineStartup } from './ui/startup/useEngineStartup';
import { UiProviders } from './ui/UiProviders';

// This must run before the first render. `UiProviders` hides the splash screen.
void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: Services }) {
  const { startup, retryStartup } = useEngineStartup(services);

  return (
    <UiProviders>
      {startup.status === 'loading' && <LoadingScreen />}
      {startup.status === 'failed' && <DatabaseErrorScreen onRetry={retryStartup} />}
      {startup.status === 'ready' && (
        <ErrorBoundary FallbackComponent={RenderErrorScreen}>
          <EngineProvider value={startup.engine}>
            <OverlayHost>
              <MicrophoneAccessHost>
                <RootNavigator />
              </MicrophoneAccessHost>
              <TakeRecoveryDialog />
            </OverlayHost>
          </EngineProvider>
        </ErrorBoundary>
      )}
    </UiProviders>
  );
}
