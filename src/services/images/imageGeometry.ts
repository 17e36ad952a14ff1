import type { CropRegion } from './ImageService';

export interface Size {
  width: number;
  height: number;
}

/** Converts `region` to whole pixels inside `image`. The native modules reject any overflow. */
export function toPixelRectangle(
  region: CropRegion,
  image: Size,
): Size & { originX: number; originY: number } {
  const originX = Math.min(Math.round(region.x * image.width), image.width - 1);
  const originY = Math.min(Math.round(region.y * image.height), image.height - 1);
  return {
    originX,
    originY,
    width: Math.min(Math.round(region.width * image.width), image.width - originX),
    height: Math.min(Math.round(region.height * image.height), image.height - originY),
  };
}

export function scaleSize({ width, height }: Size, factor: number): Size {
  return {
    width: Math.max(1, Math.round(width * factor)),
    height: Math.max(1, Math.round(height * factor)),
  };
}

/** Returns `size`, reduced if necessary so that its longer side is at most `maxSide`. */
export function limitSize(size: Size, maxSide: number): Size {
  return scaleSize(size, Math.min(1, maxSide / Math.max(size.width, size.height)));
}
