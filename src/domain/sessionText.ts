interface TextLine {
  /** A list item's number or bullet; `null` on a plain line. */
  marker: string | null;
  text: string;
}

const LIST_MARKER = /^(\d+\.|•) /;

function parseLine(line: string): TextLine {
  return {
    marker: LIST_MARKER.exec(line)?.[1] ?? null,
    text: line.replace(LIST_MARKER, ''),
  };
}

/** Splits a step's `body` into paragraphs at blank lines, and each paragraph into lines. */
export function parseParagraphs(body: string): TextLine[][] {
  return body
    .split('\n\n')
    .map(paragraph => paragraph.split('\n').map(parseLine));
}
