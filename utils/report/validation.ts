import { countGraphemes } from 'unicode-segmenter/grapheme';

import type { ProblemDraft } from './draft';

export const MIN_TEXT_LENGTH = 10;
export const MAX_TEXT_LENGTH = 1000;

export type DraftError = 'noCategory' | 'textTooShort' | 'textTooLong' | 'noLocation';

/** Counts what the user sees as characters: an emoji of several code points is one. */
export function countCharacters(text: string): number {
  return countGraphemes(text.trim());
}

/** Returns the errors in the order of the form's fields. */
export function validateDraft({ category, text, locationOrigin }: ProblemDraft): DraftError[] {
  const characterCount = countCharacters(text);
  const errors: DraftError[] = [];
  if (category === null) errors.push('noCategory');
  if (characterCount < MIN_TEXT_LENGTH) errors.push('textTooShort');
  if (characterCount > MAX_TEXT_LENGTH) errors.push('textTooLong');
  if (locationOrigin === 'unconfirmed') errors.push('noLocation');
  return errors;
}
