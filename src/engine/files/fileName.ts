import sanitizeFileName from 'sanitize-filename';

const MAX_FILE_NAME_BYTE_COUNT = 255;
/** These cannot be percent-encoded. */
const LONE_SURROGATES = /[\ud800-\udfff]/gu;
/** A leading dot hides a file, and Windows rejects a trailing one. */
const SURROUNDING_DOTS_AND_SPACES = /^[. ]+|[. ]+$/g;
const EXPORT_EXTENSION = /\.(wav|zip|dawproject)\s*$/i;

/** Returns an empty string when `text` has no valid character. */
function sanitizeBaseName(text: string): string {
  const name = text
    .normalize('NFC')
    .replace(/\s+/g, ' ')
    .replace(SURROUNDING_DOTS_AND_SPACES, '')
    .replace(LONE_SURROGATES, '')
    // Square brackets break Expo's file URIs on Android.
    .replaceAll('[', '(')
    .replaceAll(']', ')');
  // The library removes a Windows device name, such as "Aux", unless it has a prefix.
  const prefixedName = `_${name}`;
  if (sanitizeFileName(prefixedName) === '_') return '';
  const isDeviceName = sanitizeFileName(name) === '';
  return sanitizeFileName(isDeviceName ? prefixedName : name, { replacement: '-' });
}

/** Replaces the invalid characters of `baseName`, and shortens it until `suffix` fits after it. */
export function createFileName(baseName: string, suffix: string): string {
  const encoder = new TextEncoder();
  const codePoints = [...sanitizeBaseName(baseName)];
  while (encoder.encode(codePoints.join('') + suffix).length > MAX_FILE_NAME_BYTE_COUNT) {
    codePoints.pop();
  }
  return codePoints.join('') + suffix;
}

/** Drops an extension that the user typed. Without a usable `typedName`, uses `projectName`. */
export function createExportFileName(
  typedName: string,
  projectName: string,
  extension: string,
): string {
  const baseName = [typedName, projectName]
    .map((name) => name.replace(EXPORT_EXTENSION, ''))
    .find((name) => sanitizeBaseName(name) !== '');
  return createFileName(baseName ?? 'Untitled', extension);
}
