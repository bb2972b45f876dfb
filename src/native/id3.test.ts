import { buildId3Tag } from '../../test/libraries/fakeMp3';
import { skipId3Tags } from './id3';

const AUDIO_BYTES = Uint8Array.of(0xff, 0xf1, 1, 2);

it.each([
  ['no tag', []],
  ['one tag', buildId3Tag()],
  ['a tag with a footer', buildId3Tag({ hasFooter: true })],
  ['two tags', [...buildId3Tag(), ...buildId3Tag()]],
])('returns the audio that follows %s', (_description, tagBytes) => {
  expect(skipId3Tags(Uint8Array.of(...tagBytes, ...AUDIO_BYTES))).toEqual(AUDIO_BYTES);
});

it('returns no bytes when the file ends inside the tag', () => {
  expect(skipId3Tags(buildId3Tag().subarray(0, 7))).toHaveLength(0);
});
