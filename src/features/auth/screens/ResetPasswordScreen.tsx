import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmailField, useRequestCode } from '@/components/auth';

import { emailFormSchema } from '../authForms';
import { AuthFormScreen } from '../components/AuthFormScreen';
import { useAuthForm } from '../hooks/useAuthForm';

export function ResetPasswordScreen({ route }: StaticScreenProps<{ email: string }>): ReactElement {
  const { t } = useTranslation('auth');
  const navigation = useNavigation();
  const requestCode = useRequestCode('reset_password');
  const form = useAuthForm({
    schema: emailFormSchema,
    defaultValues: route.params,
    async onSubmit({ email }) {
      await requestCode(email);
      navigation.navigate('NewPassword', { email });
    },
  });

  return (
    <AuthFormScreen
      form={form}
      title={t('reset.title')}
      introduction={t('reset.introduction')}
      submitLabel={t('welcome.sendCode')}
    >
      <EmailField control={form.control} enterKeyHint="send" onSubmitEditing={form.submitForm} />
    </AuthFormScreen>
  );
}
