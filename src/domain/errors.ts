/** The expected failures. `ui/messages/describeError.ts` maps each to the user's words. */
export type Failure =
  | { code: 'bpmOutOfRange' }
  | { code: 'nameEmpty' }
  | { code: 'nameTooLong' }
  | { code: 'barCountOutOfRange' }
  | { code: 'barCountBelowLastClip'; usedBarCount: number }
  | { code: 'barLimitExceeded' }
  | { code: 'clipTooShortToSplit' }
  | { code: 'latencyOutOfRange'; minimumMs: number; maximumMs: number }
  | { code: 'editDuringTake' }
  | { code: 'nothingToPlay' }
  | { code: 'databaseWriteFailed' }
  | { code: 'storageTooLowToRecord' }
  | { code: 'insufficientStorage'; requiredByteCount: number }
  | { code: 'importUnreadable' }
  | { code: 'importTooLarge' }
  | { code: 'importTooLong' }
  | { code: 'archiveTooLarge'; byteCount: number }
  | { code: 'archiveUnsupported' }
  | { code: 'backupUnrecognized' }
  | { code: 'backupTruncated' }
  | { code: 'backupVersionUnsupported' }
  | { code: 'backupManifestInvalid' }
  | { code: 'backupAudioInvalid'; projectName: string; audioFileName: string }
  | { code: 'backupSaveFailed' }
  | { code: 'microphoneUnavailable' }
  | { code: 'audioInterrupted' }
  | { code: 'audioOutputUnavailable' };

export class AppError extends Error {
  readonly failure: Failure;

  constructor(failure: Failure, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'AppError';
    this.failure = failure;
  }
}
