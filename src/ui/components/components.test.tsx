import { act, fireEvent, screen } from '@testing-library/react-native';
import Share from 'lucide-react-native/icons/share';
import { createContext, useContext } from 'react';
import { AccessibilityInfo, DeviceEventEmitter, Keyboard, Platform } from 'react-native';
import { finishTransition, renderUi } from '../../../test/ui/renderUi';
import { AppError } from '../../domain/errors';
import { runAction } from '../messages/runAction';
import { ActionSheet } from './ActionSheet';
import { Button } from './Button';
import { ConfirmDialog } from './ConfirmDialog';
import { Menu } from './Menu';
import { OverlayHost } from './OverlayHost';
import { Sheet } from './Sheet';
import { Slider } from './Slider';
import { Switch } from './Switch';
import { Text } from './Text';
import { TextInputDialog } from './TextInputDialog';
import { useOverlay } from './useOverlay';

jest.useFakeTimers();

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

function fireBackAction(element) {
  if (Platform.OS === 'android') act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  else fireEvent(element, 'accessibilityEscape');
}

function throwNameEmpty() {
  throw new AppError({ code: 'nameEmpty' }, 'name must not be empty');
}

describe('Sheet', () => {
  function TrimSheet({ onClose, ...sheetProps }) {
    const overlay = useOverlay(onClose);
    const footer = <Button label="Cancel" onPress={overlay.close} />;
    return <Sheet overlay={overlay} title="Trim" footer={footer} {...sheetProps} />;
  }

  it('closes from its own button', async () => {
    const onClose = jest.fn();
    await renderUi(<TrimSheet onClose={onClose} />);

    pressButton('Cancel');
    await finishTransition();

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('closes from its backdrop', async () => {
    const onClose = jest.fn();
    await renderUi(<TrimSheet onClose={onClose} />);

    pressButton('Close sheet');
    await finishTransition();

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it("closes on the system's back action", async () => {
    const onClose = jest.fn();
    await renderUi(<TrimSheet onClose={onClose} />);

    fireBackAction(screen.getByText('Trim'));
    await finishTransition();

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('ignores the back action when it is not dismissible', async () => {
    const onClose = jest.fn();
    await renderUi(<TrimSheet onClose={onClose} isDismissible={false} />);

    fireBackAction(screen.getByText('Trim'));
    await finishTransition();

    expect(onClose).not.toHaveBeenCalled();
  });

  it('hides the screen behind it from screen readers', async () => {
    await renderUi(
      <>
        <Text>Projects</Text>
        <TrimSheet onClose={jest.fn()} />
      </>,
    );

    expect(screen.queryByText('Projects')).toBeNull();
  });

  it('is hidden from screen readers under a later overlay', async () => {
    await renderUi(
      <>
        <TrimSheet onClose={jest.fn()} />
        <TrimSheet onClose={jest.fn()} title="Export" />
      </>,
    );

    expect(screen.getByRole('heading')).toHaveTextContent('Export');
  });

  it("moves a screen reader's focus to its title", async () => {
    const sendEvent = jest.mocked(AccessibilityInfo.sendAccessibilityEvent).mockClear();
    await renderUi(<TrimSheet onClose={jest.fn()} />);

    await finishTransition();

    const [element, eventType] = sendEvent.mock.lastCall;
    expect([element.props.children, eventType]).toEqual(['Trim', 'focus']);
  });

  it('gives its children the contexts above the nearest OverlayHost', async () => {
    const NameContext = createContext('');
    const ProjectName = () => <Text>{useContext(NameContext)}</Text>;

    await renderUi(
      <NameContext value="Idea 1">
        <OverlayHost>
          <TrimSheet onClose={jest.fn()}>
            <ProjectName />
          </TrimSheet>
        </OverlayHost>
      </NameContext>,
    );

    expect(screen.getByText('Idea 1')).toBeOnTheScreen();
  });
});

describe('ConfirmDialog', () => {
  const props = { title: 'Delete?', message: 'It has 2 takes.', confirmLabel: 'Delete' };

  it('confirms once on a double tap', async () => {
    const onConfirm = jest.fn();
    await renderUi(<ConfirmDialog {...props} onConfirm={onConfirm} onClose={jest.fn()} />);

    pressButton('Delete');
    pressButton('Delete');
    await finishTransition();

    expect(onConfirm).toHaveBeenCalledTimes(1);
  });

  it('does not confirm on Cancel', async () => {
    const onConfirm = jest.fn();
    await renderUi(<ConfirmDialog {...props} onConfirm={onConfirm} onClose={jest.fn()} />);

    pressButton('Cancel');
    await finishTransition();

    expect(onConfirm).not.toHaveBeenCalled();
  });
});

describe('TextInputDialog', () => {
  const props = { title: 'Rename', initialName: 'Idea 1', onClose: jest.fn() };

  it('submits the typed text', async () => {
    const onSubmit = jest.fn();
    await renderUi(<TextInputDialog {...props} onSubmit={onSubmit} />);

    fireEvent.changeText(screen.getByLabelText('Name'), 'Chorus');
    pressButton('Save');

    expect(onSubmit).toHaveBeenCalledWith('Chorus');
  });

  it('stays above a keyboard that was already open', async () => {
    const metrics = { screenX: 0, screenY: 544, width: 390, height: 300 };
    jest.spyOn(Keyboard, 'isVisible').mockReturnValueOnce(true);
    jest.spyOn(Keyboard, 'metrics').mockReturnValueOnce(metrics);

    await renderUi(<TextInputDialog {...props} onSubmit={jest.fn()} />);

    expect(screen.getByLabelText('Rename')).toHaveStyle({ marginBottom: 300 });
  });

  it('shows the error that onSubmit throws', async () => {
    await renderUi(<TextInputDialog {...props} onSubmit={throwNameEmpty} />);

    pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a name');
  });
});

describe('Menu', () => {
  it("defers an item's callback until the exit animation has ended", async () => {
    const onPress = jest.fn();
    await renderUi(<Menu label="More" items={[{ icon: Share, label: 'Export', onPress }]} />);
    pressButton('More');

    fireEvent.press(screen.getByRole('menuitem', { name: 'Export' }));

    expect(onPress).not.toHaveBeenCalled();
    await finishTransition();
    expect(onPress).toHaveBeenCalledTimes(1);
  });
});

describe('ActionSheet', () => {
  it("calls onClose before an item's callback", async () => {
    const calls = [];
    const items = [{ icon: Share, label: 'Export', onPress: () => calls.push('onPress') }];
    await renderUi(
      <ActionSheet title="Idea 1" items={items} onClose={() => calls.push('onClose')} />,
    );

    fireEvent.press(screen.getByRole('menuitem', { name: 'Export' }));
    await finishTransition();

    expect(calls).toEqual(['onClose', 'onPress']);
  });
});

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

describe('runAction', () => {
  beforeEach(() => renderUi(null));

  it('describes a thrown AppError in a toast', () => {
    act(() => runAction(throwNameEmpty));

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a name');
  });

  it('shows a generic sentence for an unexpected rejection', async () => {
    await act(async () => runAction(() => Promise.reject(new Error('SQLITE_BUSY'))));

    expect(screen.getByRole('alert')).toHaveTextContent("That didn't work. Please try again.");
  });
});
