export interface ChunkReader {
  /** Resolves with at most `maxBytes` bytes, and with an empty array at the end of the file. */
  read(maxBytes: number): Promise<Uint8Array>;
  close(): Promise<void>;
}

export interface ChunkWriter {
  write(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

/**
 * The app's private files. Every `path` is relative to the document directory, whose absolute
 * location can change between launches, so URIs must never be stored.
 */
export interface FileStore {
  /** A URI that image views, the mail composer and the share sheet can read. */
  getFileUri(path: string): string;
  /** A URI without a trailing slash, onto which the map's URL templates are concatenated. */
  getDirectoryUri(path: string): string;
  getFreeBytes(): Promise<number>;
  /** Resolves with null when the file does not exist. */
  getFileSize(path: string): Promise<number | null>;
  /** Resolves with the digest in lower-case hexadecimal. */
  calculateMd5(path: string): Promise<string>;
  readText(path: string): Promise<string>;
  openReader(path: string): Promise<ChunkReader>;
  /** Creates or truncates the file, and creates its parent directories. */
  openWriter(path: string): Promise<ChunkWriter>;
  /** Moves a temporary file, such as a picked photo, to `path` and creates its parent directories. */
  importFile(sourceUri: string, path: string): Promise<void>;
  /** Resolves with the names of the direct children, or none when the directory does not exist. */
  listDirectory(path: string): Promise<string[]>;
  /** Removes a file, or a directory recursively. Does nothing when `path` does not exist. */
  remove(path: string): Promise<void>;
}
