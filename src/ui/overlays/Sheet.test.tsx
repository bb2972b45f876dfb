import { act, fireEvent, screen } from '@testing-library/react-native';
import { createContext, useContext } from 'react';
import { AccessibilityInfo, DeviceEventEmitter, Platform } from 'react-native';
import { finishTransition, renderUi } from '../../../test/ui/renderUi';
import { Text } from '../components/Text';
import { Button } from '../controls/Button';
import { OverlayHost } from './OverlayHost';
import { Sheet } from './Sheet';
import { useOverlay } from './useOverlay';

jest.useFakeTimers();

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

function fireBackAction(element) {
  if (Platform.OS === 'android') act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  else fireEvent(element, 'accessibilityEscape');
}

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
