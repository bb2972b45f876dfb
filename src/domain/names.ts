import { AppError } from './errors';
import { MAX_NAME_LENGTH } from './limits';
import type { AudioFile } from './types';

/** White space and zero-width characters. A visible name keeps the latter, as emoji need them. */
const INVISIBLE_TEXT_PATTERN = /^[\uFE00-\uFE0F\s\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u206F]*$/;

/** Returns a project or track name on one line, without surrounding white space. */
export function parseName(text: string): string {
  const name = text.normalize('NFC').replace(/\s+/g, ' ').trim();
  const codePointCount = [...name].length;
  if (INVISIBLE_TEXT_PATTERN.test(name)) {
    throw new AppError({ code: 'nameEmpty' }, 'name must not be empty');
  }
  if (codePointCount > MAX_NAME_LENGTH) {
    throw new AppError(
      { code: 'nameTooLong' },
      `name must have at most ${MAX_NAME_LENGTH} code points, received ${codePointCount}`,
    );
  }
  return name;
}

/** Returns "`prefix` N", where N is one more than the highest such number in `existingNames`. */
export function getNextNumberedName(prefix: 'Idea' | 'Track', existingNames: string[]): string {
  const pattern = new RegExp(`^${prefix} (\\d{1,9})$`);
  const numbers = existingNames.map((name) => Number(pattern.exec(name)?.[1] ?? 0));
  return `${prefix} ${Math.max(0, ...numbers) + 1}`;
}

/** A clip carries the name of its file. */
export function getAudioFileName(
  audioFile: Pick<AudioFile, 'originalName' | 'takeNumber'>,
): string {
  return audioFile.originalName ?? `Take ${audioFile.takeNumber}`;
}
