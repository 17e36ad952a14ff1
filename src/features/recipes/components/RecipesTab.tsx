import { useNavigation } from '@react-navigation/native';
import {
  convertRecipeToFood,
  findMeal,
  type FoodServing,
  getComponentAmount,
  getWeekStart,
  listMealFoods,
  MAX_SEARCH_QUERY_LENGTH,
  type Recipe,
} from '@sorrel/domain';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  EmptyState,
  IconButton,
  ListGroup,
  playSelectionHaptic,
  SearchField,
  SkeletonList,
} from '@/components';
import { type AddFoodTabProps, AmountSheet, FoodRow, SheetScrollView } from '@/components/food';
import { isDownloadBlocked, RecipeDownloadBanner } from '@/components/recipes';
import { useStarterRecipes } from '@/store/catalog';
import { usePlannerContext, useFollowedPlan } from '@/store/plans';

import { filterRecipes } from '../filterRecipes';
import { useRankedRecipes } from '../hooks/useRankedRecipes';

const MAX_ROW_COUNT = 15;

function convertToServing(recipe: Recipe): FoodServing {
  return { food: convertRecipeToFood(recipe), amount: getComponentAmount({ recipe, servings: 1 }) };
}

/** The Recipes tab of Add Food: the planned meal, the member's recipes, then ideas for the slot. */
export function RecipesTab({ draft }: AddFoodTabProps): ReactElement {
  const { t } = useTranslation(['recipes', 'common']);
  const navigation = useNavigation();
  const { status, retryDownload } = useStarterRecipes();
  const { favoriteRecipeIds, restrictions } = usePlannerContext();
  const recipes = useRankedRecipes();
  const { plan } = useFollowedPlan(getWeekStart(draft.date));
  const [text, setText] = useState('');
  const [openServing, setOpenServing] = useState<FoodServing | null>(null);
  const query = useDeferredValue(text).trim();
  const { date, slot } = draft;

  const sections = useMemo(() => {
    const listServings = (items: Recipe[]): FoodServing[] =>
      items.slice(0, MAX_ROW_COUNT).map(convertToServing);
    if (query !== '')
      return [{ title: t('title'), servings: listServings(filterRecipes(recipes, { query })) }];
    const plannedMeal = findMeal(plan, { date, slot });
    const isFavorite = ({ id }: Recipe): boolean => favoriteRecipeIds?.includes(id) === true;
    const suggestedRecipes = filterRecipes(recipes, { query, slot, restrictions }).filter(
      (recipe) => !isFavorite(recipe),
    );
    return [
      {
        title: t('library.plannedSection'),
        servings: plannedMeal ? listMealFoods(plannedMeal) : [],
      },
      { title: t('library.favoriteSection'), servings: listServings(recipes.filter(isFavorite)) },
      { title: t('library.ideaSection'), servings: listServings(suggestedRecipes) },
    ];
  }, [query, recipes, plan, date, slot, favoriteRecipeIds, restrictions, t]).filter(
    ({ servings }) => servings.length > 0,
  );

  function findAddedItem({ food }: FoodServing): (typeof draft.items)[number] | undefined {
    return draft.items.find((item) => item.food.id === food.id);
  }

  function applyDraftAmount(serving: FoodServing): FoodServing {
    return { ...serving, amount: findAddedItem(serving)?.amount ?? serving.amount };
  }

  function renderToggle(serving: FoodServing): ReactElement {
    const { name } = serving.food;
    const addedItem = findAddedItem(serving);
    return (
      <IconButton
        variant={addedItem ? 'filled' : 'tinted'}
        icon={addedItem ? Check : Plus}
        label={t(addedItem ? 'library.remove' : 'library.add', { name })}
        onPress={() => {
          playSelectionHaptic();
          if (addedItem) draft.removeItem(addedItem.id);
          else draft.addItem(serving);
        }}
      />
    );
  }

  function confirmAmount(serving: FoodServing): void {
    const addedItem = findAddedItem(serving);
    if (addedItem) draft.updateItem(addedItem.id, { amount: serving.amount });
    else draft.addItem(serving);
  }

  return (
    <SheetScrollView>
      <SearchField
        label={t('library.search')}
        value={text}
        onChangeText={setText}
        maxLength={MAX_SEARCH_QUERY_LENGTH}
      />
      <RecipeDownloadBanner status={status} retryDownload={retryDownload} />
      {sections.map(({ title, servings }) => (
        <ListGroup key={title} title={title}>
          {servings.map(applyDraftAmount).map((serving) => (
            <FoodRow
              key={serving.food.id}
              {...serving}
              origin={null}
              onPress={() => setOpenServing(serving)}
              trailing={renderToggle(serving)}
            />
          ))}
        </ListGroup>
      ))}
      {status !== 'ready' && !isDownloadBlocked(status) && <SkeletonList />}
      {status === 'ready' && sections.length === 0 && (
        <EmptyState
          illustration="carrot"
          title={t('library.noMatchTitle')}
          message={t('library.ownMessage')}
        />
      )}
      <Button
        variant="tinted"
        icon={Plus}
        label={t('library.create')}
        onPress={() => navigation.navigate('RecipeEditor')}
      />
      <AmountSheet
        item={openServing}
        onClose={() => setOpenServing(null)}
        confirmLabel={t('common:actions.add')}
        onConfirm={(amount) => openServing && confirmAmount({ food: openServing.food, amount })}
      />
    </SheetScrollView>
  );
}
