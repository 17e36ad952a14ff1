import {
  type CheckIn,
  MAX_TARGET_STEP_KCAL,
  MIN_KCAL_TARGET,
  type TargetProposal,
} from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, NutrientTiles, Text } from '@/components';
import { formatKcal, formatNumber, formatWeight } from '@/locales/format';
import { useProfile } from '@/store';

import { getTrendDirection } from '../weightChange';
import { CardHeading } from './CardHeading';

interface ProposalCardProps {
  outcome: Exclude<CheckIn['outcome'], 'insufficient_data'>;
  proposal: TargetProposal;
  kcalTarget: number;
}

export function ProposalCard({ outcome, proposal, kcalTarget }: ProposalCardProps): ReactElement {
  const { t } = useTranslation('progress');
  const { goal, units } = useProfile();
  const changeKcal = outcome === 'unchanged' ? 0 : proposal.changeKcal;
  const { proteinG, carbG, fatG } = proposal.targets;
  const changeKey = changeKcal > 0 ? 'checkIn.proposal.more' : 'checkIn.proposal.less';
  const rate = formatWeight(proposal.effectiveWeeklyRateKg, units.weight, 2);
  // The floor can leave no deficit, and "losing about 0 kg a week" would explain nothing.
  const hasNoDeficit =
    goal === 'lose' && getTrendDirection(proposal.effectiveWeeklyRateKg) === 'steady';
  const goalKey = hasNoDeficit ? 'atFloor' : goal;
  const sentences = [
    t(`checkIn.proposal.${outcome === 'goal_reached' ? 'reached' : goalKey}`, { rate }),
    proposal.isStepLimited &&
      t('checkIn.proposal.stepLimited', { kcal: formatKcal(MAX_TARGET_STEP_KCAL) }),
    proposal.isFloorApplied && t('checkIn.proposal.floor', { kcal: formatKcal(MIN_KCAL_TARGET) }),
  ];
  return (
    <Card tone={changeKcal === 0 ? 'primary' : undefined}>
      <CardHeading
        isProminent
        label={t(`checkIn.proposal.${outcome}`)}
        value={formatNumber(kcalTarget + changeKcal)}
        unit={
          changeKcal === 0
            ? t('checkIn.proposal.unit')
            : t(changeKey, { kcal: formatNumber(Math.abs(changeKcal)) })
        }
      />
      <Text>{sentences.filter(Boolean).join(' ')}</Text>
      {changeKcal !== 0 && (
        <NutrientTiles
          showsKcal={false}
          nutrients={{ kcal: kcalTarget + changeKcal, protein: proteinG, carbs: carbG, fat: fatG }}
        />
      )}
    </Card>
  );
}
