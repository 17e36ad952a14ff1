import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, spacing } from '@/theme';

import { Column } from '../base/Stack';
import { Text } from '../base/Text';
import { Card } from './Card';
import { SectionLabel } from './SectionLabel';

interface ListGroupProps {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

/** A card with a divider between its direct children. */
export function ListGroup({ title, footnote, children }: ListGroupProps): ReactElement {
  const styles = useStyles();
  return (
    <Column>
      {title !== undefined && <SectionLabel title={title} />}
      <Card isFlush>
        <View style={styles.clip}>
          <View style={styles.items}>
            {Children.toArray(children)
              .filter(isValidElement)
              .map((child) => (
                <View key={child.key} style={styles.item}>
                  {child}
                </View>
              ))}
          </View>
        </View>
      </Card>
      {footnote !== undefined && <Text variant="supporting">{footnote}</Text>}
    </Column>
  );
}

// Each divider overlaps the previous item and the outermost ones are clipped, so that a child
// that renders null adds no second divider.
const useStyles = createStyles(({ colors }) => ({
  clip: { overflow: 'hidden', marginHorizontal: spacing.lg, marginVertical: spacing.xs },
  items: { marginBottom: -1 },
  item: { borderTopWidth: 1, borderTopColor: colors.border, marginTop: -1 },
}));
