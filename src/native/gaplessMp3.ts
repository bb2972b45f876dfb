import { skipId3Tags } from './id3';
import { findFirstMp3Packet } from './mp3Packet';

interface GaplessMp3 {
  /** The audio packets, without leading junk, the Xing packet or trailing tags. */
  audioBytes: Uint8Array;
  /** The number of frames that `audioBytes` decodes to, according to the Xing header. */
  declaredFrameCount: number;
  /** The number of decoded frames before the original audio. */
  leadingFrameCount: number;
  /** The number of decoded frames after the original audio. */
  trailingFrameCount: number;
}

/** The filter bank of every Layer III decoder delays its output by this much. */
const DECODER_DELAY_FRAMES = 529;

/** Byte offsets in a Xing header that has all optional fields, and in its LAME extension. */
const OFFSETS = { packetCount: 8, streamByteCount: 12, encoderName: 120, delayAndPadding: 141 };
const MIN_HEADER_BYTES = 144;
const XING_SIGNATURES = ['Xing', 'Info'];
/** The encoders that write the LAME extension. Each also writes all optional Xing fields. */
const ENCODER_SIGNATURES = ['LAME', 'L3.9', 'Lavc', 'Lavf'];

function readSignature(bytes: Uint8Array, byteOffset: number): string {
  return String.fromCharCode(...bytes.subarray(byteOffset, byteOffset + 4));
}

function parseXingHeader(payload: Uint8Array) {
  if (payload.length < MIN_HEADER_BYTES) return null;
  if (!XING_SIGNATURES.includes(readSignature(payload, 0))) return null;
  if (!ENCODER_SIGNATURES.includes(readSignature(payload, OFFSETS.encoderName))) return null;

  const view = new DataView(payload.buffer, payload.byteOffset, payload.length);
  return {
    packetCount: view.getUint32(OFFSETS.packetCount),
    streamByteCount: view.getUint32(OFFSETS.streamByteCount),
    // Two 12-bit values share three bytes.
    delayFrames: view.getUint16(OFFSETS.delayAndPadding) >> 4,
    paddingFrames: view.getUint16(OFFSETS.delayAndPadding + 1) & 0xfff,
  };
}

/** Returns null unless `bytes` is an MP3 stream that declares its encoder delay and padding. */
export function parseGaplessMp3(bytes: Uint8Array): GaplessMp3 | null {
  const packet = findFirstMp3Packet(bytes);
  if (!packet) return null;
  const audioByteOffset = packet.byteOffset + packet.byteCount;
  const header = parseXingHeader(bytes.subarray(packet.payloadByteOffset, audioByteOffset));
  if (!header) return null;

  // The decoder drops the last packet when a tag follows it. In joined files, more audio follows.
  const declaredEndByteOffset = packet.byteOffset + header.streamByteCount;
  const remainingBytes = skipId3Tags(bytes.subarray(declaredEndByteOffset));
  const hasMoreAudio = findFirstMp3Packet(remainingBytes) !== null;
  return {
    audioBytes: bytes.subarray(audioByteOffset, hasMoreAudio ? undefined : declaredEndByteOffset),
    declaredFrameCount: header.packetCount * packet.frameCount,
    leadingFrameCount: header.delayFrames + DECODER_DELAY_FRAMES,
    trailingFrameCount: Math.max(0, header.paddingFrames - DECODER_DELAY_FRAMES),
  };
}

/** `samples` is one decoded channel of `mp3.audioBytes`. A truncated file has no padding left. */
export function trimDelayAndPadding(samples: Float32Array, mp3: GaplessMp3): Float32Array {
  const endFrame = Math.max(samples.length, mp3.declaredFrameCount) - mp3.trailingFrameCount;
  return samples.subarray(mp3.leadingFrameCount, endFrame);
}
