import {
  calculateWaterGoalMl,
  countDaysBetween,
  explainDailyTargets,
  MIN_KCAL_TARGET,
  type ProfileFields,
  projectGoalDate,
} from '@sorrel/domain';
import Droplet from 'lucide-react-native/icons/droplet';
import Flag from 'lucide-react-native/icons/flag';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  formatDate,
  formatKcal,
  formatVolume,
  formatWeeklyRate,
  formatWeight,
} from '@/locales/format';
import { useCurrentDate } from '@/store';

import { ListGroup } from '../content/ListGroup';
import { ListRow } from '../content/ListRow';
import { Banner } from '../feedback/Banner';
import { TargetExplanationRow } from './TargetExplanationRow';
import { TargetsCard } from './TargetsCard';

const GLASS_ML = 250;
/** Beyond this horizon a projection is shown as a month, since a day would overstate precision. */
const MAX_EXACT_PROJECTION_DAYS = 180;

function GoalRow({ profile, rateKg }: { profile: ProfileFields; rateKg: number }): ReactElement {
  const { t } = useTranslation('profile');
  const currentDate = useCurrentDate();
  const weight = formatWeight(profile.targetWeightKg, profile.units.weight);
  if (profile.goal === 'keep') {
    return (
      <ListRow
        icon={Flag}
        title={t('targets.keep', { weight })}
        subtitle={t('targets.keepDetail')}
      />
    );
  }

  const goalDate = projectGoalDate(profile.targetWeightKg - profile.weightKg, rateKg, currentDate);
  const isNear = goalDate && countDaysBetween(currentDate, goalDate) <= MAX_EXACT_PROJECTION_DAYS;
  const rate = formatWeeklyRate(rateKg, profile.units.weight);
  return (
    <ListRow
      icon={Flag}
      title={
        goalDate
          ? t('targets.goalDate', { weight, date: formatDate(goalDate, isNear ? 'long' : 'month') })
          : t('targets.goalWithoutDate', { weight })
      }
      subtitle={rateKg > 0 ? t('targets.rate', { rate }) : undefined}
    />
  );
}

/** The formula's targets for `profile`, with their explanation. */
export function TargetSummary({ profile }: { profile: ProfileFields }): ReactElement {
  const { t } = useTranslation('profile');
  const explanation = explainDailyTargets(profile, useCurrentDate());
  const rateKg = explanation.effectiveWeeklyRateKg;
  const rate = formatWeeklyRate(rateKg, profile.units.weight);
  const waterMl = calculateWaterGoalMl(profile.weightKg);
  return (
    <>
      <TargetsCard targets={explanation.targets} />
      {explanation.isFloorApplied && (
        <Banner
          tone="primary"
          icon={ShieldCheck}
          title={t('targets.floorTitle', { kcal: formatKcal(MIN_KCAL_TARGET) })}
          message={rateKg > 0 ? t('targets.floorSlower', { rate }) : t('targets.floorSteady')}
        />
      )}
      <ListGroup>
        <GoalRow profile={profile} rateKg={rateKg} />
        <ListRow
          icon={Droplet}
          tone="water"
          title={t('targets.water', { volume: formatVolume(waterMl, profile.units.volume) })}
          subtitle={t('targets.glasses', { count: Math.round(waterMl / GLASS_ML) })}
        />
        <TargetExplanationRow profile={profile} explanation={explanation} />
      </ListGroup>
    </>
  );
}
