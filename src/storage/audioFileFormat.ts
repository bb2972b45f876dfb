import { getBytesPerFrame, WAV_HEADER_BYTE_COUNT, type PcmFormat } from '../audio/wav';

export const STORED_PCM_FORMAT: PcmFormat = { channelCount: 1, bitDepth: 16 };
export const STORED_BYTES_PER_FRAME = getBytesPerFrame(STORED_PCM_FORMAT);

export function getFrameByteOffset(frame: number): number {
  return WAV_HEADER_BYTE_COUNT + frame * STORED_BYTES_PER_FRAME;
}

/** Counts the whole frames in a stored file of `byteCount` bytes, whatever its header says. */
export function countStoredFrames(byteCount: number): number {
  return Math.max(0, Math.floor((byteCount - WAV_HEADER_BYTE_COUNT) / STORED_BYTES_PER_FRAME));
}
