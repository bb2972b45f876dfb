import type { ViewProps } from 'react-native';

const ACCESSIBILITY_ACTIONS = [
  { name: 'increment', label: 'Move later' },
  { name: 'decrement', label: 'Move earlier' },
];

interface AdjustableOptions {
  label: string;
  valueText: string;
  onAdjust: (direction: 1 | -1) => void;
}

/** Lets a screen reader do in steps what a drag does. */
export function createAdjustableProps({ label, valueText, onAdjust }: AdjustableOptions) {
  return {
    accessible: true,
    accessibilityRole: 'adjustable',
    'aria-label': label,
    'aria-valuetext': valueText,
    accessibilityActions: ACCESSIBILITY_ACTIONS,
    onAccessibilityAction: ({ nativeEvent }) =>
      onAdjust(nativeEvent.actionName === 'increment' ? 1 : -1),
  } satisfies ViewProps;
}
