import { useNavigation } from '@react-navigation/native';
import {
  type ClientDetail,
  type DailyTargets,
  generateMealPlan,
  hasCuisineShortfall,
  type MealPlan,
  toLocalDate,
} from '@sorrel/domain';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  EmptyState,
  ErrorState,
  FailureBanner,
  IconButton,
  Row,
  ScreenBody,
  SkeletonList,
  useToast,
} from '@/components';
import { MealPlanEditor } from '@/components/plan';
import { formatDate } from '@/locales/format';
import { useServices } from '@/services/ServicesContext';
import { useCurrentDate } from '@/store';
import { useRecipeLibrary } from '@/store/plans';

import { useAssignConfirmation } from '../hooks/useAssignConfirmation';
import type { ClientMealPlan } from '../hooks/useClientMealPlan';

interface ClientWeekProps {
  client: ClientDetail;
  targets: DailyTargets;
  plan: MealPlan;
  week: ClientMealPlan;
}

/** Plans from the starter recipes and the coach's own, for the client's targets and restrictions. */
export function ClientWeek({ client, targets, plan, week }: ClientWeekProps): ReactElement {
  const { t } = useTranslation('coachConsole');
  const navigation = useNavigation();
  const { clock } = useServices();
  const currentDate = useCurrentDate();
  const showToast = useToast();
  const confirmAssignment = useAssignConfirmation(client);
  const { recipes, status, retryDownload } = useRecipeLibrary();
  const { name, cuisines, restrictions } = client;
  const context = useMemo(
    () => ({ recipes, targets, cuisines, restrictions }),
    [recipes, targets, cuisines, restrictions],
  );

  function changePlan(nextPlan: MealPlan, message?: string): void {
    week.editPlan(nextPlan);
    if (message) showToast({ message, onUndo: () => week.editPlan(plan) });
  }

  function generateWeek(message?: string): void {
    const nextPlan = generateMealPlan(plan, context, { seed: clock.now() });
    const hasOtherCuisines = hasCuisineShortfall(nextPlan, context, plan.date);
    changePlan(nextPlan, hasOtherCuisines ? t('mealPlan.generatedMixed', { name }) : message);
  }

  async function assignPlan(): Promise<void> {
    if ((await confirmAssignment(plan)) && (await week.assignDraft())) {
      showToast({ message: t('mealPlan.assignedToast', { name }) });
    }
  }

  if (status === 'offline' || status === 'failed') {
    return (
      <ScreenBody>
        <ErrorState onRetry={retryDownload} />
      </ScreenBody>
    );
  }
  if (status !== 'ready')
    return (
      <ScreenBody>
        <SkeletonList />
      </ScreenBody>
    );
  if (plan.meals.length === 0) {
    return (
      <ScreenBody footer={<Button label={t('mealPlan.generate')} onPress={() => generateWeek()} />}>
        <EmptyState
          illustration="bento_box"
          title={t('mealPlan.emptyTitle', { name })}
          message={t('mealPlan.emptyMessage')}
        />
      </ScreenBody>
    );
  }
  const assignedDate = week.hasDraft || !week.assignedAt ? undefined : toLocalDate(week.assignedAt);
  return (
    <ScreenBody
      isScrollable={false}
      footer={
        <>
          <FailureBanner error={week.assignError} />
          <Row>
            <IconButton
              icon={RefreshCw}
              label={t('mealPlan.regenerate')}
              onPress={() => generateWeek(t('mealPlan.regenerated'))}
            />
            <Button
              label={
                assignedDate
                  ? t('mealPlan.assigned', { date: formatDate(assignedDate, 'short') })
                  : t('mealPlan.assign', { name })
              }
              isDisabled={!week.hasDraft}
              style={{ flex: 1 }}
              onPress={assignPlan}
            />
          </Row>
        </>
      }
    >
      <MealPlanEditor
        plan={plan}
        context={context}
        currentDate={currentDate}
        onChange={changePlan}
        onOpenRecipe={(recipe) => navigation.navigate('Recipe', { recipe })}
      />
    </ScreenBody>
  );
}
