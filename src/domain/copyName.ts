import { MAX_NAME_LENGTH } from './limits';

const COPY_SUFFIX_PATTERN = / copy( \d+)?$/;

function appendSuffix(baseName: string, suffix: string): string {
  const codePoints = [...baseName].slice(0, MAX_NAME_LENGTH - suffix.length);
  return codePoints.join('').trimEnd() + suffix;
}

/** Returns the first of "Riff copy", "Riff copy 2" and so on that is not in `existingNames`. */
export function getCopyName(name: string, existingNames: string[]): string {
  const baseName = name.replace(COPY_SUFFIX_PATTERN, '');
  let copyName = appendSuffix(baseName, ' copy');
  for (let copyNumber = 2; existingNames.includes(copyName); copyNumber++) {
    copyName = appendSuffix(baseName, ` copy ${copyNumber}`);
  }
  return copyName;
}
