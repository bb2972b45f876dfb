/** An MPEG Layer III frame. It is called a packet here, because "frame" means a sample frame. */
interface Mp3Packet {
  byteOffset: number;
  byteCount: number;
  /** The offset of the payload, which follows the header and the side information. */
  payloadByteOffset: number;
  frameCount: number;
  sampleRate: number;
}

const HEADER_BYTES = 4;
const MAX_LEADING_JUNK_BYTES = 65536;
const LAYER_III = 0b01;
const MONO_CHANNEL_MODE = 0b11;

// Bit rate index 0 is the free format, whose header does not give the packet size.
const MPEG_1 = {
  sampleRates: [44100, 48000, 32000],
  bitRatesKbps: [0, 32, 40, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320],
  frameCount: 1152,
  sideInfoBytes: { mono: 17, stereo: 32 },
};
const MPEG_2 = {
  sampleRates: [22050, 24000, 16000],
  bitRatesKbps: [0, 8, 16, 24, 32, 40, 48, 56, 64, 80, 96, 112, 128, 144, 160],
  frameCount: 576,
  sideInfoBytes: { mono: 9, stereo: 17 },
};
const MPEG_2_5 = { ...MPEG_2, sampleRates: [11025, 12000, 8000] };
const VERSIONS_BY_ID = [MPEG_2_5, null, MPEG_2, MPEG_1];

function parsePacket(bytes: Uint8Array, byteOffset: number): Mp3Packet | null {
  const hasSyncWord = bytes[byteOffset] === 0xff && bytes[byteOffset + 1] >= 0xe0;
  if (!hasSyncWord) return null;

  const [versionByte, rateByte, modeByte] = bytes.subarray(byteOffset + 1);
  const version = VERSIONS_BY_ID[(versionByte >> 3) & 0b11];
  const layer = (versionByte >> 1) & 0b11;
  if (!version || layer !== LAYER_III) return null;

  const bitRateKbps = version.bitRatesKbps[rateByte >> 4];
  const sampleRate = version.sampleRates[(rateByte >> 2) & 0b11];
  if (!bitRateKbps || !sampleRate) return null;

  const { frameCount, sideInfoBytes } = version;
  const bytesPerSecond = (bitRateKbps * 1000) / 8;
  const paddingByteCount = (rateByte >> 1) & 1;
  const channelLayout = modeByte >> 6 === MONO_CHANNEL_MODE ? 'mono' : 'stereo';
  return {
    byteOffset,
    byteCount: Math.floor((frameCount * bytesPerSecond) / sampleRate) + paddingByteCount,
    payloadByteOffset: byteOffset + HEADER_BYTES + sideInfoBytes[channelLayout],
    frameCount,
    sampleRate,
  };
}

/** A header counts only when another follows it, because arbitrary bytes can resemble one. */
export function findFirstMp3Packet(bytes: Uint8Array): Mp3Packet | null {
  const searchByteCount = Math.min(bytes.length, MAX_LEADING_JUNK_BYTES);
  for (let byteOffset = 0; byteOffset < searchByteCount; byteOffset++) {
    const packet = parsePacket(bytes, byteOffset);
    if (!packet) continue;
    const nextPacket = parsePacket(bytes, byteOffset + packet.byteCount);
    if (nextPacket?.sampleRate === packet.sampleRate) return packet;
  }
  return null;
}
