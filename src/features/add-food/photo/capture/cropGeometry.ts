import type { CropRegion } from '@/services/images/ImageService';

import type { Corner } from '../../camera/CornerBracket';

export interface Offset {
  x: number;
  y: number;
}

/** The start and length of a region along one axis, as fractions of the image. */
type Span = [start: number, length: number];

function clampValue(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(Math.max(value, minimum), maximum);
}

function resizeSpan(
  [start, length]: Span,
  isStartEdge: boolean,
  delta: number,
  minLength: number,
): Span {
  'worklet';
  if (!isStartEdge) return [start, clampValue(length + delta, minLength, 1 - start)];
  const end = start + length;
  const nextStart = Math.max(0, Math.min(start + delta, end - minLength));
  return [nextStart, end - nextStart];
}

/** Moves `region` by `delta` without leaving the image. All values are fractions of the image. */
export function moveRegion(region: CropRegion, delta: Offset): CropRegion {
  'worklet';
  return {
    ...region,
    x: clampValue(region.x + delta.x, 0, 1 - region.width),
    y: clampValue(region.y + delta.y, 0, 1 - region.height),
  };
}

/** Moves one corner of `region` by `delta`; the opposite corner stays. */
export function resizeRegion(
  region: CropRegion,
  corner: Corner,
  delta: Offset,
  minSize: Offset,
): CropRegion {
  'worklet';
  const isLeft = corner === 'topLeft' || corner === 'bottomLeft';
  const isTop = corner === 'topLeft' || corner === 'topRight';
  const [x, width] = resizeSpan([region.x, region.width], isLeft, delta.x, minSize.x);
  const [y, height] = resizeSpan([region.y, region.height], isTop, delta.y, minSize.y);
  return { x, y, width, height };
}
