import type { ReactElement } from 'react';

import { CoachConsoleScreen } from '@/features/coach-console/screens/CoachConsoleScreen';

export function CoachConsoleRoute(): ReactElement {
  return <CoachConsoleScreen />;
}
