import { AccessibilityInfo, TextInput } from 'react-native';

const LONG_PRESS_MS = 500;
const GRID_SELECTOR = '[data-testid="grid"]';

/** react-native-web has the first function only under its former name, and lacks the second. */
function defineMissingFunctions() {
  Object.assign(TextInput.State, {
    currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
  });
  AccessibilityInfo.sendAccessibilityEvent = () => undefined;
}

/**
 * A browser scrolls a clipped view to show a focused child. That would separate the grid's headers
 * from its lanes, or lift a sheet off the bottom edge.
 */
function disableFocusScrolling() {
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(`
    ${GRID_SELECTOR} > div { overflow: clip; }
    [role="dialog"] [style*="overflow: hidden"] { overflow: clip !important; }
  `);
  document.adoptedStyleSheets.push(styleSheet);
}

/**
 * A browser follows a touch of up to a second with a click, which would hit the backdrop of the
 * sheet that a long press has just opened.
 */
function suppressClickAfterLongPress() {
  let touchStartMs = 0;
  document.addEventListener('touchstart', (event) => (touchStartMs = event.timeStamp));
  document.addEventListener('touchend', (event) => {
    if (event.cancelable && event.timeStamp - touchStartMs >= LONG_PRESS_MS) event.preventDefault();
  });
}

/**
 * Gesture Handler pans by a wheel event's scroll distance, which is opposite to the movement of the
 * fingers. It also takes a horizontal scroll, whose `wheelDeltaY` is 0, for a mouse and ignores it.
 */
function convertScrollToPan(event: WheelEvent) {
  const { deltaX, deltaY } = event;
  if (!(event.target as Element).closest(GRID_SELECTOR)) return;
  Object.defineProperties(event, { deltaX: { value: -deltaX }, deltaY: { value: -deltaY } });
  if (deltaY === 0) Object.defineProperty(event, 'wheelDeltaY', { value: 1 });
}

/** Removes the differences between a browser and a phone that the app would notice. */
export function emulatePhone(): void {
  defineMissingFunctions();
  disableFocusScrolling();
  suppressClickAfterLongPress();
  document.addEventListener('wheel', convertScrollToPan, { capture: true });
}
