import { useNavigation } from '@react-navigation/native';
import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Icon, ProgressBar, Row, Text } from '@/components';
import { formatNumber } from '@/locales/format';
import { useDeviceState, useSelectedDate, useStepGoal } from '@/store';
import { spacing } from '@/theme';

import { useStepCount } from '../hooks/useStepCount';
import { stepConnectionsState } from '../stepConnections';

export function StepsCard(): ReactElement {
  const { t } = useTranslation('steps');
  const navigation = useNavigation();
  const date = useSelectedDate();
  const steps = useStepCount(date);
  const goal = useStepGoal();
  const [connections, , isLoaded] = useDeviceState(stepConnectionsState);
  const statuses = Object.values(connections).map(({ status }) => status);
  const hasIssue = statuses.some((status) => status === 'denied' || status === 'empty');
  const needsSource = isLoaded && steps === 0 && !statuses.includes('connected');
  const formattedValues = { steps: formatNumber(steps), goal: formatNumber(goal) };
  const prompt = (hasIssue && t('card.reconnect')) || (needsSource && t('card.connect'));

  return (
    <Card
      onPress={() => navigation.navigate('Steps', { date })}
      accessibilityLabel={[t('progress', formattedValues), prompt].filter(Boolean).join('. ')}
      style={styles.card}
    >
      <Row style={styles.titleRow}>
        <Icon icon={Footprints} size={18} color="accent" />
        <Text variant="rowTitle">{t('title')}</Text>
      </Row>
      <Row gap={prompt ? 'sm' : 'xs'} align="baseline" wrap>
        <Text variant="heading" weight="bold" isTabular>
          {formattedValues.steps}
        </Text>
        {prompt ? (
          <Text variant="supporting" weight="semibold" color="accent">
            {prompt}
          </Text>
        ) : (
          <Text variant="supporting">{t('ofGoal', formattedValues)}</Text>
        )}
      </Row>
      <ProgressBar progress={steps / goal} color="accent" label={t('progress', formattedValues)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'space-between', gap: spacing.sm },
  titleRow: { minHeight: 30 },
});
