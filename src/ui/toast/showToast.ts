import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 6000;

export interface ToastOptions {
  message: string;
  /** A second line that says what to do next. */
  advice?: string;
  /** Pressing an action also hides the toast. */
  actions?: { label: string; onPress: () => void }[];
  /** Stays until it is dismissed, replaced or hidden by `hideToast`. */
  isPersistent?: boolean;
  isError?: boolean;
  /** Stays visible over a sheet, a dialog or a menu that opens after it. */
  isAlwaysOnTop?: boolean;
  /** Lets `hideTaggedToast` hide this toast when its actions no longer apply. */
  tag?: string;
}

/** The library shows one toast for the whole app, and does not tell which. */
let latestToast: ToastOptions | null = null;

export function getLatestToast(): ToastOptions | null {
  return latestToast;
}

/** Replaces the current toast, if any. */
export function showToast(options: ToastOptions): void {
  const { message, advice, actions = [], isPersistent = false, isError = false } = options;
  latestToast = options;
  Toast.show({
    props: options,
    autoHide: !isPersistent,
    visibilityTime: isError || actions.length > 0 ? LONG_DURATION_MS : SHORT_DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility(advice ? `${message}. ${advice}` : message);
}

export function hideToast(): void {
  Toast.hide();
}

export function hideTaggedToast(tag: string): void {
  if (latestToast?.tag !== tag) return;
  latestToast = null;
  hideToast();
}
