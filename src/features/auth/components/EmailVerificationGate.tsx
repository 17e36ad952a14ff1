import type { ReactNode } from 'react';
import { z } from 'zod';

import { Screen, SkeletonList } from '@/components';
import { useSession } from '@/services/auth/useSession';
import { defineDeviceState, useDeviceState } from '@/store';
import { useGetAccountStatusQuery } from '@/store/server/accountStatusApi';

import { VerifyEmailForm } from './VerifyEmailForm';

const promptFinished = defineDeviceState('verificationPromptFinished', z.boolean(), false);

/** Asks a member who signed up with a password to confirm their address once, before `children`. */
export function EmailVerificationGate({ children }: { children: ReactNode }): ReactNode {
  const session = useSession();
  const [isFinished, setIsFinished, isLoaded] = useDeviceState(promptFinished);
  // A later refetch must not replace a half-filled `children` with the prompt.
  const { data: status, isLoading } = useGetAccountStatusQuery(undefined, {
    refetchOnFocus: false,
    refetchOnReconnect: false,
  });

  if (!session || !isLoaded || isLoading) {
    return (
      <Screen onBack={null}>
        <SkeletonList rowCount={3} />
      </Screen>
    );
  }
  if (isFinished || status?.isEmailVerified !== false) return children;
  return (
    <VerifyEmailForm email={session.email} onBack={null} onFinish={() => setIsFinished(true)} />
  );
}
