import { type FoodServing, MAX_SEARCH_QUERY_LENGTH } from '@sorrel/domain';
import { type ReactElement, useDeferredValue, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, type TextInput } from 'react-native';

import { useFoodSearch } from '@/store/catalog';
import { useMemberFoods } from '@/store/foods';
import { spacing } from '@/theme';

import { ListGroup } from '../content/ListGroup';
import { EmptyState } from '../feedback/EmptyState';
import { SkeletonList } from '../feedback/Skeleton';
import { SearchField } from '../fields/SearchField';
import { Sheet } from '../overlays/Sheet';
import { useAfterSheetOpens } from '../overlays/useAfterSheetOpens';
import { AmountSheet } from './AmountSheet';
import { CatalogNotice } from './CatalogNotice';
import { FoodRow } from './FoodRow';
import { SheetScrollView } from './SheetScrollView';

const MAX_ROW_COUNT = 20;

interface FoodPickerProps {
  initialQuery?: string;
  /** Leaves out foods whose weight is unknown, such as most restaurant items. */
  isWeightRequired?: boolean;
  confirmLabel: string;
  onPick: (serving: FoodServing) => void;
}

interface FoodPickerSheetProps extends FoodPickerProps {
  isOpen: boolean;
  /** Also called before `onPick`. */
  onClose: () => void;
  title: string;
}

function FoodPicker({
  initialQuery = '',
  isWeightRequired = false,
  confirmLabel,
  onPick,
}: FoodPickerProps): ReactElement {
  const { t } = useTranslation('foodPicker');
  const [text, setText] = useState(initialQuery);
  const [selection, setSelection] = useState<FoodServing | null>(null);
  const query = useDeferredValue(text).trim();
  const { searchableFoods, getUsualAmount } = useMemberFoods();
  const search = useFoodSearch(query, searchableFoods);
  const servings = (query ? search.foods : searchableFoods)
    .filter((food) => !isWeightRequired || food.servingG !== undefined)
    .slice(0, MAX_ROW_COUNT)
    .map((food) => ({ food, amount: getUsualAmount(food) }));
  const isEmpty = servings.length === 0;
  const inputRef = useRef<TextInput>(null);
  useAfterSheetOpens(() => inputRef.current?.focus());

  return (
    <>
      <SearchField
        ref={inputRef}
        label={t('searchLabel')}
        maxLength={MAX_SEARCH_QUERY_LENGTH}
        value={text}
        onChangeText={setText}
        style={styles.field}
      />
      <SheetScrollView>
        <CatalogNotice {...search} />
        {isEmpty && search.status === 'loading' && <SkeletonList />}
        {isEmpty && search.status === 'ready' && (
          <EmptyState
            illustration="carrot"
            title={query ? t('noResultsTitle', { query }) : t('promptTitle')}
            message={t(query ? 'noResultsMessage' : 'promptMessage')}
          />
        )}
        {!isEmpty && (
          <ListGroup title={query ? undefined : t('ownFoods')}>
            {servings.map((serving) => (
              <FoodRow
                key={serving.food.id}
                {...serving}
                onPress={() => {
                  Keyboard.dismiss();
                  setSelection(serving);
                }}
              />
            ))}
          </ListGroup>
        )}
      </SheetScrollView>
      <AmountSheet
        item={selection}
        onClose={() => setSelection(null)}
        confirmLabel={confirmLabel}
        onConfirm={(amount) => selection && onPick({ food: selection.food, amount })}
      />
    </>
  );
}

/** Chooses a food by search, then its amount. */
export function FoodPickerSheet({
  isOpen,
  onClose,
  title,
  onPick,
  ...pickerProps
}: FoodPickerSheetProps): ReactElement {
  return (
    <Sheet isFullHeight isOpen={isOpen} onClose={onClose} title={title}>
      <FoodPicker
        onPick={(serving) => {
          onClose();
          onPick(serving);
        }}
        {...pickerProps}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  field: { marginHorizontal: spacing.gutter, marginBottom: spacing.md },
});
