import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/services/ServicesContext';

import { codeFormSchema } from '../authForms';
import { CodeFormScreen } from '../components/CodeFormScreen';
import { useAuthForm } from '../hooks/useAuthForm';
import { useTokenSignIn } from '../hooks/useTokenSignIn';

export function SignInCodeScreen({ route }: StaticScreenProps<{ email: string }>): ReactElement {
  const { email } = route.params;
  const { t } = useTranslation('auth');
  const { api } = useServices();
  const signInWithToken = useTokenSignIn(api.signIn.verifyCode.mutate);
  const form = useAuthForm({
    schema: codeFormSchema,
    defaultValues: { code: '' },
    onSubmit: ({ code }) => signInWithToken({ email, code }),
  });

  return (
    <CodeFormScreen
      form={form}
      email={email}
      purpose="sign_in"
      title={t('code.title')}
      submitLabel={t('signIn.submit')}
    />
  );
}
