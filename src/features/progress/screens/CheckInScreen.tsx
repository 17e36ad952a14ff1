import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Screen, SkeletonList } from '@/components';
import { formatDate } from '@/locales/format';
import { useCurrentDate, useRecordsOnDate } from '@/store';

import { CheckInActions } from '../components/CheckInActions';
import { ExpenditureExplanation } from '../components/ExpenditureExplanation';
import { MissingDataCard } from '../components/MissingDataCard';
import { ProposalCard } from '../components/ProposalCard';
import { WeekReview } from '../components/WeekReview';
import { useCheckIn } from '../hooks/useCheckIn';

export function CheckInScreen(): ReactElement {
  const { t } = useTranslation('progress');
  const state = useCheckIn();
  const hasWeighedToday = useRecordsOnDate('weightEntry', useCurrentDate()).records.length > 0;
  if (!state) {
    return (
      <Screen title={t('checkIn.title')}>
        <SkeletonList />
      </Screen>
    );
  }

  const { checkIn, kcalTarget, nextDate, weekDays, isDue } = state;
  const needsWeighIn = !nextDate && !checkIn.hasEnoughWeights && !hasWeighedToday;
  return (
    <Screen
      title={t('checkIn.title')}
      footer={(isDue || needsWeighIn) && <CheckInActions {...state} />}
    >
      {nextDate && (
        <Banner
          tone="primary"
          icon={CalendarCheck}
          message={t('checkIn.nextOn', { date: formatDate(nextDate, 'full') })}
        />
      )}
      {checkIn.outcome === 'insufficient_data' ? (
        <MissingDataCard {...state} />
      ) : (
        !nextDate && (
          <ProposalCard
            outcome={checkIn.outcome}
            proposal={checkIn.proposal}
            kcalTarget={kcalTarget}
          />
        )
      )}
      {checkIn.hasEnoughMeals && checkIn.hasEnoughWeights && (
        <ExpenditureExplanation checkIn={checkIn} />
      )}
      <WeekReview days={weekDays} weeklyChangeKg={checkIn.weeklyChangeKg} />
    </Screen>
  );
}
