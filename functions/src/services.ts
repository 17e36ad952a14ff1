import type { Mailer } from './mail/Mailer';

/** Everything that the functions take from outside Firebase. Each entry point supplies its own. */
export interface ServerServices {
  clock: { now(): number };
  mailer: Mailer;
  /** HMAC key for sign-in codes and for the addresses in rate-limit document ids. */
  signInCodeKey: string;
}
