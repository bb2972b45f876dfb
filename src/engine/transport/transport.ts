import mitt, { type Emitter } from 'mitt';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Timeline } from '../../audio/timeline';
import { convertMsToFrames } from '../../domain/timing';
import type { EngineContext } from '../context';
import type { Editor } from '../editor/editor';
import { selectBar } from '../editor/selectionCommands';
import { ensureSelectedCell } from '../editor/trackCommands';
import type { AudioClient } from '../playback/audioDevice';
import { createRecorder } from '../recording/recorder';
import type { Take, TakeResult, TakeSchedule } from '../recording/take';
import { findNextTakeStartBar, planTake } from '../recording/takePlan';
import { createPlaybackTimeline, createRecordingTimeline } from './projectTimeline';
import { startSongPlayback, type SongPlayback } from './songPlayback';
import {
  createRunningState,
  createStoppedState,
  type StopEvent,
  type StopReason,
  type TransportState,
} from './transportState';

/** From this long before its end, a looped take is mixed into the next pass as it is written. */
const LOOPED_TAKE_LEAD_MS = 250;

/** After any other reason, the rest of the input may never arrive or cannot be written. */
const ORDERLY_STOP_REASONS: StopReason[] = ['user', 'loopEnd', 'barLimit', 'durationLimit'];

export interface Transport {
  store: StoreApi<TransportState>;
  events: Emitter<{ stop: StopEvent }>;
  startPlayback(): Promise<void>;
  /** Needs the microphone permission. A free take has no count-in and no recorded tempo. */
  startRecording(options?: { isFreeTake: boolean }): Promise<void>;
  /** Resolves when a take in progress has been saved. */
  stopTransport(): Promise<void>;
  /** Selects the bar and, during playback, continues from it. Does nothing during a take. */
  seekToBar(barIndex: number): Promise<void>;
}

export function createTransport(context: EngineContext, editor: Editor): Transport {
  const { audioDevice, reportError } = context;
  const { sampleRate } = editor.store.getState().document.project;
  const store = createStore(() => createStoppedState(editor.store.getState().selectedBar));
  const events = mitt<{ stop: StopEvent }>();
  const client: AudioClient = { onTick: handleTick, onInterrupt: stopTransport };
  const recorder = createRecorder(context, editor, queueStop);
  let playback: SongPlayback | null = null;
  let take: Take | null = null;

  const getStatus = () => store.getState().status;

  function queueStop(reason: StopReason) {
    audioDevice.runExclusive(() => stopTransport(reason)).catch(reportError);
  }

  async function playTimeline(timeline: Timeline, hasCountIn: boolean): Promise<SongPlayback> {
    const onError = () => queueStop('playbackFailed');
    playback = await startSongPlayback(context, { editor, timeline, hasCountIn, onError });
    return playback;
  }

  /** Acquires the output if needed and runs `startStream`. A failure stops the transport. */
  async function runStart(startStream: () => Promise<unknown>) {
    const wasStopped = getStatus() === 'stopped';
    store.setState({ status: 'starting' });
    try {
      if (wasStopped) await audioDevice.acquireOutput(client, sampleRate);
      await startStream();
    } catch (error) {
      await releaseDevices();
      throw error;
    }
    if (playback) store.setState(createRunningState(playback, take));
  }

  function playFromSelectedBar() {
    playback?.stopPlayback();
    playback = null;
    return runStart(() => {
      const { document, selectedBar } = editor.store.getState();
      return playTimeline(createPlaybackTimeline(document.project, selectedBar), false);
    });
  }

  async function scheduleTake(barIndex: number, hasCountIn: boolean): Promise<TakeSchedule> {
    const { project } = editor.store.getState().document;
    const timelineStartBar = playback
      ? findNextTakeStartBar(playback.getTimeline(), playback.getTimelineFrame())
      : barIndex;
    const { getTimeline, convertToOutputFrame } =
      playback ?? (await playTimeline(createRecordingTimeline(project, barIndex), hasCountIn));
    const plan = planTake(getTimeline(), timelineStartBar);
    return { plan, outputStartFrame: convertToOutputFrame(plan.startFrame) };
  }

  async function startRecording(isFreeTake: boolean) {
    if (take) return;
    const cell = ensureSelectedCell(editor);
    const { countInOn } = editor.store.getState().document.project;
    const hasCountIn = countInOn && !isFreeTake && !playback;
    editor.store.setState({ isTakeActive: true, selectedItem: null });
    await runStart(async () => {
      take = await recorder.startRecording({
        cell,
        hasCountIn,
        isFreeTake,
        scheduleTake: () => scheduleTake(cell.barIndex, hasCountIn),
      });
      if (take.plan.limit === 'loopEnd') playback?.setLoopedTake(take);
    });
  }

  async function finishTake(reason: StopReason, timelineFrame: number): Promise<TakeResult | null> {
    if (!take) return null;
    store.setState({ status: 'savingTake', remainingBeatCount: 0 });
    if (ORDERLY_STOP_REASONS.includes(reason)) await take.waitForInput(timelineFrame);
    const takeResult = await take.finishTake(timelineFrame);
    take = null;
    store.setState({ liveTake: null });
    editor.store.setState({ isTakeActive: false });
    return takeResult;
  }

  async function finishLoopedTake(timelineFrame: number) {
    const takeResult = await finishTake('loopEnd', timelineFrame);
    if (!takeResult || !playback) return;
    playback.setLoopedTake(null);
    store.setState(createRunningState(playback, null));
    events.emit('stop', { reason: 'loopEnd', takeResult, calibratedLatencyMs: null });
  }

  /** Returns the latency that the recorder measured, or null. */
  async function releaseDevices(): Promise<number | null> {
    playback?.stopPlayback();
    playback = null;
    editor.store.setState({ isTakeActive: false });
    try {
      return await recorder.closeRecorder();
    } catch (error) {
      reportError(error);
      return null;
    } finally {
      audioDevice.releaseOutput(client);
      store.setState(createStoppedState(editor.store.getState().selectedBar));
    }
  }

  async function stopTransport(reason: StopReason) {
    if (!playback) return;
    const timelineFrame = playback.getTimelineFrame();
    playback.stopPlayback();
    playback = null;
    const takeResult = await finishTake(reason, timelineFrame);
    const calibratedLatencyMs = await releaseDevices();
    events.emit('stop', { reason, takeResult, calibratedLatencyMs });
  }

  function handleTakeLimit({ plan }: Take, timelineFrame: number) {
    const remainingFrameCount = plan.endFrame - timelineFrame;
    const isLooped = plan.limit === 'loopEnd';
    if (isLooped && remainingFrameCount < convertMsToFrames(LOOPED_TAKE_LEAD_MS, sampleRate)) {
      playback?.setLoopedTake(take);
    }
    if (remainingFrameCount > 0 || getStatus() === 'savingTake') return;
    store.setState({ status: 'savingTake' });
    if (isLooped)
      audioDevice.runExclusive(() => finishLoopedTake(timelineFrame)).catch(reportError);
    else queueStop(plan.limit);
  }

  function handleTick() {
    if (!playback) return;
    playback.fillLookahead();
    if (take) handleTakeLimit(take, playback.getTimelineFrame());

    const state = createRunningState(playback, take);
    const isInTransition = getStatus() === 'starting' || getStatus() === 'savingTake';
    store.setState(isInTransition ? { playheadBar: state.playheadBar } : state);
    const { barCount } = editor.store.getState().document.project;
    if (getStatus() === 'playing' && state.playheadBar >= barCount) queueStop('songEnd');
  }

  editor.store.subscribe(({ selectedBar }) => {
    if (getStatus() === 'stopped') store.setState({ playheadBar: selectedBar });
  });

  return {
    store,
    events,
    startPlayback: () =>
      audioDevice.runExclusive(async () => {
        if (!playback) await playFromSelectedBar();
      }),
    startRecording: ({ isFreeTake } = { isFreeTake: false }) =>
      audioDevice.runExclusive(() => startRecording(isFreeTake)),
    stopTransport: () => audioDevice.runExclusive(() => stopTransport('user')),
    async seekToBar(barIndex) {
      if (editor.store.getState().isTakeActive) return;
      selectBar(editor, barIndex);
      await audioDevice.runExclusive(async () => {
        if (getStatus() === 'playing') await playFromSelectedBar();
      });
    },
  };
}
