// A full stop or question mark, with its closing quotation mark, before a new sentence.
const LEAD_SENTENCE = /^.+?[.?]”?(?= [A-Z“])/;

/** Returns the first sentence of `paragraph` and the remainder, which may be empty. */
export function splitLeadSentence(paragraph: string): [string, string] {
  const leadSentence = LEAD_SENTENCE.exec(paragraph)?.[0] ?? paragraph;
  return [leadSentence, paragraph.slice(leadSentence.length).trimStart()];
}
