import { getRouteLatency } from '../../domain/latency';
import type { Cell, PendingTake } from '../../domain/types';
import {
  calibrateFromCountIn,
  type CountInCalibration,
  type TakeConditions,
} from '../calibration/countInCalibration';
import type { EngineContext } from '../context';
import type { Editor } from '../editor/editor';
import { createMicrophone } from './microphone';
import { startTake, type Take, type TakeSchedule } from './take';
import { startTakeCapture, type CaptureFailure } from './takeCapture';

interface RecordingRequest {
  cell: Cell;
  hasCountIn: boolean;
  isFreeTake: boolean;
  /** Called once the input is open. */
  scheduleTake(): Promise<TakeSchedule>;
}

/** The input side of one run of the transport. */
interface Recorder {
  startRecording(request: RecordingRequest): Promise<Take>;
  /** Closes the input, and calibrates from a count-in if it can. Never rejects. */
  closeRecorder(): Promise<CountInCalibration | null>;
}

export function createRecorder(
  context: EngineContext,
  editor: Editor,
  onFailure: (failure: CaptureFailure | 'microphoneFailed') => void,
): Recorder {
  const { services, settings } = context;
  const { sampleRate } = editor.store.getState().document.project;
  const microphone = createMicrophone(context, sampleRate, () => onFailure('microphoneFailed'));
  const recordedTakes: TakeConditions[] = [];

  async function startRecording(request: RecordingRequest): Promise<Take> {
    const { cell, hasCountIn, isFreeTake } = request;
    const { project } = editor.store.getState().document;
    const route = await services.audioSession.getOutputRoute();
    const { latencyMs } = getRouteLatency(settings.store.getState(), route);
    const audioFileId = services.createId();
    const pendingTake: PendingTake = {
      audioFileId,
      projectId: project.id,
      trackId: cell.trackId,
      startBar: cell.barIndex,
      downbeatFrame: 0,
      recordedBpm: isFreeTake ? null : project.bpm,
      createdAt: services.clock.getCurrentDate().toISOString(),
    };
    const capture = await startTakeCapture(context, {
      microphone,
      pendingTake,
      sampleRate,
      onFailure,
    });
    try {
      const schedule = await request.scheduleTake();
      recordedTakes.push({ audioFileId, timing: project, hasCountIn, route, latencyMs });
      return startTake(context, { editor, capture, pendingTake, latencyMs, ...schedule });
    } catch (error) {
      await capture.discardCapture();
      throw error;
    }
  }

  async function closeRecorder() {
    try {
      await microphone.closeInput();
      return await calibrateFromCountIn(context, editor, recordedTakes);
    } catch (error) {
      context.reportError(error);
      return null;
    }
  }

  return { startRecording, closeRecorder };
}
