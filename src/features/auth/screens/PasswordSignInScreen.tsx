import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components';
import { useServices } from '@/services/ServicesContext';

import { signInFormSchema } from '../authForms';
import { AuthFormScreen } from '../components/AuthFormScreen';
import { CredentialFields } from '../components/CredentialFields';
import { useAuthForm } from '../hooks/useAuthForm';

export function PasswordSignInScreen({
  route,
}: StaticScreenProps<{ email: string }>): ReactElement {
  const { t } = useTranslation('auth');
  const navigation = useNavigation();
  const { auth } = useServices();
  const form = useAuthForm({
    schema: signInFormSchema,
    defaultValues: { email: route.params.email, password: '' },
    onSubmit: ({ email, password }) => auth.signInWithPassword(email, password),
  });
  const openWithEmail = (screen: 'ResetPassword' | 'SignUp'): void =>
    navigation.navigate(screen, { email: form.getValues('email') });

  return (
    <AuthFormScreen
      form={form}
      title={t('signIn.title')}
      introduction={t('signIn.introduction')}
      submitLabel={t('signIn.submit')}
      secondaryActions={
        <>
          <Button
            variant="plain"
            label={t('signIn.forgotPassword')}
            onPress={() => openWithEmail('ResetPassword')}
          />
          <Button
            variant="plain"
            label={t('signIn.createAccount')}
            onPress={() => openWithEmail('SignUp')}
          />
        </>
      }
    >
      <CredentialFields form={form} />
    </AuthFormScreen>
  );
}
