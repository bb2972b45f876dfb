import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { TextInput } from 'react-native';
import { App } from '../src/App';
import { PhoneFrame } from './PhoneFrame';
import { createPreviewServices } from './services/createPreviewServices';

// react-native-web has this function only under its former name.
Object.assign(TextInput.State, {
  currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
});

const services = createPreviewServices();

function Preview() {
  return (
    <PhoneFrame>
      <App services={services} />
    </PhoneFrame>
  );
}

registerRootComponent(Preview);
