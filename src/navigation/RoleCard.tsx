import type { ReactElement } from 'react';

import { ConsoleCard } from '@/features/coach-console/components/ConsoleCard';
import { ModerationCard } from '@/features/moderation/components/ModerationCard';
import { useRefetchOnScreenFocus } from '@/store';
import { useGetAccountStatusQuery } from '@/store/server/accountStatusApi';

/** Follows the account's current role, so an approval or a suspension needs no new sign-in. */
export function RoleCard(): ReactElement | null {
  const { data, refetch } = useGetAccountStatusQuery(undefined);
  useRefetchOnScreenFocus(refetch);
  if (data?.role === 'coach') return <ConsoleCard />;
  return data?.role === 'moderator' ? <ModerationCard /> : null;
}
