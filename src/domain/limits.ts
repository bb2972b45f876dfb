export const MIN_BPM = 30;
export const MAX_BPM = 300;
export const MIN_BEATS_PER_BAR = 2;
export const MAX_BEATS_PER_BAR = 7;
export const MAX_BAR_COUNT = 256;
/** In Unicode code points. */
export const MAX_NAME_LENGTH = 60;
/** Linear. Applies to track volume and to clip gain. */
export const MAX_GAIN = 1.5;
/** Applies to a take and to an imported file. */
export const MAX_AUDIO_SECONDS = 600;
export const MAX_IMPORT_BYTES = 200_000_000;
/** Keeps every offset in a ZIP within 32 bits, so that a reader needs no Zip64 support. */
export const MAX_ARCHIVE_BYTES = 4_000_000_000;
/** Recording needs this much free space. */
export const MIN_FREE_BYTES = 50_000_000;
/** A shorter take is discarded. */
export const MIN_TAKE_SECONDS = 0.25;
export const MAX_UNDO_STEPS = 50;
export const PEAKS_PER_SECOND = 100;
export const TRACK_COLOR_COUNT = 6;
