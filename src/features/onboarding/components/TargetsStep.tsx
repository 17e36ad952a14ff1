import { calculateDailyTargets, type ProfileFields } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, playImpactHaptic } from '@/components';
import { TargetSummary } from '@/components/profile';
import { useCurrentDate, useRecordActions } from '@/store';

import { StepLayout } from './StepLayout';

interface TargetsStepProps {
  profile: ProfileFields;
  onBack: () => void;
  onSaved: () => void;
}

export function TargetsStep({ profile, onBack, onSaved }: TargetsStepProps): ReactElement {
  const { t } = useTranslation('onboarding');
  const currentDate = useCurrentDate();
  const actions = useRecordActions();

  /** Saving the profile ends onboarding, so it is the last write. */
  async function completeOnboarding(): Promise<void> {
    playImpactHaptic();
    await actions.saveRecord(
      'weightEntry',
      { date: currentDate, kg: profile.weightKg },
      currentDate,
    );
    await actions.saveProfile(profile, calculateDailyTargets(profile, currentDate));
    onSaved();
  }

  return (
    <StepLayout
      step="targets"
      onBack={onBack}
      footer={<Button label={t('targets.finish')} onPress={completeOnboarding} />}
    >
      <TargetSummary profile={profile} />
    </StepLayout>
  );
}
