import { File, Paths } from 'expo-file-system';

export function getDocumentFile(path: string): File {
  return new File(Paths.document, path);
}

/** Returns the file at `path` after creating its parent directories. */
export function prepareDocumentFile(path: string): File {
  const file = getDocumentFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

/** `File.delete` throws when the file does not exist. */
export function deleteFileIfPresent(file: File): void {
  if (file.exists) file.delete();
}
