import { type CodePurpose, SIGN_IN_CODE_LIFETIME_MINUTES } from '@sorrel/domain';
import type { ReactElement, ReactNode } from 'react';
import type { FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CodeField, ResendCodeButton, useRequestCode } from '@/components/auth';

import type { AuthForm } from '../hooks/useAuthForm';
import { AuthFormScreen } from './AuthFormScreen';

interface CodeFormScreenProps<Values extends { code: string }> {
  form: AuthForm<Values>;
  email: string;
  purpose: CodePurpose;
  title: string;
  submitLabel: string;
  /** Defaults to submitting the form. */
  onCodeComplete?: () => void;
  /** Shown below the code. */
  children?: ReactNode;
  secondaryAction?: ReactNode;
  onBack?: null;
}

export function CodeFormScreen<Values extends { code: string }>({
  form,
  email,
  purpose,
  onCodeComplete = form.submitForm,
  children,
  secondaryAction,
  ...screenProps
}: CodeFormScreenProps<Values>): ReactElement {
  const { t } = useTranslation('auth');
  const requestCode = useRequestCode(purpose);

  function resendCode(): Promise<boolean> {
    form.resetField('code' as FieldPath<Values>);
    return form.runRequest(() => requestCode(email));
  }

  return (
    <AuthFormScreen
      {...screenProps}
      form={form}
      introduction={t('code.sentTo', { email, minutes: SIGN_IN_CODE_LIFETIME_MINUTES })}
      secondaryActions={
        <>
          <ResendCodeButton onResend={resendCode} />
          {secondaryAction}
        </>
      }
    >
      <CodeField control={form.control} onComplete={onCodeComplete} />
      {children}
    </AuthFormScreen>
  );
}
