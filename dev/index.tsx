import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { AccessibilityInfo, TextInput } from 'react-native';
import { App } from '../src/App';
import { PhoneFrame } from './PhoneFrame';
import { createPreviewServices } from './services/createPreviewServices';

// react-native-web has this function only under its former name.
Object.assign(TextInput.State, {
  currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
});

// react-native-web lacks this function, which moves a phone's screen reader.
AccessibilityInfo.sendAccessibilityEvent = () => undefined;

// A browser scrolls a clipped view to show a focused child, which a phone never does. That would
// separate the grid's headers from its lanes, or lift a sheet off the bottom edge.
const styleSheet = new CSSStyleSheet();
styleSheet.replaceSync('[data-testid="grid"] > div { overflow: clip; }');
styleSheet.insertRule('[role="dialog"] [style*="overflow: hidden"] { overflow: clip !important; }');
document.adoptedStyleSheets.push(styleSheet);

// A browser follows a touch of up to a second with a click, which would hit the backdrop of the
// sheet that a long press has just opened.
const LONG_PRESS_MS = 500;
let touchStartMs = 0;
document.addEventListener('touchstart', (event) => (touchStartMs = event.timeStamp));
document.addEventListener('touchend', (event) => {
  if (event.cancelable && event.timeStamp - touchStartMs >= LONG_PRESS_MS) event.preventDefault();
});

// Gesture Handler pans by a wheel event's scroll distance, which is opposite to the movement of the
// fingers. It also takes a horizontal scroll, whose `wheelDeltaY` is 0, for a mouse and ignores it.
function convertScrollToPan(event: WheelEvent) {
  const { deltaX, deltaY } = event;
  if (!(event.target as Element).closest('[data-testid="grid"]')) return;
  Object.defineProperties(event, { deltaX: { value: -deltaX }, deltaY: { value: -deltaY } });
  if (deltaY === 0) Object.defineProperty(event, 'wheelDeltaY', { value: 1 });
}
document.addEventListener('wheel', convertScrollToPan, { capture: true });

const services = createPreviewServices();

function Preview() {
  return (
    <PhoneFrame>
      <App services={services} />
    </PhoneFrame>
  );
}

registerRootComponent(Preview);
