import { HOUSEHOLD_SIZE_LIMITS, type MealPlan } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, Stepper } from '@/components';

interface HouseholdRowProps {
  plan: MealPlan;
  onChange: (plan: MealPlan) => void;
}

export function HouseholdRow({ plan, onChange }: HouseholdRowProps): ReactElement {
  const { t } = useTranslation('plan');
  return (
    <ListRow
      title={t('menu.household')}
      subtitle={t('menu.householdHint')}
      trailing={
        <Stepper
          label={t('menu.householdLabel')}
          value={plan.householdSize}
          limits={HOUSEHOLD_SIZE_LIMITS}
          onChange={(householdSize) => onChange({ ...plan, householdSize })}
        />
      }
    />
  );
}
