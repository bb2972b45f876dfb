export const MANIFEST_ENTRY_NAME = 'manifest.json';

/** ASCII only, because desktop ZIP tools disagree on the encoding of other names. */
export function getAudioEntryName(projectIndex: number, audioFileIndex: number): string {
  return `audio/${projectIndex}/${audioFileIndex}.wav`;
}
