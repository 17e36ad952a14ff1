import {
  findOffTargetKcal,
  findProteinShortfall,
  isAtServingLimit,
  listUnsuitableMeals,
  type LocalDate,
  type MealPlan,
  type PlannerContext,
} from '@sorrel/domain';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useMemo, useState } from 'react';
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
  const [isShortfallDismissed, setIsShortfallDismissed] = useState(false);
  const [isOffTargetDismissed, setIsOffTargetDismissed] = useState(false);
  const { kcalTarget } = context.targets;
  const offTargetKcal =
    onRegenerateRemaining && !isOffTargetDismissed
      ? findOffTargetKcal(plan, kcalTarget, currentDate)
      : undefined;
  const isKcalUnreachable =
    offTargetKcal !== undefined &&
    offTargetKcal < kcalTarget &&
    isAtServingLimit(plan, currentDate);
  const shortfall =
    isShortfallDismissed || offTargetKcal !== undefined
      ? undefined
      : findProteinShortfall(plan, context.targets.proteinG);
  const unsuitableMeals = useMemo(
    () => listUnsuitableMeals(plan, context.restrictions),
    [plan, context.restrictions],
  );
  const warningCount = unsuitableMeals.length;
  const unlockedCount = unsuitableMeals.filter(({ isLocked }) => !isLocked).length;
  if (!shortfall && offTargetKcal === undefined && warningCount === 0) return null;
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
      {offTargetKcal !== undefined && (
        <Banner
          message={t(isKcalUnreachable ? 'notices.kcalUnreachable' : 'notices.offTarget', {
            planned: formatKcal(offTargetKcal),
            target: formatKcal(kcalTarget),
          })}
          action={
            onRegenerateRemaining && !isKcalUnreachable
              ? { label: t('notices.replan'), onPress: onRegenerateRemaining }
              : undefined
          }
          onDismiss={() => setIsOffTargetDismissed(true)}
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
