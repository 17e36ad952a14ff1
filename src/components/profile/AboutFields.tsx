import { AGE_LIMITS, MAX_DISPLAY_NAME_LENGTH, MAX_PHONE_LENGTH, sexSchema } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useCurrentDate } from '@/store';

import { Column } from '../base/Stack';
import { SegmentedControl } from '../controls/SegmentedControl';
import { DateField } from '../fields/DateField';
import { Field } from '../fields/Field';
import { FormTextField } from '../fields/formFields';
import type { ProfileFieldsProps } from './useProfileForm';

const INITIAL_PICKER_AGE = 30;

export function AboutFields({ control }: ProfileFieldsProps): ReactElement {
  const { t } = useTranslation('profile');
  const currentDate = useCurrentDate();
  const currentYear = Number(currentDate.slice(0, 4));
  return (
    <Column gap="lg">
      <FormTextField
        control={control}
        name="displayName"
        label={t('name.label')}
        hint={t('name.hint')}
        errorMessage={t('name.error')}
        autoCapitalize="words"
        autoComplete="given-name"
        maxLength={MAX_DISPLAY_NAME_LENGTH}
      />
      <Controller
        control={control}
        name="sex"
        render={({ field, fieldState }) => (
          <Field
            label={t('sex.label')}
            hint={t('sex.hint')}
            error={fieldState.error && t('sex.error')}
          >
            <SegmentedControl
              role="radio"
              accessibilityLabel={t('sex.label')}
              options={sexSchema.options.map((sex) => ({ value: sex, label: t(`sex.${sex}`) }))}
              value={field.value}
              onChange={field.onChange}
            />
          </Field>
        )}
      />
      <Controller
        control={control}
        name="birthDate"
        render={({ field, fieldState }) => (
          <DateField
            label={t('birthDate.label')}
            error={
              fieldState.error &&
              (field.value
                ? t('birthDate.tooYoung', { age: AGE_LIMITS.min })
                : t('birthDate.missing'))
            }
            value={field.value}
            onChange={field.onChange}
            initialDate={`${currentYear - INITIAL_PICKER_AGE}-01-01`}
            minDate={`${currentYear - AGE_LIMITS.max}-01-01`}
            maxDate={currentDate}
            startOnYearSelection
          />
        )}
      />
      <FormTextField
        control={control}
        name="phone"
        label={t('phone.label')}
        errorMessage={t('phone.error')}
        autoComplete="tel"
        inputMode="tel"
        maxLength={MAX_PHONE_LENGTH}
      />
    </Column>
  );
}
