import { AppError } from '../../domain/errors';
import { MIN_FREE_BYTES } from '../../domain/limits';
import type { PendingTake } from '../../domain/types';
import { openAudioFileWriter, type AudioFileWriter } from '../../storage/audioFileWriter';
import type { EngineContext } from '../context';
import type { InputCapture } from './inputCapture';
import type { Microphone } from './microphone';
import { discardPendingTake, getPendingTakePath, savePendingTake } from './pendingTake';

const STORAGE_CHECK_INTERVAL_MS = 1000;

export type CaptureFailure = 'storageLow' | 'writeFailed';

/** The microphone, streaming into a take's final WAV file. */
export interface TakeCapture extends InputCapture {
  writer: AudioFileWriter;
  /** Stops the capture, and deletes its file and its pending row. Never rejects. */
  discardCapture(): Promise<void>;
}

interface TakeCaptureOptions {
  microphone: Microphone;
  pendingTake: PendingTake;
  sampleRate: number;
  onFailure(failure: CaptureFailure): void;
}

/** Saves `pendingTake` before the first sample, so that every captured frame can be recovered. */
export async function startTakeCapture(
  context: EngineContext,
  { microphone, pendingTake, sampleRate, onFailure }: TakeCaptureOptions,
): Promise<TakeCapture> {
  const { clock, fileStore } = context.services;
  const isStorageLow = async () => (await fileStore.getFreeByteCount()) < MIN_FREE_BYTES;

  async function checkStorage() {
    if (await isStorageLow()) onFailure('storageLow');
  }

  async function streamInputToFile(): Promise<TakeCapture> {
    const path = getPendingTakePath(pendingTake);
    const writer = await openAudioFileWriter(fileStore, { path, sampleRate });
    const capture = await microphone.startCapture((samples) => {
      writer.appendSamples(samples).catch(() => onFailure('writeFailed'));
    });
    const stopStorageChecks = clock.startInterval(() => {
      checkStorage().catch(context.reportError);
    }, STORAGE_CHECK_INTERVAL_MS);

    function stopCapture() {
      stopStorageChecks();
      capture.stopCapture();
    }

    async function discardCapture() {
      stopCapture();
      // A write that is still queued would create the file again.
      await Promise.allSettled([writer.finishFile()]);
      await discardPendingTake(context, pendingTake);
    }

    return { ...capture, writer, stopCapture, discardCapture };
  }

  if (await isStorageLow()) {
    throw new AppError(
      { code: 'storageTooLowToRecord' },
      `freeByteCount must be at least ${MIN_FREE_BYTES}`,
    );
  }
  savePendingTake(context, pendingTake);
  try {
    return await streamInputToFile();
  } catch (error) {
    await discardPendingTake(context, pendingTake);
    throw error;
  }
}
