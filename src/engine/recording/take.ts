import { placeClip, type Placement } from '../../domain/edits/placement';
import { MIN_TAKE_SECONDS } from '../../domain/limits';
import { convertMsToFrames } from '../../domain/timing';
import type { Cell, Peaks, PendingTake, ProjectDocument } from '../../domain/types';
import type { EngineContext } from '../context';
import type { Editor } from '../editor/editor';
import { selectCell } from '../editor/selectionCommands';
import {
  createTakeAudioFile,
  createTakeClip,
  discardPendingTake,
  savePendingTake,
} from './pendingTake';
import type { TakeCapture } from './takeCapture';
import type { TakePlan } from './takePlan';

const CHECKPOINT_INTERVAL_MS = 1000;
/** Captured past the end, so that a take which calibration then moves earlier keeps its ending. */
const POST_ROLL_MS = 160;

export type TakeResult =
  | { status: 'saved'; placement: Placement }
  | { status: 'discarded' }
  /** The audio is on disk. Without a successful retry, the next launch recovers it. */
  | { status: 'saveFailed'; retrySave(): Promise<TakeResult> };

/** What the grid needs to draw a take in progress. */
export interface LiveTake {
  cell: Cell;
  /** Grows in place. */
  peaks: Peaks;
  /** The frame of the file that belongs at the cell's bar line. Settles within four seconds. */
  getDownbeatFrame(): number;
}

export interface Take extends LiveTake {
  plan: TakePlan;
  /** Adds the take as it will be at the end of its plan, for the next loop pass to play. */
  addToDraft(draft: ProjectDocument): void;
  /** Waits for the input that is still on its way when the transport is at `timelineFrame`. */
  waitForInput(timelineFrame: number): Promise<void>;
  /** Stops the capture and saves the take up to `timelineFrame`. Never rejects. */
  finishTake(timelineFrame: number): Promise<TakeResult>;
}

export interface TakeSchedule {
  plan: TakePlan;
  /** The output frame of `plan.startFrame`. */
  outputStartFrame: number;
}

interface TakeOptions extends TakeSchedule {
  editor: Editor;
  capture: TakeCapture;
  pendingTake: PendingTake;
  latencyMs: number;
}

export function startTake(context: EngineContext, options: TakeOptions): Take {
  const { editor, capture, plan, outputStartFrame, latencyMs } = options;
  const { sampleRate } = editor.store.getState().document.project;
  const { peaks } = capture.writer;
  const cell = { trackId: options.pendingTake.trackId, barIndex: plan.startBar };
  let checkpointDownbeatFrame: number | null = null;

  function getDownbeatFrame() {
    const latencyFrames = convertMsToFrames(latencyMs, sampleRate);
    return capture.convertOutputToInputFrame(outputStartFrame) + latencyFrames;
  }

  function getPendingTake(): PendingTake {
    return { ...options.pendingTake, startBar: plan.startBar, downbeatFrame: getDownbeatFrame() };
  }

  function getEndFileFrame(timelineFrame: number) {
    return getDownbeatFrame() + Math.min(timelineFrame, plan.endFrame) - plan.startFrame;
  }

  /** Keeps the pending row in step with the clock estimate, so that a recovered take is in time. */
  function saveCheckpoint() {
    const pendingTake = getPendingTake();
    if (pendingTake.downbeatFrame === checkpointDownbeatFrame) return;
    try {
      savePendingTake(context, pendingTake);
      checkpointDownbeatFrame = pendingTake.downbeatFrame;
    } catch {
      // The earlier row still recovers the audio, and the next checkpoint tries again.
    }
  }

  async function saveTake(endFileFrame: number): Promise<TakeResult> {
    const pendingTake = getPendingTake();
    const frames = await capture.writer.finishFile();
    const contentEndFrame = Math.min(frames, endFileFrame);
    if (contentEndFrame - pendingTake.downbeatFrame < MIN_TAKE_SECONDS * sampleRate) {
      await discardPendingTake(context, pendingTake);
      return { status: 'discarded' };
    }
    const { document } = editor.store.getState();
    const audioFile = createTakeAudioFile(document, pendingTake, { frames, contentEndFrame });
    const placement = editor.applyEdit(
      (draft) => placeClip(draft, createTakeClip(draft, pendingTake, editor.createId)),
      { newAudio: { audioFile, peaks } },
    );
    selectCell(editor, cell);
    return { status: 'saved', placement };
  }

  async function trySaveTake(endFileFrame: number): Promise<TakeResult> {
    try {
      return await saveTake(endFileFrame);
    } catch {
      return { status: 'saveFailed', retrySave: () => trySaveTake(endFileFrame) };
    }
  }

  saveCheckpoint();
  const stopCheckpoints = context.services.clock.startInterval(
    saveCheckpoint,
    CHECKPOINT_INTERVAL_MS,
  );

  return {
    cell,
    peaks,
    plan,
    getDownbeatFrame,
    addToDraft(draft) {
      const pendingTake = getPendingTake();
      const size = { frames: Infinity, contentEndFrame: getEndFileFrame(plan.endFrame) };
      draft.audioFiles[pendingTake.audioFileId] = createTakeAudioFile(draft, pendingTake, size);
      placeClip(draft, createTakeClip(draft, pendingTake, editor.createId));
    },
    async waitForInput(timelineFrame) {
      if (timelineFrame < plan.startFrame) return;
      const postRollFrames = convertMsToFrames(POST_ROLL_MS, sampleRate);
      await capture.waitForFrames(getEndFileFrame(timelineFrame) + postRollFrames);
    },
    finishTake(timelineFrame) {
      capture.stopCapture();
      stopCheckpoints();
      return trySaveTake(getEndFileFrame(timelineFrame));
    },
  };
}
