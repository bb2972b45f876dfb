import { getSongPosition, type Timeline } from '../../audio/timeline';
import type { EngineContext } from '../context';
import type { Editor } from '../editor/editor';
import { ensureSelectedCell } from '../editor/trackCommands';
import type { AudioClient } from '../playback/audioDevice';
import { createRecorder } from '../recording/recorder';
import type { TakeResult } from '../recording/saveTake';
import type { Take } from '../recording/take';
import type { TakeLimit } from '../recording/takePlan';
import { createPlaybackTimeline, createRecordingTimeline } from './projectTimeline';
import { startSongPlayback, type SongPlayback } from './songPlayback';
import { refreshLoopedTake, scheduleNextTake, scheduleTakeAtBar } from './takeScheduling';
import {
  createRunningState,
  createStopEvent,
  type StopEvent,
  type StopReason,
  type TransportState,
} from './transportState';

/**
 * The devices, the playback and the takes from one start of the transport to its stop. Call the
 * asynchronous members inside `AudioDevice.runExclusive`.
 */
export interface TransportRun {
  /** Null while nothing plays: before a start, after a failed one, and from `stopRun` on. */
  getState(): TransportState | null;
  /** What the take, or playback without a take, has come to the end of. */
  getReachedLimit(): TakeLimit | 'songEnd' | null;
  /** Call on every tick. */
  fillLookahead(): void;
  playFromSelectedBar(): Promise<void>;
  /** When it rejects during playback, playback continues. */
  startTake(isFreeTake: boolean): Promise<void>;
  /** Saves a take that has reached its limit. Playback continues. */
  finishTakeAtLimit(): Promise<TakeResult | null>;
  /** Saves a take in progress and releases the devices. Never rejects. */
  stopRun(reason: StopReason): Promise<StopEvent>;
}

interface TransportRunListener extends AudioClient {
  /** Called outside `runExclusive`, possibly several times. Must queue `stopRun`. */
  onFailure(reason: StopReason): void;
}

export function createTransportRun(
  context: EngineContext,
  editor: Editor,
  listener: TransportRunListener,
): TransportRun {
  const getProject = () => editor.store.getState().document.project;
  const recorder = createRecorder(context, editor, listener.onFailure);
  let hasOutput = false;
  let playback: SongPlayback | null = null;
  let take: Take | null = null;

  async function acquireOutput() {
    if (!hasOutput) await context.audioDevice.acquireOutput(listener, getProject().sampleRate);
    hasOutput = true;
  }

  async function playTimeline(timeline: Timeline, hasCountIn: boolean): Promise<SongPlayback> {
    const onError = () => listener.onFailure('playbackFailed');
    playback = await startSongPlayback(context, { editor, timeline, hasCountIn, onError });
    return playback;
  }

  /** A failure of the output must not keep a take from being saved. */
  function stopPlayback() {
    try {
      playback?.stopPlayback();
    } catch (error) {
      context.reportError(error);
    }
    playback = null;
  }

  async function playFromSelectedBar() {
    stopPlayback();
    await acquireOutput();
    const { selectedBar } = editor.store.getState();
    await playTimeline(createPlaybackTimeline(getProject(), selectedBar), false);
  }

  async function startTake(isFreeTake: boolean) {
    const cell = ensureSelectedCell(editor);
    const hasCountIn = getProject().countInOn && !isFreeTake && !playback;

    async function scheduleTake() {
      if (playback) return scheduleNextTake(playback);
      const timeline = createRecordingTimeline(getProject(), cell.barIndex);
      return scheduleTakeAtBar(await playTimeline(timeline, hasCountIn), cell.barIndex);
    }

    editor.store.setState({ isTakeActive: true, selectedItem: null });
    try {
      await acquireOutput();
      take = await recorder.startRecording({ cell, hasCountIn, isFreeTake, scheduleTake });
    } catch (error) {
      editor.store.setState({ isTakeActive: false });
      throw error;
    }
    // This also schedules the blocks again, after opening the input has restarted iOS's engine.
    playback?.setLoopedTake(take.plan.limit === 'loopEnd' ? take : null);
  }

  /** The take ends at `timelineFrame` or at its limit, whichever is earlier. */
  async function finishTake(timelineFrame: number): Promise<TakeResult | null> {
    if (!take) return null;
    const takeResult = await take.finishTake(timelineFrame);
    take = null;
    editor.store.setState({ isTakeActive: false });
    playback?.setLoopedTake(null);
    return takeResult;
  }

  /** The input runs on after the output clock has stalled, so a started take keeps all of it. */
  function getStopFrame(reason: StopReason): number {
    const timelineFrame = playback?.getTimelineFrame() ?? 0;
    const hasTakeStarted = take !== null && timelineFrame > take.plan.startFrame;
    return reason === 'clockStalled' && hasTakeStarted ? Infinity : timelineFrame;
  }

  async function stopRun(reason: StopReason): Promise<StopEvent> {
    const stopFrame = getStopFrame(reason);
    stopPlayback();
    const takeResult = await finishTake(stopFrame);
    const calibration = await recorder.closeRecorder();
    context.audioDevice.releaseOutput(listener);
    return createStopEvent(reason, takeResult, calibration);
  }

  function getReachedLimit() {
    if (!playback) return null;
    const timelineFrame = playback.getTimelineFrame();
    if (take) return timelineFrame >= take.plan.endFrame ? take.plan.limit : null;
    const playheadBar = getSongPosition(playback.getTimeline(), timelineFrame);
    return playheadBar >= getProject().barCount ? 'songEnd' : null;
  }

  return {
    getState: () => playback && createRunningState(playback, take),
    getReachedLimit,
    fillLookahead() {
      playback?.fillLookahead();
      if (playback && take) refreshLoopedTake(playback, take);
    },
    playFromSelectedBar,
    startTake,
    finishTakeAtLimit: () => finishTake(Infinity),
    stopRun,
  };
}
