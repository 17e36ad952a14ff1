import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Screen, SkeletonList } from '@/components';
import { formatDate } from '@/locales/format';

import { CheckInActions } from '../components/CheckInActions';
import { ExpenditureExplanation } from '../components/ExpenditureExplanation';
import { MissingDataCard } from '../components/MissingDataCard';
import { ProposalCard } from '../components/ProposalCard';
import { WeekReview } from '../components/WeekReview';
import { useCheckIn } from '../hooks/useCheckIn';

export function CheckInScreen(): ReactElement {
  const { t } = useTranslation('progress');
  const state = useCheckIn();
  if (!state) {
    return (
      <Screen title={t('checkIn.title')}>
        <SkeletonList />
      </Screen>
    );
  }

  const { checkIn, kcalTarget, nextDate, weekDays, isDue } = state;
  const hasAction = isDue || (!nextDate && !checkIn.hasEnoughWeights);
  return (
    <Screen title={t('checkIn.title')} footer={hasAction && <CheckInActions {...state} />}>
      {nextDate && (
        <Banner
          tone="primary"
          icon={CalendarCheck}
          message={t('checkIn.nextOn', { date: formatDate(nextDate, 'full') })}
        />
      )}
      {checkIn.outcome === 'insufficient_data' ? (
        <MissingDataCard checkIn={checkIn} kcalTarget={kcalTarget} />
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
