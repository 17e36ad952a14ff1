import type { ProfileFields, TargetExplanation } from '@sorrel/domain';
import Calculator from 'lucide-react-native/icons/calculator';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatKcal, formatNumber, formatWeeklyRate } from '@/locales/format';

import { Text } from '../base/Text';
import { ListGroup } from '../content/ListGroup';
import { ListRow } from '../content/ListRow';
import { Sheet } from '../overlays/Sheet';

function formatKcalChange(kcal: number): string {
  return `${kcal < 0 ? '−' : '+'} ${formatKcal(Math.abs(kcal))}`;
}

interface TargetExplanationRowProps {
  profile: ProfileFields;
  explanation: TargetExplanation;
}

/** A row that opens the calculation. Each term is a difference of integers, so the terms add up. */
export function TargetExplanationRow({
  profile,
  explanation,
}: TargetExplanationRowProps): ReactElement {
  const { t } = useTranslation('profile');
  const [isOpen, setIsOpen] = useState(false);
  const { kcalTarget } = explanation.targets;
  const bmrKcal = Math.round(explanation.bmrKcal);
  const expenditureKcal = Math.round(explanation.expenditureKcal);
  const requestedKcal = Math.round(explanation.expenditureKcal + explanation.adjustmentKcal);
  const netChangeKcal = kcalTarget - expenditureKcal;
  const summaryKey = netChangeKcal < 0 ? 'explanation.summaryLess' : 'explanation.summaryPlus';

  return (
    <>
      <ListRow
        icon={Calculator}
        tone="accent"
        title={t('explanation.title')}
        subtitle={t(netChangeKcal === 0 ? 'explanation.summaryEqual' : summaryKey, {
          expenditure: formatNumber(expenditureKcal),
          adjustment: formatNumber(Math.abs(netChangeKcal)),
        })}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('explanation.title')}>
        <ListGroup footnote={t('explanation.footnote')}>
          <ListRow
            title={t('explanation.resting')}
            subtitle={t('explanation.restingDetail')}
            value={formatKcal(bmrKcal)}
          />
          <ListRow
            title={t('explanation.activity')}
            subtitle={t(`activity.${profile.activity}.label`)}
            value={formatKcalChange(expenditureKcal - bmrKcal)}
          />
          {profile.goal !== 'keep' && (
            <ListRow
              title={t(`goal.${profile.goal}.label`)}
              subtitle={t('targets.rate', {
                rate: formatWeeklyRate(profile.weeklyRateKg, profile.units.weight),
              })}
              value={formatKcalChange(requestedKcal - expenditureKcal)}
            />
          )}
          {explanation.isFloorApplied && (
            <ListRow
              title={t('explanation.floor')}
              subtitle={t('explanation.floorDetail')}
              value={formatKcalChange(kcalTarget - requestedKcal)}
            />
          )}
          <ListRow
            title={t('explanation.total')}
            accessory={
              <Text variant="heading" color="primary">
                {formatKcal(kcalTarget)}
              </Text>
            }
          />
        </ListGroup>
      </Sheet>
    </>
  );
}
