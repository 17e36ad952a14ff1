import type { DailyTargets } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatKcal, formatNumber } from '@/locales/format';
import { spacing } from '@/theme';

import { Column } from '../base/Stack';
import { Text } from '../base/Text';
import { Card } from '../content/Card';
import { NutrientTiles } from '../food/NutrientTiles';
import { ProgressRing } from '../indicators/ProgressRing';

export function TargetsCard({ targets }: { targets: DailyTargets }): ReactElement {
  const { t } = useTranslation('profile');
  const { kcalTarget, proteinG, carbG, fatG } = targets;
  return (
    <Card>
      <Column align="center" style={styles.ring}>
        <ProgressRing
          progress={1}
          size={168}
          label={t('targets.ringLabel', { kcal: formatKcal(kcalTarget) })}
        >
          <Text variant="display" maxFontSizeMultiplier={1.3}>
            {formatNumber(kcalTarget)}
          </Text>
          <Text variant="supporting" maxFontSizeMultiplier={1.3}>
            {t('targets.kcalADay')}
          </Text>
        </ProgressRing>
      </Column>
      <NutrientTiles
        showsKcal={false}
        nutrients={{ kcal: kcalTarget, protein: proteinG, carbs: carbG, fat: fatG }}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  ring: { paddingVertical: spacing.xs },
});
