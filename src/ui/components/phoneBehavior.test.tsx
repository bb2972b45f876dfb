import { act, fireEvent, screen } from '@testing-library/react-native';
import { finishTransition, renderUi } from '../../../test/ui/renderUi';
import { showToast } from '../toast/showToast';
import { TextInput } from './TextInput';
import { Touchable } from './Touchable';

jest.useFakeTimers();

describe("VoiceOver's activation", () => {
  it('presses a control without a touch', async () => {
    const onPress = jest.fn();
    await renderUi(<Touchable aria-label="Track 1" onPress={onPress} />);

    screen.getByLabelText('Track 1').props.onAccessibilityTap();

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  it('does not press a disabled control', async () => {
    const onPress = jest.fn();
    await renderUi(<Touchable aria-label="Track 1" isDisabled onPress={onPress} />);

    screen.getByLabelText('Track 1').props.onAccessibilityTap();

    expect(onPress).not.toHaveBeenCalled();
  });
});

describe('An input that selects its text on focus', () => {
  async function typeFirstDigit() {
    await renderUi(
      <TextInput label="BPM" value="120" selectTextOnFocus onChangeText={jest.fn()} />,
    );
    fireEvent.changeText(screen.getByLabelText('BPM'), '9');
  }

  it('does not select what has been typed', async () => {
    await typeFirstDigit();

    expect(screen.getByLabelText('BPM')).toHaveProp('selectTextOnFocus', false);
  });

  it('selects it again at the next focus', async () => {
    await typeFirstDigit();

    fireEvent(screen.getByLabelText('BPM'), 'blur');

    expect(screen.getByLabelText('BPM')).toHaveProp('selectTextOnFocus', true);
  });
});

it.each(['Undo', 'Dismiss'])("a toast's %s keeps a touch that moves slightly", async (name) => {
  await renderUi(null);
  const actions = [{ label: 'Undo', onPress: jest.fn() }];
  act(() => showToast({ message: 'Replaced Take 1', actions, isPersistent: true }));
  await finishTransition();

  const canSwipeTakeOver = screen
    .getByRole('button', { name })
    .props.onResponderTerminationRequest();

  expect(canSwipeTakeOver).toBe(false);
});
