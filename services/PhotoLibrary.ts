export interface PhotoLibrary {
  /** Asks for write-only access. Resolves with whether it is granted. */
  requestPermission(): Promise<boolean>;
  savePhoto(uri: string): Promise<void>;
}
