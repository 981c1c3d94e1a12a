export type PhotoPickResult =
  { kind: 'picked'; uri: string } | { kind: 'cancelled' } | { kind: 'permissionDenied' };

/** A picked `uri` is a copy in the cache, which the caller deletes. */
export interface PhotoPicker {
  takePhoto(): Promise<PhotoPickResult>;
  choosePhoto(): Promise<PhotoPickResult>;
  /** Returns, once, a photo that arrived after Android destroyed the activity. */
  getPendingPhotoUri(): Promise<string | null>;
}
