import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components';
import { PasswordField, useRequestCode } from '@/components/auth';
import { useServices } from '@/services/ServicesContext';

import { codeFormSchema, signInFormSchema } from '../authForms';
import { useAuthForm } from '../hooks/useAuthForm';
import { useTokenSignIn } from '../hooks/useTokenSignIn';
import { AuthFormScreen } from './AuthFormScreen';
import { CodeFormScreen } from './CodeFormScreen';

interface IdentityFormProps {
  email: string;
  onConfirm: () => void;
  onSwitchMethod: () => void;
}

const passwordFormSchema = signInFormSchema.pick({ password: true });

export function PasswordConfirmation({
  email,
  onConfirm,
  onSwitchMethod,
}: IdentityFormProps): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const { auth } = useServices();
  const requestCode = useRequestCode('sign_in');
  const form = useAuthForm({
    schema: passwordFormSchema,
    defaultValues: { password: '' },
    async onSubmit({ password }) {
      await auth.signInWithPassword(email, password);
      onConfirm();
    },
  });

  async function switchToCode(): Promise<void> {
    if (await form.runRequest(() => requestCode(email))) onSwitchMethod();
  }

  return (
    <AuthFormScreen
      form={form}
      title={t('identity.title')}
      introduction={t('identity.introduction', { email })}
      submitLabel={t('common:actions.continue')}
      secondaryActions={
        <Button variant="plain" label={t('identity.useCode')} onPress={switchToCode} />
      }
    >
      <PasswordField control={form.control} onSubmitEditing={form.submitForm} />
    </AuthFormScreen>
  );
}

export function CodeConfirmation({
  email,
  onConfirm,
  onSwitchMethod,
}: IdentityFormProps): ReactElement {
  const { t } = useTranslation(['account', 'auth', 'common']);
  const { api } = useServices();
  const signInWithToken = useTokenSignIn(api.signIn.verifyCode.mutate);
  const form = useAuthForm({
    schema: codeFormSchema,
    defaultValues: { code: '' },
    async onSubmit({ code }) {
      await signInWithToken({ email, code });
      onConfirm();
    },
  });

  return (
    <CodeFormScreen
      form={form}
      email={email}
      purpose="sign_in"
      title={t('auth:code.title')}
      submitLabel={t('common:actions.continue')}
      secondaryAction={
        <Button variant="plain" label={t('auth:welcome.usePassword')} onPress={onSwitchMethod} />
      }
    />
  );
}
