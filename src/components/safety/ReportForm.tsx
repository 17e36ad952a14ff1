import { MAX_REPORT_NOTE_LENGTH, type ReportReason, type ReportTarget } from '@sorrel/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCreateReportMutation } from '@/store/server/safetyApi';

import { Text } from '../base/Text';
import { Button } from '../buttons/Button';
import { FailureBanner } from '../feedback/FailureBanner';
import { TextField } from '../fields/TextField';
import { SheetFooter } from '../overlays/SheetFooter';
import { ReasonPicker } from './ReasonPicker';

interface ReportFormProps {
  target: ReportTarget;
  onNoteChange: (note: string) => void;
  onSent: () => void;
}

export function ReportForm({ target, onNoteChange, onSent }: ReportFormProps): ReactElement {
  const { t } = useTranslation('safety');
  const [reason, setReason] = useState<ReportReason>();
  const [note, setNote] = useState('');
  const [createReport, { error }] = useCreateReportMutation();

  async function sendReport(): Promise<void> {
    if (!reason) return;
    const result = await createReport({ target, reason, note: note.trim() || undefined });
    if (!result.error) onSent();
  }

  return (
    <>
      {target.type === 'message' && (
        <Text variant="supporting">{t('report.messageDisclosure')}</Text>
      )}
      <ReasonPicker value={reason} onChange={setReason} />
      <TextField
        multiline
        minLineCount={2}
        label={t('report.note')}
        maxLength={MAX_REPORT_NOTE_LENGTH}
        value={note}
        onChangeText={(text) => {
          setNote(text);
          onNoteChange(text);
        }}
      />
      <SheetFooter>
        <FailureBanner error={error} />
        <Button label={t('report.send')} isDisabled={!reason} onPress={sendReport} />
      </SheetFooter>
    </>
  );
}
