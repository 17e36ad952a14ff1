import { MAX_EMAIL_LENGTH } from '@sorrel/domain';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import type { Control, FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '../fields/formFields';
import type { TextFieldProps } from '../fields/TextField';

interface EmailFieldProps<Values extends { email: string }> extends Omit<TextFieldProps, 'label'> {
  control: Control<Values>;
}

export function EmailField<Values extends { email: string }>(
  props: EmailFieldProps<Values>,
): ReactElement {
  const { t } = useTranslation('auth');
  return (
    <FormTextField
      name={'email' as FieldPath<Values>}
      label={t('email.label')}
      errorMessage={t('email.invalid')}
      icon={Mail}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={MAX_EMAIL_LENGTH}
      {...props}
    />
  );
}
