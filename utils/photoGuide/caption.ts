/** A sentence ends at punctuation and a space, except after an abbreviation such as "St.". */
const SENTENCE_END = /(?<!\b(?:St|Mt|No|Rd))[.!?]\s+(?=[^a-z])/;

/** Splits a caption into its first sentence, without a final full stop, and the rest. */
export function splitCaption(caption: string): { heading: string; body: string } {
  const text = caption.trim();
  const match = SENTENCE_END.exec(text);
  const headingLength = match ? match.index + 1 : text.length;
  return {
    heading: text.slice(0, headingLength).replace(/\.$/, ''),
    body: text.slice(headingLength).trim(),
  };
}
