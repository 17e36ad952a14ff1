import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, Row } from '@/components';
import type { FollowedPlan } from '@/store/plans';
import { spacing } from '@/theme';

/** Switches between the coaches' plans for the week and the member's own. */
export function PlanSourcePicker({ week }: { week: FollowedPlan }): ReactElement | null {
  const { t } = useTranslation('coaching');
  if (week.assignedPlans.length === 0) return null;
  return (
    <Row
      wrap
      role="radiogroup"
      aria-label={t('assignedPlan.label')}
      style={{ marginTop: spacing.sm }}
    >
      {week.assignedPlans.map(({ coachId, coachName }) => (
        <Chip
          key={coachId}
          role="radio"
          icon={HeartHandshake}
          label={t('assignedPlan.fromCoach', { name: coachName })}
          isSelected={coachId === week.coachId}
          onPress={() => week.followPlan(coachId)}
        />
      ))}
      <Chip
        role="radio"
        label={t('assignedPlan.own')}
        isSelected={week.coachId === undefined}
        onPress={() => week.followPlan(undefined)}
      />
    </Row>
  );
}
