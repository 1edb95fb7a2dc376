import type { PickedFile } from './PlatformAdapters';

/** The longer side of a picked photo, in pixels. A rating plate stays legible at this size. */
export const MAX_PHOTO_DIMENSION = 2048;

export type PhotoSource = 'camera' | 'library';

export interface PhotoPicker {
  /**
   * Resolves to scaled-down temporary files, or to none if the user cancels. The source `camera`
   * needs the camera permission.
   */
  pickPhotos(source: PhotoSource): Promise<PickedFile[]>;
}
