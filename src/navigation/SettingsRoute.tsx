import type { ReactElement } from 'react';

import { VerifyEmailRow } from '@/features/auth/components/VerifyEmailRow';
import { type SettingsRows, SettingsScreen } from '@/features/settings/screens/SettingsScreen';

const ROWS: SettingsRows = {
  identity: [VerifyEmailRow],
  preferences: [],
  community: [],
  account: [],
};

export function SettingsRoute(): ReactElement {
  return <SettingsScreen rows={ROWS} />;
}
