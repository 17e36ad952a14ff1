import {
  bodySectionSchema,
  createAboutSectionSchema,
  foodSectionSchema,
  goalSectionSchema,
  type ProfileDraft,
} from '@sorrel/domain';
import { type ReactElement, useEffect } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, Column, useToast } from '@/components';
import {
  AboutFields,
  BodyFields,
  FoodFields,
  GoalFields,
  useKeepWeightOffer,
  useProfileForm,
} from '@/components/profile';
import { useCurrentDate } from '@/store';

import type { OnboardingStep } from '../steps';
import { StepLayout } from './StepLayout';
import { TermsField } from './TermsField';
import { UnitSystemField } from './UnitSystemField';

const STEP_FORMS = {
  about: { createSchema: createAboutSectionSchema, fieldGroups: [AboutFields, TermsField] },
  body: { createSchema: () => bodySectionSchema, fieldGroups: [UnitSystemField, BodyFields] },
  goal: { createSchema: () => goalSectionSchema, fieldGroups: [GoalFields] },
  food: { createSchema: () => foodSectionSchema, fieldGroups: [FoodFields] },
};

interface FormStepProps {
  step: Exclude<OnboardingStep, 'targets'>;
  draft: ProfileDraft;
  /** Receives the unvalidated values, so that going back or a restart loses nothing. */
  onChange: (values: ProfileDraft) => void;
  onBack: () => void;
  onContinue: (values: ProfileDraft) => void;
}

export function FormStep({
  step,
  draft,
  onChange,
  onBack,
  onContinue,
}: FormStepProps): ReactElement {
  const { t } = useTranslation(['common', 'onboarding']);
  const showToast = useToast();
  const { createSchema, fieldGroups } = STEP_FORMS[step];
  const form = useProfileForm(createSchema(useCurrentDate()), draft);
  const offerKeepWeight = useKeepWeightOffer(form);
  useEffect(
    // The form mutates its values, and the store freezes what it receives.
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => onChange(structuredClone(values)),
      }),
    [form, onChange],
  );

  async function explainErrors(errors: FieldErrors<ProfileDraft>): Promise<void> {
    // The checkbox takes no focus, and on a small phone its error is scrolled out of view.
    if (errors.termsAcceptedAt && Object.keys(errors).length === 1) {
      showToast({ message: t('onboarding:terms.reminder') });
    }
    await offerKeepWeight(errors);
  }

  return (
    <StepLayout
      step={step}
      onBack={onBack}
      footer={
        <Button
          label={t('actions.continue')}
          onPress={form.handleSubmit(onContinue, explainErrors)}
        />
      }
    >
      <Column gap="lg">
        {fieldGroups.map((FieldGroup, groupIndex) => (
          <FieldGroup key={groupIndex} control={form.control} />
        ))}
      </Column>
    </StepLayout>
  );
}
