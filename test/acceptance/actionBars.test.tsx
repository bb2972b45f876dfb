import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { buildClip, buildDocument } from '../builders';
import { openProject, pressControl, pressMenuItem } from '../ui/appHarness';

const CLIP_LABEL = 'Take 1, Track 1, bars 1 to 2';

async function openWithSelectedClip(otherClips = []) {
  await openProject(buildDocument({ clips: [buildClip(), ...otherClips] }));
  await pressControl(CLIP_LABEL);
}

/** Duplicates bars 1 and 2 over the first two bars of a three-bar clip. */
async function replaceLongerClip() {
  await openWithSelectedClip([buildClip({ id: 'clip-2', startBar: 2, lengthBars: 3 })]);
  await pressControl('Duplicate');
}

function listClipLabels() {
  const clips = screen.queryAllByLabelText(/^Take 1, Track/);
  return clips.map((clip) => clip.props.accessibilityLabel ?? clip.props['aria-label']).sort();
}

describe("a clip's actions", () => {
  it('duplicates the clip to the right', async () => {
    await openWithSelectedClip();

    await pressControl('Duplicate');

    expect(listClipLabels()).toEqual([CLIP_LABEL, 'Take 1, Track 1, bars 3 to 4']);
  });

  it('pastes one copy at several cells', async () => {
    await openWithSelectedClip();
    await pressControl('Copy');

    for (const cellLabel of ['Track 2, bar 1', 'Track 2, bar 3']) {
      await pressControl(cellLabel);
      await pressControl('Paste');
    }

    const expectedCopies = ['Take 1, Track 2, bars 1 to 2', 'Take 1, Track 2, bars 3 to 4'];
    expect(listClipLabels()).toEqual([CLIP_LABEL, ...expectedCopies]);
  });

  it('stops offering Paste after Done', async () => {
    await openWithSelectedClip();
    await pressControl('Copy');

    await pressControl('Done');

    expect(screen.queryByText('Paste')).toBeNull();
  });

  it('changes the gain', async () => {
    await openWithSelectedClip();
    await pressControl('Gain');

    await fireEventAsync(screen.getByLabelText('Gain'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    expect(screen.getByLabelText('Gain')).toHaveAccessibilityValue({ now: 110, max: 150 });
  });

  it('deletes the clip', async () => {
    await openWithSelectedClip();

    await pressControl('Delete');

    expect(listClipLabels()).toEqual([]);
    expect(screen.getByText('Deleted Take 1')).toBeOnTheScreen();
  });
});

describe("an edit's toast", () => {
  it('undoes the edit', async () => {
    await replaceLongerClip();

    await fireEventAsync.press(screen.getByText('Undo'));

    expect(listClipLabels()).toEqual([CLIP_LABEL, 'Take 1, Track 1, bars 3 to 5']);
  });

  it('stays while it offers Keep the rest', async () => {
    await replaceLongerClip();

    await act(() => jest.advanceTimersByTimeAsync(10_000));

    expect(screen.getByText('Replaced Take 1')).toBeOnTheScreen();
  });

  it('is covered by a menu that opens after it', async () => {
    await replaceLongerClip();

    await pressControl('More');

    expect(screen.queryByText('Keep the rest')).toBeNull();
  });

  it('returns when that menu closes', async () => {
    await replaceLongerClip();
    await pressMenuItem('Close menu');
    await act(() => jest.advanceTimersByTimeAsync(1000));

    expect(screen.getByText('Keep the rest')).toBeOnTheScreen();
  });

  it.each(['Mute Track 2', 'Record', 'Back'])('disappears on %s', async (label) => {
    await replaceLongerClip();

    await pressControl(label);

    expect(screen.queryByText('Replaced Take 1')).toBeNull();
  });
});

describe('the bar actions', () => {
  async function selectFirstBar() {
    const clips = [buildClip(), buildClip({ id: 'clip-2', trackId: 'track-2', lengthBars: 1 })];
    await openProject(buildDocument({ clips, loopEnabled: true, loopEndBar: 1 }));
    await pressControl('Ruler, bar 1');
  }

  it.each([
    ['Duplicate', ['1, bar 1', '1, bar 2', '1, bar 3', '2, bar 1', '2, bar 2']],
    ['Insert empty', ['1, bars 2 to 3', '2, bar 2']],
    ['Delete', ['1, bar 1']],
  ])('%s applies to every track', async (label, expectedPositions) => {
    await selectFirstBar();

    await pressControl(label);

    expect(listClipLabels()).toEqual(expectedPositions.map((text) => `Take 1, Track ${text}`));
  });

  it('close after Delete', async () => {
    await selectFirstBar();

    await pressControl('Delete');

    expect(screen.queryByText('Insert empty')).toBeNull();
  });
});

it('moves the position to bar 1 on Return to start', async () => {
  await openProject(buildDocument({ audioFiles: [] }));
  await pressControl('Track 1, bar 3');

  await pressControl('Return to start');

  expect(screen.getByText('Tap Record to start at bar 1')).toBeOnTheScreen();
});
