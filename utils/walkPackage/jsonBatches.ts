const MIN_BATCH_LENGTH = 8192;

/** Occurs between the objects of a compact list, but can also occur inside one of them. */
const ITEM_BOUNDARY = '},{';

function parseJsonOrNull(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/**
 * Yields a long list of objects as consecutive shorter lists, and any other JSON value whole.
 * `JSON.parse` cannot be interrupted, so one call on a long trail's geology would block the UI
 * and hold every vertex in memory. Throws `SyntaxError` exactly when `JSON.parse(text)` would.
 */
export function* parseJsonInBatches(text: string): Generator<unknown> {
  let startIndex = 0;
  // The first batch starts with the list's own bracket.
  let openingBracket = '';
  let boundaryIndex = text.indexOf(ITEM_BOUNDARY, MIN_BATCH_LENGTH);

  while (boundaryIndex !== -1) {
    const commaIndex = boundaryIndex + 1;
    const batch = parseJsonOrNull(`${openingBracket}${text.slice(startIndex, commaIndex)}]`);
    // A batch parses only when it ends between two items of the outermost list.
    if (batch) {
      yield batch;
      startIndex = commaIndex + 1;
      openingBracket = '[';
    }
    // Doubling the length after a failure keeps the total work linear.
    const nextLength = batch ? MIN_BATCH_LENGTH : 2 * (commaIndex - startIndex);
    boundaryIndex = text.indexOf(ITEM_BOUNDARY, startIndex + nextLength);
  }
  yield JSON.parse(openingBracket + text.slice(startIndex));
}
