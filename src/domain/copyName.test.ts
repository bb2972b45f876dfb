import { getCopyName } from './copyName';

it('appends "copy"', () => {
  expect(getCopyName('Riff', ['Riff'])).toBe('Riff copy');
});

it('numbers a later copy', () => {
  expect(getCopyName('Riff', ['Riff', 'Riff copy', 'Riff copy 2'])).toBe('Riff copy 3');
});

it('does not repeat the suffix for a copy of a copy', () => {
  expect(getCopyName('Riff copy', ['Riff', 'Riff copy'])).toBe('Riff copy 2');
});

it('shortens the name to 60 code points without splitting a surrogate pair', () => {
  expect(getCopyName('🎸'.repeat(60), [])).toBe(`${'🎸'.repeat(55)} copy`);
});

it('shortens the name further for a number', () => {
  const existingNames = [`${'a'.repeat(55)} copy`];

  expect(getCopyName('a'.repeat(60), existingNames)).toBe(`${'a'.repeat(53)} copy 2`);
});
