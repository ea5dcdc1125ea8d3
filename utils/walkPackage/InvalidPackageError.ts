/** The archive or its content breaks the package format, as opposed to an I/O failure. */
export class InvalidPackageError extends Error {
  name = 'InvalidPackageError';
}
