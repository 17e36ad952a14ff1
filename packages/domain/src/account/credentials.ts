import { z } from 'zod';

import { normalizeDigits } from '../units';

export const MAX_EMAIL_LENGTH = 254;
export const PASSWORD_LENGTH_LIMITS = { min: 8, max: 128 } as const;
export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;
export const SIGN_IN_CODE_RESEND_DELAY_MS = 30_000;

export const emailSchema = z
  .string()
  .max(MAX_EMAIL_LENGTH)
  .normalize('NFKC')
  .trim()
  .toLowerCase()
  .pipe(z.email());

export const passwordSchema = z
  .string()
  .min(PASSWORD_LENGTH_LIMITS.min)
  .max(PASSWORD_LENGTH_LIMITS.max);

/** Keeps the digits of `text`, so that a pasted "123 456" equals a typed "123456". */
export function normalizeSignInCode(text: string): string {
  return normalizeDigits(text).replace(/\D/g, '');
}

export const signInCodeSchema = z
  .string()
  .max(32)
  .transform(normalizeSignInCode)
  .pipe(z.string().length(SIGN_IN_CODE_LENGTH));

/** A code is accepted only for the purpose that it was issued for. */
export const codePurposeSchema = z.enum([
  'sign_in',
  'verify_email',
  'reset_password',
  'delete_account',
]);
export type CodePurpose = z.infer<typeof codePurposeSchema>;
