import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, Column, Screen, SkeletonList, useToast } from '@/components';
import { formatDate, formatKcal } from '@/locales/format';

import { ExpenditureExplanation } from '../components/ExpenditureExplanation';
import { MissingDataCard } from '../components/MissingDataCard';
import { ProposalCard } from '../components/ProposalCard';
import { WeekReview } from '../components/WeekReview';
import { type CheckInState, useCheckIn } from '../hooks/useCheckIn';

function AnswerButtons({ checkIn, kcalTarget, answer }: CheckInState): ReactElement {
  const { t } = useTranslation('progress');
  const navigation = useNavigation();
  const showToast = useToast();
  const current = { kcal: formatKcal(kcalTarget) };

  async function submit(decision: 'accepted' | 'declined', message: string): Promise<void> {
    navigation.goBack();
    await answer(decision);
    showToast({ message });
  }

  if (checkIn.outcome === 'insufficient_data') {
    return <Button label={t('weight.log')} onPress={() => navigation.navigate('WeightEntry')} />;
  }
  if (checkIn.outcome === 'unchanged') {
    return (
      <Button
        label={t('checkIn.acknowledge')}
        onPress={() => submit('accepted', t('checkIn.declined', current))}
      />
    );
  }
  const proposed = { kcal: formatKcal(checkIn.proposal.targets.kcalTarget) };
  return (
    <Column gap="xs">
      <Button
        label={
          checkIn.outcome === 'adjust' ? t('checkIn.accept', proposed) : t('checkIn.acceptKeep')
        }
        onPress={() => submit('accepted', t('checkIn.accepted', proposed))}
      />
      <Button
        variant="plain"
        label={t('checkIn.decline', current)}
        onPress={() => submit('declined', t('checkIn.declined', current))}
      />
    </Column>
  );
}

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

  const { checkIn, kcalTarget, nextDate, weekDays } = state;
  return (
    <Screen title={t('checkIn.title')} footer={!nextDate && <AnswerButtons {...state} />}>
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
