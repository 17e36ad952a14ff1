import { zodResolver } from '@hookform/resolvers/zod';
import {
  COACH_KINDS,
  COACH_LIMITS,
  type CoachAccount,
  type CoachApplication,
  coachApplicationSchema,
} from '@sorrel/domain';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner, Screen, SelectField, Text, useDiscardGuard } from '@/components';
import { useProfile } from '@/store';

import { useSubmitApplicationMutation } from '../coachConsoleApi';
import { CoachFields, CoachTextField } from './CoachFields';
import { SubmitFooter } from './SubmitFooter';

/** A declined application is filled in again, under the moderator's reason. */
export function ApplicationForm({ declined }: { declined: CoachAccount | null }): ReactElement {
  const { t } = useTranslation(['coachConsole', 'coaching']);
  const { displayName } = useProfile();
  const [submitApplication, { error }] = useSubmitApplicationMutation();
  const { control, handleSubmit, formState } = useForm<CoachApplication>({
    resolver: zodResolver(coachApplicationSchema),
    defaultValues: declined ?? {
      name: displayName.slice(0, COACH_LIMITS.name.max),
      headline: '',
      bio: '',
      credentials: '',
      cuisines: [],
      languages: ['en'],
      specialties: [],
    },
  });
  useDiscardGuard(formState.isDirty);

  return (
    <Screen
      title={t('application.title')}
      footer={
        <SubmitFooter
          label={t('application.submit')}
          onSubmit={handleSubmit(
            async (application) => void (await submitApplication(application)),
          )}
          hasFieldErrors={Object.keys(formState.errors).length > 0}
          error={error}
        />
      }
    >
      {declined ? (
        <Banner
          tone="warning"
          title={t('application.declinedTitle')}
          message={declined.decisionReason ?? ''}
        />
      ) : (
        <Text color="textSecondary">{t('application.introduction')}</Text>
      )}
      <Controller
        control={control}
        name="kind"
        render={({ field, fieldState }) => (
          <SelectField
            label={t('fields.kind')}
            error={fieldState.error && t('fields.kindError')}
            options={COACH_KINDS.map((value) => ({ value, label: t(`coaching:kinds.${value}`) }))}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <CoachTextField control={control} name="credentials" minLineCount={3} />
      <CoachFields control={control} />
    </Screen>
  );
}
