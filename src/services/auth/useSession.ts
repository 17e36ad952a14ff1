import { useEffect, useState } from 'react';

import { useServices } from '@/services/ServicesContext';

import type { AuthSession } from './AuthService';

/** Returns `undefined` until the stored session has been read, and `null` when signed out. */
export function useSession(): AuthSession | null | undefined {
  const { auth } = useServices();
  const [session, setSession] = useState<AuthSession | null>();
  useEffect(() => auth.subscribe(setSession), [auth]);
  return session;
}
