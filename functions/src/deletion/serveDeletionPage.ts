import { emailSchema, MAX_EMAIL_LENGTH, signInCodeSchema } from '@sorrel/domain';
import type { Response } from 'express';
import type { Request } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { z } from 'zod';

import type { RequestContext, ServerContext } from '../context';
import { getClientIp } from '../http/clientIp';
import { ApiError } from '../shared/ApiError';
import { consumeCode, issueCode } from '../signIn/signInCodes';
import { requestAccountDeletion } from './accountDeletion';
import {
  renderCodePage,
  renderDeletedPage,
  renderEmailPage,
  renderNoAccountPage,
} from './deletionPageHtml';

const RESPONSE_HEADERS = {
  'Cache-Control': 'no-store',
  'Content-Security-Policy':
    "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'",
  'X-Content-Type-Options': 'nosniff',
};

const MESSAGE_BY_REASON: Partial<Record<string, string>> = {
  code_incorrect: 'That code doesn’t match. Check the newest e-mail from us.',
  code_expired: 'That code has expired. Ask for a new one.',
  code_attempts_exceeded: 'That code has had too many tries. Ask for a new one.',
  mail_unavailable: 'We can’t send e-mail right now. Please try again soon.',
  rate_limited: 'That’s a lot of tries. Please wait a while, then try again.',
};

const formSchema = z
  .object({ email: z.string().max(MAX_EMAIL_LENGTH), code: z.string().optional() })
  .catch({ email: '' });

function getErrorMessage(error: unknown): string {
  const message = error instanceof ApiError ? MESSAGE_BY_REASON[error.reason] : undefined;
  if (!message) logger.error('deletion page failed', error);
  return message ?? 'Something went wrong on our side. Please try again in a moment.';
}

async function submitEmail(context: RequestContext, email: string): Promise<string> {
  try {
    await issueCode(context, { email, purpose: 'delete_account' });
  } catch (error) {
    const isCodeStillValid = error instanceof ApiError && error.reason === 'code_already_sent';
    if (!isCodeStillValid) return renderEmailPage(email, getErrorMessage(error));
  }
  return renderCodePage(email);
}

/** Whether the address has an account is revealed only to someone who holds its code. */
async function submitCode(context: ServerContext, email: string, text: string): Promise<string> {
  const { data: code } = signInCodeSchema.safeParse(text);
  if (!code) return renderCodePage(email, 'Enter all six digits.');
  try {
    await consumeCode(context, { email, purpose: 'delete_account' }, code);
    const [user] = (await context.auth.getUsers([{ email }])).users;
    if (!user) return renderNoAccountPage(email);
    await requestAccountDeletion(context, user.uid);
    return renderDeletedPage();
  } catch (error) {
    return renderCodePage(email, getErrorMessage(error));
  }
}

/** Returns the page that follows a submitted form. */
export async function submitDeletionForm(context: RequestContext, body: unknown): Promise<string> {
  const form = formSchema.parse(body);
  const { data: email } = emailSchema.safeParse(form.email);
  if (!email) return renderEmailPage(form.email, 'Enter an address like name@example.com.');
  return form.code === undefined
    ? submitEmail(context, email)
    : submitCode(context, email, form.code);
}

/** Serves the page for deleting an account without the app, which Google Play requires. */
export async function serveDeletionPage(
  context: ServerContext,
  request: Request,
  response: Response,
): Promise<void> {
  const requestContext = { ...context, idToken: undefined, clientIp: getClientIp(request) };
  const html =
    request.method === 'POST'
      ? await submitDeletionForm(requestContext, request.body)
      : renderEmailPage();
  response.set(RESPONSE_HEADERS).type('html').send(html);
}
