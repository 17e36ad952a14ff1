import { PASSWORD_LENGTH_LIMITS } from '@sorrel/domain';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import { type ReactElement, useState } from 'react';
import type { Control, FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../buttons/IconButton';
import { FormTextField } from '../fields/formFields';
import type { TextFieldProps } from '../fields/TextField';

interface PasswordFieldProps<Values extends { password: string }> extends Partial<TextFieldProps> {
  control: Control<Values>;
  /** Shows the length rule, and lets a password manager suggest a password. */
  isNew?: boolean;
}

export function PasswordField<Values extends { password: string }>({
  isNew,
  ...props
}: PasswordFieldProps<Values>): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      name={'password' as FieldPath<Values>}
      label={t('password.label')}
      hint={isNew ? t('password.hint', PASSWORD_LENGTH_LIMITS) : undefined}
      errorMessage={isNew ? t('password.invalid', PASSWORD_LENGTH_LIMITS) : t('password.missing')}
      icon={Lock}
      secureTextEntry={!isVisible}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="go"
      trailing={
        <IconButton
          variant="plain"
          icon={isVisible ? EyeOff : Eye}
          label={t(isVisible ? 'common:fields.hidePassword' : 'common:fields.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
