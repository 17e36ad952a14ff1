import {
  calculateMealNutrients,
  createMealFromRecipe,
  listMealWarnings,
  MAX_SEARCH_QUERY_LENGTH,
  type Meal,
  type MealPlan,
  type MealPosition,
  type PlannerContext,
  searchRecipes,
  suggestMeals,
} from '@sorrel/domain';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, EmptyState, FoodTile, ListGroup, ListRow, SearchField, Sheet } from '@/components';
import { SheetScrollView } from '@/components/food';
import { formatFoodAmount, formatGrams, formatKcal } from '@/locales/format';

import { formatMealTitle, formatPosition } from '../formatMeal';

const RESULT_COUNT = 15;

interface MealChoicesProps {
  position: MealPosition;
  plan: MealPlan;
  context: PlannerContext;
  onChoose: (meal: Meal) => void;
}

interface ReplaceSheetProps extends Omit<MealChoicesProps, 'position'> {
  /** `undefined` closes the sheet. */
  position: MealPosition | undefined;
  onClose: () => void;
}

function MealChoices({ position, plan, context, onChoose }: MealChoicesProps): ReactElement {
  const { t } = useTranslation(['plan', 'recipes']);
  const [query, setQuery] = useState('');
  const isSearching = query.trim() !== '';
  const meals = useMemo(
    () =>
      isSearching
        ? searchRecipes(context.recipes, query)
            .slice(0, RESULT_COUNT)
            .map((recipe) => createMealFromRecipe(plan, position, recipe, context))
        : suggestMeals(plan, position, context, RESULT_COUNT),
    [isSearching, query, plan, position, context],
  );

  function formatSummary(meal: Meal): string {
    const { kcal, protein } = calculateMealNutrients(meal);
    const servings = formatFoodAmount({ unit: 'serving', quantity: meal.servings });
    return t('replace.summary', {
      servings,
      kcal: formatKcal(kcal),
      protein: formatGrams(protein),
    });
  }

  return (
    <SheetScrollView>
      <SearchField
        label={t('replace.search')}
        value={query}
        onChangeText={setQuery}
        maxLength={MAX_SEARCH_QUERY_LENGTH}
      />
      {meals.length === 0 ? (
        <EmptyState
          title={t('recipes:library.noMatchTitle')}
          message={t(
            context.recipes.length === 0 ? 'recipes:library.downloadMessage' : 'replace.noMatch',
          )}
        />
      ) : (
        <ListGroup title={t(isSearching ? 'replace.results' : 'replace.suggestions')}>
          {meals.map((meal) => (
            <ListRow
              key={meal.recipe.id}
              leading={<FoodTile illustration={meal.recipe.illustration} />}
              title={formatMealTitle(meal)}
              subtitle={formatSummary(meal)}
              accessory={null}
              onPress={() => onChoose(meal)}
            >
              {listMealWarnings(meal, context.restrictions).length > 0 && (
                <Badge tone="warning" icon={TriangleAlert} label={t('grid.hasWarning')} />
              )}
            </ListRow>
          ))}
        </ListGroup>
      )}
    </SheetScrollView>
  );
}

export function ReplaceSheet({
  position,
  onClose,
  ...choiceProps
}: ReplaceSheetProps): ReactElement {
  const { t } = useTranslation('plan');
  return (
    <Sheet
      isFullHeight
      isOpen={position !== undefined}
      onClose={onClose}
      title={position ? t('replace.title', { position: formatPosition(position) }) : ''}
    >
      {position && <MealChoices position={position} {...choiceProps} />}
    </Sheet>
  );
}
