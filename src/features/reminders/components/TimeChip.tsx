import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, Row, Text, Touchable } from '@/components';
import { formatTimeOfDay } from '@/locales/format';
import { createStyles, radius, sizes, spacing } from '@/theme';

interface TimeChipProps {
  topicName: string;
  time: string;
  onPress: () => void;
  /** Absent for a reminder's only time. */
  onRemove?: () => void;
}

export function TimeChip({ topicName, time, onPress, onRemove }: TimeChipProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('reminders');
  const labels = { topic: topicName, time: formatTimeOfDay(time) };
  return (
    <Row gap="none" style={styles.chip}>
      <Touchable
        aria-label={t('changeTime', labels)}
        onPress={onPress}
        style={[styles.target, styles.time, onRemove && styles.removableTime]}
      >
        <Text weight="semibold" isTabular>
          {labels.time}
        </Text>
      </Touchable>
      {onRemove && (
        <Touchable aria-label={t('removeTime', labels)} onPress={onRemove} style={styles.target}>
          <Icon icon={X} size={16} color="textSecondary" />
        </Touchable>
      )}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  chip: { borderRadius: radius.pill, backgroundColor: colors.inset },
  target: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  time: { paddingHorizontal: spacing.md },
  removableTime: { paddingRight: 0 },
}));
