import type { StaticScreenProps } from '@react-navigation/native';
import { generateMealPlan, getWeekStart, listPlanDays, type LocalDate } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  ListGroup,
  ListRow,
  QueryPlaceholder,
  Screen,
  useDiscardGuard,
} from '@/components';
import { CoachingFailureBanner } from '@/components/coaching';
import { formatDate } from '@/locales/format';
import { useServices } from '@/services/ServicesContext';
import { useCurrentDate } from '@/store';
import { useStarterRecipes } from '@/store/catalog';

import { useGetClientQuery } from '../api';
import { useClientMealPlan } from '../hooks/useClientMealPlan';

export function ClientMealPlanScreen({
  route,
}: StaticScreenProps<{ memberId: string; weekStart?: LocalDate }>): ReactElement {
  const { t } = useTranslation('coachConsole');
  const { clock } = useServices();
  const today = useCurrentDate();
  const { memberId, weekStart = getWeekStart(today) } = route.params;
  const client = useGetClientQuery({ memberId, today }).data;
  const { recipes } = useStarterRecipes();
  const { plan, query, hasDraft, hasAnyDraft, editPlan, assignDraft, assignError } =
    useClientMealPlan(memberId, weekStart);
  useDiscardGuard(hasAnyDraft);
  const name = client?.name ?? '';
  const targets = client?.targets;
  return (
    <Screen
      title={t('mealPlan.title', { name })}
      footer={hasDraft && <Button label={t('mealPlan.assign', { name })} onPress={assignDraft} />}
    >
      <CoachingFailureBanner error={assignError} />
      {!plan && <QueryPlaceholder query={query} />}
      {plan && targets && (
        <Button
          variant="tinted"
          label={t('mealPlan.generate')}
          onPress={() =>
            editPlan(generateMealPlan(plan, { ...client, targets, recipes }, { seed: clock.now() }))
          }
        />
      )}
      {plan &&
        listPlanDays(plan).map(
          ({ date, meals }) =>
            meals.length > 0 && (
              <ListGroup key={date} title={formatDate(date, 'weekday')}>
                {meals.map(({ slot, recipe }) => (
                  <ListRow key={slot} title={recipe.title} />
                ))}
              </ListGroup>
            ),
        )}
    </Screen>
  );
}
