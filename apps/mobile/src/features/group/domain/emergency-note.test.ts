import { replaceGeneratedNote } from './emergency-note';

const REPLACEMENT = { earlierNotes: ['', 'Unknown'], nextNote: 'Rough' };

it.each([
  ['Unknown', 'Rough'],
  ['Broken leg. Cold', 'Rough. Broken leg. Cold'],
  ['Unknown. Broken leg', 'Rough. Broken leg'],
  ['Broken leg\nUnknown', 'Rough. Broken leg'],
])('turns %j into %j', (note, expected) => {
  expect(replaceGeneratedNote(note, REPLACEMENT)).toBe(expected);
});

it('removes the whole of an earlier note that contains another', () => {
  const replacement = { earlierNotes: ['Old', 'Old. Rough'], nextNote: '' };

  expect(replaceGeneratedNote('Old. Rough', replacement)).toBe('');
});

it('does not exceed the length that the server accepts', () => {
  const note = 'x'.repeat(500);

  expect(replaceGeneratedNote(note, REPLACEMENT)).toBe(note);
});
