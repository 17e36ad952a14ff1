import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import type { ListRenderItemInfo } from 'react-native';

import { CardRow, type CardRowData, type CardSection, listCardRows } from '@/components';
import { useSheetContentStyle } from '@/components/food';

interface CardListProps<Item extends { id: string }> {
  sections: readonly CardSection<Item>[];
  renderItem: (item: Item) => ReactElement;
  header?: ReactElement;
  emptyState?: ReactElement;
}

/** A virtualised counterpart of `ListGroup` for a full-height sheet: one card a section. */
export function CardList<Item extends { id: string }>({
  sections,
  renderItem,
  header,
  emptyState,
}: CardListProps<Item>): ReactElement {
  const contentStyle = useSheetContentStyle();
  return (
    <BottomSheetFlatList
      data={listCardRows(sections)}
      keyExtractor={({ title = '', item }: CardRowData<Item>) => `${title}:${item.id}`}
      renderItem={({ item: row }: ListRenderItemInfo<CardRowData<Item>>) => (
        <CardRow position={row}>{renderItem(row.item)}</CardRow>
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={contentStyle}
    />
  );
}
