import { useNavigation } from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Card, Column, Icon, Row, Text, useIsCompact } from '@/components';
import { useIsLargeText } from '@/components/base/fontScale';
import { formatKcal } from '@/locales/format';
import { spacing } from '@/theme';

import { useCheckIn } from '../hooks/useCheckIn';
import { roundEstimateKcal } from '../roundEstimateKcal';

export function CheckInCard(): ReactElement | null {
  const { t } = useTranslation('progress');
  const navigation = useNavigation();
  const isCompact = useIsCompact();
  const isLargeText = useIsLargeText();
  const state = useCheckIn();
  if (!state) return null;

  const { outcome, estimate } = state.checkIn;
  const { isDue } = state;
  const action = t(isDue ? 'checkIn.review' : 'checkIn.view');
  const estimateText = t('checkIn.estimate', {
    kcal: formatKcal(roundEstimateKcal(estimate.kcal)),
  });
  const subtitles = {
    insufficient_data: t('checkIn.learning'),
    goal_reached: t('checkIn.goalReached'),
    unchanged: estimateText,
    adjust: estimateText,
  };
  return (
    <Card tone="primary" style={styles.card}>
      <Row wrap={isLargeText}>
        {!isCompact && <Icon icon={Sparkles} color="primary" />}
        <Column flex={1} gap="none" style={isLargeText && styles.fullWidth}>
          <Text variant="rowTitle">{t('checkIn.title')}</Text>
          <Text variant="supporting">{subtitles[outcome]}</Text>
        </Column>
        <Button
          size="small"
          variant={isDue ? 'filled' : 'inverse'}
          label={action}
          accessibilityLabel={t('checkIn.openLabel', { action })}
          onPress={() => navigation.navigate('CheckIn')}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
  fullWidth: { minWidth: '100%' },
});
