import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { TRANSITION_MS } from '../theme/metrics';

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 6000;

export interface ToastOptions {
  message: string;
  /** A second line that says what to do next. */
  advice?: string;
  /** Pressing an action also hides the toast. */
  actions?: { label: string; onPress: () => void }[];
  /** Has no timeout. With a `tag`, it also returns after a toast that was shown over it. */
  isPersistent?: boolean;
  isError?: boolean;
  /** Stays visible over a sheet, a dialog or a menu that opens after it. */
  isAlwaysOnTop?: boolean;
  /** Lets `hideTaggedToast` hide this toast when its actions no longer apply. */
  tag?: string;
}

/** The library shows one toast for the whole app: the last of these. */
let toastStack: readonly ToastOptions[] = [];

export function getToastStack(): readonly ToastOptions[] {
  return toastStack;
}

function getAnnouncement({ message, advice, actions = [] }: ToastOptions): string {
  const actionTexts = actions.map(({ label }) => `${label} button`);
  return [message, advice, ...actionTexts].filter(Boolean).join('. ');
}

function displayToast(toast: ToastOptions): void {
  const { actions = [], isPersistent = false, isError = false } = toast;
  Toast.show({
    props: toast,
    autoHide: !isPersistent,
    visibilityTime: isError || actions.length > 0 ? LONG_DURATION_MS : SHORT_DURATION_MS,
    onHide: () => removeToast(toast),
  });
  AccessibilityInfo.announceForAccessibility(getAnnouncement(toast));
}

function removeToast(toast: ToastOptions | undefined): void {
  const isDisplayed = toast !== undefined && toast === toastStack.at(-1);
  toastStack = toastStack.filter((other) => other !== toast);
  if (!isDisplayed) return;
  Toast.hide();

  const nextToast = toastStack.at(-1);
  if (!nextToast) return;
  // After a swipe, the library animates a toast in only if it has rendered the hidden state.
  setTimeout(() => {
    if (nextToast === toastStack.at(-1)) displayToast(nextToast);
  }, TRANSITION_MS);
}

/** Replaces the current toast, if any. */
export function showToast(options: ToastOptions): void {
  const waitingToasts = toastStack.filter(
    ({ isPersistent, tag }) => isPersistent && tag !== undefined && tag !== options.tag,
  );
  toastStack = [...waitingToasts, options];
  displayToast(options);
}

export function hideToast(): void {
  removeToast(toastStack.at(-1));
}

export function hideTransientToast(): void {
  removeToast(toastStack.find((toast) => !toast.isPersistent));
}

export function hideTaggedToast(tag: string): void {
  removeToast(toastStack.find((toast) => toast.tag === tag));
}
