import type { DailySteps, StepRange } from '@sorrel/domain';

export type FitbitFailureReason =
  /** The code or refresh token is invalid or revoked, or lacks the activity scope. */
  | 'access_denied'
  /** The Google account has no Google Health profile. */
  | 'account_not_linked'
  | 'unavailable';

/** Carries no upstream error, because that would put tokens into the logs. */
export class FitbitFailure extends Error {
  constructor(
    readonly reason: FitbitFailureReason,
    message: string,
  ) {
    super(message);
  }
}

/** Every method rejects with `FitbitFailure`. */
export interface FitbitClient {
  createAuthorization(state: string): Promise<{ url: string; codeVerifier: string }>;
  /** Returns the refresh token. */
  exchangeCode(code: string, codeVerifier: string): Promise<string>;
  readSteps(refreshToken: string, range: StepRange): Promise<DailySteps[]>;
  revokeToken(refreshToken: string): Promise<void>;
}
