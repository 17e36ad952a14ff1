import { zodResolver } from '@hookform/resolvers/zod';
import { type LocalDate, mapHighestSteps, stepDayFieldsSchema } from '@sorrel/domain';
import { type Control, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useCloseAfterWrite } from '@/components';
import { formatNumber } from '@/locales/format';
import { useRecordActions, useRecordsOnDate } from '@/store';

/** One record a date for all devices, so that a typed count can be corrected from any of them. */
const MANUAL_RECORD_ID = 'manual';

const formSchema = stepDayFieldsSchema.pick({ steps: true });

interface ManualStepsForm {
  control: Control<{ steps: number }>;
  submit: () => Promise<void>;
}

export function useManualStepsForm(date: LocalDate): ManualStepsForm {
  const { t } = useTranslation('steps');
  const { saveRecord } = useRecordActions();
  const { records } = useRecordsOnDate('stepDay', date);
  const savedSteps = records.find(({ id }) => id === MANUAL_RECORD_ID)?.data.steps;
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    // `null` is how a number field represents a blank.
    values: { steps: savedSteps ?? null } as { steps: number },
    resetOptions: { keepDirtyValues: true },
  });
  const closeForm = useCloseAfterWrite(formState.isDirty);

  const submit = handleSubmit(async ({ steps }) => {
    const undo = await saveRecord('stepDay', { date, steps, source: 'manual' }, MANUAL_RECORD_ID);
    const otherDays = records.filter(({ id }) => id !== MANUAL_RECORD_ID).map(({ data }) => data);
    const otherSteps = mapHighestSteps(otherDays).get(date) ?? 0;
    closeForm(
      undo,
      otherSteps > steps
        ? t('manual.outranked', { steps: formatNumber(otherSteps) })
        : t('manual.saved'),
    );
  });
  return { control, submit };
}
