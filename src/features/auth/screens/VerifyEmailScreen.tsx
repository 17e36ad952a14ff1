import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useSession } from '@/services/auth/useSession';

import { VerifyEmailForm } from '../components/VerifyEmailForm';

export function VerifyEmailScreen(): ReactElement | null {
  const navigation = useNavigation();
  const session = useSession();
  return session ? (
    <VerifyEmailForm email={session.email} onFinish={() => navigation.goBack()} />
  ) : null;
}
