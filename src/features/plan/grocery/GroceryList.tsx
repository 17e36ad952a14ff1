import Archive from 'lucide-react-native/icons/archive';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, ListGroup, ListRow, ScreenList } from '@/components';
import { spacing } from '@/theme';

import { AisleLabel } from './AisleLabel';
import { GroceryItemRow } from './GroceryItemRow';
import { type GroceryListRow, listGroceryRows } from './groceryRows';
import type { GroceryRecord } from './useGroceryList';

interface GroceryListProps {
  records: readonly GroceryRecord[];
  header: ReactElement;
  onEdit: (record: GroceryRecord) => void;
}

export function GroceryList({ records, header, onEdit }: GroceryListProps): ReactElement {
  const { t } = useTranslation('grocery');
  const [isPantryExpanded, setIsPantryExpanded] = useState(false);
  const rows = useMemo(
    () => listGroceryRows(records, isPantryExpanded),
    [records, isPantryExpanded],
  );

  function renderRow({ item: row }: { item: GroceryListRow<GroceryRecord> }): ReactElement {
    switch (row.kind) {
      case 'aisle':
        return <AisleLabel aisle={row.aisle} />;
      case 'item':
        return (
          <GroceryItemRow
            record={row.entry}
            isFirst={row.isFirst}
            isLast={row.isLast}
            onEdit={onEdit}
          />
        );
      case 'pantry':
        return (
          <View style={styles.pantry}>
            <ListGroup>
              <ListRow
                aria-expanded={isPantryExpanded}
                icon={Archive}
                tone="fat"
                title={t('pantry.title')}
                subtitle={t('pantry.hint', { count: row.itemCount })}
                value={`${row.checkedCount}/${row.itemCount}`}
                accessory={
                  <Icon
                    icon={isPantryExpanded ? ChevronUp : ChevronDown}
                    size={18}
                    color="textSecondary"
                  />
                }
                onPress={() => setIsPantryExpanded(!isPantryExpanded)}
              />
            </ListGroup>
          </View>
        );
    }
  }

  return (
    <ScreenList
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.kind}
      renderItem={renderRow}
      ItemSeparatorComponent={null}
      ListHeaderComponent={header}
      // The default would keep a notice that appears above the rows out of sight.
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

const styles = StyleSheet.create({ pantry: { paddingTop: spacing.xl } });
