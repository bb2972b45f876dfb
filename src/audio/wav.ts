export const WAV_HEADER_BYTE_COUNT = 44;

const PCM_FORMAT_TAG = 1;
const FORMAT_CHUNK_BYTE_COUNT = 16;

export interface PcmFormat {
  channelCount: 1 | 2;
  bitDepth: 16 | 24;
}

export interface WavFormat extends PcmFormat {
  sampleRate: number;
}

export function getBytesPerFrame(format: PcmFormat): number {
  return (format.channelCount * format.bitDepth) / 8;
}

/** Includes the pad byte that RIFF requires after a data chunk of odd size. */
export function getWavByteCount(format: PcmFormat, frameCount: number): number {
  const dataByteCount = frameCount * getBytesPerFrame(format);
  return WAV_HEADER_BYTE_COUNT + dataByteCount + (dataByteCount % 2);
}

export function createWavHeader(format: WavFormat, frameCount: number): Uint8Array {
  const header = new Uint8Array(WAV_HEADER_BYTE_COUNT);
  const view = new DataView(header.buffer);
  const bytesPerFrame = getBytesPerFrame(format);

  function writeTag(byteOffset: number, tag: string) {
    const characterCodes = [...tag].map((character) => character.charCodeAt(0));
    header.set(characterCodes, byteOffset);
  }

  writeTag(0, 'RIFF');
  view.setUint32(4, getWavByteCount(format, frameCount) - 8, true);
  writeTag(8, 'WAVE');
  writeTag(12, 'fmt ');
  view.setUint32(16, FORMAT_CHUNK_BYTE_COUNT, true);
  view.setUint16(20, PCM_FORMAT_TAG, true);
  view.setUint16(22, format.channelCount, true);
  view.setUint32(24, format.sampleRate, true);
  view.setUint32(28, format.sampleRate * bytesPerFrame, true);
  view.setUint16(32, bytesPerFrame, true);
  view.setUint16(34, format.bitDepth, true);
  writeTag(36, 'data');
  view.setUint32(40, frameCount * bytesPerFrame, true);
  return header;
}
