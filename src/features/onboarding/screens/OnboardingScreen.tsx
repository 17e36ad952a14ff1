import { METRIC_UNITS, type ProfileDraft, profileFieldsSchema, US_UNITS } from '@sorrel/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components';
import { usesUsUnits } from '@/locales/deviceLocale';
import { useSignOut } from '@/store';

import { FormStep } from '../components/FormStep';
import { TargetsStep } from '../components/TargetsStep';
import { ONBOARDING_STEPS, type OnboardingStep } from '../steps';

const INITIAL_DRAFT: ProfileDraft = {
  units: usesUsUnits ? US_UNITS : METRIC_UNITS,
  weeklyRateKg: 0.5,
  cuisines: [],
  restrictions: [],
};

export function OnboardingScreen(): ReactElement {
  const { t } = useTranslation('onboarding');
  const confirm = useConfirm();
  const signOut = useSignOut();
  const [step, setStep] = useState<OnboardingStep>('about');
  const [draft, setDraft] = useState(INITIAL_DRAFT);

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('signOut.title'),
      message: t('signOut.message'),
      confirmLabel: t('signOut.action'),
      cancelLabel: t('signOut.cancel'),
    });
    if (isConfirmed) await signOut();
  }

  function changeStep(stepOffset: 1 | -1, values?: ProfileDraft): void {
    setDraft({ ...draft, ...values });
    const nextStep = ONBOARDING_STEPS[ONBOARDING_STEPS.indexOf(step) + stepOffset];
    if (nextStep) setStep(nextStep);
    else void confirmSignOut();
  }

  if (step === 'targets') {
    return <TargetsStep profile={profileFieldsSchema.parse(draft)} onBack={() => changeStep(-1)} />;
  }
  return (
    <FormStep
      key={step}
      step={step}
      draft={draft}
      onBack={(values) => changeStep(-1, values)}
      onContinue={(values) => changeStep(1, values)}
    />
  );
}
