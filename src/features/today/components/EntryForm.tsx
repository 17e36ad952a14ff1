import type { FoodAmount, FoodEntry, LocalDate } from '@sorrel/domain';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Column, DateField, PortionEditor, Row, SlotPicker } from '@/components';

export type EntryChanges = Pick<FoodEntry, 'amount' | 'slot' | 'date'>;
type EntryDraft = Omit<EntryChanges, 'amount'> & { amount: FoodAmount | null };

interface EntryFormProps {
  entry: FoodEntry;
  maxDate: LocalDate;
  /** False while the sheet closes, when a second tap would replace the Undo of the first. */
  isOpen: boolean;
  onEdit: () => void;
  onSave: (changes: EntryChanges) => Promise<void>;
  onDelete: () => Promise<void>;
}

export function EntryForm({
  entry,
  maxDate,
  isOpen,
  onEdit,
  onSave,
  onDelete,
}: EntryFormProps): ReactElement {
  const { t } = useTranslation(['today', 'common']);
  const [draft, setDraft] = useState<EntryDraft>(entry);
  const { amount, slot, date } = draft;

  function updateDraft(changes: Partial<EntryDraft>): void {
    setDraft((previousDraft) => ({ ...previousDraft, ...changes }));
    onEdit();
  }

  return (
    <Column gap="lg" pointerEvents={isOpen ? 'auto' : 'none'}>
      <PortionEditor
        food={entry.food}
        initialAmount={entry.amount}
        onChange={(nextAmount) => updateDraft({ amount: nextAmount })}
      />
      <SlotPicker value={slot} onChange={(nextSlot) => updateDraft({ slot: nextSlot })} />
      <DateField
        label={t('entry.day')}
        isLabelHidden
        value={date}
        maxDate={maxDate}
        onChange={(nextDate) => updateDraft({ date: nextDate })}
      />
      <Row align="stretch">
        <Button
          variant="neutral"
          icon={Trash}
          label={t('common:actions.delete')}
          onPress={onDelete}
        />
        <Button
          label={t('entry.save')}
          isDisabled={amount === null}
          onPress={() => amount && onSave({ amount, slot, date })}
          style={styles.save}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ save: { flex: 1 } });
