import { createProjectFilter, findNotesExcerpt, parseSearchTerms } from './projectSearch';

const CHORUS = { name: 'Kitchen chorus', notes: 'Capo 2, F#m\n  The kitchen kettle sings\nHome' };

function isMatch(query: string, { name, notes = '' }: { name: string; notes?: string }) {
  return createProjectFilter()([{ name, notes }], parseSearchTerms(query)).length === 1;
}

it.each([
  ['CHORUS', 'Kitchen chorus'],
  ['cafe', 'Café'],
  ['café', 'Cafe'],
  ['cafe\u0301', 'Caf\u00e9'],
  ['sovn', 'SØVN'],
  ['strasse', 'Straße'],
  ['straße', 'STRASSE'],
  ['lodz', 'Łódź'],
  ['coeur', 'Cœur'],
  ['duong', 'Đường'],
  ['istanbul sarkisi', 'İstanbul şarkısı'],
  ['don’t', "Don't stop"],
  ["don't", 'Don’t stop'],
  ['dont', 'Don’t stop'],
  ['"home"', '“Home”'],
  ['3-4', 'Bars 3–4'],
  ['ПЕСНЯ', 'Новая песня'],
  ['ΜΟΥΣ', 'Μουσική'],
  ['歌', '夜の歌'],
  ['노래', '밤의 노래'],
  ['गीत', 'नया गीत'],
  ['ليل', 'أغنية الليل'],
  ['🎸', 'Riff 🎸'],
  ['(v2)', 'Riff (v2)'],
])('finds %s in %s', (query, name) => {
  expect(isMatch(query, { name })).toBe(true);
});

it.each(['verse', '歌', '.*', '%', 'chorus verse'])('does not find %s', (query) => {
  expect(isMatch(query, CHORUS)).toBe(false);
});

it('finds terms across the name and the notes, in any order', () => {
  expect(isMatch(' f#m  chorus ', CHORUS)).toBe(true);
});

it('keeps every project for a blank query', () => {
  expect(isMatch('  ', CHORUS)).toBe(true);
});

it('returns the line of the notes that matches', () => {
  expect(findNotesExcerpt(CHORUS, ['kettle'])).toBe('The kitchen kettle sings');
});

it('starts an excerpt two words before the match', () => {
  expect(findNotesExcerpt(CHORUS, ['sings'])).toBe('…kitchen kettle sings');
});

it('returns no excerpt when the name has every term', () => {
  expect(findNotesExcerpt(CHORUS, ['kitchen'])).toBeNull();
});
