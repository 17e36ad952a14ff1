/** Returns `undefined` for an empty array. */
export function calculateMean(values: readonly number[]): number | undefined {
  if (values.length === 0) return undefined;
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** Returns the nearest-rank quantile (`fraction` in 0–1), or `undefined` for an empty array. */
export function calculateQuantile(values: readonly number[], fraction: number): number | undefined {
  const sortedValues = [...values].sort((first, second) => first - second);
  return sortedValues[Math.min(values.length - 1, Math.floor(values.length * fraction))];
}

export function clampNumber(value: number, minimum: number, maximum: number): number {
  return Math.min(maximum, Math.max(minimum, value));
}
