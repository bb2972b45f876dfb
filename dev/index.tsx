import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { App } from '../src/App';
import { emulatePhone } from './emulatePhone';
import { PhoneFrame } from './PhoneFrame';
import { createPreviewServices } from './services/createPreviewServices';

emulatePhone();
const services = createPreviewServices();

function Preview() {
  return (
    <PhoneFrame>
      <App services={services} />
    </PhoneFrame>
  );
}

registerRootComponent(Preview);
