import type { ReactElement } from 'react';

import { type SettingsRows, SettingsScreen } from '@/features/settings/screens/SettingsScreen';

const ROWS: SettingsRows = {
  preferences: [],
  community: [],
  account: [],
};

export function SettingsRoute(): ReactElement {
  return <SettingsScreen rows={ROWS} />;
}
