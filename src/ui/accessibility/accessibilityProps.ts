import type { AccessibilityProps } from 'react-native';
import { runAction } from '../messages/runAction';

export interface AccessibilityAction {
  name: string;
  label: string;
  onPerform: () => unknown;
}

interface AdjustableOptions {
  label: string;
  valueText?: string;
  incrementLabel: string;
  decrementLabel: string;
  onAdjust: (direction: 1 | -1) => void;
  otherActions?: AccessibilityAction[];
}

/** A refusal or a failed save is shown in a toast, which screen readers announce. */
export function getAccessibilityActionProps(actions: AccessibilityAction[]): AccessibilityProps {
  return {
    accessibilityActions: actions.map(({ name, label }) => ({ name, label })),
    onAccessibilityAction({ nativeEvent }) {
      const action = actions.find(({ name }) => name === nativeEvent.actionName);
      if (action) runAction(action.onPerform);
    },
  };
}

/** Lets a screen reader do in steps what a drag does. */
export function getAdjustableProps(options: AdjustableOptions): AccessibilityProps {
  const { incrementLabel, decrementLabel, onAdjust, otherActions = [] } = options;
  return {
    accessible: true,
    accessibilityRole: 'adjustable',
    'aria-label': options.label,
    'aria-valuetext': options.valueText,
    ...getAccessibilityActionProps([
      { name: 'increment', label: incrementLabel, onPerform: () => onAdjust(1) },
      { name: 'decrement', label: decrementLabel, onPerform: () => onAdjust(-1) },
      ...otherActions,
    ]),
  };
}

/** Hides a view and its descendants from VoiceOver and TalkBack. */
export function getAccessibilityHiddenProps(isHidden: boolean): AccessibilityProps {
  return {
    accessibilityElementsHidden: isHidden,
    importantForAccessibility: isHidden ? 'no-hide-descendants' : 'auto',
  };
}
