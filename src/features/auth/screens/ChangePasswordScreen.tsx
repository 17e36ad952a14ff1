import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, useToast } from '@/components';
import { PasswordField } from '@/components/auth';
import { useServices } from '@/services/ServicesContext';

import { newPasswordFormSchema } from '../authForms';
import { AuthFormScreen } from '../components/AuthFormScreen';
import { useAuthForm } from '../hooks/useAuthForm';

const changePasswordFormSchema = newPasswordFormSchema.pick({ password: true });

/** Also sets the first password of a member who has only used codes. */
export function ChangePasswordScreen(): ReactElement {
  const { t } = useTranslation(['account', 'auth']);
  const navigation = useNavigation();
  const { auth } = useServices();
  const showToast = useToast();
  const form = useAuthForm({
    schema: changePasswordFormSchema,
    defaultValues: { password: '' },
    async onSubmit({ password }) {
      await auth.changePassword(password);
      showToast({ message: t('password.saved') });
      navigation.goBack();
    },
  });

  function confirmIdentity(): void {
    navigation.dispatch(StackActions.replace('ConfirmIdentity', { nextScreen: 'ChangePassword' }));
  }

  return (
    <AuthFormScreen
      form={form}
      title={t('auth:reset.newPasswordTitle')}
      introduction={t('password.introduction')}
      submitLabel={t('password.submit')}
      secondaryActions={
        form.failure === 'recent_sign_in_required' && (
          <Button variant="plain" label={t('identity.title')} onPress={confirmIdentity} />
        )
      }
    >
      <PasswordField
        control={form.control}
        isNew
        autoFocus
        label={t('auth:password.newLabel')}
        onSubmitEditing={form.submitForm}
      />
    </AuthFormScreen>
  );
}
