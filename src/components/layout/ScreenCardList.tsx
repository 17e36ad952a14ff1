import type { ReactElement } from 'react';

import { Text } from '../base/Text';
import { CardRow, type CardSection, listCardRows } from '../content/CardRow';
import { ScreenList } from './ScreenList';

interface ScreenCardListProps<Item> {
  sections: readonly CardSection<Item>[];
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  emptyState?: ReactElement;
  footnote?: string;
  onEndReached?: () => void;
}

/** A virtualised counterpart of `ListGroup` for a screen that does not scroll: one card a section. */
export function ScreenCardList<Item>({
  sections,
  getKey,
  renderItem,
  emptyState,
  footnote,
  onEndReached,
}: ScreenCardListProps<Item>): ReactElement {
  return (
    <ScreenList
      data={listCardRows(sections)}
      keyExtractor={({ item }) => getKey(item)}
      renderItem={({ item: row }) => <CardRow position={row}>{renderItem(row.item)}</CardRow>}
      ItemSeparatorComponent={null}
      ListEmptyComponent={emptyState}
      ListFooterComponent={footnote ? <Text variant="supporting">{footnote}</Text> : null}
      onEndReached={onEndReached}
      // Rows that move to the top must come into view.
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}
