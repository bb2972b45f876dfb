import { useState } from 'react';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { areFieldsEqual } from '../geometry/areFieldsEqual';

/** Runs the worklet `computeState` on the UI thread, and renders only when a field has changed. */
export function useWorkletState<State extends object>(
  initialState: State,
  computeState: () => State,
): State {
  const [state, setState] = useState(initialState);
  const publishedState = useSharedValue(initialState);

  useAnimatedReaction(computeState, (nextState) => {
    if (areFieldsEqual(nextState, publishedState.get())) return;
    publishedState.set(nextState);
    scheduleOnRN(setState, nextState);
  });

  return state;
}
