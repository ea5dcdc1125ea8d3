export interface DownloadRequest {
  url: string;
  /** The destination in the file store. Its parent directories are created. */
  path: string;
  signal: AbortSignal;
  onProgress(receivedBytes: number): void;
}

export interface PackageDownloader {
  /** Rejects on abort, a lost connection or a non-2xx status, and may leave a partial file. */
  downloadFile(request: DownloadRequest): Promise<void>;
}
