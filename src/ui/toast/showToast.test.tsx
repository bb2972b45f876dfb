import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { finishTransition, renderUi } from '../../../test/ui/renderUi';
import { hideTaggedToast, showToast } from './showToast';

jest.useFakeTimers();

beforeEach(() => renderUi(null));

it('runs a pressed action', () => {
  const onPress = jest.fn();
  act(() => showToast({ message: 'Replaced Take 7', actions: [{ label: 'Undo', onPress }] }));

  fireEvent.press(screen.getByText('Undo'));

  expect(onPress).toHaveBeenCalledTimes(1);
});

it('announces the actions after the message', () => {
  const actions = [{ label: 'Share again', onPress: jest.fn() }];

  act(() => showToast({ message: 'Saved', actions }));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Saved. Share again button',
  );
});

it('removes the toast after its timeout', () => {
  act(() => showToast({ message: 'Saved' }));

  act(() => jest.advanceTimersByTime(10_000));

  expect(screen.queryByText('Saved')).toBeNull();
});

it('keeps a persistent toast past the timeout', () => {
  act(() => showToast({ message: 'Saved', isPersistent: true }));

  act(() => jest.advanceTimersByTime(10_000));

  expect(screen.getByText('Saved')).toBeOnTheScreen();
});

it.each(['Undo', 'Dismiss'])('keeps a touch on %s that moves slightly', async (name) => {
  const actions = [{ label: 'Undo', onPress: jest.fn() }];
  act(() => showToast({ message: 'Replaced Take 1', actions, isPersistent: true }));
  await finishTransition();

  const canSwipeTakeOver = screen
    .getByRole('button', { name })
    .props.onResponderTerminationRequest();

  expect(canSwipeTakeOver).toBe(false);
});

describe('a tagged persistent toast', () => {
  beforeEach(() => act(() => showToast({ message: 'Replaced', isPersistent: true, tag: 'edit' })));

  it('returns after a toast that was shown over it', () => {
    act(() => showToast({ message: 'Saved' }));

    act(() => jest.advanceTimersByTime(10_000));

    expect(screen.getByText('Replaced')).toBeOnTheScreen();
  });

  it('does not return when its tag was hidden meanwhile', () => {
    act(() => showToast({ message: 'Saved' }));
    act(() => hideTaggedToast('edit'));

    act(() => jest.advanceTimersByTime(10_000));

    expect(screen.queryByText('Replaced')).toBeNull();
  });

  it('does not return after Dismiss', () => {
    fireEvent.press(screen.getByLabelText('Dismiss'));
    act(() => showToast({ message: 'Saved' }));

    act(() => jest.advanceTimersByTime(10_000));

    expect(screen.queryByText('Replaced')).toBeNull();
  });
});
