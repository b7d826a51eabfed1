import { parseMarkedText, removeMarks } from './markedText';

test('separates a marked passage from the text around it', () => {
  expect(parseMarkedText('I’m [useless].')).toEqual([
    { text: 'I’m ', isMarked: false },
    { text: 'useless', isMarked: true },
    { text: '.', isMarked: false },
  ]);
});

test('returns no empty segment for a mark at either end', () => {
  expect(parseMarkedText('[Nobody] rings, [ever]')).toEqual([
    { text: 'Nobody', isMarked: true },
    { text: ' rings, ', isMarked: false },
    { text: 'ever', isMarked: true },
  ]);
});

test('treats an unclosed bracket as text', () => {
  expect(parseMarkedText('I’m [fine')).toEqual([
    { text: 'I’m [fine', isMarked: false },
  ]);
});

test('removes every mark and keeps its words', () => {
  expect(removeMarks('[Nobody] rings, [ever].')).toBe('Nobody rings, ever.');
});
