import { appendSentence } from '@/domain/findingNotes';

test.each([
  [' ', 'Replace it.'],
  ['Cracked', 'Cracked. Replace it.'],
  ['Cracked.\n', 'Cracked. Replace it.'],
  ['Owner said “it leaks.”', 'Owner said “it leaks.” Replace it.'],
])('a sentence appended to %j gives %j', (note, expectedNote) => {
  expect(appendSentence(note, 'Replace it.')).toBe(expectedNote);
});
