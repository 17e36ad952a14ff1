import {
  findKcalShortfall,
  findOffTargetKcal,
  findProteinShortfall,
  listUnsuitableMeals,
  type LocalDate,
  type MealPlan,
  type PlannerContext,
} from '@sorrel/domain';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ComponentProps, type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner, Column } from '@/components';
import { formatGrams, formatKcal } from '@/locales/format';
import { spacing } from '@/theme';

interface PlanNoticesProps {
  plan: MealPlan;
  context: PlannerContext;
  currentDate: LocalDate;
  /** Absent when the plan cannot be edited. */
  onRegenerateRemaining: (() => void) | undefined;
  /** Absent when the plan cannot be edited. */
  onReplaceUnsuitable: (() => void) | undefined;
}

export function PlanNotices({
  plan,
  context,
  currentDate,
  onRegenerateRemaining,
  onReplaceUnsuitable,
}: PlanNoticesProps): ReactElement | null {
  const { t } = useTranslation('plan');
  const [isTargetNoticeDismissed, setIsTargetNoticeDismissed] = useState(false);
  const targetNotice = isTargetNoticeDismissed ? undefined : findTargetNotice();
  const unsuitableMeals = useMemo(
    () => listUnsuitableMeals(plan, context.restrictions),
    [plan, context.restrictions],
  );
  const warningCount = unsuitableMeals.length;
  const unlockedCount = unsuitableMeals.filter(({ isLocked }) => !isLocked).length;

  /** Returns one notice at most. Calories come first, because fixing them changes the protein. */
  function findTargetNotice(): ComponentProps<typeof Banner> | undefined {
    const { kcalTarget, proteinG } = context.targets;
    const target = formatKcal(kcalTarget);
    const offTargetKcal = findOffTargetKcal(plan, kcalTarget, currentDate);
    if (onRegenerateRemaining && offTargetKcal !== undefined) {
      return {
        message: t('notices.offTarget', { planned: formatKcal(offTargetKcal), target }),
        action: { label: t('notices.replan'), onPress: onRegenerateRemaining },
      };
    }
    const kcalShortfall = findKcalShortfall(plan, kcalTarget, currentDate);
    if (kcalShortfall) {
      const { dayCount, meanKcal } = kcalShortfall;
      return {
        message: t('notices.kcalShortfall', {
          count: dayCount,
          planned: formatKcal(meanKcal),
          target,
        }),
      };
    }
    const proteinShortfall = findProteinShortfall(plan, proteinG);
    if (!proteinShortfall) return undefined;
    return {
      tone: 'protein',
      message: t('notices.proteinShortfall', {
        planned: formatGrams(proteinShortfall.plannedProteinG),
        target: formatGrams(proteinShortfall.targetProteinG),
      }),
    };
  }

  if (!targetNotice && warningCount === 0) return null;
  return (
    <Column gap="sm" style={styles.notices}>
      {warningCount > 0 && (
        <Banner
          tone="warning"
          icon={TriangleAlert}
          message={t('notices.restrictions', { count: warningCount })}
          action={
            onReplaceUnsuitable && unlockedCount > 0
              ? {
                  label: t('notices.replace', { count: unlockedCount }),
                  onPress: onReplaceUnsuitable,
                }
              : undefined
          }
        />
      )}
      {targetNotice && (
        <Banner {...targetNotice} onDismiss={() => setIsTargetNoticeDismissed(true)} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  notices: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
