import { buildAudioFile } from '../../test/builders';
import { matchFailure } from '../../test/matchFailure';
import { getAudioFileName, getNextNumberedName, parseName } from './names';

describe('parseName', () => {
  it('puts a pasted name on one line without surrounding white space', () => {
    expect(parseName('  Verse\n\tidea ')).toBe('Verse idea');
  });

  it('composes a letter and its combining accent', () => {
    expect(parseName('Cafe\u0301')).toBe('Caf\u00e9');
  });

  it('counts an emoji as one character', () => {
    expect(parseName('🎸'.repeat(60))).toBe('🎸'.repeat(60));
  });

  it('rejects a blank name', () => {
    expect(() => parseName(' \n')).toThrow(matchFailure({ code: 'nameEmpty' }));
  });

  it('rejects a name of zero-width characters', () => {
    expect(() => parseName('\u200B \u2060')).toThrow(matchFailure({ code: 'nameEmpty' }));
  });

  it('keeps the zero-width joiner of an emoji', () => {
    expect(parseName('👩\u200D🎤')).toBe('👩\u200D🎤');
  });

  it('rejects a name of 61 characters', () => {
    expect(() => parseName('a'.repeat(61))).toThrow(matchFailure({ code: 'nameTooLong' }));
  });
});

it.each([
  [[], 'Idea 1'],
  [['Idea 2', 'Idea 10', 'Idea 9'], 'Idea 11'],
  [['Idea 7 copy', 'My Idea 8', 'Chorus'], 'Idea 1'],
])('follows the names %j with "%s"', (existingNames, expectedName) => {
  expect(getNextNumberedName('Idea', existingNames)).toBe(expectedName);
});

it('names a recording after its take number', () => {
  expect(getAudioFileName(buildAudioFile({ takeNumber: 3 }))).toBe('Take 3');
});

it('names an import after its original file', () => {
  const audioFile = buildAudioFile({ originalName: 'riff.m4a', takeNumber: null });

  expect(getAudioFileName(audioFile)).toBe('riff.m4a');
});
