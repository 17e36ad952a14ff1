import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, Screen, SkeletonList, useToast } from '@/components';
import { formatDate, formatKcal } from '@/locales/format';

import { ExpenditureExplanation } from '../components/ExpenditureExplanation';
import { MissingDataCard } from '../components/MissingDataCard';
import { ProposalCard } from '../components/ProposalCard';
import { WeekReview } from '../components/WeekReview';
import { type CheckInState, useCheckIn } from '../hooks/useCheckIn';

interface DecisionButtonProps {
  saveDecision: CheckInState['saveDecision'];
  decision: 'accepted' | 'declined';
  label: string;
  toastMessage: string;
}

function DecisionButton({
  saveDecision,
  decision,
  label,
  toastMessage,
}: DecisionButtonProps): ReactElement {
  const navigation = useNavigation();
  const showToast = useToast();

  async function submitDecision(): Promise<void> {
    navigation.goBack();
    await saveDecision(decision);
    showToast({ message: toastMessage });
  }

  return (
    <Button
      variant={decision === 'accepted' ? 'filled' : 'inverse'}
      label={label}
      onPress={submitDecision}
    />
  );
}

function PrimaryAction({ checkIn, kcalTarget, saveDecision }: CheckInState): ReactElement {
  const { t } = useTranslation('progress');
  const navigation = useNavigation();
  if (checkIn.outcome === 'insufficient_data') {
    return <Button label={t('weight.log')} onPress={() => navigation.navigate('WeightEntry')} />;
  }
  const proposed = { kcal: formatKcal(checkIn.proposal.targets.kcalTarget) };
  const labels = {
    adjust: t('checkIn.accept', proposed),
    goal_reached: t('checkIn.acceptKeep'),
    unchanged: t('checkIn.acknowledge'),
  };
  return (
    <DecisionButton
      saveDecision={saveDecision}
      decision="accepted"
      label={labels[checkIn.outcome]}
      toastMessage={
        checkIn.outcome === 'unchanged'
          ? t('checkIn.declined', { kcal: formatKcal(kcalTarget) })
          : t('checkIn.accepted', proposed)
      }
    />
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

  const { checkIn, kcalTarget, nextDate, weekDays, saveDecision } = state;
  const current = { kcal: formatKcal(kcalTarget) };
  return (
    <Screen title={t('checkIn.title')} footer={!nextDate && <PrimaryAction {...state} />}>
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
          >
            {/* In the footer, a second button would lift the first under a weigh-in's Undo toast. */}
            {checkIn.outcome !== 'unchanged' && (
              <DecisionButton
                saveDecision={saveDecision}
                decision="declined"
                label={t('checkIn.decline', current)}
                toastMessage={t('checkIn.declined', current)}
              />
            )}
          </ProposalCard>
        )
      )}
      {checkIn.hasEnoughMeals && checkIn.hasEnoughWeights && (
        <ExpenditureExplanation checkIn={checkIn} />
      )}
      <WeekReview days={weekDays} weeklyChangeKg={checkIn.weeklyChangeKg} />
    </Screen>
  );
}
