/** Limits that each function instance applies on its own, in memory. */
export interface InstanceLimits {
  /** Procedure calls of one account. Each call of a batch counts. */
  accountCallsPerMinute: number;
  /** Calls of anonymous procedures and requests for the deletion page, from one IP address. */
  anonymousRequestsPerMinute: number;
  /** Photo downloads from one IP address. */
  photoRequestsPerMinute: number;
  /** The shortest time between two account lookups in Firebase Auth. */
  accountLookupIntervalMs: number;
}

export const INSTANCE_LIMITS: InstanceLimits = {
  // Sync and export send one call at a time, and so at most 600 a minute at the lookup interval.
  accountCallsPerMinute: 900,
  // A mobile carrier puts many members behind one address.
  anonymousRequestsPerMinute: 120,
  photoRequestsPerMinute: 1200,
  accountLookupIntervalMs: 100,
};
