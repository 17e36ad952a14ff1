import type { ReactElement } from 'react';

import { EmailVerificationGate } from '@/features/auth/components/EmailVerificationGate';
import { OnboardingScreen } from '@/features/onboarding/screens/OnboardingScreen';

export function OnboardingRoute(): ReactElement {
  return (
    <EmailVerificationGate>
      <OnboardingScreen />
    </EmailVerificationGate>
  );
}
