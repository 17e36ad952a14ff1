import { COACH_LANGUAGES, COACH_LIMITS, type CoachApplication, RESTRICTIONS } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChipGroup, Field, FormTextField, type Option, useCuisineOptions } from '@/components';

interface CoachFieldsProps {
  control: Control<CoachApplication>;
}

interface CoachTextFieldProps extends CoachFieldsProps {
  name: 'name' | 'headline' | 'bio' | 'credentials';
  minLineCount?: number;
}

export function CoachTextField({ control, name, minLineCount }: CoachTextFieldProps): ReactElement {
  const { t } = useTranslation('coachConsole');
  return (
    <FormTextField
      control={control}
      name={name}
      label={t(`fields.${name}`)}
      hint={name === 'name' ? undefined : t(`fields.${name}Hint`)}
      errorMessage={t('fields.lengthError', { ...COACH_LIMITS[name] })}
      maxLength={COACH_LIMITS[name].max}
      multiline={minLineCount !== undefined}
      minLineCount={minLineCount}
      autoCapitalize={name === 'name' ? 'words' : 'sentences'}
    />
  );
}

interface ChoiceFieldProps extends CoachFieldsProps {
  name: 'cuisines' | 'languages' | 'specialties';
  options: Option<string>[];
}

function ChoiceField({ control, name, options }: ChoiceFieldProps): ReactElement {
  const { t } = useTranslation('coachConsole');
  const { field, fieldState } = useController({ control, name });
  const { min, max } = COACH_LIMITS[name];
  const hint = t('fields.countHint', { max });
  const countError = min > 0 ? t('fields.countError', { min, max }) : hint;
  return (
    <Field label={t(`fields.${name}`)} hint={hint} error={fieldState.error && countError}>
      <ChipGroup options={options} values={field.value} onChange={field.onChange} />
    </Field>
  );
}

/** The fields that the application and the profile editor have in common. */
export function CoachFields({ control }: CoachFieldsProps): ReactElement {
  const { t } = useTranslation(['common', 'coaching']);
  const cuisineOptions = useCuisineOptions();
  return (
    <>
      <CoachTextField control={control} name="name" />
      <CoachTextField control={control} name="headline" minLineCount={2} />
      <CoachTextField control={control} name="bio" minLineCount={5} />
      <ChoiceField control={control} name="cuisines" options={cuisineOptions} />
      <ChoiceField
        control={control}
        name="languages"
        options={COACH_LANGUAGES.map((value) => ({
          value,
          label: t(`coaching:languages.${value}`),
        }))}
      />
      <ChoiceField
        control={control}
        name="specialties"
        options={RESTRICTIONS.map((value) => ({ value, label: t(`restrictions.${value}`) }))}
      />
    </>
  );
}
