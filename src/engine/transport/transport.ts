import mitt, { type Emitter } from 'mitt';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { EngineContext } from '../context';
import type { Editor } from '../editor/editor';
import { selectBar } from '../editor/selectionCommands';
import { createTransportRun, type TransportRun } from './transportRun';
import {
  createStoppedState,
  type StopEvent,
  type StopReason,
  type TransportState,
} from './transportState';

/** Commands run one at a time, in the order of their calls. */
export interface Transport {
  store: StoreApi<TransportState>;
  /** `seek` carries the bar index. */
  events: Emitter<{ stop: StopEvent; seek: number }>;
  startPlayback(): Promise<void>;
  /**
   * Needs the microphone permission. A free take has no count-in and no recorded tempo. When it
   * rejects during playback, playback continues.
   */
  startRecording(options?: { isFreeTake: boolean }): Promise<void>;
  /** Resolves when a take in progress has been saved. */
  stopTransport(): Promise<void>;
  /** Selects the bar and, during playback, continues from it. Does nothing during a take. */
  seekToBar(barIndex: number): Promise<void>;
}

export function createTransport(context: EngineContext, editor: Editor): Transport {
  const { runExclusive } = context.audioDevice;
  const store = createStore(() => createStoppedState(editor.store.getState().selectedBar));
  const events: Transport['events'] = mitt();
  /** Null while stopped. Changes only inside `runExclusive`. */
  let currentRun: TransportRun | null = null;

  const isTakeActive = () => editor.store.getState().isTakeActive;

  function publishState() {
    const { selectedBar } = editor.store.getState();
    store.setState(currentRun?.getState() ?? createStoppedState(selectedBar));
  }

  /** Skips `operation` if `run` has stopped by its turn, so that it never affects a later run. */
  function queueForRun(run: TransportRun, operation: () => Promise<void>) {
    runExclusive(() => (run === currentRun ? operation() : undefined)).catch(context.reportError);
  }

  function createRun(): TransportRun {
    const run: TransportRun = createTransportRun(context, editor, {
      onTick: () => handleTick(run),
      onInterrupt: stopTransport,
      onFailure: (reason) => queueForRun(run, () => stopTransport(reason)),
    });
    return run;
  }

  async function startTransport(startStream: (run: TransportRun) => Promise<void>) {
    const run = (currentRun ??= createRun());
    store.setState({ status: 'starting' });
    try {
      await startStream(run);
    } catch (error) {
      if (!run.getState()) {
        await run.stopRun('playbackFailed');
        currentRun = null;
      }
      throw error;
    } finally {
      publishState();
    }
  }

  async function stopTransport(reason: StopReason) {
    if (!currentRun) return;
    if (isTakeActive()) store.setState({ status: 'savingTake', remainingBeatCount: 0 });
    const stopEvent = await currentRun.stopRun(reason);
    currentRun = null;
    publishState();
    events.emit('stop', stopEvent);
  }

  /** Reads the limit again, because a command may have run since the tick that queued this. */
  async function handleReachedLimit(run: TransportRun) {
    const limit = run.getReachedLimit();
    if (limit === null) return;
    if (limit !== 'loopEnd') return stopTransport(limit);
    store.setState({ status: 'savingTake' });
    const takeResult = await run.finishTakeAtLimit();
    publishState();
    events.emit('stop', { reason: limit, takeResult, calibratedLatencyMs: null });
  }

  function handleTick(run: TransportRun) {
    run.fillLookahead();
    const state = run.getState();
    if (!state) return;
    const { status } = store.getState();
    if (status === 'starting' || status === 'savingTake') {
      store.setState({ playheadBar: state.playheadBar });
    } else if (run.getReachedLimit()) {
      queueForRun(run, () => handleReachedLimit(run));
    } else {
      store.setState(state);
    }
  }

  editor.store.subscribe(({ selectedBar }) => {
    if (!currentRun) store.setState({ playheadBar: selectedBar });
  });

  return {
    store,
    events,
    startPlayback: () =>
      runExclusive(async () => {
        if (!currentRun) await startTransport((run) => run.playFromSelectedBar());
      }),
    startRecording: ({ isFreeTake } = { isFreeTake: false }) =>
      runExclusive(async () => {
        if (!isTakeActive()) await startTransport((run) => run.startTake(isFreeTake));
      }),
    stopTransport: () => runExclusive(() => stopTransport('user')),
    async seekToBar(barIndex) {
      if (isTakeActive()) return;
      selectBar(editor, barIndex);
      events.emit('seek', barIndex);
      await runExclusive(async () => {
        if (currentRun && !isTakeActive()) await startTransport((run) => run.playFromSelectedBar());
      });
    },
  };
}
