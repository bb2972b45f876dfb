import { buildAudioFile, buildClip, buildDocument } from '../../test/builders';
import { findSoleFreeTakeClip } from './freeTake';

describe('findSoleFreeTakeClip', () => {
  const clip = buildClip();

  it.each([
    ['finds the only clip when it has no tempo', null, [clip], clip],
    ['ignores a take with a tempo', 120, [clip], undefined],
    [
      'ignores a take beside another clip',
      null,
      [clip, buildClip({ id: 'clip-2', startBar: 2 })],
      undefined,
    ],
  ])('%s', (_description, recordedBpm, clips, expectedClip) => {
    const document = buildDocument({ audioFiles: [buildAudioFile({ recordedBpm })], clips });

    expect(findSoleFreeTakeClip(document)).toBe(expectedClip);
  });
});
