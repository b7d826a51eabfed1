import { parseParagraphs } from './sessionText';

test('splits paragraphs at blank lines', () => {
  expect(parseParagraphs('One.\n\nTwo.')).toEqual([
    [{ marker: null, text: 'One.' }],
    [{ marker: null, text: 'Two.' }],
  ]);
});

test('separates list markers from their text', () => {
  expect(parseParagraphs('His list:\n1. Stop.\n• Walk.')).toEqual([
    [
      { marker: null, text: 'His list:' },
      { marker: '1.', text: 'Stop.' },
      { marker: '•', text: 'Walk.' },
    ],
  ]);
});

test('keeps a leading decimal number as text', () => {
  expect(parseParagraphs('1.5 miles')).toEqual([
    [{ marker: null, text: '1.5 miles' }],
  ]);
});
