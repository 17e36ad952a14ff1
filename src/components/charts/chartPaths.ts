export interface Point {
  x: number;
  y: number;
}

// Each function returns one subpath. A series joins them into one native view instead of 90.

export function createBarPath(
  { x, y }: Point,
  width: number,
  height: number,
  maxCornerRadius: number,
): string {
  const radius = Math.min(maxCornerRadius, width / 2, height / 2);
  const innerWidth = width - 2 * radius;
  const innerHeight = height - 2 * radius;
  const createCorner = (signX: number, signY: number): string =>
    `a${radius},${radius} 0 0 1 ${signX * radius},${signY * radius}`;
  return (
    `M${x - innerWidth / 2},${y}h${innerWidth}${createCorner(1, 1)}v${innerHeight}` +
    `${createCorner(-1, 1)}h${-innerWidth}${createCorner(-1, -1)}v${-innerHeight}` +
    `${createCorner(1, -1)}z`
  );
}

export function createDotPath({ x, y }: Point, radius: number): string {
  return createBarPath({ x, y: y - radius }, 2 * radius, 2 * radius, radius);
}

/** Returns the centre of a date's column. */
export function getColumnX(dateIndex: number, dateCount: number, plotWidth: number): number {
  return ((dateIndex + 0.5) * plotWidth) / dateCount;
}
