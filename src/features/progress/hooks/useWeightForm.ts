import { zodResolver } from '@hookform/resolvers/zod';
import {
  convertFromKg,
  convertToKg,
  findConflictingWeight,
  getRangeStart,
  isImplausibleWeightChange,
  type LocalDate,
  localDateSchema,
  WEIGHT_WINDOW_DAYS,
  type WeightEntry,
  weightKgSchema,
} from '@sorrel/domain';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useCloseAfterWrite, useConfirm } from '@/components';
import { formatDate, formatWeight } from '@/locales/format';
import {
  useCurrentDate,
  useProfile,
  useRecordActions,
  useTargets,
  type WriteOperation,
} from '@/store';

interface WeightFormValues {
  date: LocalDate;
  /** In the member's unit. */
  weight: number;
}

interface WeightForm {
  form: UseFormReturn<WeightFormValues>;
  submit: () => Promise<void>;
  remove: () => Promise<void>;
}

/** Edits `entry`, or adds a weight without one. */
export function useWeightForm(entry: WeightEntry | undefined): WeightForm {
  const { t } = useTranslation('progress');
  const confirm = useConfirm();
  const { readRecords, writeRecords } = useRecordActions();
  const currentDate = useCurrentDate();
  const profile = useProfile();
  const { effectiveDate } = useTargets(currentDate);
  const unit = profile.units.weight;
  const formSchema = z.object({
    date: localDateSchema,
    weight: z
      .number()
      .refine((value) => weightKgSchema.safeParse(convertToKg(value, unit)).success),
  });
  const form = useForm<WeightFormValues>({
    resolver: zodResolver(formSchema),
    defaultValues: {
      date: entry?.date ?? currentDate,
      weight: entry && convertFromKg(entry.kg, unit),
    },
  });
  const closeForm = useCloseAfterWrite(form.formState.isDirty);
  const removals: WriteOperation[] = entry
    ? [{ remove: { type: 'weightEntry', id: entry.date, date: entry.date } }]
    : [];

  /** Returns why `reading` looks mistyped, if it does. */
  async function describeJump(reading: WeightEntry): Promise<string | undefined> {
    const startDate = getRangeStart(reading.date, WEIGHT_WINDOW_DAYS);
    const readings = (await readRecords('weightEntry', { startDate, endDate: currentDate }))
      .map(({ data }) => data)
      .filter(({ date }) => date !== entry?.date && date !== reading.date);
    if (readings.length === 0) {
      return isImplausibleWeightChange({ date: effectiveDate, kg: profile.weightKg }, reading)
        ? t('weight.jump.profileMessage', { weight: formatWeight(profile.weightKg, unit) })
        : undefined;
    }
    const conflict = findConflictingWeight(readings, reading);
    return (
      conflict &&
      t('weight.jump.message', {
        weight: formatWeight(conflict.kg, unit),
        date: formatDate(conflict.date),
      })
    );
  }

  const submit = form.handleSubmit(async ({ date, weight }) => {
    const reading = { date, kg: convertToKg(weight, unit) };
    const message = await describeJump(reading);
    const isConfirmed =
      message === undefined ||
      (await confirm({
        title: t('weight.jump.title', { weight: formatWeight(reading.kg, unit) }),
        message,
        confirmLabel: t('weight.jump.confirm'),
        cancelLabel: t('weight.jump.cancel'),
      }));
    if (!isConfirmed) return;
    const undo = await writeRecords([
      { type: 'weightEntry', id: date, data: reading },
      ...(date === entry?.date ? [] : removals),
    ]);
    closeForm(undo, t('weight.saved'));
  });

  return {
    form,
    submit,
    remove: async () => closeForm(await writeRecords(removals), t('weight.deleted')),
  };
}
