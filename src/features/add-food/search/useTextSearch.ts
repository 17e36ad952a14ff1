import { type Food, type FoodServing, resolveAmount } from '@sorrel/domain';
import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { numberLocale } from '@/locales/deviceLocale';
import { type CatalogAvailability, useFoodSearcher } from '@/store/catalog';
import type { MemberFoods } from '@/store/foods';

import type { TypedMealDraft } from '../draft/useMealDraft';
import type { SearchResult } from './ResultGroup';
import { type Interpretation, interpretText } from './interpretText';

const MAX_RESULT_COUNT = 30;

export interface TextSearch extends Interpretation {
  results: SearchResult[];
  /** Gives a food the typed amount where that fits it, and otherwise the usual one. */
  toServing: (food: Food) => FoodServing;
  /** True when no result matches every word. */
  isPartial: boolean;
  catalog: CatalogAvailability;
}

/** Searches the phone's foods for `text`, and keeps the draft's typed items in step with it. */
export function useTextSearch(
  text: string,
  { searchableFoods, findLastAmount, getUsualAmount }: MemberFoods,
  { setTypedItems, keepTypedItems }: TypedMealDraft,
): TextSearch {
  const { t } = useTranslation('addFood');
  const { searcher, ...catalog } = useFoodSearcher(searchableFoods);
  const quickAddName = t('quickAdd.title');

  const isCatalogReady = catalog.status === 'ready';

  const search = useMemo(() => {
    const context = {
      searcher,
      locale: numberLocale,
      quickAddName,
      findLastAmount,
      isCatalogReady,
    };
    const interpretation = interpretText(text, context);
    const { items, query, measure } = interpretation;
    function toServing(food: Food): FoodServing {
      const amount = measure && resolveAmount(food, measure);
      return { food, amount: typeof amount === 'object' ? amount : getUsualAmount(food) };
    }
    const matches = searcher.search(query, MAX_RESULT_COUNT);
    const results = matches
      .filter(({ isPartial }) => items.length === 0 || !isPartial)
      .filter(({ food }) => items.every((item) => item.food.id !== food.id))
      .map(({ food, synonym }) => ({ ...toServing(food), synonym }));
    return {
      ...interpretation,
      results,
      toServing,
      isPartial: matches.every((match) => match.isPartial),
    };
  }, [text, searcher, isCatalogReady, quickAddName, findLastAmount, getUsualAmount]);

  useEffect(() => setTypedItems(search.items), [search.items, setTypedItems]);
  // The text is lost with the tab, so its items become ordinary ones.
  useEffect(() => keepTypedItems, [keepTypedItems]);

  return { ...search, catalog };
}
