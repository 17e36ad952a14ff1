import { type FoodServing, MAX_MEAL_TEXT_LENGTH } from '@sorrel/domain';
import { type ReactElement, useCallback, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { playSelectionHaptic, SearchField } from '@/components';
import { CatalogNotice, SheetScrollView } from '@/components/food';
import { useMemberFoods } from '@/store/foods';
import { spacing } from '@/theme';

import { AddableFoodRow } from '../components/AddableFoodRow';
import { FoodDetailsSheet } from '../components/FoodDetailsSheet';
import { DraftItemList } from '../draft/DraftItemList';
import type { TypedMealDraft } from '../draft/useMealDraft';
import { useTextSearch } from './useTextSearch';

export function SearchTab({ draft }: { draft: TypedMealDraft }): ReactElement {
  const { t } = useTranslation('addFood');
  const [text, setText] = useState('');
  const [openServing, setOpenServing] = useState<FoodServing | null>(null);
  const memberFoods = useMemberFoods();
  const search = useTextSearch(useDeferredValue(text.trim()), memberFoods, draft);
  const { addItem } = draft;

  const addServing = useCallback(
    (serving: FoodServing) => {
      playSelectionHaptic();
      addItem(serving);
      setText('');
    },
    [addItem],
  );
  const openDetails = useCallback((serving: FoodServing) => {
    Keyboard.dismiss();
    setOpenServing(serving);
  }, []);

  return (
    <>
      <SearchField
        label={t('search.label')}
        maxLength={MAX_MEAL_TEXT_LENGTH}
        value={text}
        onChangeText={setText}
        style={styles.field}
      />
      <SheetScrollView>
        <CatalogNotice {...search.catalog} />
        {draft.items.length > 0 && <DraftItemList items={draft.items} draft={draft} />}
        {search.results.map((serving) => (
          <AddableFoodRow
            key={serving.food.id}
            serving={serving}
            onOpen={openDetails}
            onAdd={addServing}
          />
        ))}
      </SheetScrollView>
      <FoodDetailsSheet
        serving={openServing}
        onClose={() => setOpenServing(null)}
        onAdd={addServing}
      />
    </>
  );
}

const styles = StyleSheet.create({
  field: { marginHorizontal: spacing.gutter, marginBottom: spacing.sm },
});
