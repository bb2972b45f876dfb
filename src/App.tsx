import * as SplashScreen from 'expo-splash-screen';
import type { Services } from './services/services';
import { Screen } from './ui/components/Screen';
import { UiProviders } from './ui/UiProviders';

// This must run before the first render. `UiProviders` hides the splash screen.
void SplashScreen.preventAutoHideAsync();

export function App(_props: { services: Services }) {
  return (
    <UiProviders>
      <Screen title="Projects" />
    </UiProviders>
  );
}
