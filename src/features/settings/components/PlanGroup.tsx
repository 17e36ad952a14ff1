import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '@/components';
import { formatKcal } from '@/locales/format';
import { useCurrentDate, useProfile, useTargets } from '@/store';

const MAX_PREFERENCE_COUNT = 3;

export function PlanGroup(): ReactElement {
  const { t } = useTranslation(['settings', 'common', 'profile']);
  const navigation = useNavigation();
  const { goal, cuisines, restrictions } = useProfile();
  const { kcalTarget } = useTargets(useCurrentDate());
  const preferenceLabels = [
    ...restrictions.map((restriction) => t(`common:restrictions.${restriction}`)),
    ...cuisines.map((cuisine) => t(`common:cuisines.${cuisine}`)),
  ];
  const listedPreferences = preferenceLabels.slice(0, MAX_PREFERENCE_COUNT).join(', ');
  const unlistedCount = preferenceLabels.length - MAX_PREFERENCE_COUNT;

  return (
    <ListGroup title={t('groups.plan')}>
      <ListRow
        icon={Flag}
        title={t('goal.title')}
        subtitle={t('goal.summary', {
          goal: t(`profile:goal.${goal}.label`),
          kcal: formatKcal(kcalTarget),
        })}
        onPress={() => navigation.navigate('EditGoal')}
      />
      <ListRow
        icon={Utensils}
        tone="accent"
        title={t('food.title')}
        subtitle={
          unlistedCount > 0
            ? t('food.andMore', { listedPreferences, unlistedCount })
            : listedPreferences || t('food.none')
        }
        onPress={() => navigation.navigate('EditFoodPreferences')}
      />
    </ListGroup>
  );
}
