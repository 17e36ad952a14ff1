import { useNavigation } from '@react-navigation/native';
import type { LocalDate, MealPlan } from '@sorrel/domain';
import BookOpen from 'lucide-react-native/icons/book-open';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, IconButton, Row, ScreenBody } from '@/components';
import { MealPlanEditor } from '@/components/plan';
import { useCurrentDate } from '@/store';
import { usePlannerContext } from '@/store/plans';
import { useStarterRecipes } from '@/store/catalog';
import { spacing } from '@/theme';

import { useGroceryList } from '../grocery/useGroceryList';
import { usePlanGeneration } from '../hooks/usePlanGeneration';
import { EmptyWeek } from './EmptyWeek';
import { WeekOptionsSheet } from './WeekOptionsSheet';

interface MealsPaneProps {
  plan: MealPlan;
  /** True for a coach's plan, of which the member changes only the household size. */
  isReadOnly: boolean;
  onChange: (plan: MealPlan, message?: string) => void;
  onSelectWeek: (weekStart: LocalDate) => void;
  /** Called when a press starts to fill an empty week or the grocery list. */
  onGenerate: () => void;
  onOpenGrocery: () => void;
}

export function MealsPane({
  plan,
  isReadOnly,
  onChange,
  onSelectWeek,
  onGenerate,
  onOpenGrocery,
}: MealsPaneProps): ReactElement {
  const { t } = useTranslation(['plan', 'grocery', 'recipes']);
  const navigation = useNavigation();
  const currentDate = useCurrentDate();
  const context = usePlannerContext();
  const { status } = useStarterRecipes();
  const generation = usePlanGeneration(plan, context, (nextPlan, message) => {
    if (plan.meals.length === 0) onGenerate();
    onChange(nextPlan, message);
  });
  const groceryList = useGroceryList(plan);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  async function generateGroceries(): Promise<void> {
    onGenerate();
    await groceryList.regenerateItems();
    onOpenGrocery();
  }

  if (plan.meals.length === 0) {
    return (
      <EmptyWeek
        plan={plan}
        kcalTarget={context.targets.kcalTarget}
        generation={generation}
        onChange={onChange}
      />
    );
  }
  return (
    <ScreenBody
      isScrollable={false}
      footer={
        <Row>
          <IconButton
            icon={BookOpen}
            label={t('recipes:title')}
            onPress={() => navigation.navigate('Recipes')}
          />
          <Button
            label={t('grocery:generate')}
            onPress={generateGroceries}
            style={styles.mainAction}
          />
          <IconButton icon={Ellipsis} label={t('menu.title')} onPress={() => setIsMenuOpen(true)} />
        </Row>
      }
    >
      <MealPlanEditor
        plan={plan}
        context={context}
        currentDate={currentDate}
        isReadOnly={isReadOnly}
        onChange={onChange}
        onOpenRecipe={(recipe, servings) => navigation.navigate('Recipe', { recipe, servings })}
      />
      <WeekOptionsSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        plan={plan}
        isReadOnly={isReadOnly}
        generation={status === 'ready' && !isReadOnly ? generation : undefined}
        onChange={onChange}
        onSelectWeek={onSelectWeek}
      />
    </ScreenBody>
  );
}

const styles = StyleSheet.create({ mainAction: { flex: 1, paddingHorizontal: spacing.sm } });
