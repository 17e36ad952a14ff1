import {
  createIngredient,
  filterByName,
  type Ingredient,
  MAX_FOOD_NAME_LENGTH,
  MAX_SEARCH_QUERY_LENGTH,
} from '@sorrel/domain';
import PenLine from 'lucide-react-native/icons/pen-line';
import { type ReactElement, useDeferredValue, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type TextInput } from 'react-native';

import { EmptyState, ListGroup, ListRow, SearchField } from '@/components';
import { CatalogNotice, SheetScrollView } from '@/components/food';
import { useAfterSheetOpens } from '@/components/overlays/useAfterSheetOpens';
import { formatKcal } from '@/locales/format';
import { useFoodSearch, useStarterRecipes } from '@/store/catalog';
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
  const [text, setText] = useState('');
  const [selection, setSelection] = useState<IngredientSelection>();
  const query = useDeferredValue(text).trim();
  const knownIngredients = useStarterRecipes().ingredients;
  const search = useFoodSearch(query, useMemberFoods().customFoods);
  const inputRef = useRef<TextInput>(null);
  useAfterSheetOpens(() => inputRef.current?.focus());

  const knownChoices = filterByName(knownIngredients, query, ({ name }) => name)
    .slice(0, KNOWN_ROW_COUNT)
    .map((known) => ({
      ingredient: {
        ...known,
        grams:
          known.food.unit && known.food.unit.name !== 'ml' ? known.food.unit.grams : DEFAULT_GRAMS,
      },
    }));
  const foodChoices = search.foods
    .map((food) => ({
      ingredient: createIngredient(food, DEFAULT_GRAMS, knownIngredients),
      portions: food.portions,
    }))
    .filter(
      ({ ingredient }) =>
        ingredient.food && knownChoices.every((known) => known.ingredient.name !== ingredient.name),
    )
    .slice(0, FOOD_ROW_COUNT);

  function select(nextSelection: IngredientSelection): void {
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
            onPress={() => select(choice)}
          />
        ))}
      </ListGroup>
    );
  }

  return (
    <SheetScrollView>
      <SearchField
        ref={inputRef}
        label={t('editor.ingredientSearch')}
        value={text}
        onChangeText={setText}
        maxLength={Math.min(MAX_SEARCH_QUERY_LENGTH, MAX_FOOD_NAME_LENGTH)}
      />
      <CatalogNotice {...search} />
      {query === '' ? (
        <EmptyState
          illustration="carrot"
          title={t('editor.searchPrompt')}
          message={t('editor.ingredientHint')}
        />
      ) : (
        <>
          {renderChoices(t('editor.commonIngredients'), knownChoices)}
          {renderChoices(t('editor.otherFoods'), foodChoices)}
          <ListGroup>
            <ListRow
              icon={PenLine}
              tone="neutral"
              title={t('editor.addAsText', { name: query })}
              subtitle={t('editor.addAsTextHint')}
              onPress={() => select({ ingredient: { name: query, grams: DEFAULT_GRAMS } })}
            />
          </ListGroup>
        </>
      )}
      <IngredientSheet
        selection={selection}
        confirmLabel={t('common:actions.add')}
        onClose={() => setSelection(undefined)}
        onConfirm={onAdd}
      />
    </SheetScrollView>
  );
}
