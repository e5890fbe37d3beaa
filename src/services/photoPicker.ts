export type PhotoOrigin = 'camera' | 'library';

export interface PhotoPicker {
  /** Returns the URIs of temporary, compressed JPEGs: none if the user cancels, null if camera access is refused. */
  pickPhotos(origin: PhotoOrigin, maxCount: number): Promise<string[] | null>;
}
