import type { Person } from '@sorrel/domain';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components';
import { SafetyMenu } from '@/components/safety';
import { useAccountId } from '@/store';

interface CoachMenuProps {
  coach: Person;
  hasCoachingPlan?: boolean;
}

export function CoachMenu({ coach, hasCoachingPlan }: CoachMenuProps): ReactElement | null {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  if (useAccountId() === coach.id) return null;
  return (
    <>
      <IconButton icon={Ellipsis} label={t('actions.more')} onPress={() => setIsOpen(true)} />
      <SafetyMenu
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={coach.name}
        person={coach}
        hasCoachingPlan={hasCoachingPlan}
      />
    </>
  );
}
