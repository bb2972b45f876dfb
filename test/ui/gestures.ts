import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { finishTransition } from './renderUi';

/** In points, at the default zoom on a screen that is 390 wide. */
export const BAR_WIDTH = 61;
const ROW_HEIGHT = 108;
const FRAME_MS = 16;

/** A fractional, zero-based bar and track, counted from the viewport's top left corner. */
type Position = [bar: number, track: number];

export async function advanceFrames(durationMs = FRAME_MS): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/**
 * Calls one callback of a gesture. `fireGestureHandler` sends no touch events, and cannot pause
 * between the start of a gesture and its end.
 */
export async function fireGestureEvent(testId: string, callbackName: string, ...args: unknown[]) {
  const { handlers, config } = getByGestureTestId(testId);
  if (config.enabled === false) return;
  await act(async () => Reflect.get(handlers, callbackName)?.(...args));
  await advanceFrames();
}

function buildTouch([bar, track]: Position) {
  const [x, y] = [bar * BAR_WIDTH, track * ROW_HEIGHT];
  return { x, y, absoluteX: x, absoluteY: y };
}

/** Puts a finger down, and activates the drag unless it has failed itself. */
export async function startDrag(testId: string, start: Position) {
  const fail = jest.fn();
  const touchEvent = { numberOfTouches: 1, changedTouches: [buildTouch(start)] };
  await fireGestureEvent(testId, 'onTouchesDown', touchEvent, { fail });
  const hasFailed = fail.mock.calls.length > 0;

  async function fireUnlessFailed(callbackName: string, ...args: unknown[]) {
    if (!hasFailed) await fireGestureEvent(testId, callbackName, ...args);
  }

  await fireUnlessFailed('onStart', buildTouch(start));
  return {
    hasFailed,
    moveTo: (position: Position) => fireUnlessFailed('onUpdate', buildTouch(position)),
    releaseTouch: () => fireUnlessFailed('onEnd', {}, true),
    cancelTouch: () => fireUnlessFailed('onEnd', {}, false),
  };
}

export async function dragOnGrid(testId: string, start: Position, end: Position): Promise<void> {
  const drag = await startDrag(testId, start);
  await drag.moveTo(end);
  await drag.releaseTouch();
  await finishTransition();
}

export async function performAccessibilityAction(label: string | RegExp, actionName: string) {
  const element = screen.getByLabelText(label);
  await fireEventAsync(element, 'accessibilityAction', { nativeEvent: { actionName } });
  await finishTransition();
  await advanceFrames();
}

/** Drags a trim handle or the downbeat marker by `translationX` points. */
export async function dragMarker(testId: string, translationX: number): Promise<void> {
  await act(async () =>
    fireGestureHandler(getByGestureTestId(testId), [
      { state: State.BEGAN, translationX: 0 },
      { state: State.ACTIVE, translationX: 0 },
      { translationX },
      { state: State.END, translationX },
    ]),
  );
  await finishTransition();
}
