import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { buildClip, buildDocument } from '../builders';
import { advanceAudioTime, openProject, pressControl, pressMenuItem } from '../ui/appHarness';

const TAP_POSITION = { pageX: 120, pageY: 700 };

function queryTouchBlocker() {
  return screen.queryByTestId('touch-blocker', { includeHiddenElements: true });
}

/** Unlike `pressControl`, it reports the finger's position to the control's ancestors. */
async function tapControl(name: string) {
  const control = screen.getByRole('button', { name });
  for (let view = control; view; view = view.parent) {
    view.props.onStartShouldSetResponderCapture?.({ nativeEvent: TAP_POSITION });
  }
  await fireEventAsync.press(control);
}

async function openWithSelectedClip() {
  await openProject(buildDocument({ clips: [buildClip()] }));
  await pressControl(/^Take 1, Track 1/);
}

it.each([
  ['Done', () => pressControl('Gain')],
  ['Save', () => pressMenuItem('Project settings')],
  ['Export and share', () => pressMenuItem('Export')],
])('blocks the area under the finger after %s is replaced', async (name, showControl) => {
  await openWithSelectedClip();
  await showControl();

  await tapControl(name);

  expect(queryTouchBlocker()).toHaveStyle({ left: 120, top: 700 });
});

it('lets Duplicate be repeated at once', async () => {
  await openWithSelectedClip();

  await tapControl('Duplicate');

  expect(queryTouchBlocker()).toBeNull();
});

describe('Record after a take that the loop ended', () => {
  beforeEach(async () => {
    const loop = { bpm: 300, loopEnabled: true, loopEndBar: 1 };
    const services = await openProject(
      buildDocument({ audioFiles: [], countInOn: false, ...loop }),
    );
    await pressControl('Record');
    await advanceAudioTime(services, 1.3);
  });

  it('is blocked, so that a late tap on Stop does not replace the take', () => {
    expect(queryTouchBlocker()).toBeOnTheScreen();
  });

  it('accepts a tap one second later', async () => {
    await act(() => jest.advanceTimersByTimeAsync(1000));

    expect(queryTouchBlocker()).toBeNull();
  });

  it('accepts a tap at once after New layer', async () => {
    await fireEventAsync.press(screen.getByText('New layer'));

    expect(queryTouchBlocker()).toBeNull();
  });
});
