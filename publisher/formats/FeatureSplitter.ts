/** Matches a document's text up to the first item of its `features` array. */
const FEATURES_START_PATTERN = /"features"\s*:\s*\[\s*$/;
/** Bounds that search, which would otherwise be quadratic on a large file of other JSON. */
const LOOKBEHIND_LENGTH = 200;
/** Whitespace, and the character that starts each record of a GeoJSON text sequence (RFC 8142). */
const SEPARATORS_PATTERN = /^[\s\x1e]*$/;

export interface SplitterHandlers {
  /** Called before a collection's first feature, with the members that precede `features`. */
  onCollectionStart(json: string): void;
  onCollectionFeature(json: string): void;
  /** Called for each top-level object. A collection's `features` array is emptied. */
  onDocument(json: string): void;
}

/**
 * Cuts GeoJSON text into pieces small enough for `JSON.parse`, which does all the parsing. That is
 * several times faster than a streaming parser written in JavaScript.
 */
export class FeatureSplitter {
  private depth = 0;
  private isInsideString = false;
  private isInsideFeature = false;
  /** The text since the last cut, and the index from which it has not been scanned. */
  private text = '';
  private scanIndex = 0;
  /** The current document up to its first feature, or null until a feature is cut from it. */
  private documentStart: string | null = null;

  constructor(private readonly handlers: SplitterHandlers) {}

  write(chunk: string): void {
    this.text += chunk;
    const tokenPattern = /["\\{}]/g;
    for (;;) {
      tokenPattern.lastIndex = this.scanIndex;
      if (!tokenPattern.test(this.text)) {
        this.scanIndex = Math.max(this.scanIndex, this.text.length);
        return;
      }
      this.scanIndex = tokenPattern.lastIndex;
      const token = this.text[this.scanIndex - 1];
      if (token === '\\') {
        this.scanIndex++;
      } else if (token === '"') {
        this.isInsideString = !this.isInsideString;
      } else if (!this.isInsideString && token === '{') {
        this.openObject();
      } else if (!this.isInsideString) {
        this.closeObject();
      }
    }
  }

  /** Throws if the text stops inside a document. */
  end(): void {
    if (this.depth !== 0 || !SEPARATORS_PATTERN.test(this.text)) {
      throw new SyntaxError('it is truncated');
    }
  }

  private cutText(length: number): string {
    const piece = this.text.slice(0, length);
    this.text = this.text.slice(length);
    this.scanIndex -= length;
    return piece;
  }

  private openObject(): void {
    this.depth++;
    const braceIndex = this.scanIndex - 1;
    if (this.depth === 1 && !SEPARATORS_PATTERN.test(this.cutText(braceIndex))) {
      throw new SyntaxError('it has text outside its top-level object');
    }
    if (this.depth !== 2) {
      return;
    }
    const precedingText = this.text.slice(0, braceIndex);
    if (
      this.documentStart === null &&
      FEATURES_START_PATTERN.test(precedingText.slice(-LOOKBEHIND_LENGTH))
    ) {
      this.documentStart = this.cutText(braceIndex);
      this.isInsideFeature = true;
      this.handlers.onCollectionStart(`${this.documentStart}]}`);
    } else if (this.documentStart !== null && precedingText.trim() === ',') {
      this.cutText(braceIndex);
      this.isInsideFeature = true;
    }
  }

  private closeObject(): void {
    this.depth--;
    if (this.depth === 1 && this.isInsideFeature) {
      this.isInsideFeature = false;
      this.handlers.onCollectionFeature(this.cutText(this.scanIndex));
    } else if (this.depth === 0) {
      const json = (this.documentStart ?? '') + this.cutText(this.scanIndex);
      this.documentStart = null;
      this.handlers.onDocument(json);
    }
  }
}
