import type { DailySteps, StepRange, StepSourceId } from '@sorrel/domain';

/**
 * `cancelled`: the member closed the consent screen without answering.
 * `account_not_linked`: the Google account that the member chose has no Fitbit data.
 */
export type StepAccess = 'granted' | 'denied' | 'cancelled' | 'account_not_linked';

export type StepReadResult = { status: 'granted'; days: DailySteps[] } | { status: 'denied' };

export interface StepSource {
  readonly id: Exclude<StepSourceId, 'manual'>;
  /** Whether this device or deployment offers the source at all. */
  isAvailable(): Promise<boolean>;
  /** For a source that belongs to the account: whether any device has connected it. */
  isConnectedToAccount?(): Promise<boolean>;
  /** Shows the source's consent screen. */
  requestAccess(): Promise<StepAccess>;
  /** Returns the source's own de-duplicated total for each date that has data. */
  readSteps(range: StepRange): Promise<StepReadResult>;
  /** Withdraws access as far as the source lets an app do so. */
  revokeAccess(): Promise<void>;
  /** Opens the place where a refused permission can be changed, if the source has one. */
  openSettings?(): Promise<void>;
}
