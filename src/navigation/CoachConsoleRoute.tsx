import type { ReactElement } from 'react';

import { HostedClassesPane } from '@/features/classes/components/HostedClassesPane';
import { CoachConsoleScreen } from '@/features/coach-console/screens/CoachConsoleScreen';

export function CoachConsoleRoute(): ReactElement {
  return <CoachConsoleScreen classesPane={<HostedClassesPane />} />;
}
