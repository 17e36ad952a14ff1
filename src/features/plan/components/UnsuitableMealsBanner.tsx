import { listUnsuitableMeals, type MealPlan } from '@sorrel/domain';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components';
import { useProfile } from '@/store';

interface UnsuitableMealsBannerProps {
  plan: MealPlan;
  onOpenMeals: () => void;
}

/** Warns before the member buys or cooks for a plan that predates a restriction. */
export function UnsuitableMealsBanner({
  plan,
  onOpenMeals,
}: UnsuitableMealsBannerProps): ReactElement | null {
  const { t } = useTranslation('plan');
  const { restrictions } = useProfile();
  const mealCount = useMemo(
    () => listUnsuitableMeals(plan, restrictions).length,
    [plan, restrictions],
  );
  if (mealCount === 0) return null;
  return (
    <Banner
      tone="warning"
      icon={TriangleAlert}
      message={t('notices.restrictions', { count: mealCount })}
      action={{ label: t('prep.openMeals'), onPress: onOpenMeals }}
    />
  );
}
