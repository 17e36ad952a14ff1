import type { ReactElement, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { Button, Column, Screen, Text } from '@/components';
import { AuthFailureBanner } from '@/components/auth';
import { spacing } from '@/theme';

import type { AuthForm } from '../hooks/useAuthForm';

interface AuthFormScreenProps<Values extends FieldValues> {
  form: AuthForm<Values>;
  title: string;
  introduction: string;
  submitLabel: string;
  /** The fields. */
  children: ReactNode;
  secondaryActions?: ReactNode;
  onBack?: null;
}

export function AuthFormScreen<Values extends FieldValues>({
  form,
  title,
  introduction,
  submitLabel,
  children,
  secondaryActions,
  onBack,
}: AuthFormScreenProps<Values>): ReactElement {
  return (
    <Screen
      onBack={onBack}
      footer={<Button label={submitLabel} isLoading={form.isPending} onPress={form.submitForm} />}
    >
      <Column gap="xl" style={onBack === null && { marginTop: spacing.xxxl }}>
        <Column gap="sm">
          <Text variant="display" role="heading">
            {title}
          </Text>
          <Text color="textSecondary">{introduction}</Text>
        </Column>
        <Column gap="lg">
          {children}
          <AuthFailureBanner failure={form.failure} onRetry={form.submitForm} />
        </Column>
      </Column>
      <Column gap="none">{secondaryActions}</Column>
    </Screen>
  );
}
