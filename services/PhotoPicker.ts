export type PhotoSource = 'camera' | 'library';

export type PhotoPickerResult =
  { status: 'picked'; uri: string } | { status: 'cancelled' } | { status: 'denied' };

export interface PhotoPicker {
  /** A picked photo is a temporary JPEG file; keep it with `FileStore.importFile`. */
  pickPhoto(source: PhotoSource): Promise<PhotoPickerResult>;
  /** The photo that was picked while Android destroyed the app's activity, if any. */
  getPendingPhotoUri(): Promise<string | null>;
}
