import { registerRootComponent } from 'expo';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from './src/App';
import { createNativeServices } from './src/native/createNativeServices';

const services = createNativeServices();

function PhoneApp() {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App services={services} />
    </SafeAreaProvider>
  );
}

registerRootComponent(PhoneApp);
