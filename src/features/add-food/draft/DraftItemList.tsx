import {
  calculateGrams,
  calculateNutrients,
  getDefaultAmount,
  listKnownMacros,
} from '@sorrel/domain';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import {
  Chip,
  FoodTile,
  IconButton,
  ListGroup,
  ListRow,
  MacroChips,
  useIsCompact,
} from '@/components';
import { AmountSheet, type DraftItem, FoodPickerSheet, type MealDraft } from '@/components/food';
import { formatShortAmount, formatKcal, formatQuantity } from '@/locales/format';

interface DraftItemListProps {
  title?: string;
  items: readonly DraftItem[];
  draft: MealDraft;
  /** Further rows of the same card. */
  children?: ReactNode;
}

function describeItem({ food, amount }: DraftItem): string | undefined {
  if (!amount) return food.brand;
  const grams = amount.unit === 'g' ? undefined : calculateGrams(food, amount);
  const weightText = grams && formatQuantity(grams, food.basis ?? 'g');
  const kcalText = formatKcal(calculateNutrients(food, amount).kcal);
  return [weightText, kcalText, food.brand].filter(Boolean).join(' · ');
}

function DraftItemRow({ item, onEdit }: { item: DraftItem; onEdit: () => void }): ReactElement {
  const { t } = useTranslation('addFood');
  const { food, amount } = item;
  const isSingleQuickAdd = food.source === 'quick' && amount?.quantity === 1;
  const hasTypedMacros = food.source === 'quick' && listKnownMacros(food.nutrients).length > 0;
  const amountText = amount ? formatShortAmount(amount, food.basis) : t('draft.amountMissing');
  // A chip would leave the name a word a line, so the amount moves into the subtitle.
  const isCompact = useIsCompact();
  const subtitleParts = [isCompact && !isSingleQuickAdd && amountText, describeItem(item)];
  return (
    <ListRow
      leading={<FoodTile illustration={food.illustration} />}
      title={food.name}
      subtitle={subtitleParts.filter(Boolean).join(' · ')}
      onPress={onEdit}
      trailing={
        !isCompact &&
        !isSingleQuickAdd && (
          <View style={styles.amount}>
            <Chip
              label={amountText}
              accessibilityLabel={t('draft.changeAmount', { name: food.name, amount: amountText })}
              trailingIcon={ChevronDown}
              onPress={onEdit}
            />
          </View>
        )
      }
    >
      {amount && hasTypedMacros && <MacroChips nutrients={calculateNutrients(food, amount)} />}
    </ListRow>
  );
}

/** Items of the draft, each of which can be resized, replaced or removed. */
export function DraftItemList({ title, items, draft, children }: DraftItemListProps): ReactElement {
  const { t } = useTranslation('addFood');
  const [editor, setEditor] = useState<{ item: DraftItem; step: 'amount' | 'food' } | null>(null);
  const item = editor?.item;
  const closeEditor = (): void => setEditor(null);

  return (
    <>
      <ListGroup title={title}>
        {items.map((rowItem) => (
          <DraftItemRow
            key={rowItem.id}
            item={rowItem}
            onEdit={() => {
              Keyboard.dismiss();
              setEditor({ item: rowItem, step: 'amount' });
            }}
          />
        ))}
        {children}
      </ListGroup>
      <AmountSheet
        item={
          item && editor.step === 'amount'
            ? { food: item.food, amount: item.amount ?? getDefaultAmount(item.food) }
            : null
        }
        onClose={closeEditor}
        confirmLabel={t('draft.update')}
        onConfirm={(amount) => item && draft.updateItem(item.id, { amount })}
        renderActions={() =>
          item && (
            <>
              <IconButton
                icon={Trash}
                label={t('draft.remove')}
                onPress={() => {
                  closeEditor();
                  draft.removeItem(item.id);
                }}
              />
              <IconButton
                icon={ArrowLeftRight}
                label={t('draft.replace')}
                onPress={() => setEditor({ item, step: 'food' })}
              />
            </>
          )
        }
      />
      <FoodPickerSheet
        isOpen={editor?.step === 'food'}
        onClose={closeEditor}
        title={t('draft.replace')}
        initialQuery={item?.food.name.split(',')[0]}
        confirmLabel={t('draft.useFood')}
        onPick={(serving) =>
          item && draft.updateItem(item.id, { ...serving, aiConfidence: undefined })
        }
      />
    </>
  );
}

const styles = StyleSheet.create({ amount: { maxWidth: '42%' } });
