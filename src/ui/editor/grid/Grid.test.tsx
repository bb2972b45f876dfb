import { act, fireEventAsync, screen, within } from '@testing-library/react-native';
import { Profiler } from 'react';
import Svg from 'react-native-svg';
import {
  buildAudioFile,
  buildClip,
  buildDocument,
  buildTracks,
  FRAMES_PER_BAR,
} from '../../../../test/builders';
import { openTestEditor } from '../../../../test/engine/editorHarness';
import {
  advanceFrames,
  fireGestureEvent,
  performAccessibilityAction,
  startDrag,
} from '../../../../test/ui/gestures';
import { getPlayheadOffsetBars, listWaveformLineLengths } from '../../../../test/ui/gridQueries';
import { renderUi } from '../../../../test/ui/renderUi';
import { setClipGain } from '../../../domain/edits/clipEdits';
import { setTrackVolume } from '../../../domain/edits/trackEdits';
import type { ProjectDocument } from '../../../domain/types';
import { createTransport } from '../../../engine/transport/transport';
import { insertPeaks } from '../../../storage/peaksRepository';
import { EngineProvider } from '../../hooks/useEngine';
import { EditorSessionProvider } from '../session/useEditorSession';
import { Grid } from './Grid';

jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });

const TEN_MINUTES_FRAME_COUNT = 600 * 48_000;

/** Track 1 holds one clip over all bars. Every other track has three bars of clip in each four. */
function buildFilledDocument(trackCount: number, barCount: number) {
  const tracks = buildTracks(trackCount);
  const shortClips = tracks
    .slice(1)
    .flatMap(({ id: trackId }) =>
      Array.from({ length: barCount / 4 }, (_, index) =>
        buildClip({ id: `${trackId}-${index}`, trackId, startBar: index * 4, lengthBars: 3 }),
      ),
    );
  const longClip = buildClip({ lengthBars: barCount, endFrames: TEN_MINUTES_FRAME_COUNT });
  const audioFiles = [buildAudioFile({ frames: TEN_MINUTES_FRAME_COUNT })];
  return buildDocument({ barCount, tracks, audioFiles, clips: [longClip, ...shortClips] });
}

async function renderGrid(document: ProjectDocument = buildFilledDocument(4, 16)) {
  const { engine, services, editor } = await openTestEditor(document);
  insertPeaks(engine.database, 'audio-1', new Array(60_000).fill(0.25));
  const transport = createTransport(engine, editor);
  const onRender = jest.fn();
  await renderUi(
    <EngineProvider value={engine}>
      <EditorSessionProvider value={{ editor, transport }}>
        <Profiler id="grid" onRender={onRender}>
          <Grid />
        </Profiler>
      </EditorSessionProvider>
    </EngineProvider>,
  );
  await advanceFrames();
  onRender.mockClear();
  return { editor, transport, clock: services.clock, onRender };
}

function countMountedViews() {
  return {
    headerCount: screen.getAllByLabelText(/^Arm /).length,
    cellCount: screen.getAllByLabelText(/^Track \d+, bar/).length,
    clipCount: screen.getAllByLabelText(/^Take 1, /).length,
    tileCount: screen.getAllByTestId('clip-tile').length,
  };
}

async function pinchGrid(endScale: number, frameCount: number) {
  await fireGestureEvent('pinch', 'onStart');
  for (let frame = 1; frame <= frameCount; frame++) {
    const scale = endScale ** (frame / frameCount);
    await fireGestureEvent('pinch', 'onUpdate', { scale });
  }
  await fireGestureEvent('pinch', 'onFinalize');
}

describe('mounted views', () => {
  it('are as many for 32 tracks of 256 bars as for 12 tracks of 16', async () => {
    await renderGrid(buildFilledDocument(12, 16));
    const expectedCounts = countMountedViews();
    await screen.unmountAsync();

    await renderGrid(buildFilledDocument(32, 256));

    expect(countMountedViews()).toEqual(expectedCounts);
  });

  it.each([0.1, 10])('include no SVG wider than the screen after a pinch by %d', async (scale) => {
    await renderGrid(buildFilledDocument(1, 256));

    await pinchGrid(scale, 1);

    const svgs = within(screen.getByLabelText(/^Take 1, /)).UNSAFE_getAllByType(Svg);
    const widths = svgs.map((svg) => Number(svg.props.viewBox.split(' ')[2]));
    expect(Math.max(...widths)).toBeLessThanOrEqual(320);
  });

  it('reach the last bar of the last track through accessibility actions', async () => {
    await renderGrid(buildFilledDocument(24, 24));

    for (let pageIndex = 0; pageIndex < 5; pageIndex++) {
      await performAccessibilityAction('Visible bars', 'increment');
      await performAccessibilityAction('Visible tracks', 'increment');
    }

    expect(screen.getByLabelText('Track 24, bar 24')).toBeOnTheScreen();
  });

  it('group narrow bars into one cell', async () => {
    await renderGrid(buildDocument());

    await performAccessibilityAction('Visible bars', 'zoomOut');
    await performAccessibilityAction('Visible bars', 'zoomOut');

    expect(screen.getByLabelText('Track 2, bars 5 to 6')).toBeOnTheScreen();
  });
});

describe('renders', () => {
  it('are none during playback inside the visible range', async () => {
    const { transport, clock, onRender } = await renderGrid(buildDocument());
    await act(() => clock.advanceUntilSettled(transport.startPlayback()));
    onRender.mockClear();

    for (let stepIndex = 0; stepIndex < 20; stepIndex++) {
      await act(() => clock.advanceTime(0.2));
      await advanceFrames(100);
    }

    expect(getPlayheadOffsetBars()).toBeCloseTo(2, 0);
    expect(onRender).not.toHaveBeenCalled();
  });

  it('are at most two per four bars of scrolling', async () => {
    const { onRender } = await renderGrid();

    await fireGestureEvent('horizontal-scroll', 'onStart');
    for (let frame = 1; frame <= 61; frame++) {
      await fireGestureEvent('horizontal-scroll', 'onUpdate', { translationX: -8 * frame });
    }

    expect(getPlayheadOffsetBars()).toBe(-8);
    expect(onRender.mock.calls.length).toBeLessThanOrEqual(4);
  });

  it('are one per snap of a drag', async () => {
    const { onRender } = await renderGrid();
    const drag = await startDrag('clip-drag', [1, 1.5]);
    onRender.mockClear();

    for (let frame = 1; frame <= 60; frame++) await drag.moveTo([1 + frame / 30, 1.5]);

    expect(onRender).toHaveBeenCalledTimes(2);
  });

  it('are at most six in 60 frames of a pinch to half the size', async () => {
    const { onRender } = await renderGrid();

    await pinchGrid(0.5, 60);

    expect(screen.getByLabelText('Track 2, bar 16')).toBeOnTheScreen();
    expect(onRender.mock.calls.length).toBeLessThanOrEqual(6);
  });

  it('are none for a volume preview', async () => {
    const { editor, onRender } = await renderGrid();

    await act(async () => editor.previewEdit((draft) => setTrackVolume(draft, 'track-1', 0.5)));

    expect(onRender).not.toHaveBeenCalled();
  });

  it('reach only the clip that an edit changed', async () => {
    const { editor } = await renderGrid();
    const listButtonProps = () => screen.getAllByRole('button').map((button) => button.props);
    const previousProps = new Set(listButtonProps());

    await act(async () => editor.applyEdit((draft) => setClipGain(draft, 'track-2-1', 0.5)));

    const changedProps = listButtonProps().filter((props) => !previousProps.has(props));
    const changedLabels = changedProps.map((props) => props.accessibilityLabel);
    expect(changedLabels).toEqual(['Take 1, Track 2, bars 5 to 7']);
  });
});

describe('fling', () => {
  async function startFling(velocityX: number) {
    await fireGestureEvent('horizontal-scroll', 'onStart');
    await fireGestureEvent('horizontal-scroll', 'onFinalize', { velocityX }, true);
  }

  it('continues after the release', async () => {
    await renderGrid(buildDocument());

    await startFling(-300);
    await advanceFrames(1100);

    // From 300 to 30 points per second with a time constant of 0.45 s is 121.5 points.
    expect(getPlayheadOffsetBars()).toBeCloseTo(-2, 1);
  });

  it('bounces back from the first bar', async () => {
    await renderGrid(buildDocument());
    await startFling(2000);
    const overscrollBars = getPlayheadOffsetBars();

    await advanceFrames(500);

    expect(overscrollBars).toBeGreaterThan(0);
    expect(getPlayheadOffsetBars()).toBe(0);
  });

  it('is stopped by a tap that selects nothing', async () => {
    const { editor } = await renderGrid(buildDocument());
    await startFling(-300);

    await fireGestureEvent('horizontal-scroll', 'onBegin');
    await fireGestureEvent('horizontal-scroll', 'onFinalize', {}, false);
    await fireEventAsync.press(screen.getByLabelText('Track 2, bar 3'));

    expect(editor.store.getState().selectedBar).toBe(0);
  });
});

describe('waveform', () => {
  it('has half the height at a quarter of the gain, also in a preview', async () => {
    const { editor } = await renderGrid(buildDocument({ clips: [buildClip()] }));
    const [fullLength] = listWaveformLineLengths();

    await act(async () => editor.previewEdit((draft) => setClipGain(draft, 'clip-1', 0.25)));

    expect(listWaveformLineLengths()[0]).toBeCloseTo(fullLength / 2, 0);
  });

  it('fills half of a two-bar clip that is trimmed to one bar', async () => {
    const clip = buildClip({ offsetFrames: FRAMES_PER_BAR, endFrames: 2 * FRAMES_PER_BAR });

    await renderGrid(buildDocument({ clips: [clip] }));

    // Two bars of 61 points, less 8 of padding, hold 38 lines.
    expect(listWaveformLineLengths()).toHaveLength(19);
  });

  it('grows past barCount during a take', async () => {
    const document = buildDocument({ barCount: 1, loopEndBar: 1, countInOn: false });
    const { transport, clock } = await renderGrid(document);

    await act(() => clock.advanceUntilSettled(transport.startRecording()));
    await act(() => clock.advanceTime(4.2));

    const linesPerBar = 20;
    expect(screen.getByText('Recording')).toBeOnTheScreen();
    expect(listWaveformLineLengths().length / linesPerBar).toBeCloseTo(2, 0);
  });
});
