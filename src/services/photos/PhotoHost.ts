import type { PhotoSize } from '@sorrel/domain';

/** Locates the recipe and coach photos that the `photos` function serves. */
export interface PhotoHost {
  /** Returns `undefined` without a `photoId`, so the result fits a `photoUri` prop. */
  getPhotoUri(photoId: string | undefined, size: PhotoSize): string | undefined;
}

export function createPhotoHost(functionsUrl: string): PhotoHost {
  return { getPhotoUri: (photoId, size) => photoId && `${functionsUrl}/photos/${photoId}/${size}` };
}
