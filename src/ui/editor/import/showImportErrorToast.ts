import { AppError } from '../../../domain/errors';
import { describeError } from '../../messages/describeError';
import { showErrorToast } from '../../messages/runAction';
import { showToast } from '../../toast/showToast';

export function showImportErrorToast(error: unknown): void {
  const isUnreadable = error instanceof AppError && error.failure.code === 'importUnreadable';
  if (!isUnreadable) return showErrorToast(error);
  const advice = 'Try a WAV, MP3, M4A or AAC file.';
  showToast({ message: describeError(error), advice, isError: true });
}
