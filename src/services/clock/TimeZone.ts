/** The time zone in which `Date` calculates. */
export interface TimeZone {
  /** Returns whether the device has moved to another zone than the one that `Date` uses. */
  isStale(): boolean;
  /** Adopts the device's zone. State that is not stored is lost. */
  refresh(): Promise<void>;
}
