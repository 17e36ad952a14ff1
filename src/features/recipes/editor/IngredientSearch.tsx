import { createIngredient, filterByName, type Ingredient } from '@sorrel/domain';
import PenLine from 'lucide-react-native/icons/pen-line';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { EmptyState, ListGroup, ListRow } from '@/components';
import { FoodSearchPane, type FoodSearchResult } from '@/components/food';
import { formatKcal } from '@/locales/format';
import { useStarterRecipes } from '@/store/catalog';
import { useMemberFoods } from '@/store/foods';

import { type IngredientSelection, IngredientSheet } from './IngredientSheet';

const DEFAULT_GRAMS = 100;
const KNOWN_ROW_COUNT = 5;
const FOOD_ROW_COUNT = 15;

/** Lists curated ingredients first, because only they have diet tags, aisles and shopping units. */
export function IngredientSearch({
  onAdd,
}: {
  onAdd: (ingredient: Ingredient) => void;
}): ReactElement {
  const { t } = useTranslation(['recipes', 'common']);
  const [selection, setSelection] = useState<IngredientSelection>();
  const knownIngredients = useStarterRecipes().ingredients;
  const { customFoods } = useMemberFoods();

  function selectIngredient(nextSelection: IngredientSelection): void {
    Keyboard.dismiss();
    setSelection(nextSelection);
  }

  function renderChoices(title: string, choices: IngredientSelection[]): ReactElement | null {
    if (choices.length === 0) return null;
    return (
      <ListGroup title={title}>
        {choices.map((choice, index) => (
          <ListRow
            key={index}
            title={choice.ingredient.name}
            subtitle={t('editor.per100G', {
              kcal: formatKcal(choice.ingredient.food?.per100G.kcal ?? 0),
            })}
            onPress={() => selectIngredient(choice)}
          />
        ))}
      </ListGroup>
    );
  }

  function renderResult({ query, foods }: FoodSearchResult): ReactElement {
    if (query === '') {
      return (
        <EmptyState
          illustration="carrot"
          title={t('editor.searchPrompt')}
          message={t('editor.ingredientHint')}
        />
      );
    }
    const knownChoices = filterByName(knownIngredients, query, ({ name }) => name)
      .slice(0, KNOWN_ROW_COUNT)
      .map((known) => ({
        ingredient: {
          ...known,
          grams:
            known.food.unit && known.food.unit.name !== 'ml'
              ? known.food.unit.grams
              : DEFAULT_GRAMS,
        },
      }));
    const foodChoices = foods
      .map((food) => ({
        ingredient: createIngredient(food, DEFAULT_GRAMS, knownIngredients),
        portions: food.portions,
      }))
      .filter(
        ({ ingredient }) =>
          ingredient.food &&
          knownChoices.every((known) => known.ingredient.name !== ingredient.name),
      )
      .slice(0, FOOD_ROW_COUNT);

    return (
      <>
        {renderChoices(t('editor.commonIngredients'), knownChoices)}
        {renderChoices(t('editor.otherFoods'), foodChoices)}
        <ListGroup>
          <ListRow
            icon={PenLine}
            tone="neutral"
            title={t('editor.addAsText', { name: query })}
            subtitle={t('editor.addAsTextHint')}
            onPress={() => selectIngredient({ ingredient: { name: query, grams: DEFAULT_GRAMS } })}
          />
        </ListGroup>
      </>
    );
  }

  return (
    <>
      <FoodSearchPane
        label={t('editor.ingredientSearch')}
        memberFoods={customFoods}
        renderResult={renderResult}
      />
      <IngredientSheet
        selection={selection}
        confirmLabel={t('common:actions.add')}
        onClose={() => setSelection(undefined)}
        onConfirm={onAdd}
      />
    </>
  );
}
