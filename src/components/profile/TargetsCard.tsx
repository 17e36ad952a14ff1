import type { DailyTargets } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatKcal, formatNumber, formatQuantity } from '@/locales/format';
import { radius, spacing, TONES, useTheme } from '@/theme';

import { Column, Row } from '../base/Stack';
import { Text } from '../base/Text';
import { Card } from '../content/Card';
import { ProgressRing } from '../indicators/ProgressRing';

const MACRO_TARGET_KEYS = [
  ['protein', 'proteinG'],
  ['carbs', 'carbG'],
  ['fat', 'fatG'],
] as const;

export function TargetsCard({ targets }: { targets: DailyTargets }): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const { colors } = useTheme();
  return (
    <Card>
      <Column align="center" style={styles.ring}>
        <ProgressRing
          progress={1}
          size={168}
          label={t('targets.ringLabel', { kcal: formatKcal(targets.kcalTarget) })}
        >
          <Text variant="display" maxFontSizeMultiplier={1.3}>
            {formatNumber(targets.kcalTarget)}
          </Text>
          <Text variant="supporting" maxFontSizeMultiplier={1.3}>
            {t('targets.kcalADay')}
          </Text>
        </ProgressRing>
      </Column>
      <Row align="stretch">
        {MACRO_TARGET_KEYS.map(([macro, targetKey]) => (
          <View
            key={macro}
            accessible
            style={[styles.macro, { backgroundColor: colors[TONES[macro].tint] }]}
          >
            <Text variant="heading" maxFontSizeMultiplier={1.4}>
              {formatQuantity(targets[targetKey], 'g')}
            </Text>
            <Text variant="supporting" weight="medium" color={macro} maxFontSizeMultiplier={1.4}>
              {t(`common:nutrients.${macro}`)}
            </Text>
          </View>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  ring: { paddingVertical: spacing.xs },
  macro: { flex: 1, alignItems: 'center', paddingVertical: spacing.md, borderRadius: radius.tile },
});
