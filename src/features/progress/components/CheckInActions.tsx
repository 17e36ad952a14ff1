import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, useToast } from '@/components';
import { formatKcal } from '@/locales/format';

import type { CheckInState } from '../hooks/useCheckIn';

export function CheckInActions({ checkIn, kcalTarget, saveDecision }: CheckInState): ReactElement {
  const { t } = useTranslation('progress');
  const navigation = useNavigation();
  const showToast = useToast();
  if (checkIn.outcome === 'insufficient_data') {
    return <Button label={t('weight.log')} onPress={() => navigation.navigate('WeightEntry')} />;
  }

  const current = { kcal: formatKcal(kcalTarget) };
  const proposed = { kcal: formatKcal(checkIn.proposal.targets.kcalTarget) };

  async function submitDecision(decision: 'accepted' | 'declined'): Promise<void> {
    const isTargetChanged = decision === 'accepted' && checkIn.outcome !== 'unchanged';
    navigation.goBack();
    await saveDecision(decision);
    showToast({
      message: isTargetChanged ? t('checkIn.accepted', proposed) : t('checkIn.declined', current),
    });
  }

  const acceptLabel =
    checkIn.outcome === 'unchanged' ? t('checkIn.acknowledge') : t('checkIn.accept', proposed);
  return (
    <>
      <Button label={acceptLabel} onPress={() => submitDecision('accepted')} />
      {checkIn.outcome !== 'unchanged' && (
        <Button
          variant="plain"
          size="small"
          label={t('checkIn.decline', current)}
          onPress={() => submitDecision('declined')}
        />
      )}
    </>
  );
}
