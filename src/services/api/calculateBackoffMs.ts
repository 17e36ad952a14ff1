interface BackoffLimits {
  initialMs: number;
  maxMs: number;
}

/** Returns the delay before a retry: `initialMs`, doubled for each earlier retry, up to `maxMs`. */
export function calculateBackoffMs(
  retryCount: number,
  { initialMs, maxMs }: BackoffLimits,
): number {
  return Math.min(initialMs * 2 ** retryCount, maxMs);
}
