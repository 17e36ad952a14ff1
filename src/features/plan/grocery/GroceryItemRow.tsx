import { isManualGroceryItem, setGroceryItemChecked } from '@sorrel/domain';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Badge,
  CardSegment,
  CheckMark,
  Icon,
  playSelectionHaptic,
  Row,
  Text,
  Touchable,
} from '@/components';
import { useUnitSystem } from '@/components/recipes';
import { useRecordActions } from '@/store';
import { sizes, spacing } from '@/theme';

import { formatAdditionalAmount, formatItemAmount } from './formatGroceries';
import type { GroceryRecord } from './useGroceryList';

interface GroceryItemRowProps {
  record: GroceryRecord;
  /** The first and last rows of an aisle draw the corners of its card. */
  isFirst: boolean;
  isLast: boolean;
  onEdit: (record: GroceryRecord) => void;
}

export const GroceryItemRow = memo(function GroceryItemRow({
  record,
  isFirst,
  isLast,
  onEdit,
}: GroceryItemRowProps): ReactElement {
  const { t } = useTranslation('grocery');
  const actions = useRecordActions();
  const unitSystem = useUnitSystem();
  const item = record.data;
  const amountText = formatItemAmount(item, unitSystem);
  const additionalText = formatAdditionalAmount(item, unitSystem);
  const isComplete = item.isChecked && additionalText === undefined;

  function toggleItem(): void {
    playSelectionHaptic();
    // A press on an item that needs more confirms that the rest is in the basket too.
    void actions.saveRecord('groceryItem', setGroceryItemChecked(item, !isComplete), record.id);
  }

  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <Row gap="none" align="stretch">
        <Touchable
          role="checkbox"
          aria-checked={item.isChecked}
          aria-label={[item.name, amountText, additionalText].filter(Boolean).join(', ')}
          onPress={toggleItem}
          style={styles.toggle}
        >
          <CheckMark isChecked={item.isChecked} />
          <Row wrap gap="xs" justify="space-between" style={styles.name}>
            <Text
              weight="medium"
              color={isComplete ? 'textSecondary' : 'text'}
              style={[styles.shrink, isComplete && styles.checked]}
            >
              {item.name}
            </Text>
            {additionalText !== undefined && <Badge tone="warning" label={additionalText} />}
            {isManualGroceryItem(item) && additionalText === undefined && (
              <Badge label={t('manual')} />
            )}
          </Row>
        </Touchable>
        <Touchable
          aria-label={t('editLabel', { name: item.name })}
          onPress={() => onEdit(record)}
          style={styles.edit}
        >
          <Text color="textSecondary" isTabular>
            {amountText}
          </Text>
          <Icon icon={EllipsisVertical} size={16} color="borderStrong" />
        </Touchable>
      </Row>
    </CardSegment>
  );
});

const styles = StyleSheet.create({
  toggle: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingVertical: spacing.sm,
  },
  name: { flex: 1 },
  shrink: { flexShrink: 1 },
  checked: { textDecorationLine: 'line-through' },
  edit: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    minWidth: sizes.touchTarget,
    paddingLeft: spacing.sm,
  },
});
