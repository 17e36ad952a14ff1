import { type ReactElement, useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { Button, Text, useToast } from '@/components';
import { useRequestCode } from '@/components/auth';
import { useServices } from '@/services/ServicesContext';
import { accountStatusApi } from '@/store/server/accountStatusApi';

import { codeFormSchema } from '../authForms';
import { useAuthForm } from '../hooks/useAuthForm';
import { CodeFormScreen } from './CodeFormScreen';

interface VerifyEmailFormProps {
  email: string;
  /** Called when the address is confirmed, or when the member postpones it. */
  onFinish: () => void;
  onBack?: null;
}

export function VerifyEmailForm({ email, onFinish, onBack }: VerifyEmailFormProps): ReactElement {
  const { t } = useTranslation('auth');
  const { api } = useServices();
  const dispatch = useDispatch();
  const showToast = useToast();
  const requestCode = useRequestCode('verify_email');
  const form = useAuthForm({
    schema: codeFormSchema,
    defaultValues: { code: '' },
    async onSubmit({ code }) {
      await api.signIn.verifyEmail.mutate({ code });
      dispatch(accountStatusApi.util.invalidateTags(['AccountStatus']));
      showToast({ message: t('verify.done') });
      onFinish();
    },
  });

  const sendFirstCode = useEffectEvent(() => form.runRequest(() => requestCode(email)));
  const firstSend = useRef<Promise<boolean>>(null);
  useEffect(() => {
    firstSend.current = sendFirstCode();
  }, []);

  /** The mail can arrive before the response, while the form still refuses a second request. */
  async function submitAfterFirstSend(): Promise<void> {
    await firstSend.current;
    form.submitForm();
  }

  return (
    <CodeFormScreen
      form={form}
      email={email}
      purpose="verify_email"
      title={t('verify.title')}
      submitLabel={t('verify.submit')}
      onCodeComplete={() => void submitAfterFirstSend()}
      onBack={onBack}
      secondaryAction={<Button variant="plain" label={t('verify.postpone')} onPress={onFinish} />}
    >
      <Text variant="supporting">{t('verify.reason')}</Text>
    </CodeFormScreen>
  );
}
