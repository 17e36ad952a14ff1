import { useEffect, useRef, useState } from 'react';

import { auth as authStrings } from '@/locales/en/auth';
import { getApiFailure } from '@/services/api/apiFailure';
import { AuthFailure } from '@/services/auth/AuthService';

const SLOW_REQUEST_MS = 8000;

export type AuthFailureKey = keyof typeof authStrings.failures;

export interface AuthRequest {
  /** Resolves to whether `request` succeeded. A call while another is pending resolves to false. */
  runRequest: (request: () => Promise<unknown>) => Promise<boolean>;
  /** Becomes false when the request is slow, which lets the member try again. */
  isPending: boolean;
  failure: AuthFailureKey | undefined;
}

function isFailureKey(reason: string | undefined): reason is AuthFailureKey {
  return reason !== undefined && reason in authStrings.failures;
}

function getFailureKey(error: unknown): AuthFailureKey {
  if (error instanceof AuthFailure) return error.reason;
  const { kind, reason } = getApiFailure(error);
  if (isFailureKey(reason)) return reason;
  if (kind === 'offline' || reason === 'timeout') return 'offline';
  return kind === 'final' ? 'refused' : 'unavailable';
}

/** Tracks the pending, slow and failed states of a form's sign-in requests. */
export function useAuthRequest(): AuthRequest {
  const [state, setState] = useState<'idle' | 'pending' | AuthFailureKey>('idle');
  const latestRequest = useRef<{ isBlocking: boolean; timer: ReturnType<typeof setTimeout> }>(null);
  useEffect(() => () => clearTimeout(latestRequest.current?.timer), []);

  async function runRequest(request: () => Promise<unknown>): Promise<boolean> {
    if (latestRequest.current?.isBlocking) return false;
    const currentRequest = {
      isBlocking: true,
      timer: setTimeout(() => {
        currentRequest.isBlocking = false;
        setState('slow');
      }, SLOW_REQUEST_MS),
    };
    latestRequest.current = currentRequest;
    setState('pending');

    const failure = await request().then(() => undefined, getFailureKey);
    clearTimeout(currentRequest.timer);
    currentRequest.isBlocking = false;
    if (latestRequest.current === currentRequest) setState(failure ?? 'idle');
    return failure === undefined;
  }

  return {
    runRequest,
    isPending: state === 'pending',
    failure: state === 'idle' || state === 'pending' ? undefined : state,
  };
}
