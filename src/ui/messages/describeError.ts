import { AppError, type Failure } from '../../domain/errors';
import {
  MAX_ARCHIVE_BYTES,
  MAX_AUDIO_SECONDS,
  MAX_BAR_COUNT,
  MAX_BPM,
  MAX_IMPORT_BYTES,
  MAX_NAME_LENGTH,
  MIN_BPM,
  MIN_FREE_BYTES,
} from '../../domain/limits';
import { formatByteSize } from '../format/formatByteSize';

/** Returns a sentence for the user. It never includes `error.message`. */
export function describeError(error: unknown): string {
  return error instanceof AppError
    ? describeFailure(error.failure)
    : "That didn't work. Please try again.";
}

function describeFailure(failure: Failure): string {
  switch (failure.code) {
    case 'bpmOutOfRange':
      return `Pick a tempo from ${MIN_BPM} to ${MAX_BPM}`;
    case 'nameEmpty':
      return 'Enter a name';
    case 'nameTooLong':
      return `Keep the name to ${MAX_NAME_LENGTH} characters or fewer`;
    case 'barCountOutOfRange':
      return `Pick from 1 to ${MAX_BAR_COUNT} bars`;
    case 'barCountBelowLastClip':
      return `A clip reaches bar ${failure.usedBarCount}. Move or delete it to use fewer bars.`;
    case 'barLimitExceeded':
      return `A project can't go past bar ${MAX_BAR_COUNT}`;
    case 'clipTooShortToSplit':
      return 'A clip needs at least 2 bars to split';
    case 'latencyOutOfRange':
      return `Pick an offset from ${failure.minimumMs} to ${failure.maximumMs} ms`;
    case 'editDuringTake':
      return 'Stop recording to change this';
    case 'nothingToPlay':
      return 'Nothing to play. Open the project to unmute or turn up a track.';
    case 'databaseWriteFailed':
      return "Couldn't save that change. Check your free space and try again.";
    case 'storageTooLowToRecord':
      return `Recording needs ${formatByteSize(MIN_FREE_BYTES)} of free space. Free some up and try again.`;
    case 'insufficientStorage':
      return `This needs ${formatByteSize(failure.requiredByteCount)} of free space. Free some up and try again.`;
    case 'importUnreadable':
      return "Couldn't read this file";
    case 'importTooLarge':
      return `This file is too large. Pick one of up to ${formatByteSize(MAX_IMPORT_BYTES)}.`;
    case 'importTooLong':
      return `This file is too long. Pick one of up to ${MAX_AUDIO_SECONDS / 60} minutes.`;
    case 'archiveTooLarge':
      return `The file would be ${formatByteSize(failure.byteCount)}, and the limit is ${formatByteSize(MAX_ARCHIVE_BYTES)}. Try again with less audio at a time.`;
    case 'archiveUnsupported':
      return 'This ZIP has a password or an unusual compression. Zip it again with the standard settings.';
    case 'backupUnrecognized':
      return "This file isn't an Audio Grid backup. Pick a ZIP that you saved with Back up.";
    case 'backupTruncated':
      return 'This file is incomplete. Copy or download it again.';
    case 'backupVersionUnsupported':
      return 'This backup is from a newer version of Audio Grid. Update the app to restore it.';
    case 'backupManifestInvalid':
      return "This backup's project data is damaged. Try another copy.";
    case 'backupAudioInvalid':
      return `“${failure.audioFileName}” in “${failure.projectName}” is missing or damaged in this backup. Try another copy.`;
    case 'backupSaveFailed':
      return "The backup couldn't be saved there. Check its free space or pick another place.";
    case 'microphoneUnavailable':
      return "The microphone isn't available. Another app or a call may be using it.";
    case 'audioInterrupted':
      return 'The sound was interrupted. Please try again.';
    case 'audioOutputUnavailable':
      return "Couldn't start the sound. Another app or a call may be using it.";
  }
}
