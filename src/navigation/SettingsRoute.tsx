import type { ReactElement } from 'react';

import { PhotoConsentRow } from '@/features/add-food/photo/consent/PhotoConsentRow';
import { usePendingPhotos } from '@/features/add-food/photo/pending/usePendingPhotos';
import { VerifyEmailRow } from '@/features/auth/components/VerifyEmailRow';
import { CoachSettingsRow } from '@/features/coach-console/components/CoachSettingsRow';
import { chatOutbox } from '@/features/coaching/chatOutbox';
import { SubscriptionsSettingsRow } from '@/features/coaching/components/SubscriptionsSettingsRow';
import { BlockedPeopleRow } from '@/features/community/components/BlockedPeopleRow';
import { NoticesRow } from '@/features/notices/components/NoticesRow';
import { RemindersRow } from '@/features/reminders/components/RemindersRow';
import { type SettingsRows, SettingsScreen } from '@/features/settings/screens/SettingsScreen';
import { StepGoalRow } from '@/features/steps/components/StepGoalRow';
import { StepSourcesRow } from '@/features/steps/components/StepSourcesRow';
import { useDeviceState } from '@/store';

const ROWS: SettingsRows = {
  identity: [VerifyEmailRow],
  preferences: [RemindersRow, StepSourcesRow, StepGoalRow],
  community: [NoticesRow, SubscriptionsSettingsRow, CoachSettingsRow],
  privacy: [PhotoConsentRow, BlockedPeopleRow],
};

export function SettingsRoute(): ReactElement {
  const [unsentMessages] = useDeviceState(chatOutbox);
  const { photos } = usePendingPhotos();
  return <SettingsScreen rows={ROWS} unsentItemCount={unsentMessages.length + photos.length} />;
}
