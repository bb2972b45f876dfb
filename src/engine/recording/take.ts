import { placeClip } from '../../domain/edits/placement';
import { MIN_TAKE_SECONDS } from '../../domain/limits';
import { convertMsToFrames } from '../../domain/timing';
import type { Cell, Peaks, PendingTake, ProjectDocument } from '../../domain/types';
import type { EngineContext } from '../context';
import type { Editor } from '../editor/editor';
import { selectCell } from '../editor/selectionCommands';
import { createTakeAudioFile, createTakeClip, startCheckpoints } from './pendingTake';
import { saveTake, type TakeResult } from './saveTake';
import type { TakeCapture } from './takeCapture';
import type { TakePlan } from './takePlan';

/** Captured past the end, so that a take which calibration then moves earlier keeps its ending. */
const POST_ROLL_MS = 160;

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
  /** Waits for the input up to `timelineFrame`, stops the capture and saves. Never rejects. */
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
  const cell = { trackId: options.pendingTake.trackId, barIndex: plan.startBar };
  const stopCheckpoints = startCheckpoints(context, getPendingTake);

  function getDownbeatFrame() {
    const latencyFrames = convertMsToFrames(latencyMs, sampleRate);
    return capture.convertOutputToInputFrame(outputStartFrame) + latencyFrames;
  }

  function getPendingTake(): PendingTake {
    return { ...options.pendingTake, startBar: plan.startBar, downbeatFrame: getDownbeatFrame() };
  }

  function addToDraft(draft: ProjectDocument) {
    const pendingTake = getPendingTake();
    const contentEndFrame = pendingTake.downbeatFrame + plan.endFrame - plan.startFrame;
    const size = { frames: Infinity, contentEndFrame };
    draft.audioFiles[pendingTake.audioFileId] = createTakeAudioFile(draft, pendingTake, size);
    placeClip(draft, createTakeClip(draft, pendingTake, editor.createId));
  }

  async function finishTake(timelineFrame: number) {
    const frameCount = Math.min(timelineFrame, plan.endFrame) - plan.startFrame;
    if (frameCount >= MIN_TAKE_SECONDS * sampleRate) {
      const postRollFrames = convertMsToFrames(POST_ROLL_MS, sampleRate);
      await capture.waitForFrames(getDownbeatFrame() + frameCount + postRollFrames);
    }
    capture.stopCapture();
    stopCheckpoints();
    const result = await saveTake(editor, { capture, pendingTake: getPendingTake(), frameCount });
    if (result.status === 'saved') selectCell(editor, cell);
    return result;
  }

  return { cell, peaks: capture.writer.peaks, plan, getDownbeatFrame, addToDraft, finishTake };
}
