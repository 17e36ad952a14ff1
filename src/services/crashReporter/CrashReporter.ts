/** Messages and errors leave the device, so they must not contain health data. */
export interface CrashReporter {
  /** Adds a message to the log that accompanies the next report. */
  log(message: string): void;
  /** Reports a caught value as a non-fatal error. */
  recordError(error: unknown): void;
}
