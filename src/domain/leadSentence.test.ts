import { splitLeadSentence } from './leadSentence';

test.each([
  ['One. Two. Three.', ['One.', 'Two. Three.']],
  ['He said “Stop.” She did.', ['He said “Stop.”', 'She did.']],
  ['“Why?” is a start. Ask it.', ['“Why?” is a start.', 'Ask it.']],
  ['Only one.', ['Only one.', '']],
])('splits %j after its first sentence', (paragraph, expected) => {
  expect(splitLeadSentence(paragraph)).toEqual(expected);
});
