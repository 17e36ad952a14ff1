import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { playImpactHaptic, Sheet, useToast } from '@/components';
import { formatRelativeDate } from '@/locales/format';
import { type MemberRecord, useCurrentDate, useRecordActions } from '@/store';

import { type EntryChanges, EntryForm } from './EntryForm';

interface EntrySheetProps {
  entry: MemberRecord<'foodEntry'>;
  isOpen: boolean;
  onClose: () => void;
}

/** Edits, moves or deletes one entry. Each action takes effect at once and offers Undo. */
export function EntrySheet({ entry, isOpen, onClose }: EntrySheetProps): ReactElement {
  const { t } = useTranslation(['today', 'common']);
  const actions = useRecordActions();
  const showToast = useToast();
  const currentDate = useCurrentDate();
  const [isDirty, setIsDirty] = useState(false);
  const { name, brand } = entry.data.food;

  function closeSheet(): void {
    setIsDirty(false);
    onClose();
  }

  function describeChanges({ date, slot }: EntryChanges): string {
    if (date !== entry.data.date) {
      return t('entry.moved', { name, destination: formatRelativeDate(date, currentDate) });
    }
    if (slot === entry.data.slot) return t('entry.updated', { name });
    return t('entry.moved', { name, destination: t(`common:slots.${slot}`) });
  }

  async function saveEntry(changes: EntryChanges): Promise<void> {
    closeSheet();
    playImpactHaptic();
    const onUndo = await actions.updateRecord(entry, changes);
    showToast({ message: describeChanges(changes), onUndo });
  }

  async function deleteEntry(): Promise<void> {
    closeSheet();
    const onUndo = await actions.deleteRecord(entry);
    showToast({ message: t('entry.deleted', { name }), onUndo });
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={closeSheet}
      title={name}
      subtitle={brand}
      hasUnsavedChanges={isDirty}
    >
      <EntryForm
        entry={entry.data}
        maxDate={currentDate}
        onEdit={() => setIsDirty(true)}
        onSave={saveEntry}
        onDelete={deleteEntry}
      />
    </Sheet>
  );
}
