import { createExcerpt } from './excerpt';

test('joins the lines of a short text', () => {
  expect(createExcerpt('One.\n\nTwo.')).toBe('One. Two.');
});

test('truncates a long text with an ellipsis', () => {
  expect(createExcerpt('a'.repeat(300))).toBe(`${'a'.repeat(200)}…`);
});

test('does not split a surrogate pair', () => {
  expect(createExcerpt(`a${'🙂'.repeat(150)}`)).toBe(`a${'🙂'.repeat(99)}…`);
});

test('starts at a word shortly before the first match', () => {
  const text = 'It was a long and very slow morning until I reached the café.';

  expect(createExcerpt(text, ['cafe'])).toBe('…until I reached the café.');
});
