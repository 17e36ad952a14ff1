import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/services/ServicesContext';

import { signUpFormSchema } from '../authForms';
import { AuthFormScreen } from '../components/AuthFormScreen';
import { CredentialFields } from '../components/CredentialFields';
import { useAuthForm } from '../hooks/useAuthForm';

export function SignUpScreen({ route }: StaticScreenProps<{ email: string }>): ReactElement {
  const { t } = useTranslation('auth');
  const { auth } = useServices();
  const form = useAuthForm({
    schema: signUpFormSchema,
    defaultValues: { email: route.params.email, password: '' },
    onSubmit: ({ email, password }) => auth.signUpWithPassword(email, password),
  });

  return (
    <AuthFormScreen
      form={form}
      title={t('signUp.title')}
      introduction={t('signUp.introduction')}
      submitLabel={t('signUp.submit')}
    >
      <CredentialFields form={form} isNewPassword />
    </AuthFormScreen>
  );
}
