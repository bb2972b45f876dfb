import { AppError } from '../../domain/errors';
import { MAX_AUDIO_SECONDS, MAX_IMPORT_BYTES } from '../../domain/limits';
import type { DecodedAudio } from '../../services/audioDecoder';
import type { PickedFile } from '../../services/filePicker';
import type { FileStore } from '../../services/fileStore';
import type { Services } from '../../services/services';
import { assertFreeSpace } from '../files/freeSpace';
import { rejectOnAbort } from '../rejectOnAbort';

function assertByteCount(byteCount: number): void {
  if (byteCount > MAX_IMPORT_BYTES) {
    throw new AppError(
      { code: 'importTooLarge' },
      `byteCount must be at most ${MAX_IMPORT_BYTES}, received ${byteCount}`,
    );
  }
}

function assertDuration(durationSeconds: number): void {
  // Rounding admits a file that only its codec padding takes past the limit.
  if (Math.round(durationSeconds) > MAX_AUDIO_SECONDS) {
    throw new AppError(
      { code: 'importTooLong' },
      `durationSeconds must be at most ${MAX_AUDIO_SECONDS}, received ${durationSeconds}`,
    );
  }
}

/** The picker and the decoder give their errors no code. Android's picker rejects an empty file. */
function throwAsUnreadable(error: unknown): never {
  if (error instanceof AppError) throw error;
  throw new AppError({ code: 'importUnreadable' }, 'failed to copy or decode the picked file', {
    cause: error,
  });
}

async function readPickedFile(fileStore: FileStore, file: PickedFile): Promise<Uint8Array> {
  if (file.byteCount !== null) {
    assertByteCount(file.byteCount);
    await assertFreeSpace(fileStore, file.byteCount);
  }
  return file.withLocalCopy(async (path) => {
    const byteCount = (await fileStore.getByteCount(path)) ?? 0;
    if (byteCount === 0) throw new AppError({ code: 'importUnreadable' }, `${path} is empty`);
    assertByteCount(byteCount);
    return fileStore.readRange(path, 0, byteCount);
  });
}

/** Checks the size and duration limits before it decodes. The result has at least one frame. */
export async function decodePickedFile(
  { audioDecoder, fileStore }: Services,
  file: PickedFile,
  signal: AbortSignal,
): Promise<DecodedAudio> {
  function waitForStep<Result>(step: Promise<Result>): Promise<Result> {
    return rejectOnAbort(step.catch(throwAsUnreadable), signal);
  }

  const fileBytes = await waitForStep(readPickedFile(fileStore, file));
  assertDuration(await waitForStep(audioDecoder.getDurationSeconds(fileBytes)));
  const audio = await waitForStep(audioDecoder.decodeFile(fileBytes));

  const frameCount = audio.channels.at(0)?.length ?? 0;
  if (frameCount === 0) throw new AppError({ code: 'importUnreadable' }, 'decoded frameCount is 0');
  // The duration before decoding is an estimate for some formats.
  assertDuration(frameCount / audio.sampleRate);
  return audio;
}
