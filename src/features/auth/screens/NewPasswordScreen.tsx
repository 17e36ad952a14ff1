import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PasswordField } from '@/components/auth';
import { useServices } from '@/services/ServicesContext';

import { newPasswordFormSchema } from '../authForms';
import { CodeFormScreen } from '../components/CodeFormScreen';
import { useAuthForm } from '../hooks/useAuthForm';
import { useTokenSignIn } from '../hooks/useTokenSignIn';

export function NewPasswordScreen({ route }: StaticScreenProps<{ email: string }>): ReactElement {
  const { email } = route.params;
  const { t } = useTranslation('auth');
  const { api } = useServices();
  const signInWithToken = useTokenSignIn(api.signIn.resetPassword.mutate);
  const form = useAuthForm({
    schema: newPasswordFormSchema,
    defaultValues: { code: '', password: '' },
    onSubmit: (values) => signInWithToken({ email, ...values }),
  });

  return (
    <CodeFormScreen
      form={form}
      email={email}
      purpose="reset_password"
      title={t('reset.newPasswordTitle')}
      submitLabel={t('reset.submit')}
      onCodeComplete={() => form.setFocus('password')}
    >
      <PasswordField
        control={form.control}
        isNew
        label={t('password.newLabel')}
        onSubmitEditing={form.submitForm}
      />
    </CodeFormScreen>
  );
}
