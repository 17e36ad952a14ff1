import { type ProfileDraft, profileFieldsSchema } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components';
import { useDeviceState, useSignOut } from '@/store';

import { FormStep } from '../components/FormStep';
import { TargetsStep } from '../components/TargetsStep';
import { onboardingProgress } from '../onboardingProgress';
import { ONBOARDING_STEPS } from '../steps';

export function OnboardingScreen(): ReactElement | null {
  const { t } = useTranslation('onboarding');
  const confirm = useConfirm();
  const signOut = useSignOut();
  const [{ step, draft }, setProgress, isLoaded] = useDeviceState(onboardingProgress);

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('signOut.title'),
      message: t('signOut.message'),
      confirmLabel: t('signOut.action'),
      cancelLabel: t('signOut.cancel'),
    });
    if (isConfirmed) await signOut();
  }

  function updateDraft(values: ProfileDraft): void {
    setProgress((progress) => ({ ...progress, draft: { ...progress.draft, ...values } }));
  }

  function changeStep(stepOffset: 1 | -1): void {
    const nextStep = ONBOARDING_STEPS[ONBOARDING_STEPS.indexOf(step) + stepOffset];
    if (nextStep) setProgress((progress) => ({ ...progress, step: nextStep }));
    else void confirmSignOut();
  }

  if (!isLoaded) return null;
  if (step === 'targets') {
    return (
      <TargetsStep
        profile={profileFieldsSchema.parse(draft)}
        onBack={() => changeStep(-1)}
        onSaved={() => setProgress(onboardingProgress.defaultValue)}
      />
    );
  }
  return (
    <FormStep
      key={step}
      step={step}
      draft={draft}
      onChange={updateDraft}
      onBack={() => changeStep(-1)}
      onContinue={(values) => {
        updateDraft(values);
        changeStep(1);
      }}
    />
  );
}
