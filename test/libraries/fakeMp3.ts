const DECODER_DELAY_FRAMES = 529;
const ENCODER_DELAY_FRAMES = 576;

/** The header bytes of each format, and the sizes that the MPEG standard derives from them. */
export const MP3_FORMATS = {
  'MPEG-1 stereo': { header: 'fffb9000', byteCount: 417, payloadOffset: 36, frameCount: 1152 },
  'MPEG-1 mono': { header: 'fffb92c0', byteCount: 418, payloadOffset: 21, frameCount: 1152 },
  'MPEG-2 stereo': { header: 'fff38440', byteCount: 192, payloadOffset: 21, frameCount: 576 },
  'MPEG-2 mono': { header: 'fff380c0', byteCount: 208, payloadOffset: 13, frameCount: 576 },
  'MPEG-2.5 mono': { header: 'ffe348c0', byteCount: 288, payloadOffset: 13, frameCount: 576 },
};
const DEFAULT_FORMAT = MP3_FORMATS['MPEG-1 stereo'];

/**
 * Builds a stream with real packet and LAME headers, for `frameCount` frames that start with an
 * impulse. Instead of compressed audio, a packet holds the 1-based index of its impulse.
 */
export function buildMp3({ frameCount = 5000, format = DEFAULT_FORMAT, signature = 'Info' } = {}) {
  const unpaddedFrameCount = ENCODER_DELAY_FRAMES + frameCount;
  const packetCount = Math.ceil((unpaddedFrameCount + DECODER_DELAY_FRAMES) / format.frameCount);
  const paddingFrames = packetCount * format.frameCount - unpaddedFrameCount;
  const bytes = Buffer.alloc((1 + packetCount) * format.byteCount);
  for (let byteOffset = 0; byteOffset < bytes.length; byteOffset += format.byteCount) {
    bytes.write(format.header, byteOffset, 'hex');
  }

  const xingHeader = bytes.subarray(format.payloadOffset);
  xingHeader.write(signature, 0);
  xingHeader.writeUInt32BE(0b1111, 4);
  xingHeader.writeUInt32BE(packetCount, 8);
  xingHeader.writeUInt32BE(bytes.length, 12);
  xingHeader.write('LAME3.100', 120);
  xingHeader.writeUIntBE((ENCODER_DELAY_FRAMES << 12) | paddingFrames, 141, 3);

  const impulsePacketIndex = 1 + Math.floor(ENCODER_DELAY_FRAMES / format.frameCount);
  const impulseIndex = ENCODER_DELAY_FRAMES % format.frameCount;
  bytes.writeUInt16BE(impulseIndex + 1, impulsePacketIndex * format.byteCount + 4);
  return bytes;
}

/** Decodes the default format. Like react-native-audio-api, keeps the delay and the padding. */
export function decodeMp3(buffer: ArrayBuffer): Float32Array {
  const { header, byteCount, frameCount } = DEFAULT_FORMAT;
  const bytes = Buffer.from(buffer);
  if (bytes.toString('hex', 0, 4) !== header) throw new Error('Failed to decode any frames');

  // The library drops the last packet when other data follows it.
  const hasTrailingData = bytes.length % byteCount > 0;
  const packetCount = Math.floor(bytes.length / byteCount) - (hasTrailingData ? 1 : 0);
  const samples = new Float32Array(packetCount * frameCount);
  for (let packetIndex = 0; packetIndex < packetCount; packetIndex++) {
    const impulseIndex = bytes.readUInt16BE(packetIndex * byteCount + 4) - 1;
    if (impulseIndex < 0) continue;
    samples[packetIndex * frameCount + impulseIndex + DECODER_DELAY_FRAMES] = 1;
  }
  return samples;
}

/** An ID3v2.4 tag with a body of 300 bytes. */
export function buildId3Tag({ hasFooter = false } = {}) {
  const header = [...Buffer.from('ID3'), 4, 0, hasFooter ? 0x10 : 0, 0, 0, 2, 44];
  return Buffer.concat([Buffer.from(header), Buffer.alloc(hasFooter ? 310 : 300)]);
}
