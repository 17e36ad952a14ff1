import { type Food, MAX_SEARCH_QUERY_LENGTH } from '@sorrel/domain';
import { type ReactElement, type ReactNode, useDeferredValue, useRef, useState } from 'react';
import { StyleSheet, type TextInput } from 'react-native';

import { useFoodSearch } from '@/store/catalog';
import { spacing } from '@/theme';

import { SearchField } from '../fields/SearchField';
import { useAfterSheetOpens } from '../overlays/useAfterSheetOpens';
import { CatalogNotice } from './CatalogNotice';
import { SheetScrollView } from './SheetScrollView';

export type FoodSearchResult = ReturnType<typeof useFoodSearch> & { query: string };

interface FoodSearchPaneProps {
  label: string;
  initialQuery?: string;
  /** Searched together with the catalog. */
  memberFoods: readonly Food[];
  renderResult: (result: FoodSearchResult) => ReactNode;
}

/** The content of a full-height sheet: a focused search field above its scrolling results. */
export function FoodSearchPane({
  label,
  initialQuery = '',
  memberFoods,
  renderResult,
}: FoodSearchPaneProps): ReactElement {
  const [text, setText] = useState(initialQuery);
  const query = useDeferredValue(text).trim();
  const search = useFoodSearch(query, memberFoods);
  const inputRef = useRef<TextInput>(null);
  useAfterSheetOpens(() => inputRef.current?.focus());
  return (
    <>
      <SearchField
        ref={inputRef}
        label={label}
        maxLength={MAX_SEARCH_QUERY_LENGTH}
        value={text}
        onChangeText={setText}
        style={styles.field}
      />
      <SheetScrollView query={query}>
        <CatalogNotice {...search} />
        {renderResult({ ...search, query })}
      </SheetScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  field: { marginHorizontal: spacing.gutter, marginBottom: spacing.md },
});
