import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { useSession } from '@/services/auth/useSession';

import { CodeConfirmation, PasswordConfirmation } from '../components/identityForms';

type ConfirmIdentityProps = StaticScreenProps<{ nextScreen: 'ChangePassword' | 'ConfirmDeletion' }>;

/** Signs in to the current account again, which makes the sign-in recent, and then continues. */
export function ConfirmIdentityScreen({ route }: ConfirmIdentityProps): ReactElement | null {
  const navigation = useNavigation();
  const session = useSession();
  const [method, setMethod] = useState<'password' | 'code'>('password');
  if (!session) return null;

  const IdentityForm = method === 'password' ? PasswordConfirmation : CodeConfirmation;
  return (
    <IdentityForm
      email={session.email}
      onConfirm={() => navigation.dispatch(StackActions.replace(route.params.nextScreen))}
      onSwitchMethod={() => setMethod(method === 'password' ? 'code' : 'password')}
    />
  );
}
