import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { type ListRenderItemInfo, View } from 'react-native';

import { SectionLabel } from '@/components';
import { useSheetContentStyle } from '@/components/food';
import { createStyles, radius, spacing } from '@/theme';

export interface CardSection<Item> {
  title?: string;
  items: readonly Item[];
}

interface CardListProps<Item extends { id: string }> {
  sections: readonly CardSection<Item>[];
  renderItem: (item: Item) => ReactElement;
  header?: ReactElement;
  emptyState?: ReactElement;
}

interface CardRow<Item> {
  item: Item;
  title: string | undefined;
  isFirst: boolean;
  isLast: boolean;
}

/** A virtualised counterpart of `ListGroup` for a full-height sheet: one card a section. */
export function CardList<Item extends { id: string }>({
  sections,
  renderItem,
  header,
  emptyState,
}: CardListProps<Item>): ReactElement {
  const styles = useStyles();
  const contentStyle = useSheetContentStyle();
  const rows = sections.flatMap(({ title, items }) =>
    items.map((item, index) => ({
      item,
      title,
      isFirst: index === 0,
      isLast: index === items.length - 1,
    })),
  );

  function renderRow({ item: row }: ListRenderItemInfo<CardRow<Item>>): ReactElement {
    const { item, title, isFirst, isLast } = row;
    return (
      <View>
        {isFirst && title !== undefined && (
          <View style={styles.title}>
            <SectionLabel title={title} />
          </View>
        )}
        <View style={[styles.card, isFirst && styles.first, isLast && styles.last]}>
          <View style={!isFirst && styles.divider}>{renderItem(item)}</View>
        </View>
      </View>
    );
  }

  return (
    <BottomSheetFlatList
      data={rows}
      keyExtractor={({ title = '', item }: CardRow<Item>) => `${title}:${item.id}`}
      renderItem={renderRow}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={contentStyle}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  title: { marginBottom: spacing.md },
  card: {
    paddingHorizontal: spacing.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: {
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  last: {
    marginBottom: spacing.md,
    paddingBottom: spacing.xs,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
}));
