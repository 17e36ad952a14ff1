import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { CardSegment } from './CardSegment';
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
  return (
    <View style={isLast && styles.last}>
      {isFirst && title !== undefined && (
        <View style={styles.title}>
          <SectionLabel title={title} />
        </View>
      )}
      <CardSegment isFirst={isFirst} isLast={isLast}>
        {children}
      </CardSegment>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { marginBottom: spacing.md },
  last: { paddingBottom: spacing.md },
});
