import { createExportFileName, createFileName } from './fileName';

describe('createExportFileName', () => {
  it.each([
    ['keeps Unicode', 'Café 夜 🎸', 'Café 夜 🎸.wav'],
    ['composes accents', 'Cafe\u0301', 'Café.wav'],
    ['keeps percent and number signs', '100% #1', '100% #1.wav'],
    ['replaces reserved characters', '6/8 idea: v2', '6-8 idea- v2.wav'],
    ['replaces square brackets', 'Idea [demo]', 'Idea (demo).wav'],
    ['never forms a path', '../../etc\\song', '-..-etc-song.wav'],
    ['does not double a typed extension', 'Song.WAV ', 'Song.wav'],
    ["drops another format's extension", 'Song.zip', 'Song.wav'],
    ['keeps a dot that starts no extension', 'Song v1.2', 'Song v1.2.wav'],
    ['does not hide the file', '...and then', 'and then.wav'],
    ['puts pasted text on one line', '  Verse\n\tone ', 'Verse one.wav'],
    ['prefixes a Windows device name', 'Aux', '_Aux.wav'],
    ['drops half of an emoji', 'Song\ud83c', 'Song.wav'],
  ])('%s', (_behavior, typedName, expectedName) => {
    expect(createExportFileName(typedName, 'Idea 1', '.wav')).toBe(expectedName);
  });

  it.each(['', '   ', '.wav', '..', '/?*', '/ /'])('uses the project name for %j', (typedName) => {
    expect(createExportFileName(typedName, 'Idea 1', '.wav')).toBe('Idea 1.wav');
  });

  it('has a default when the project name is invalid too', () => {
    expect(createExportFileName('', '???', '.zip')).toBe('Untitled.zip');
  });
});

describe('createFileName', () => {
  it('shortens a name to 255 bytes between code points, and keeps the suffix', () => {
    expect(createFileName('🎸'.repeat(70), ' 96bpm.wav')).toBe(`${'🎸'.repeat(61)} 96bpm.wav`);
  });
});
