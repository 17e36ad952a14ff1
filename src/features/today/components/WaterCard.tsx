import { convertFromMl, type LocalDate } from '@sorrel/domain';
import Droplet from 'lucide-react-native/icons/droplet';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Icon, ProgressBar, Row, Sheet, Text, Touchable, useIsCompact } from '@/components';
import { formatNumber, formatQuantity, formatVolume } from '@/locales/format';
import { createStyles, radius, sizes, spacing } from '@/theme';

import { useWaterLog } from '../hooks/useWaterLog';
import { QUICK_WATER_AMOUNTS } from '../waterAmounts';
import { WaterForm } from './WaterForm';

export function WaterCard({ date }: { date: LocalDate }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('today');
  const isCompact = useIsCompact();
  const waterLog = useWaterLog(date);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { totalMl, goalMl, unit, addWater } = waterLog;
  const quickAmount = QUICK_WATER_AMOUNTS[unit];
  const summary = { total: formatVolume(totalMl, unit), goal: formatVolume(goalMl, unit) };
  const closeSheet = (): void => setIsSheetOpen(false);

  return (
    <Card isFlush style={styles.card}>
      <Touchable
        aria-label={t('water.open', summary)}
        onPress={() => setIsSheetOpen(true)}
        style={styles.content}
      >
        <Row style={styles.titleRow}>
          {!isCompact && <Icon icon={Droplet} size={18} color="water" />}
          <Text variant="rowTitle">{t('water.title')}</Text>
        </Row>
        <Row gap="xs" align="baseline" wrap>
          <Text variant="heading" weight="bold" isTabular>
            {formatNumber(convertFromMl(totalMl, unit))}
          </Text>
          <Text variant="supporting">{t('water.goal', summary)}</Text>
        </Row>
        <ProgressBar
          progress={totalMl / goalMl}
          color="water"
          label={t('water.summary', summary)}
        />
      </Touchable>
      <Touchable
        aria-label={t('water.quickAdd', { amount: formatQuantity(quickAmount, unit) })}
        onPress={() => void addWater(quickAmount)}
        style={styles.quickAdd}
      >
        <View style={styles.pill}>
          <Text variant="supporting" weight="semibold" color="water">
            {`+${formatNumber(quickAmount)}`}
          </Text>
        </View>
      </Touchable>
      <Sheet
        isOpen={isSheetOpen}
        onClose={closeSheet}
        title={t('water.title')}
        subtitle={t('water.sheetSubtitle', summary)}
      >
        <WaterForm waterLog={waterLog} onAdded={closeSheet} />
      </Sheet>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { flexGrow: 1 },
  content: { flexGrow: 1, justifyContent: 'space-between', gap: spacing.sm, padding: spacing.lg },
  titleRow: { minHeight: 30 },
  quickAdd: {
    position: 'absolute',
    top: 9,
    right: spacing.md,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
  pill: {
    alignItems: 'center',
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.waterTint,
  },
}));
