/** An upright, downsized JPEG without metadata. `uri` is temporary: import the file to keep it. */
export interface PreparedImage {
  uri: string;
  base64: string;
  width: number;
  height: number;
}

/** A region of an image. Each value is a fraction of the image's width or height, from 0 to 1. */
export interface CropRegion {
  x: number;
  y: number;
  width: number;
  height: number;
}

export const WHOLE_IMAGE: CropRegion = { x: 0, y: 0, width: 1, height: 1 };

export interface ImageService {
  /** Opens the system's photo picker, which needs no permission. Returns `null` on cancel. */
  pickImage(): Promise<PreparedImage | null>;
  /** Opens the system's camera after asking for its permission. Returns `null` on cancel. */
  captureImage(): Promise<PreparedImage | 'permission_denied' | null>;
  /** Rejects when `sourceUri` cannot be decoded. */
  prepareImage(sourceUri: string, region?: CropRegion): Promise<PreparedImage>;
}
