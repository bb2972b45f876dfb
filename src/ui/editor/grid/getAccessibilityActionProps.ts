import type { AccessibilityProps } from 'react-native';
import { runAction } from '../../messages/runAction';

export interface AccessibilityAction {
  name: string;
  label: string;
  onPerform: () => unknown;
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
