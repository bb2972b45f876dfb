import { fireEvent, screen } from '@testing-library/react-native';
import { renderUi } from '../../../test/ui/renderUi';
import { Slider } from './Slider';
import { Switch } from './Switch';
import { TextInput } from './TextInput';
import { Touchable } from './Touchable';

jest.useFakeTimers();

describe('Slider', () => {
  it.each([
    { actionName: 'increment', value: 0.7, expectedValue: 0.8 },
    { actionName: 'increment', value: 1.45, expectedValue: 1.5 },
    { actionName: 'decrement', value: 0.05, expectedValue: 0 },
  ])(
    'commits $expectedValue on $actionName from $value',
    async ({ actionName, value, expectedValue }) => {
      const onValueCommit = jest.fn();
      await renderUi(
        <Slider label="Gain" value={value} maximumValue={1.5} onValueCommit={onValueCommit} />,
      );

      fireEvent(screen.getByLabelText('Gain'), 'accessibilityAction', {
        nativeEvent: { actionName },
      });

      expect(onValueCommit.mock.calls).toEqual([[expectedValue]]);
    },
  );
});

describe('Switch', () => {
  it('reports the opposite value when pressed', async () => {
    const onValueChange = jest.fn();
    await renderUi(<Switch label="Count-in" value onValueChange={onValueChange} />);

    fireEvent.press(screen.getByRole('switch', { name: 'Count-in', checked: true }));

    expect(onValueChange).toHaveBeenCalledWith(false);
  });
});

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
