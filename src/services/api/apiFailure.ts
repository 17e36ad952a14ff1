import { isTRPCClientError } from '@trpc/client';

import type { AppRouter } from '../../../functions/src/router';
import { AuthFailure } from '../auth/AuthService';

export interface ApiFailure {
  /** `offline`: no response. `retryable`: the same request may succeed later. `final`: it cannot. */
  kind: 'offline' | 'retryable' | 'final';
  /** The tRPC error code, such as `NOT_FOUND`. */
  code?: string;
  /** The server's machine-readable reason, such as `rate_limited`, or `timeout`. */
  reason?: string;
}

/** A request that produced no tRPC response. */
export class TransportError extends Error {
  constructor(
    readonly failure: ApiFailure,
    cause?: unknown,
  ) {
    super(`request failed as "${failure.kind}" with reason "${failure.reason}"`, { cause });
  }
}

const RETRYABLE_HTTP_STATUSES = [408, 429];

function isApiFailure(error: unknown): error is ApiFailure {
  return typeof error === 'object' && error !== null && 'kind' in error;
}

/** Classifies anything that the API client throws, and the `error` of an RTK Query hook. */
export function getApiFailure(error: unknown): ApiFailure {
  if (isApiFailure(error)) return error;
  if (error instanceof TransportError) return error.failure;
  if (error instanceof AuthFailure && error.reason === 'offline') return { kind: 'offline' };
  if (!isTRPCClientError<AppRouter>(error)) return { kind: 'retryable' };
  if (!error.data) return getApiFailure(error.cause);
  const { code, httpStatus, reason } = error.data;
  const isRetryable = httpStatus >= 500 || RETRYABLE_HTTP_STATUSES.includes(httpStatus);
  return { kind: isRetryable ? 'retryable' : 'final', code, reason };
}
