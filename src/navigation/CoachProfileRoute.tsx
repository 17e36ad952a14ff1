import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { CoachClassesSection } from '@/features/classes/components/CoachClassesSection';
import { CoachProfileScreen } from '@/features/coaching/screens/CoachProfileScreen';

export function CoachProfileRoute({ route }: StaticScreenProps<{ coachId: string }>): ReactElement {
  const { coachId } = route.params;
  return (
    <CoachProfileScreen
      key={coachId}
      coachId={coachId}
      classesSection={<CoachClassesSection coachId={coachId} />}
    />
  );
}
