import type { ReactElement } from 'react';

import { EmailField, PasswordField } from '@/components/auth';

import type { AuthForm } from '../hooks/useAuthForm';

interface CredentialFieldsProps {
  form: AuthForm<{ email: string; password: string }>;
  isNewPassword?: boolean;
}

export function CredentialFields({ form, isNewPassword }: CredentialFieldsProps): ReactElement {
  return (
    <>
      <EmailField
        control={form.control}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        isNew={isNewPassword}
        onSubmitEditing={form.submitForm}
      />
    </>
  );
}
