import type { FoodAmount, FoodEntry, LocalDate } from '@sorrel/domain';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Button,
  Column,
  DateField,
  IconButton,
  PortionEditor,
  Row,
  SheetFooter,
  SlotPicker,
  useSubmitOnce,
} from '@/components';
import { FavoriteButton } from '@/components/food';

export type EntryChanges = Pick<FoodEntry, 'amount' | 'slot' | 'date'>;
type EntryDraft = Omit<EntryChanges, 'amount'> & { amount: FoodAmount | null };

interface EntryFormProps {
  entry: FoodEntry;
  maxDate: LocalDate;
  onEdit: () => void;
  onSave: (changes: EntryChanges) => Promise<void>;
  onDelete: () => Promise<void>;
}

export function EntryForm({
  entry,
  maxDate,
  onEdit,
  onSave,
  onDelete,
}: EntryFormProps): ReactElement {
  const { t } = useTranslation(['today', 'common']);
  const [draft, setDraft] = useState<EntryDraft>(entry);
  const submitOnce = useSubmitOnce();
  const { amount, slot, date } = draft;

  function updateDraft(changes: Partial<EntryDraft>): void {
    setDraft((previousDraft) => ({ ...previousDraft, ...changes }));
    onEdit();
  }

  return (
    <Column gap="lg">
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
      <SheetFooter>
        <Row>
          <IconButton
            icon={Trash}
            label={t('common:actions.delete')}
            onPress={() => submitOnce(onDelete)}
          />
          <FavoriteButton food={entry.food} amount={amount ?? entry.amount} />
          <Button
            label={t('entry.save')}
            isDisabled={amount === null}
            onPress={() => amount && submitOnce(() => onSave({ amount, slot, date }))}
            style={styles.save}
          />
        </Row>
      </SheetFooter>
    </Column>
  );
}

const styles = StyleSheet.create({ save: { flex: 1 } });
