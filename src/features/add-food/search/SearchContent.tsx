import { memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CatalogNotice, SheetScrollView } from '@/components/food';
import { useMemberFoods } from '@/store/foods';

import { FoodDetailsSheet } from '../components/FoodDetailsSheet';
import { CustomFoodSheet } from '../custom-foods/CustomFoodSheet';
import { DraftItemList } from '../draft/DraftItemList';
import type { TypedMealDraft } from '../draft/useMealDraft';
import { useServingActions } from '../draft/useServingActions';
import { MoreActions } from './MoreActions';
import { SearchResults } from './SearchResults';
import { Suggestions } from './Suggestions';
import { TypedMeal } from './TypedMeal';
import { useTextSearch } from './useTextSearch';

interface SearchContentProps {
  text: string;
  draft: TypedMealDraft;
  onChangeText: (text: string) => void;
}

export const SearchContent = memo(function SearchContent({
  text,
  draft,
  onChangeText,
}: SearchContentProps): ReactElement {
  const { t } = useTranslation('addFood');
  const memberFoods = useMemberFoods();
  const search = useTextSearch(text, memberFoods, draft);
  const [newFoodName, setNewFoodName] = useState<string | null>(null);
  const isSearching = search.query !== '';
  // A search result replaces the text that found it. A suggestion joins a typed meal.
  const { actions, details } = useServingActions(draft, () => isSearching && onChangeText(''));
  const isCatalogBlocked = ['offline', 'failed'].includes(search.catalog.status);

  return (
    <>
      <SheetScrollView query={text}>
        {isSearching && <CatalogNotice {...search.catalog} />}
        <TypedMeal interpretation={search} draft={draft} />
        {(!isSearching || search.items.length > 0) && draft.addedItems.length > 0 && (
          <DraftItemList title={t('draft.title')} items={draft.addedItems} draft={draft} />
        )}
        {isSearching ? (
          <SearchResults search={search} actions={actions} onCreateFood={setNewFoodName} />
        ) : (
          <>
            <Suggestions
              key={draft.slot}
              memberFoods={memberFoods}
              draft={draft}
              actions={actions}
              onTryExample={text === '' && !isCatalogBlocked ? onChangeText : undefined}
            />
            {/* Below the suggestions, so that they do not move when the download ends. */}
            <CatalogNotice {...search.catalog} />
            <MoreActions
              memberFoods={memberFoods}
              draft={draft}
              actions={actions}
              onCreateFood={() => setNewFoodName('')}
            />
          </>
        )}
      </SheetScrollView>
      <FoodDetailsSheet {...details} />
      <CustomFoodSheet
        isOpen={newFoodName !== null}
        onClose={() => setNewFoodName(null)}
        initialValues={{ name: newFoodName ?? '' }}
        onSaved={(food) => actions.onAdd({ food, amount: memberFoods.getUsualAmount(food) })}
      />
    </>
  );
});
