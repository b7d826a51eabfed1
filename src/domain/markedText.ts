interface TextSegment {
  text: string;
  isMarked: boolean;
}

const MARK = /\[([^[\]]+)\]/g;

/** Splits `markedText` at the passages that are enclosed in square brackets. */
export function parseMarkedText(markedText: string): TextSegment[] {
  // `split` puts each captured passage at an odd index.
  return markedText
    .split(MARK)
    .map((text, index) => ({ text, isMarked: index % 2 === 1 }))
    .filter(segment => segment.text !== '');
}

export function removeMarks(markedText: string): string {
  return markedText.replace(MARK, '$1');
}
