import { type ProfileDraft, profileFieldsSchema } from '@sorrel/domain';
import { type ReactElement, useState } from 'react';

import { useDeviceState } from '@/store';

import { ExitMenu } from '../components/ExitMenu';
import { FormStep } from '../components/FormStep';
import { TargetsStep } from '../components/TargetsStep';
import { onboardingProgress } from '../onboardingProgress';
import { ONBOARDING_STEPS } from '../steps';

export function OnboardingScreen(): ReactElement | null {
  const [isExitMenuOpen, setIsExitMenuOpen] = useState(false);
  const [{ step, draft }, setProgress, isLoaded] = useDeviceState(onboardingProgress);

  function updateDraft(values: ProfileDraft): void {
    setProgress((progress) => ({ ...progress, draft: { ...progress.draft, ...values } }));
  }

  function changeStep(stepOffset: 1 | -1): void {
    const nextStep = ONBOARDING_STEPS[ONBOARDING_STEPS.indexOf(step) + stepOffset];
    if (nextStep) setProgress((progress) => ({ ...progress, step: nextStep }));
    else setIsExitMenuOpen(true);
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
    <>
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
      <ExitMenu isOpen={isExitMenuOpen} onClose={() => setIsExitMenuOpen(false)} />
    </>
  );
}
