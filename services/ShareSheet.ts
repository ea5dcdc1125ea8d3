export interface SharedText {
  text: string;
  subject?: string;
  /** Ignored unless `canAttachFileToText`. */
  attachmentUri?: string;
}

export interface SharedFile {
  uri: string;
  mimeType: 'application/gpx+xml' | 'image/jpeg';
  dialogTitle: string;
}

export interface ShareSheet {
  /** True on iOS. Android shares either text or a file. */
  readonly canAttachFileToText: boolean;
  shareText(content: SharedText): Promise<void>;
  shareFile(content: SharedFile): Promise<void>;
}
