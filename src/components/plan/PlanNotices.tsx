import { findProteinShortfall, type MealPlan } from '@sorrel/domain';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner, Column } from '@/components';
import { formatGrams } from '@/locales/format';
import { spacing } from '@/theme';

interface PlanNoticesProps {
  plan: MealPlan;
  targetProteinG: number;
  /** The number of meals that have a restriction warning. */
  warningCount: number;
}

export function PlanNotices({
  plan,
  targetProteinG,
  warningCount,
}: PlanNoticesProps): ReactElement | null {
  const { t } = useTranslation('plan');
  const [isShortfallDismissed, setIsShortfallDismissed] = useState(false);
  const shortfall = isShortfallDismissed ? undefined : findProteinShortfall(plan, targetProteinG);
  if (!shortfall && warningCount === 0) return null;
  return (
    <Column gap="sm" style={styles.notices}>
      {warningCount > 0 && (
        <Banner
          tone="warning"
          icon={TriangleAlert}
          message={t('notices.restrictions', { count: warningCount })}
        />
      )}
      {shortfall && (
        <Banner
          tone="protein"
          message={t('notices.proteinShortfall', {
            planned: formatGrams(shortfall.plannedProteinG),
            target: formatGrams(shortfall.targetProteinG),
          })}
          onDismiss={() => setIsShortfallDismissed(true)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  notices: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
