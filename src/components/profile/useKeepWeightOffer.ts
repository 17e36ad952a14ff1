import { METRIC_UNITS, type ProfileDraft } from '@sorrel/domain';
import type { FieldErrors, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../overlays/ConfirmProvider';
import { formatMinTargetWeight } from './formatMinTargetWeight';

/**
 * Returns a handler of an invalid submission, which explains an underweight target and offers the
 * goal "keep". It is a dialog, because the keyboard would cover a notice below the field.
 */
export function useKeepWeightOffer(
  form: UseFormReturn<ProfileDraft>,
): (errors: FieldErrors<ProfileDraft>) => Promise<void> {
  const { t } = useTranslation('profile');
  const confirm = useConfirm();
  return async (errors) => {
    if (errors.targetWeightKg?.message !== 'target_underweight') return;
    const { heightCm = 0, units = METRIC_UNITS } = form.getValues();
    const isAccepted = await confirm({
      title: t('underweight.title'),
      message: t('underweight.message', {
        minWeight: formatMinTargetWeight(heightCm, units.weight),
      }),
      confirmLabel: t('underweight.action'),
      cancelLabel: t('underweight.changeTarget'),
    });
    if (!isAccepted) return;
    form.setValue('goal', 'keep', { shouldDirty: true });
    form.clearErrors('targetWeightKg');
  };
}
