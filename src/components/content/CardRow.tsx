import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, radius, spacing } from '@/theme';

import { SectionLabel } from './SectionLabel';

export interface CardSection<Item> {
  title?: string;
  items: readonly Item[];
}

interface CardRowPosition {
  title: string | undefined;
  isFirst: boolean;
  isLast: boolean;
}

export interface CardRowData<Item> extends CardRowPosition {
  item: Item;
}

export function listCardRows<Item>(sections: readonly CardSection<Item>[]): CardRowData<Item>[] {
  return sections.flatMap(({ title, items }) =>
    items.map((item, index) => ({
      item,
      title,
      isFirst: index === 0,
      isLast: index === items.length - 1,
    })),
  );
}

/** One row of a virtualised list. Consecutive rows of a section look like one `ListGroup`. */
export function CardRow({
  position: { title, isFirst, isLast },
  children,
}: {
  position: CardRowPosition;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  return (
    <View>
      {isFirst && title !== undefined && (
        <View style={styles.title}>
          <SectionLabel title={title} />
        </View>
      )}
      <View style={[styles.card, isFirst && styles.first, isLast && styles.last]}>
        <View style={!isFirst && styles.divider}>{children}</View>
      </View>
    </View>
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
